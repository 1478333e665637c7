import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Row } from '@/components/flex';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { planAlerts } from '@/domain/alert-plan';
import type { Session } from '@/domain/session';
import { DAY_MS, findNextOccurrence, MINUTE_MS } from '@/domain/time';
import { useFormatter, useSettings } from '@/hooks/use-app-state';
import { useNow } from '@/hooks/use-now';
import { buildAlertMessage } from '@/lib/alert-message';
import { formatMinutes } from '@/lib/format-duration';

import { TimeStepper } from './time-stepper';

const DELAY_CHOICES_MIN = [30, 60, 120, 240, 480];

type Props = {
  /** Null while the rates are incomplete, which leaves out the alert preview. */
  session: Session | null;
  plannedLeaveAt: number | null;
  onSave: (plannedLeaveAt: number | null) => void;
  onClose: () => void;
};

export function LeaveTimeSheet({ session, plannedLeaveAt, onSave, onClose }: Props): ReactNode {
  const now = useNow();
  const getTimeAfter = (delayMin: number): number => now + delayMin * MINUTE_MS;
  const isAllowed = (at: number): boolean => at > now && at <= now + DAY_MS;
  const [leaveAt, setLeaveAt] = useState(
    plannedLeaveAt !== null && isAllowed(plannedLeaveAt) ? plannedLeaveAt : getTimeAfter(60),
  );

  return (
    <Sheet title="When will you leave?" onClose={onClose}>
      <TimeStepper
        label="Leave time"
        at={leaveAt}
        now={now}
        stepMin={5}
        isAllowed={isAllowed}
        onChange={setLeaveAt}
        onPickTime={(time) => setLeaveAt(findNextOccurrence(time, now))}
      />
      <Row gap="xs" canWrap role="radiogroup">
        {DELAY_CHOICES_MIN.map((delayMin) => (
          <Chip
            key={delayMin}
            width="fill"
            label={formatMinutes(delayMin)}
            accessibilityLabel={`In ${formatMinutes(delayMin)}`}
            isSelected={leaveAt === getTimeAfter(delayMin)}
            onPress={() => setLeaveAt(getTimeAfter(delayMin))}
          />
        ))}
      </Row>
      {session && isAllowed(leaveAt) && (
        <AlertPreview session={{ ...session, plannedLeaveAt: leaveAt }} now={now} />
      )}
      <Button
        label="Save leave time"
        isDisabled={!isAllowed(leaveAt)}
        onPress={() => onSave(leaveAt)}
      />
      {plannedLeaveAt !== null && (
        <Button label="Remove leave time" variant="plain" onPress={() => onSave(null)} />
      )}
    </Sheet>
  );
}

function AlertPreview({ session, now }: { session: Session; now: number }): ReactNode {
  const formatter = useFormatter();
  const { leadMin } = useSettings();
  const alert = planAlerts(session, leadMin, now).find(({ kind }) => kind === 'plan_leave');
  if (!alert) {
    const reason = session.isMuted
      ? 'Fee alerts are muted for this session.'
      : 'A session ends by itself after 24 hours.';
    return (
      <Notice icon="notifications-off-outline" tone="warning" title="No alert" message={reason} />
    );
  }

  const deliveryAt = Math.max(alert.triggerAt, now);
  const timing =
    deliveryAt === now ? 'right away' : `at ${formatter.formatRelativeTime(deliveryAt, now)}`;
  const { body } = buildAlertMessage(alert, { session, deliveryAt, formatter });
  return (
    <Notice
      icon="notifications-outline"
      tone="accent"
      title={`One alert ${timing}`}
      message={body}
    />
  );
}
