import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

import { AppText } from './app-text';
import { Touchable } from './touchable';

type Props = { label: string; onPress: () => void; accessibilityLabel?: string };

/** An inline action. Its touch target overlaps the surrounding space and adds no height. */
export function TextButton({ label, onPress, accessibilityLabel = label }: Props): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <AppText variant="labelStrong" color="accentText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
