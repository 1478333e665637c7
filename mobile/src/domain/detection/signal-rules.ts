import {
  canBeDeparture,
  cancelEndOnDisconnect,
  cancelEndOnStop,
  planEndByDriving,
  planEndByReconnect,
} from './auto-end-rules';
import { isDetectorActive } from './availability';
import { continueDrive, isMoving, isSustained, startDrive } from './drive';
import { addTrigger, cancelTrigger, markSpotLeft } from './prompt-rules';
import type {
  ActivitySignal,
  BluetoothSignal,
  DetectionSignal,
  GeofenceSignal,
  Located,
  WifiSignal,
} from './signal';
import type { DetectionContext, DetectionModel } from './state';

/**
 * Acts on changes of state only. While detection is suspended, the inside and connected flags still
 * follow their signals: a stale flag would hide the next real change.
 */
export function applySignal(
  model: DetectionModel,
  signal: Located<DetectionSignal>,
  context: DetectionContext,
): DetectionModel {
  switch (signal.source) {
    case 'geofence':
      return applyGeofenceSignal(model, signal, context);
    case 'wifi':
      return applyWifiSignal(model, signal, context);
    case 'bluetooth':
      return applyBluetoothSignal(model, signal, context);
    case 'activity':
      return signal.activity === 'driving'
        ? applyDriving(model, signal, context)
        : applyStop(model, signal, context);
  }
}

function applyGeofenceSignal(
  model: DetectionModel,
  { source, at, spotId, isInside, spot }: Located<GeofenceSignal>,
  context: DetectionContext,
): DetectionModel {
  const previous = model.geofences.find((geofence) => geofence.spotId === spotId);
  if (!previous || previous.isInside === isInside) return model;

  const geofences = model.geofences.map((geofence) =>
    geofence === previous ? { ...geofence, isInside } : geofence,
  );
  const updated = { ...model, geofences };
  if (previous.isInside === null) return updated;
  return isInside
    ? addTrigger(updated, { source, key: spotId, at, spot }, context)
    : cancelTrigger(markSpotLeft(updated, spotId, at), { source, key: spotId }, context.now);
}

function applyWifiSignal(
  model: DetectionModel,
  { source, at, ssid, spot }: Located<WifiSignal>,
  context: DetectionContext,
): DetectionModel {
  if (model.wifi?.ssid === ssid) return model;
  const updated = { ...model, wifi: { ssid, spotId: spot?.id ?? null } };
  if (!model.wifi) return updated;

  const afterLeaving = cancelTrigger(updated, { source, key: model.wifi.ssid }, context.now);
  return spot ? addTrigger(afterLeaving, { source, key: ssid, at, spot }, context) : afterLeaving;
}

function applyBluetoothSignal(
  model: DetectionModel,
  signal: Located<BluetoothSignal>,
  context: DetectionContext,
): DetectionModel {
  const { source, at, deviceId, isConnected, spot, position } = signal;
  if (model.connections[deviceId] === isConnected) return model;
  const updated = { ...model, connections: { ...model.connections, [deviceId]: isConnected } };

  if (isConnected) {
    const connected = cancelTrigger(updated, { source, key: deviceId }, context.now);
    const isDropout = model.lastDisconnectAt !== null;
    return isDropout ? connected : planEndByReconnect(connected, signal, context);
  }
  const disconnected = cancelEndOnDisconnect({ ...updated, lastDisconnectAt: at }, signal);
  const isChosenHere = [context.settings.carDevice?.id, spot?.btDeviceId].includes(deviceId);
  return isChosenHere
    ? addTrigger(disconnected, { source, key: deviceId, at, spot, position }, context)
    : disconnected;
}

function applyDriving(
  model: DetectionModel,
  signal: Located<ActivitySignal>,
  context: DetectionContext,
): DetectionModel {
  const { source, at } = signal;
  const isReplay = isMoving(model.drive) || at < (model.drive?.stoppedAt ?? at);
  if (isReplay || !isDetectorActive(source, at, context)) return model;

  const drive = model.drive
    ? continueDrive(model.drive, at)
    : startDrive(at, canBeDeparture(model, signal, context.now));
  const updated = cancelTrigger({ ...model, drive }, { source, key: null }, context.now);
  return planEndByDriving(updated, context);
}

function applyStop(
  model: DetectionModel,
  { source, at, activity, spot, position }: Located<ActivitySignal>,
  context: DetectionContext,
): DetectionModel {
  const { drive } = model;
  if (drive && at < drive.segmentStartAt) return model;
  const stopped = cancelEndOnStop(model, at);
  if (!drive) return stopped;

  const stoppedAt = drive.stoppedAt ?? at;
  if (activity === 'still') return { ...stopped, drive: { ...drive, stoppedAt } };
  const walking = { ...stopped, drive: null };
  return isSustained(drive, at)
    ? addTrigger(walking, { source, key: null, at: stoppedAt, spot, position }, context)
    : walking;
}
