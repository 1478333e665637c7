import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { findSaving } from '@/domain/leave-plan';
import type { Session } from '@/domain/session';
import { MINUTE_MS } from '@/domain/time';
import { findTimeLimit } from '@/domain/time-limit';
import { useUpdateSession } from '@/features/session/hooks/use-update-session';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-dependencies';

type Props = { session: Session; now: number };

export function TimeLimitNotice({ session, now }: Props): ReactNode {
  const formatter = useFormatter();
  const limit = findTimeLimit(session);
  if (!limit) return null;

  const isTicket = limit.kind === 'paid_until';
  const time = formatter.formatRelativeTime(limit.endAt, now);
  if (limit.endAt >= now) {
    return (
      <Notice
        icon="hourglass-outline"
        title={isTicket ? `Paid until ${time}` : `Time limit at ${time}`}
      />
    );
  }
  return (
    <Notice
      icon="warning-outline"
      tone="danger"
      title={isTicket ? 'Your ticket has expired' : 'The time limit has passed'}
      message={
        isTicket ? 'Pay again or move your car to avoid a fine.' : 'Move your car to avoid a fine.'
      }
    />
  );
}

export function PlanNotice({ session, now }: Props): ReactNode {
  const formatter = useFormatter();
  const updateSession = useUpdateSession(session.id);
  const { plannedLeaveAt } = session;
  if (plannedLeaveAt === null) return null;

  const plannedTime = formatter.formatRelativeTime(plannedLeaveAt, now);
  if (plannedLeaveAt <= now) {
    return (
      <Notice
        icon="time-outline"
        tone="warning"
        title="Staying longer?"
        message={`You planned to leave at ${plannedTime}.`}
        actions={[{ label: 'Clear plan', onPress: () => updateSession({ plannedLeaveAt: null }) }]}
      />
    );
  }

  const saving = findSaving(session, plannedLeaveAt, now);
  if (!saving) return <Notice icon="walk-outline" title={`Leaving around ${plannedTime}`} />;
  const amount = formatter.formatMoney(saving.amount, session.currency);
  return (
    <Notice
      icon="walk"
      tone="warning"
      title={`Leave by ${formatter.formatRelativeTime(saving.leaveByAt, now)} to save ${amount}`}
      message={`You planned to leave at ${plannedTime}.`}
    />
  );
}

export function PaymentNotice({ session, now }: Props): ReactNode {
  const formatter = useFormatter();
  const { sessions } = useServices();
  const updateSession = useUpdateSession(session.id);
  const markPaidAction = useAction(() => sessions.markPaid(session.id));
  const { paidAt, arrivalAt, graceMin } = session;
  const graceEndAt = (paidAt ?? arrivalAt) + graceMin * MINUTE_MS;
  const graceEndTime = formatter.formatTime(graceEndAt);
  const isInGrace = graceMin > 0 && now < graceEndAt;

  if (session.isPaymentPending) {
    return (
      <Notice
        icon="card-outline"
        tone="accent"
        title="Did you pay?"
        message={
          graceMin > 0
            ? `Your ${graceMin} min to exit start when you mark it.`
            : 'We’ll note the time you paid.'
        }
        actions={[
          { label: 'Not yet', onPress: () => updateSession({ isPaymentPending: false }) },
          { label: 'Yes, mark paid', onPress: markPaidAction.run },
        ]}
      />
    );
  }
  if (paidAt !== null) {
    const paidText = `Paid at ${formatter.formatRelativeTime(paidAt, now)}`;
    return isInGrace ? (
      <Notice
        icon="checkmark-circle"
        tone="success"
        title={`Exit by ${graceEndTime}`}
        message={`${paidText}.`}
      />
    ) : (
      <Notice icon="checkmark-circle-outline" title={paidText} />
    );
  }
  if (!isInGrace) return null;
  return (
    <Notice
      icon="leaf-outline"
      tone="success"
      title={`Grace until ${graceEndTime}`}
      message={`Each later charge comes ${graceMin} min later.`}
    />
  );
}
