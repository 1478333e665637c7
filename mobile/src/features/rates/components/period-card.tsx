import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { FieldError } from '@/components/field-error';
import { FieldRow } from '@/components/field-row';
import { Row } from '@/components/flex';
import { SectionHeader } from '@/components/section-header';
import { TextButton } from '@/components/text-button';
import { TimeSelect } from '@/components/time-select';
import { SPACING } from '@/constants/layout';

import { StepList } from './step-list';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

type Props = { index: number; currency: string; onRemove: () => void };

/** The rates that replace the main ones on chosen days and hours. */
export function PeriodCard({ index, currency, onRemove }: Props): ReactNode {
  const name = `customRates.periods.${index}` as const;
  const title = `Special rate ${index + 1}`;
  const { field: start } = useController({ name: `${name}.startTime` });
  const { field: end } = useController({ name: `${name}.endTime` });
  const hints = [
    start.value === end.value && 'Lasts 24 hours.',
    start.value > end.value && 'Runs into the next day.',
    index > 0 && 'Where special rates overlap, the one with fewer days applies.',
  ].filter(Boolean);

  return (
    <Card>
      <SectionHeader
        placement="card"
        title={title}
        action={
          <TextButton label="Remove" accessibilityLabel={`Remove ${title}`} onPress={onRemove} />
        }
      />
      <WeekdayChips name={`${name}.weekdays`} />
      <FieldRow>
        <TimeSelect label="From" time={start.value} onChange={start.onChange} />
        <TimeSelect label="Until" time={end.value} onChange={end.onChange} />
      </FieldRow>
      {hints.length > 0 && (
        <AppText variant="caption" color="textTertiary">
          {hints.join(' ')}
        </AppText>
      )}
      <StepList name={`${name}.steps`} labelPrefix={`${title} step`} currency={currency} />
    </Card>
  );
}

function WeekdayChips({ name }: { name: string }): ReactNode {
  const { field, fieldState } = useController({ name });
  const weekdays: number[] = field.value;

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.filter((selected) => selected !== weekday);
    field.onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday].sort());
  }

  return (
    <>
      <Row gap="xxs" canWrap style={styles.weekdays}>
        {WEEKDAY_NAMES.map((weekdayName, index) => (
          <Chip
            key={weekdayName}
            role="checkbox"
            width="fill"
            label={weekdayName.slice(0, 2)}
            accessibilityLabel={weekdayName}
            isSelected={weekdays.includes(index + 1)}
            onPress={() => toggleWeekday(index + 1)}
          />
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point chips need part of the card's padding on a 390-point screen.
  weekdays: { marginHorizontal: -SPACING.xxs },
});
