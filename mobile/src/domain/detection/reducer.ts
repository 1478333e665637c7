import { reconcileAutoEnd } from './auto-end-rules';
import { isDetectorActive } from './availability';
import { DROPOUT_MS } from './candidate';
import { isDriveOver } from './drive';
import { listEffects, type DetectionEffect } from './effects';
import { mergeGeofences, type Geofence } from './geofence';
import { cancelTrigger, declinePrompt, reconcilePrompt } from './prompt-rules';
import type { DetectionSignal, Located } from './signal';
import { applySignal } from './signal-rules';
import type { DetectionContext, DetectionModel, DetectionState } from './state';

export type DetectionEvent =
  | { kind: 'signal'; signal: Located<DetectionSignal> }
  | { kind: 'prompt_accepted' | 'prompt_declined'; sessionId: string }
  | { kind: 'geofences_selected'; geofences: Geofence[] }
  | { kind: 'devices_selected'; deviceIds: string[] };

export type DetectionResult = { state: DetectionState; effects: DetectionEffect[] };

/** Pure. With no events it applies only the settings and the deadlines that have passed. */
export function reduceDetection(
  initialModel: DetectionModel,
  events: DetectionEvent[],
  context: DetectionContext,
): DetectionResult {
  let model = initialModel;
  for (const event of events) {
    const at = event.kind === 'signal' ? event.signal.at : context.now;
    model = applyEvent(advanceModel(model, at, context), event, context);
  }
  model = advanceModel(model, context.now, context);

  const { session, ...state } = model;
  return { state, effects: listEffects(initialModel, model, context.now) };
}

function applyEvent(
  model: DetectionModel,
  event: DetectionEvent,
  context: DetectionContext,
): DetectionModel {
  const { candidate, connections } = model;
  switch (event.kind) {
    case 'signal': {
      // The phone has moved without its Wi-Fi being read, so the last reading no longer holds.
      const wifi = isDetectorActive('wifi', event.signal.at, context) ? model.wifi : null;
      return applySignal({ ...model, wifi }, event.signal, context);
    }
    case 'prompt_accepted':
      if (candidate?.sessionId !== event.sessionId) return model;
      return { ...model, candidate: { ...candidate, isAccepted: true } };
    case 'prompt_declined':
      return candidate?.sessionId === event.sessionId ? declinePrompt(model, context.now) : model;
    case 'geofences_selected':
      return replaceGeofences(model, event.geofences, context.now);
    case 'devices_selected': {
      const entries = Object.entries(connections).filter(([id]) => event.deviceIds.includes(id));
      return { ...model, connections: Object.fromEntries(entries) };
    }
  }
}

/** A geofence that is no longer monitored cannot report an exit, so its dwell is canceled. */
function replaceGeofences(
  model: DetectionModel,
  selected: Geofence[],
  now: number,
): DetectionModel {
  let updated = { ...model, geofences: mergeGeofences(selected, model.geofences) };
  for (const { spotId } of model.geofences) {
    if (selected.some((geofence) => geofence.spotId === spotId)) continue;
    updated = cancelTrigger(updated, { source: 'geofence', key: spotId }, now);
  }
  return updated;
}

/** Applies the deadlines that have passed by `at`, and drops readings that no rule needs. */
function advanceModel(
  model: DetectionModel,
  at: number,
  context: DetectionContext,
): DetectionModel {
  const reconciled = reconcilePrompt(reconcileAutoEnd(model, context), at, context);
  const { wifi, drive, lastDisconnectAt } = reconciled;
  const canStoreSsid = context.hasWifiSpots && isDetectorActive('wifi', at, context);
  const isDriveCurrent = drive !== null && !isDriveOver(drive, at);
  const isDisconnectRecent = lastDisconnectAt !== null && at - lastDisconnectAt < DROPOUT_MS;
  return {
    ...reconciled,
    wifi: canStoreSsid || wifi?.ssid === null ? wifi : null,
    drive: isDriveCurrent && isDetectorActive('activity', at, context) ? drive : null,
    lastDisconnectAt:
      isDisconnectRecent && isDetectorActive('bluetooth', at, context) ? lastDisconnectAt : null,
  };
}
