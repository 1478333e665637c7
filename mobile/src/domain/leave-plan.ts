import {
  buildChargeSchedule,
  calculateCost,
  listUpcomingCharges,
  type Charge,
  type ChargeInput,
} from './charge-schedule';
import { floorToMinute, HOUR_MS, MINUTE_MS } from './time';
import { isPrepaid, type TimeLimitInput } from './time-limit';

const SHORTEST_ALERTED_UNIT_MIN = 15;
const SHORT_UNIT_SPACING_MS = 30 * MINUTE_MS;
/** Leaving less than this long before or after a boundary counts as close to it. */
export const NEAR_BOUNDARY_MS = 15 * MINUTE_MS;

export type Saving = { leaveByAt: number; amount: number };

/** Whether `charge` repeats a unit that is too short to plan around, such as per-minute billing. */
export function isShortUnitRepeat(charge: Charge): boolean {
  return charge.repeatUnitMin !== null && charge.repeatUnitMin < SHORTEST_ALERTED_UNIT_MIN;
}

/**
 * Returns the last boundary at or before `plannedLeaveAt`, provided that it adds cost. Times compare
 * as displayed, so a plan for 12:00 is on a boundary at 12:00:30.
 */
export function findAvoidableCharge(
  session: ChargeInput & TimeLimitInput,
  plannedLeaveAt: number,
): Charge | null {
  const lookbackMs = session.tariff.kind === 'custom' ? HOUR_MS : Infinity;
  const earliestAt = Math.max(session.arrivalAt, plannedLeaveAt - lookbackMs);
  const charge = buildChargeSchedule(session)
    .filter((candidate) => !isShortUnitRepeat(candidate))
    .findLast(
      ({ boundaryAt }) => boundaryAt > earliestAt && floorToMinute(boundaryAt) <= plannedLeaveAt,
    );
  return charge && charge.amount > 0 && !isPrepaid(charge, session) ? charge : null;
}

/** Returns what leaving slightly before `plannedLeaveAt` saves, while that is still possible. */
export function findSaving(
  session: ChargeInput & TimeLimitInput,
  plannedLeaveAt: number,
  now: number,
): Saving | null {
  const charge = findAvoidableCharge(session, plannedLeaveAt);
  if (!charge || charge.boundaryAt <= now) return null;
  if (plannedLeaveAt - charge.boundaryAt >= NEAR_BOUNDARY_MS) return null;

  // A plan exactly on the boundary is priced as just past it, since any delay incurs the charge.
  const plannedCost = calculateCost(session, Math.max(plannedLeaveAt, charge.boundaryAt + 1));
  const amount = plannedCost - calculateCost(session, charge.boundaryAt);
  return { leaveByAt: charge.boundaryAt, amount };
}

/** Lists the boundaries worth leaving by. Repeats of a short unit are thinned to one per half hour. */
export function listLeaveTimes(session: ChargeInput, now: number): number[] {
  const leaveTimes: number[] = [];
  for (const charge of listUpcomingCharges(session, now + 1)) {
    const intervalMs = charge.boundaryAt - (leaveTimes.at(-1) ?? now);
    if (isShortUnitRepeat(charge) && intervalMs < SHORT_UNIT_SPACING_MS) continue;
    leaveTimes.push(charge.boundaryAt);
  }
  return leaveTimes;
}
