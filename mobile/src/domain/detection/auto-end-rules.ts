import { calculateDistanceM } from '@fivetill/contract';

import { endSession, getCarPosition, hasTimedOut, isEnded, resumeSession } from '@/domain/session';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { isDetectorActive } from './availability';
import { getSustainedAt, isMoving } from './drive';
import type { ActivitySignal, BluetoothSignal, Located } from './signal';
import type { AutoEnd, DetectionContext, DetectionModel } from './state';

const MAX_DISTANCE_FROM_CAR_M = 500;
/** Bounds how far the car moves between a signal and the position that is read for it. */
const CITY_SPEED_M_PER_S = 14;
const RESUME_WINDOW_MS = 3 * MINUTE_MS;

/** Whether driving that begins with `signal` may be the parked car leaving. */
export function canBeDeparture(
  { session }: DetectionModel,
  signal: Located<ActivitySignal>,
  now: number,
): boolean {
  if (session?.state !== 'active' || signal.at < session.confirmedAt) return false;
  const carPosition = getCarPosition(session);
  const position = signal.origin ?? signal.position;
  if (!carPosition || !position) return true;
  const traveledM = signal.origin ? 0 : ((now - signal.at) / SECOND_MS) * CITY_SPEED_M_PER_S;
  return calculateDistanceM(carPosition, position) - traveledM <= MAX_DISTANCE_FROM_CAR_M;
}

/** Plans the end for when the drive reaches 2 minutes. Driving also makes a Bluetooth end final. */
export function planEndByDriving(model: DetectionModel, context: DetectionContext): DetectionModel {
  const { drive, autoEnd } = model;
  if (autoEnd) return { ...model, autoEnd: { ...autoEnd, deviceId: null } };
  if (!drive?.canEndSession) return model;
  const timing = { endedAt: drive.startAt, reportAt: getSustainedAt(drive) };
  return planEnd(model, { ...timing, source: 'activity', deviceId: null }, context);
}

export function cancelEndOnStop(model: DetectionModel, at: number): DetectionModel {
  return model.autoEnd?.source === 'activity' && at < model.autoEnd.reportAt
    ? cancelEnd(model)
    : model;
}

export function planEndByReconnect(
  model: DetectionModel,
  { deviceId, at }: BluetoothSignal,
  context: DetectionContext,
): DetectionModel {
  const { autoEnd, drive } = model;
  const carDeviceIds = [context.settings.carDevice?.id, context.sessionSpot?.btDeviceId];
  if (!carDeviceIds.includes(deviceId)) return model;
  if (autoEnd) {
    return { ...model, autoEnd: { ...autoEnd, reportAt: Math.min(autoEnd.reportAt, at) } };
  }
  return planEnd(
    model,
    { source: 'bluetooth', endedAt: at, reportAt: at, deviceId: isMoving(drive) ? null : deviceId },
    context,
  );
}

export function cancelEndOnDisconnect(
  model: DetectionModel,
  { deviceId, at }: BluetoothSignal,
): DetectionModel {
  const { autoEnd } = model;
  const isBrief = autoEnd?.deviceId === deviceId && at - autoEnd.endedAt <= RESUME_WINDOW_MS;
  return isBrief ? cancelEnd(model) : model;
}

/**
 * Makes the session match the planned end. In the background no code runs at `reportAt`, so the
 * session ends in advance, which cancels its alerts. A stop before `reportAt` restores both.
 */
export function reconcileAutoEnd(model: DetectionModel, context: DetectionContext): DetectionModel {
  const { autoEnd, drive } = model;
  if (!autoEnd) return model;
  if (isObsolete(autoEnd, model, context.now)) {
    return { ...model, autoEnd: null, drive: drive && { ...drive, canEndSession: false } };
  }
  if (context.now >= autoEnd.reportAt) return applyEnd(model);
  if (!isEndAllowed(autoEnd, context)) return cancelEnd(model);
  return context.isInForeground ? revertEnd(model) : applyEnd(model);
}

function planEnd(
  model: DetectionModel,
  plan: Omit<AutoEnd, 'sessionId' | 'isApplied'>,
  context: DetectionContext,
): DetectionModel {
  const { session } = model;
  if (session?.state !== 'active' || plan.endedAt < session.confirmedAt) return model;
  const autoEnd = { ...plan, sessionId: session.id, isApplied: false };
  return isEndAllowed(autoEnd, context) ? { ...model, autoEnd } : model;
}

function isEndAllowed({ source, endedAt }: AutoEnd, context: DetectionContext): boolean {
  const isEnabled = context.settings.autoEnd && (context.sessionSpot?.isAutoEndEnabled ?? true);
  return isEnabled && isDetectorActive(source, endedAt, context);
}

/** Whether the driver has since ended, resumed, reviewed or replaced the session, or it timed out. */
function isObsolete(autoEnd: AutoEnd, { session }: DetectionModel, now: number): boolean {
  if (session?.id !== autoEnd.sessionId || hasTimedOut(session, now)) return true;
  return autoEnd.isApplied && !session.needsReview;
}

function applyEnd(model: DetectionModel): DetectionModel {
  const { session, autoEnd } = model;
  if (!session || !autoEnd || autoEnd.isApplied) return model;
  const endedSession = endSession(session, autoEnd.endedAt, 'drive_away');
  return { ...model, session: endedSession, autoEnd: { ...autoEnd, isApplied: true } };
}

/** Keeps `confirmedAt`, so that the same drive can still end the session. */
function revertEnd(model: DetectionModel): DetectionModel {
  const { session, autoEnd } = model;
  if (!session || !autoEnd || !isEnded(session)) return model;
  const activeSession = resumeSession(session, session.confirmedAt);
  return { ...model, session: activeSession, autoEnd: { ...autoEnd, isApplied: false } };
}

function cancelEnd(model: DetectionModel): DetectionModel {
  return { ...revertEnd(model), autoEnd: null };
}
