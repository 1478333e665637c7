import { listUpcomingCharges, type Charge } from '@/domain/charge-schedule';
import { isShortUnitRepeat } from '@/domain/leave-plan';
import type { Session } from '@/domain/session';
import { MINUTE_MS } from '@/domain/time';
import { isPrepaid } from '@/domain/time-limit';
import { formatMinutes } from '@/lib/format-duration';
import type { Formatter } from '@/lib/formatter';

/** Says when the next alert comes or why there is none, and when the next charges are. */
export function describeAlertStatus(
  session: Session,
  now: number,
  formatter: Formatter,
): { title: string; subtitle: string } {
  const charges = listUpcomingCharges(session, now);
  const chargeTimes = charges
    .slice(0, 2)
    .map((charge) => formatter.formatRelativeTime(charge.boundaryAt, now));
  const lines = [
    chargeTimes.length > 0
      ? `Charges at ${chargeTimes.join(', then ')}`
      : 'Staying longer adds nothing.',
    charges[0] && explainMissingAlert(session, charges[0]),
  ];
  return {
    title: describeNextAlert(session, now, formatter),
    subtitle: lines.filter(Boolean).join('\n'),
  };
}

function describeNextAlert(session: Session, now: number, formatter: Formatter): string {
  if (session.nextAlertAt === null)
    return session.isMuted ? 'Fee alerts are muted' : 'No more alerts';
  return `Alert at ${formatter.formatRelativeTime(session.nextAlertAt, now)}`;
}

/** Names the rule that leaves `nextCharge` without an alert, if one does. */
function explainMissingAlert(session: Session, nextCharge: Charge): string | null {
  const { arrivalAt, minStayMin, paidAt, graceMin, nextAlertAt } = session;
  if (session.isMuted)
    return nextAlertAt === null ? null : 'Only the time limit alerts while muted.';
  if (nextAlertAt !== null && nextAlertAt < nextCharge.boundaryAt) return null;

  if (isPrepaid(nextCharge, session)) return 'No fee alerts while your ticket is valid.';
  if (nextCharge.boundaryAt <= arrivalAt + minStayMin * MINUTE_MS) {
    return `No alerts during your usual ${formatMinutes(minStayMin)} stay.`;
  }
  if (paidAt !== null && nextCharge.boundaryAt <= paidAt + graceMin * MINUTE_MS) {
    return 'No alerts during your grace time.';
  }
  return isShortUnitRepeat(nextCharge) ? 'They come too often to alert for each.' : null;
}
