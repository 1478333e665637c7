import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { calculateCost } from '@/domain/charge-schedule';
import { listLeaveTimes } from '@/domain/leave-plan';
import type { Session } from '@/domain/session';
import { findTimeLimit } from '@/domain/time-limit';
import { useUpdateSession } from '@/features/session/hooks/use-update-session';
import { useFormatter } from '@/hooks/use-app-state';

import { CostChart } from './cost-chart';

const ROW_COUNT = 6;

type Props = { session: Session; now: number; onClose: () => void };

export function ComingChargesSheet({ session, now, onClose }: Props): ReactNode {
  const formatter = useFormatter();
  const updateSession = useUpdateSession(session.id, onClose);
  const leaveTimes = listLeaveTimes(session, now).slice(0, ROW_COUNT);
  const limitAt = findTimeLimit(session)?.endAt ?? Infinity;

  return (
    <Sheet title="Coming charges" onClose={onClose}>
      <CostChart
        session={session}
        now={now}
        lastMarkAt={Math.max(now, ...leaveTimes, session.plannedLeaveAt ?? 0)}
      />
      <AppText variant="caption" color="textTertiary">
        Tap a time to plan to leave by then. You’ll get one alert.
      </AppText>
      <ListGroup>
        {leaveTimes.map((leaveAt) => (
          <ListRow
            key={leaveAt}
            title={`Leave by ${formatter.formatRelativeTime(leaveAt, now)}`}
            subtitle={leaveAt > limitAt ? 'Past the time limit' : null}
            value={formatter.formatCost(calculateCost(session, leaveAt), session.currency)}
            valueVariant="strong"
            isSelected={leaveAt === session.plannedLeaveAt}
            onPress={() => updateSession({ plannedLeaveAt: leaveAt })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
