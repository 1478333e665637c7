import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/layout';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { createStyleHook } from '@/hooks/use-theme';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

type Props = {
  monthAt: number;
  amountText: string;
  heightRatio: number;
  isSelected: boolean;
  onPress: () => void;
};

export function MonthBar({
  monthAt,
  amountText,
  heightRatio,
  isSelected,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const height = Math.max(MIN_BAR_HEIGHT, heightRatio * MAX_BAR_HEIGHT);

  return (
    <Touchable
      role="radio"
      aria-label={`${format(monthAt, 'MMMM')}, ${amountText}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      <View style={styles.plot}>
        <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'textPrimary' : 'textTertiary'}
        align="center"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {format(monthAt, isTextLarge ? 'MMMMM' : 'MMM')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  column: { flex: 1, gap: SPACING.xxs, paddingHorizontal: SPACING.xxs },
  plot: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: 6, backgroundColor: colors.border },
  selectedBar: { backgroundColor: colors.accentFill },
}));
