import { listUpcomingCharges, type Charge } from './charge-schedule';
import { isShortUnitRepeat, NEAR_BOUNDARY_MS } from './leave-plan';
import { getTimeoutAt, type EndedSession } from './session';
import {
  findLatestOccurrence,
  findNextOccurrence,
  getTimeOfDay,
  HOUR_MS,
  type TimeOfDay,
} from './time';
import { isPrepaid } from './time-limit';

export type SessionTimes = Pick<EndedSession, 'arrivalAt' | 'endedAt'>;

/**
 * Places corrected times of day on the calendar: the arrival within 12 hours of the stored one,
 * and the end in the 24 hours after it. A time that was not changed keeps its seconds.
 */
export function resolveCorrectedTimes(
  storedTimes: SessionTimes,
  arrivalTime: TimeOfDay,
  endTime: TimeOfDay,
): SessionTimes {
  const arrivalAt =
    arrivalTime === getTimeOfDay(storedTimes.arrivalAt)
      ? storedTimes.arrivalAt
      : findLatestOccurrence(arrivalTime, storedTimes.arrivalAt + 12 * HOUR_MS);
  const endedAt =
    endTime === getTimeOfDay(storedTimes.endedAt)
      ? storedTimes.endedAt
      : findNextOccurrence(endTime, arrivalAt);
  return { arrivalAt, endedAt };
}

export type SessionTimesError = 'end_in_future' | 'end_before_arrival' | 'too_long';

export function validateSessionTimes(times: SessionTimes, now: number): SessionTimesError | null {
  if (times.endedAt > now) return 'end_in_future';
  if (times.endedAt < times.arrivalAt) return 'end_before_arrival';
  return times.endedAt > getTimeoutAt(times) ? 'too_long' : null;
}

/** Returns the charge that the driver avoided by leaving shortly before it, if that is certain. */
export function findAvoidedCharge(session: EndedSession): Charge | null {
  if (session.endReason === 'auto_timeout') return null;
  if (session.paidAmount !== null && session.paidAmount > session.estimatedCost) return null;

  const [charge] = listUpcomingCharges(session, session.endedAt);
  if (!charge || isShortUnitRepeat(charge) || isPrepaid(charge, session)) return null;
  return charge.boundaryAt - session.endedAt < NEAR_BOUNDARY_MS ? charge : null;
}
