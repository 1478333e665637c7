import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'textOnAccent',
  secondary: 'textPrimary',
  accent: 'accentText',
  danger: 'danger',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a label that is unclear without its surroundings, such as "Start" in a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const surfaceStyle = variant === 'primary' ? styles.filled : styles.outlined;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[size], variant !== 'plain' && surfaceStyle, style]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText
        variant={size === 'compact' ? 'labelStrong' : 'bodyStrong'}
        color={color}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  regular: { minHeight: 52 },
  compact: { minHeight: MIN_TOUCH_SIZE },
  filled: { backgroundColor: colors.accentFill },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
