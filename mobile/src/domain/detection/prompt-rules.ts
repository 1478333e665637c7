import type { DetectionSource } from '@/domain/session';
import type { Spot } from '@/domain/spot';

import { isDetectorActive } from './availability';
import {
  buildCandidate,
  buildPrompt,
  DUPLICATE_WINDOW_MS,
  DWELL_MS,
  type Trigger,
} from './candidate';
import { isMoving, isSustained } from './drive';
import { listCurrentSpotIds, type DetectionContext, type DetectionModel } from './state';

/** These report on the car. The others report on the phone, which leaves with the driver. */
const VEHICLE_SOURCES: DetectionSource[] = ['bluetooth', 'activity'];

/** Starts a candidate or adds to the current one, unless a rule suppresses the trigger. */
export function addTrigger(
  model: DetectionModel,
  { spot, ...fields }: Omit<Trigger, 'spotId'> & { spot: Spot | null },
  context: DetectionContext,
): DetectionModel {
  const { session, declinedSpot, lastPromptAt } = model;
  if (session?.state === 'active' || !isDetectorActive(fields.source, fields.at, context)) {
    return model;
  }
  if (spot && (!spot.isDetectionEnabled || context.recentlyEndedSpotIds.includes(spot.id))) {
    return model;
  }
  if (spot && spot.id === declinedSpot?.spotId) {
    return { ...model, declinedSpot: { spotId: spot.id, leftAt: null } };
  }
  if (lastPromptAt !== null) return model;
  return mergeTrigger(model, { ...fields, spotId: spot?.id ?? null }, context);
}

/** Handles the opposite of a trigger's signal. */
export function cancelTrigger(
  model: DetectionModel,
  { source, key }: Pick<Trigger, 'source' | 'key'>,
  now: number,
): DetectionModel {
  const { candidate, drive } = model;
  const isCanceled = (trigger: Trigger): boolean =>
    trigger.source === source && trigger.key === key;
  if (!candidate?.triggers.some(isCanceled)) return model;
  if (now < candidate.promptAt) return removeTriggers(model, isCanceled, now);

  // A displayed prompt must outlast the driver's walk out of the geofence or the Wi-Fi's range.
  const isCarInUse = VEHICLE_SOURCES.includes(source)
    ? candidate.triggers.every((trigger) => VEHICLE_SOURCES.includes(trigger.source))
    : isMoving(drive);
  return isCarInUse ? { ...model, candidate: null } : model;
}

/** Discards the candidate at `at` and suppresses further prompts for the same stay. */
export function declinePrompt(model: DetectionModel, at: number): DetectionModel {
  const prompt = buildPrompt(model.candidate);
  if (!prompt) return model;
  const declinedSpot = prompt.spotId === null ? null : { spotId: prompt.spotId, leftAt: null };
  return recordAbsence(
    { ...model, candidate: null, lastPromptAt: prompt.promptAt, declinedSpot },
    at,
  );
}

export function markSpotLeft(model: DetectionModel, spotId: string, at: number): DetectionModel {
  if (model.declinedSpot?.spotId !== spotId) return model;
  return { ...model, declinedSpot: { spotId, leftAt: model.declinedSpot.leftAt ?? at } };
}

/** Applies the settings, the session and the deadlines that have passed by `at`. */
export function reconcilePrompt(
  model: DetectionModel,
  at: number,
  context: DetectionContext,
): DetectionModel {
  const current = expireSuppressions(recordAbsence(reconcileCandidate(model, context), at), at);
  if (current.session?.state === 'active' || hasDrivenSincePrompt(current, at)) {
    return { ...current, candidate: null, lastPromptAt: null, declinedSpot: null };
  }
  return current;
}

function mergeTrigger(
  model: DetectionModel,
  trigger: Trigger,
  { now, newSessionId }: DetectionContext,
): DetectionModel {
  const { candidate } = model;
  const prompt = buildPrompt(candidate);
  const newCandidate = buildCandidate(newSessionId, [trigger], now);
  if (!candidate || !prompt) return { ...model, candidate: newCandidate };

  const triggers = [...candidate.triggers, trigger];
  if (now < prompt.promptAt) {
    return { ...model, candidate: buildCandidate(candidate.sessionId, triggers, now) };
  }
  // Underground, the Wi-Fi can identify the spot shortly after another detector has prompted.
  if (prompt.spotId === null && trigger.at < prompt.promptAt + DWELL_MS) {
    return { ...model, candidate: { ...candidate, triggers } };
  }
  const isSameSpot = prompt.spotId !== null && prompt.spotId === trigger.spotId;
  const isDuplicate = isSameSpot || trigger.at < prompt.promptAt + DUPLICATE_WINDOW_MS;
  return isDuplicate ? model : { ...model, candidate: newCandidate };
}

function removeTriggers(
  model: DetectionModel,
  shouldRemove: (trigger: Trigger) => boolean,
  now: number,
): DetectionModel {
  if (!model.candidate?.triggers.some(shouldRemove)) return model;
  const triggers = model.candidate.triggers.filter((trigger) => !shouldRemove(trigger));
  return { ...model, candidate: buildCandidate(model.candidate.sessionId, triggers, now) };
}

function reconcileCandidate(model: DetectionModel, context: DetectionContext): DetectionModel {
  const { now } = context;
  const prompt = buildPrompt(model.candidate);
  if (!prompt) return model;
  if (now >= prompt.expiresAt) return declinePrompt(model, prompt.expiresAt);
  if (now >= prompt.promptAt) return model;
  return removeTriggers(model, ({ source, at }) => !isDetectorActive(source, at, context), now);
}

function hasDrivenSincePrompt(model: DetectionModel, at: number): boolean {
  const { drive, candidate, lastPromptAt, declinedSpot } = model;
  if (!drive || !isSustained(drive, at)) return false;
  const promptAt = candidate?.promptAt ?? lastPromptAt;
  return promptAt === null ? declinedSpot !== null : drive.startAt >= promptAt;
}

function recordAbsence(model: DetectionModel, at: number): DetectionModel {
  const spotId = model.declinedSpot?.spotId;
  if (spotId === undefined || listCurrentSpotIds(model).includes(spotId)) return model;
  return markSpotLeft(model, spotId, at);
}

function expireSuppressions(model: DetectionModel, at: number): DetectionModel {
  const { lastPromptAt, declinedSpot } = model;
  const hasExpired = (startAt: number | null): boolean =>
    startAt !== null && at - startAt >= DUPLICATE_WINDOW_MS;
  return {
    ...model,
    lastPromptAt: hasExpired(lastPromptAt) ? null : lastPromptAt,
    declinedSpot: declinedSpot && hasExpired(declinedSpot.leftAt) ? null : declinedSpot,
  };
}
