import * as Location from 'expo-location';

import type { GeofenceDetector } from '@/ports/detection';

import { defineBackgroundTask, stopBackgroundTask } from './background-task';

const TASK_NAME = 'spot-geofences';

type GeofenceEvent = { eventType: Location.GeofencingEventType; region: { identifier: string } };

export const geofenceDetector: GeofenceDetector = {
  setSignalHandler(handler) {
    defineBackgroundTask<GeofenceEvent>(TASK_NAME, ({ eventType, region }) =>
      handler({
        source: 'geofence',
        // Neither platform timestamps the event.
        at: Date.now(),
        spotId: region.identifier,
        isInside: eventType === Location.GeofencingEventType.Enter,
      }),
    );
  },

  monitorGeofences(geofences) {
    if (geofences.length === 0) return stopBackgroundTask(TASK_NAME);
    const regions = geofences.map(({ spotId, lat, lng, radiusM }) => ({
      identifier: spotId,
      latitude: lat,
      longitude: lng,
      radius: radiusM,
    }));
    return Location.startGeofencingAsync(TASK_NAME, regions);
  },
};
