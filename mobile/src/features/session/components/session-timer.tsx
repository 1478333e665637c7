import type { ReactNode } from 'react';

import { ProgressRing } from '@/components/progress-ring';
import { calculateLeadMs } from '@/domain/alert-plan';
import { calculateCost } from '@/domain/charge-schedule';
import { buildCountdown } from '@/domain/countdown';
import { clampToRange } from '@/domain/range';
import type { Session } from '@/domain/session';
import { countMinutes, SECOND_MS } from '@/domain/time';
import { useFormatter, useSettings } from '@/hooks/use-app-state';
import { useNow } from '@/hooks/use-now';
import { formatCountdown, formatElapsed, formatMinutes } from '@/lib/format-duration';

type Props = { session: Session; now: number };

/** The ring. Its `CountdownRing` is the only component that renders every second. */
export function SessionTimer({ session, now }: Props): ReactNode {
  const formatter = useFormatter();
  const { leadMin } = useSettings();
  const countdown = buildCountdown(session, now);

  if (countdown.kind === 'none') {
    const cost = calculateCost(session, now);
    return (
      <ProgressRing
        progress={1}
        tone="success"
        label={cost === session.tariff.dailyMax ? 'Daily max reached' : 'Total cost'}
        value={formatter.formatCost(cost, session.currency)}
        caption="No more charges"
      />
    );
  }

  if (countdown.kind === 'limit_passed') {
    const { kind, endAt } = countdown.limit;
    return (
      <ProgressRing
        progress={1}
        tone="danger"
        label={kind === 'paid_until' ? 'Ticket expired' : 'Over the limit'}
        value={`+${formatElapsed(now - endAt)}`}
        caption={`Ended at ${formatter.formatRelativeTime(endAt, now)}`}
      />
    );
  }

  const { startAt, endAt } = countdown;
  const timing = {
    startAt,
    endAt,
    warningAt: endAt - calculateLeadMs(session, leadMin),
  };
  const endTime = formatter.formatRelativeTime(endAt, now);
  if (countdown.kind === 'charge') {
    const amount = formatter.formatMoney(countdown.amount, session.currency);
    return (
      <CountdownRing {...timing} label="Next charge in" caption={`+${amount} at ${endTime}`} />
    );
  }
  const label = countdown.limit.kind === 'paid_until' ? 'Ticket ends in' : 'Time limit in';
  return <CountdownRing {...timing} label={label} caption={`Leave by ${endTime}`} />;
}

type CountdownProps = {
  startAt: number;
  endAt: number;
  warningAt: number;
  label: string;
  caption: string;
};

function CountdownRing({ startAt, endAt, warningAt, label, caption }: CountdownProps): ReactNode {
  const now = useNow((at) => endAt - Math.floor((endAt - at) / SECOND_MS) * SECOND_MS);
  return (
    <ProgressRing
      progress={clampToRange((now - startAt) / Math.max(1, endAt - startAt), { min: 0, max: 1 })}
      tone={now >= warningAt ? 'warning' : 'accent'}
      label={label}
      value={formatCountdown(endAt - now)}
      // Whole minutes, so that a screen reader does not announce every second.
      spokenValue={formatMinutes(Math.max(0, countMinutes(now, endAt)))}
      caption={caption}
    />
  );
}
