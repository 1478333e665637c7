import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { LeaveTimeSheet } from '@/features/session/components/leave-time-sheet';
import { useDraftSession } from '@/features/session-start/hooks/use-draft-session';
import type { SessionStartValues } from '@/features/session-start/session-start-form';
import { useFormatter } from '@/hooks/use-app-state';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useNow } from '@/hooks/use-now';

export function PlannedLeaveRow(): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const session = useDraftSession();
  const sheet = useDisclosure();
  const { field } = useController<SessionStartValues, 'plannedLeaveAt'>({ name: 'plannedLeaveAt' });

  function saveLeaveTime(plannedLeaveAt: number | null): void {
    field.onChange(plannedLeaveAt);
    sheet.close();
  }

  return (
    <>
      <ListRow
        leading={<Icon name="alarm-outline" />}
        title="Leaving around"
        subtitle="Get one alert, not hourly"
        value={field.value === null ? 'Not set' : formatter.formatRelativeTime(field.value, now)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <LeaveTimeSheet
          session={session}
          plannedLeaveAt={field.value}
          onSave={saveLeaveTime}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
