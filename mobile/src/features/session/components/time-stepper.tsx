import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Row } from '@/components/flex';
import { TimePickerTrigger } from '@/components/time-select';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { getTimeOfDay, MINUTE_MS, type TimeOfDay } from '@/domain/time';
import { useFormatter } from '@/hooks/use-app-state';

type Props = {
  label: string;
  at: number;
  now: number;
  stepMin: number;
  isAllowed: (at: number) => boolean;
  onChange: (at: number) => void;
  onPickTime: (time: TimeOfDay) => void;
};

/** A large time between two step buttons. Tapping the time opens the time picker. */
export function TimeStepper({
  label,
  at,
  now,
  stepMin,
  isAllowed,
  onChange,
  onPickTime,
}: Props): ReactNode {
  const formatter = useFormatter();
  const [digits, dayPeriod] = formatter.formatTime(at).split(/\s/);
  const earlierAt = at - stepMin * MINUTE_MS;
  const laterAt = at + stepMin * MINUTE_MS;

  return (
    <Row gap="xxs">
      <Button
        label={`−${stepMin} min`}
        accessibilityLabel={`${stepMin} min earlier`}
        variant="secondary"
        size="compact"
        isDisabled={!isAllowed(earlierAt)}
        onPress={() => onChange(earlierAt)}
        style={styles.step}
      />
      <TimePickerTrigger title={label} time={getTimeOfDay(at)} onChange={onPickTime}>
        {(openPicker) => (
          <Touchable
            aria-label={`${label}, ${formatter.formatRelativeTime(at, now)}`}
            onPress={openPicker}
            style={styles.time}
          >
            <AppText variant="metric" numberOfLines={1} adjustsFontSizeToFit>
              {digits}
              {dayPeriod && <AppText variant="badge"> {dayPeriod}</AppText>}
            </AppText>
            <AppText variant="small" color="accentText" align="center">
              {formatter.formatDay(at, now)} · Edit
            </AppText>
          </Touchable>
        )}
      </TimePickerTrigger>
      <Button
        label={`+${stepMin} min`}
        accessibilityLabel={`${stepMin} min later`}
        variant="secondary"
        size="compact"
        isDisabled={!isAllowed(laterAt)}
        onPress={() => onChange(laterAt)}
        style={styles.step}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, paddingHorizontal: 0 },
  time: { flex: 2.1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
});
