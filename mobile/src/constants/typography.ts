import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

const REGULAR: TextStyle = { fontFamily: 'Inter_400Regular' };
const MEDIUM: TextStyle = { fontFamily: 'Inter_500Medium' };
const SEMIBOLD: TextStyle = { fontFamily: 'Inter_600SemiBold' };
const BOLD_FIGURES: TextStyle = { fontFamily: 'Inter_700Bold', fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  display: { ...BOLD_FIGURES, fontSize: 48, lineHeight: 54, letterSpacing: -1.4 },
  metric: { ...BOLD_FIGURES, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { ...SEMIBOLD, fontSize: 26, lineHeight: 31, letterSpacing: -0.6 },
  heading: { ...SEMIBOLD, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  bodyStrong: { ...SEMIBOLD, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { ...REGULAR, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { ...MEDIUM, fontSize: 14, lineHeight: 20 },
  labelStrong: { ...SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { ...REGULAR, fontSize: 13, lineHeight: 18 },
  small: { ...MEDIUM, fontSize: 12, lineHeight: 16 },
  badge: { ...SEMIBOLD, fontSize: 12, lineHeight: 16 },
  overline: {
    ...SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text that is already large grows less with the system text size, as in the platforms' own scales. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  metric: 1.4,
  title: 1.4,
  heading: 1.7,
};

/** For text in a container that cannot grow: the ring, the tab bar and chart axes. */
export const FIXED_LAYOUT_FONT_SCALE = 1.2;
