import type { ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { FadeInView } from './fade-in-view';

/** Gives a `FlashList` the same gutter and keyboard behavior as `ScreenScroll`. */
export const SCREEN_LIST_PROPS = {
  contentContainerStyle: { padding: SPACING.md, paddingTop: SPACING.xxs },
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  // The default would keep a row that was added at the top out of view.
  maintainVisibleContentPosition: { disabled: true },
} as const;

/** The background of every page, clear of the status bar. */
export function Screen({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

type ScrollProps = Pick<ScrollViewProps, 'refreshControl'> & {
  /** The height of a footer that rises with the keyboard and must not cover the focused field. */
  footerHeight?: number;
  children: ReactNode;
};

/** A page's scrolling content, with the standard gutter and gaps. */
export function ScreenScroll({
  footerHeight = 0,
  refreshControl,
  children,
}: ScrollProps): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.scroll}
    >
      <FadeInView style={styles.content}>{children}</FadeInView>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scroll: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.xxs },
}));
