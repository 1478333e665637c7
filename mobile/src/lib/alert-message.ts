import type { PlannedAlert } from '@/domain/alert-plan';
import { calculateCost, listUpcomingCharges, type Charge } from '@/domain/charge-schedule';
import { findSaving } from '@/domain/leave-plan';
import type { Session } from '@/domain/session';
import { countMinutes } from '@/domain/time';
import { findTimeLimit } from '@/domain/time-limit';

import { formatMinutes } from './format-duration';
import type { Formatter } from './formatter';

export type AlertMessage = { title: string; body: string };

export type MessageContext = { session: Session; deliveryAt: number; formatter: Formatter };

/** Builds the notification text as it should read at `context.deliveryAt`. */
export function buildAlertMessage(alert: PlannedAlert, context: MessageContext): AlertMessage {
  const { title, body } = buildMainMessage(alert, context);
  const { bayNote } = context.session;
  return { title, body: bayNote ? `${body}\nYour car: ${bayNote}` : body };
}

function buildMainMessage(alert: PlannedAlert, context: MessageContext): AlertMessage {
  if (alert.kind === 'plan_leave') return buildLeaveMessage(alert, context);
  if (alert.charge) return buildChargeMessage(alert.charge, context);
  return buildTimeLimitMessage(alert.targetAt, context);
}

function buildChargeMessage(charge: Charge, context: MessageContext): AlertMessage {
  return {
    title: buildChargeTitle(charge.boundaryAt, context),
    body: describeSaving(charge.boundaryAt, charge.amount, context),
  };
}

function buildLeaveMessage(alert: PlannedAlert, context: MessageContext): AlertMessage {
  const { session, deliveryAt, formatter } = context;
  const leaveAt = alert.targetAt;
  const saving = findSaving(session, leaveAt, deliveryAt);
  if (saving) {
    return {
      title: buildChargeTitle(saving.leaveByAt, context),
      body: describeSaving(saving.leaveByAt, saving.amount, context),
    };
  }

  const cost = formatter.formatMoney(calculateCost(session, leaveAt), session.currency);
  let body = `Parking until then comes to ${cost}.`;
  const [nextCharge] = listUpcomingCharges(session, leaveAt);
  if (nextCharge) {
    const amount = formatter.formatMoney(nextCharge.amount, session.currency);
    body += ` Staying past ${formatter.formatRelativeTime(nextCharge.boundaryAt, deliveryAt)} adds ${amount}.`;
  }
  // With a charge, the alert is timed to that boundary, well before the driver needs to walk.
  if (!alert.charge) body += describeWalk(session);
  return { title: `You plan to leave at ${formatter.formatTime(leaveAt)}`, body };
}

function buildTimeLimitMessage(endAt: number, context: MessageContext): AlertMessage {
  const { session, deliveryAt, formatter } = context;
  const remainingTime = describeRemainingTime(deliveryAt, endAt);
  const time = formatter.formatTime(endAt);
  const walk = describeWalk(session);
  return findTimeLimit(session)?.kind === 'paid_until'
    ? { title: `Ticket ends in ${remainingTime}`, body: `Leave or pay again by ${time}.${walk}` }
    : { title: `Time limit in ${remainingTime}`, body: `Move your car by ${time}.${walk}` };
}

function buildChargeTitle(boundaryAt: number, { session, deliveryAt }: MessageContext): string {
  const subject = session.tariff.kind === 'hourly' ? 'Next hour starts' : 'Next charge';
  return `${subject} in ${describeRemainingTime(deliveryAt, boundaryAt)}`;
}

function describeSaving(leaveByAt: number, amount: number, context: MessageContext): string {
  const { session, formatter } = context;
  const savedAmount = formatter.formatMoney(amount, session.currency);
  return `Leave by ${formatter.formatTime(leaveByAt)} to save ${savedAmount}.${describeWalk(session)}`;
}

function describeWalk(session: Session): string {
  return session.walkDurationMin > 0 ? ' Start walking back now.' : '';
}

function describeRemainingTime(startAt: number, endAt: number): string {
  const remainingMin = countMinutes(startAt, endAt);
  return remainingMin < 1 ? 'under a minute' : formatMinutes(remainingMin);
}
