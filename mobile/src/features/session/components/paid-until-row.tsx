import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { TimePickerTrigger } from '@/components/time-select';
import { findNextOccurrence, getTimeOfDay, HOUR_MS } from '@/domain/time';
import { useFormatter } from '@/hooks/use-app-state';
import { useNow } from '@/hooks/use-now';

/** Edits the `paidUntilAt` field of the surrounding form. */
export function PaidUntilRow(): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const { field } = useController<{ paidUntilAt: number | null }>({ name: 'paidUntilAt' });
  const { value: paidUntilAt, onChange } = field;

  return (
    <TimePickerTrigger
      title="Paid until"
      time={getTimeOfDay(paidUntilAt ?? now + HOUR_MS)}
      onChange={(time) => onChange(findNextOccurrence(time, now))}
    >
      {(openPicker) => (
        <ListRow
          leading={<Icon name="ticket-outline" />}
          title="Paid until"
          subtitle="For a prepaid ticket"
          value={paidUntilAt === null ? 'Not set' : formatter.formatRelativeTime(paidUntilAt, now)}
          trailing={
            paidUntilAt !== null && (
              <IconButton
                icon="close-circle"
                label="Clear paid until"
                color="textTertiary"
                onPress={() => onChange(null)}
              />
            )
          }
          onPress={openPicker}
        />
      )}
    </TimePickerTrigger>
  );
}
