import { buildChargeSchedule, type Charge, type ChargeInput } from './charge-schedule';
import { findAvoidableCharge, isShortUnitRepeat } from './leave-plan';
import { DAY_MS, MINUTE_MS } from './time';
import { findTimeLimit, isPrepaid, type TimeLimitInput } from './time-limit';

/** iOS keeps 64 pending notifications; the rest are left for detection prompts. */
export const MAX_PENDING_ALERT_COUNT = 60;
const MIN_REPEAT_INTERVAL_MS = 30 * MINUTE_MS;

export type SessionAlertKind = 'pre_charge' | 'plan_leave' | 'time_limit';

export type PlannedAlert = {
  kind: SessionAlertKind;
  /** A time at or before now means that the alert is due. */
  triggerAt: number;
  /** The boundary, leave time or limit that the alert is about. It identifies the alert. */
  targetAt: number;
  /** The charge that the alert warns of, if any. */
  charge: Charge | null;
};

/** The fields of a session that determine its alerts. */
export type AlertInput = ChargeInput &
  TimeLimitInput & {
    minStayMin: number;
    walkDurationMin: number;
    plannedLeaveAt: number | null;
    isMuted: boolean;
  };

/** Lists the alerts whose target is still ahead, earliest first, delivered ones included. */
export function planAlerts(session: AlertInput, leadMin: number, now: number): PlannedAlert[] {
  const leadMs = calculateLeadMs(session, leadMin);
  const isRelevant = (alert: PlannedAlert): boolean =>
    alert.targetAt > now && alert.triggerAt < session.arrivalAt + DAY_MS;

  const limitAlerts = planTimeLimitAlerts(session, leadMs).filter(isRelevant);
  const feeAlerts = planFeeAlerts(session, leadMs, now)
    .filter(isRelevant)
    .slice(0, MAX_PENDING_ALERT_COUNT - limitAlerts.length);
  return [...feeAlerts, ...limitAlerts].sort((first, second) => first.triggerAt - second.triggerAt);
}

/** Returns how long before its target an alert comes: the lead time plus the walk back. */
export function calculateLeadMs(session: AlertInput, leadMin: number): number {
  return (leadMin + session.walkDurationMin) * MINUTE_MS;
}

function planTimeLimitAlerts(session: AlertInput, leadMs: number): PlannedAlert[] {
  const endAt = findTimeLimit(session)?.endAt;
  if (endAt === undefined) return [];
  return [{ kind: 'time_limit', triggerAt: endAt - leadMs, targetAt: endAt, charge: null }];
}

function planFeeAlerts(session: AlertInput, leadMs: number, now: number): PlannedAlert[] {
  const { plannedLeaveAt } = session;
  if (session.isMuted) return [];
  if (plannedLeaveAt === null) return planPreChargeAlerts(session, leadMs);

  const avoidableCharge = findAvoidableCharge(session, plannedLeaveAt);
  const deadlineAt = avoidableCharge?.boundaryAt ?? plannedLeaveAt;
  const isDeadlineAhead = deadlineAt > now;
  const leaveAlert: PlannedAlert = {
    kind: 'plan_leave',
    triggerAt: (isDeadlineAhead ? deadlineAt : plannedLeaveAt) - leadMs,
    targetAt: plannedLeaveAt,
    charge: isDeadlineAhead ? avoidableCharge : null,
  };
  if (now < deadlineAt - leadMs) return [leaveAlert];

  const overstayAlerts = planPreChargeAlerts(session, leadMs).filter(
    (alert) => alert.targetAt > Math.max(plannedLeaveAt, deadlineAt),
  );
  return [leaveAlert, ...overstayAlerts];
}

/** Plans from arrival, not from now, so that replanning selects the same charges. */
function planPreChargeAlerts(session: AlertInput, leadMs: number): PlannedAlert[] {
  const alerts: PlannedAlert[] = [];
  for (const charge of buildChargeSchedule(session)) {
    const triggerAt = postponeTrigger(session, charge.boundaryAt - leadMs);
    if (charge.amount === 0 || isPrepaid(charge, session) || triggerAt >= charge.boundaryAt)
      continue;

    const intervalMs = triggerAt - (alerts.at(-1)?.triggerAt ?? -Infinity);
    if (session.tariff.kind === 'custom' && isThrottled(charge, intervalMs)) continue;

    alerts.push({ kind: 'pre_charge', triggerAt, targetAt: charge.boundaryAt, charge });
  }
  return alerts;
}

function isThrottled(charge: Charge, intervalMs: number): boolean {
  if (charge.repeatUnitMin === null) return false;
  return isShortUnitRepeat(charge) || intervalMs < MIN_REPEAT_INTERVAL_MS;
}

/** Moves `triggerAt` to the end of the minimum stay or grace window that contains it. */
function postponeTrigger(session: AlertInput, triggerAt: number): number {
  const { arrivalAt, paidAt, graceMin, minStayMin } = session;
  const postponedAt = Math.max(triggerAt, arrivalAt + Math.max(minStayMin, graceMin) * MINUTE_MS);
  if (paidAt === null || postponedAt < paidAt) return postponedAt;
  return Math.max(postponedAt, paidAt + graceMin * MINUTE_MS);
}
