import type { ReactNode } from 'react';

import { FIELD_HEIGHT, RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Column } from './flex';
import { Icon } from './icon';
import { Touchable } from './touchable';

type Props = { label: string; isLabelHidden?: boolean; value: string; onPress: () => void };

/** Looks like a field and opens a picker. */
export function SelectButton({ label, isLabelHidden = false, value, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xxs">
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" color="textTertiary">
          {label}
        </AppText>
      )}
      <Touchable aria-label={`${label}, ${value}`} onPress={onPress} style={styles.button}>
        <AppText>{value}</AppText>
        <Icon name="chevron-down" color="textTertiary" size={16} />
      </Touchable>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.field,
    borderColor: colors.fieldBorder,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
}));
