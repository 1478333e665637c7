import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { FieldError } from '@/components/field-error';
import { Row } from '@/components/flex';
import { validateArrival } from '@/domain/session';
import { countMinutes, findLatestOccurrence, MINUTE_MS } from '@/domain/time';
import { useSessionNow } from '@/features/session/hooks/use-session-now';
import { useAdapters } from '@/hooks/use-dependencies';

import { TimeStepper } from './time-stepper';

/** Two groups, so that a narrow screen wraps them into even rows. */
const BACKDATE_GROUPS_MIN = [
  [0, 5, 10],
  [15, 20, 30],
];

type Props = {
  arrivalAt: number;
  /** For a running session. The chips then count back from it, not from now. */
  storedArrivalAt?: number;
  error?: string;
  onChange: (arrivalAt: number) => void;
};

export function ArrivalPicker({ arrivalAt, storedArrivalAt, error, onChange }: Props): ReactNode {
  const { clock } = useAdapters();
  const now = useSessionNow({ arrivalAt, paidAt: null });
  const [originLabel, direction] =
    storedArrivalAt === undefined ? ['Now', 'ago'] : ['As is', 'earlier'];

  return (
    <>
      <TimeStepper
        label="Arrival time"
        at={arrivalAt}
        now={now}
        stepMin={1}
        isAllowed={(at) => validateArrival(at, now) === null}
        onChange={onChange}
        onPickTime={(time) => onChange(findLatestOccurrence(time, clock.getNow()))}
      />
      <Row gap="xs" canWrap role="radiogroup">
        {BACKDATE_GROUPS_MIN.map((group) => (
          <Row key={group[0]} gap="xs" style={styles.group}>
            {group.map((backdateMin) => (
              <Chip
                key={backdateMin}
                width="fill"
                label={backdateMin === 0 ? originLabel : `−${backdateMin}`}
                accessibilityLabel={
                  backdateMin === 0 ? originLabel : `${backdateMin} minutes ${direction}`
                }
                isSelected={countMinutes(arrivalAt, storedArrivalAt ?? now) === backdateMin}
                onPress={() =>
                  onChange((storedArrivalAt ?? clock.getNow()) - backdateMin * MINUTE_MS)
                }
              />
            ))}
          </Row>
        ))}
      </Row>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1 },
});
