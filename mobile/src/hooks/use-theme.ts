import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';
import type { ThemeChoice } from '@/domain/settings';

export const ThemeChoiceContext = createContext<ThemeChoice>('system');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const choice = use(ThemeChoiceContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  return { scheme, colors: COLORS[scheme] };
}

/** Builds a style sheet once per color scheme and returns a hook that selects the current one. */
export function createStyleHook<Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
