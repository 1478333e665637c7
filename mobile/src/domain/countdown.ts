import { listOwedCharges, listUpcomingCharges } from './charge-schedule';
import type { Session } from './session';
import { findTimeLimit, type TimeLimit } from './time-limit';

/** What the Session timer shows. Progress runs from `startAt` to `endAt`. */
export type Countdown =
  | { kind: 'charge'; startAt: number; endAt: number; amount: number }
  | { kind: 'time_limit'; startAt: number; endAt: number; limit: TimeLimit }
  | { kind: 'limit_passed'; limit: TimeLimit }
  | { kind: 'none' };

/** Counts down to the next charge that adds cost, or to the time limit if that comes first. */
export function buildCountdown(session: Session, now: number): Countdown {
  const limit = findTimeLimit(session);
  if (limit && limit.endAt < now) return { kind: 'limit_passed', limit };

  const [nextCharge] = listUpcomingCharges(session, now);
  if (limit && limit.endAt <= (nextCharge?.boundaryAt ?? Infinity)) {
    return { kind: 'time_limit', startAt: session.arrivalAt, endAt: limit.endAt, limit };
  }
  if (!nextCharge) return { kind: 'none' };

  const startAt = listOwedCharges(session, now).at(-1)?.boundaryAt ?? session.arrivalAt;
  return { kind: 'charge', startAt, endAt: nextCharge.boundaryAt, amount: nextCharge.amount };
}
