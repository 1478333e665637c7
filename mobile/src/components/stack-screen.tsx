import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Column, Row } from './flex';
import { IconButton } from './icon-button';
import { Screen, ScreenScroll } from './screen';

type HeaderProps = {
  title: string;
  /** `close` is for a page that slides up as a task, `back` for one that drills in. */
  exit?: 'back' | 'close';
};

export function StackHeader({ title, exit = 'back' }: HeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="xxs" style={styles.header}>
      <IconButton
        icon={exit === 'back' ? 'chevron-back' : 'close'}
        label={exit === 'back' ? 'Back' : 'Close'}
        onPress={navigation.goBack}
      />
      <AppText role="heading" variant="heading" numberOfLines={1}>
        {title}
      </AppText>
    </Row>
  );
}

type ScreenProps = HeaderProps & {
  /** The primary action. It stays above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A scrolling page above the tabs. */
export function StackScreen({ footer, children, ...headerProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      <StackHeader {...headerProps} />
      <ScreenScroll footerHeight={footerHeight}>
        {children}
        {!footer && <View style={{ height: insets.bottom }} />}
      </ScreenScroll>
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footerBar, { paddingBottom: insets.bottom }]}
        >
          <Column
            gap="xs"
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { paddingLeft: SPACING.xxs, paddingRight: SPACING.md, paddingVertical: SPACING.xs },
  footerBar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
