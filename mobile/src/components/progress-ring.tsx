import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { TONE_COLORS, type Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';

const SIZE = 220;
const STROKE_WIDTH = 13;
/** The longest value that fits at display size, such as "1:40:00". */
const MAX_DISPLAY_LENGTH = 7;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export type ProgressRingProps = {
  /** From 0 to 1. */
  progress: number;
  tone: Tone;
  label: string;
  value: string;
  caption: string;
  /** What a screen reader says in place of `value`. */
  spokenValue?: string;
};

export function ProgressRing({
  progress,
  tone,
  label,
  value,
  caption,
  spokenValue = value,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${spokenValue}, ${caption}`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors[TONE_COLORS[tone].fill]}
          strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText
        variant="overline"
        color="textTertiary"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {label}
      </AppText>
      <AppText
        variant={value.length > MAX_DISPLAY_LENGTH ? 'metric' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      <AppText
        variant="label"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: STROKE_WIDTH,
  },
  caption: { paddingHorizontal: SPACING.lg },
});
