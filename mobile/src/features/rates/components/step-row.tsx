import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FieldError } from '@/components/field-error';
import { FieldRow } from '@/components/field-row';
import { Column, Row } from '@/components/flex';
import { AmountField } from '@/components/form-field';
import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/layout';
import type { StepListName } from '@/features/rates/custom-rates-form';
import { createStyleHook } from '@/hooks/use-theme';
import { formatMinutes } from '@/lib/format-duration';

import { DurationSelect } from './duration-select';

const DURATION_CHOICES = [15, 30, 60, 90, 120, 180, 240];
const UNIT_CHOICES = [null, 1, 10, 15, 20, 30, 60];

type Props = {
  name: `${StepListName}.${number}`;
  label: string;
  currency: string;
  isFirst: boolean;
  isLast: boolean;
  onRemove: () => void;
};

/** One line of the sign: "First [2 h]", then "[$1.50] [every 30 min]". */
export function StepRow({ name, label, currency, isFirst, isLast, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const duration = useController({ name: `${name}.durationMin` });
  const unit = useController({ name: `${name}.unitMin` });
  const isOnlyStep = isFirst && isLast;
  const timedStepTitle = isFirst ? 'First' : 'Next';

  return (
    <Column gap="xs" style={!isOnlyStep && styles.step}>
      {!isOnlyStep && (
        <Row gap="xs">
          <AppText variant="bodyStrong">{isLast ? 'Then' : timedStepTitle}</AppText>
          {!isLast && (
            <DurationSelect
              label={`${label} length`}
              title="For how long?"
              choices={DURATION_CHOICES}
              formatChoice={formatMinutes}
              value={duration.field.value}
              onChange={duration.field.onChange}
            />
          )}
          <View style={styles.spacer} />
          <IconButton
            icon="close"
            label={`Remove ${label.toLowerCase()}`}
            color="textTertiary"
            onPress={onRemove}
            style={styles.remove}
          />
        </Row>
      )}
      <FieldError message={duration.fieldState.error?.message} />
      <FieldRow>
        <AmountField
          name={`${name}.price`}
          label={`${label} price`}
          isLabelHidden
          placeholder="Price"
          currency={currency}
        />
        <DurationSelect
          label={`${label} unit`}
          title="How is it charged?"
          choices={UNIT_CHOICES}
          formatChoice={formatUnit}
          value={unit.field.value}
          onChange={unit.field.onChange}
        />
      </FieldRow>
    </Column>
  );
}

function formatUnit(unitMin: number | null): string {
  if (unitMin === null) return 'in total';
  if (unitMin === 1) return 'every minute';
  return unitMin === 60 ? 'every hour' : `every ${formatMinutes(unitMin)}`;
}

const useStyles = createStyleHook((colors) => ({
  step: { paddingLeft: SPACING.sm, borderLeftWidth: 2, borderLeftColor: colors.accentFill },
  spacer: { flex: 1 },
  remove: { marginVertical: -SPACING.xs, marginRight: -SPACING.xs },
}));
