import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/layout';
import { useUiAdapters } from '@/hooks/use-dependencies';
import { createStyleHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Column, Row } from './flex';
import { IconButton } from './icon-button';

type Props = {
  /** Without a title the sheet has no header, and its content must offer a way to close it. */
  title?: string;
  /** Called when the user dismisses the sheet. The parent then unmounts it. */
  onClose: () => void;
  children: ReactNode;
};

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal at the root, so
 * they cannot read a context that the page provides, and they receive props one render late. A text
 * field whose state is outside the sheet therefore takes `defaultValue`: `value` would revert keys.
 */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { backButton } = useUiAdapters();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const modalRef = useRef<BottomSheetModal>(null);
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    // The library leaves a sheet in its portal if it unmounts before it has started to open.
    return () => modal?.dismiss();
  }, []);

  useEffect(() => backButton.interceptPresses(() => handleBackPress()), [backButton]);

  function handleDismiss(): void {
    // The library also reports the closing animation that follows an unmount.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      enableContentPanningGesture={false}
      topInset={insets.top + SPACING.lg}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, keyboardHeight) + SPACING.md },
          ]}
        >
          {title !== undefined && (
            <Row justify="space-between">
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <IconButton
                icon="close"
                label="Close sheet"
                color="textTertiary"
                onPress={onClose}
                style={styles.close}
              />
            </Row>
          )}
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      style={[style, styles.backdrop]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.card,
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  handle: { width: 40, backgroundColor: colors.fieldBorder },
  content: { paddingHorizontal: SPACING.md },
  close: { marginRight: -SPACING.xs, marginVertical: -SPACING.xxs },
}));
