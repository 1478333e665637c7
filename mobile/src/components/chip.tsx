import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { useUiAdapters } from '@/hooks/use-dependencies';
import { createStyleHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** `fill` shares a row's width equally among short labels. */
  width?: 'content' | 'fill';
  accessibilityLabel?: string;
};

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  width = 'content',
  accessibilityLabel = label,
}: Props): ReactNode {
  const styles = useStyles();
  const { haptics } = useUiAdapters();

  function handlePress(): void {
    haptics.playLightImpact();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.chip, styles[width], isSelected && styles.selected]}
    >
      <AppText variant="label" color={isSelected ? 'accentText' : 'textSecondary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  content: { paddingHorizontal: SPACING.md },
  fill: { flexGrow: 1, paddingHorizontal: SPACING.xxs },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
}));
