import { DROPOUT_MS, DWELL_MS } from '@/domain/detection/candidate';
import { MIN_DRIVE_MS } from '@/domain/detection/drive';
import type { DetectionSource } from '@/domain/session';
import type { SpotDraft } from '@/domain/spot';
import type { Services } from '@/services/create-services';

import type { FakeDevice } from '../fake-device';

/** About 5 km. */
const AWAY_LAT_DELTA = 0.045;

/** Sends one detector's signals for an arrival at `spot`, and advances the clock to the prompt. */
export async function playArrival(
  { device, services }: { device: FakeDevice; services: Services },
  source: DetectionSource,
  { lat, lng, wifiSsid }: SpotDraft,
): Promise<void> {
  const { clock, detectors, state } = device;
  // A wake resolves only after earlier signals are handled and the sensors are configured.
  await services.detection.handleWake();

  switch (source) {
    case 'geofence':
      await detectors.geofence.moveTo({ lat: lat - AWAY_LAT_DELTA, lng });
      await detectors.geofence.moveTo({ lat, lng });
      return clock.advanceBy(DWELL_MS);
    case 'wifi':
      state.setState({ wifi: { status: 'disconnected' } });
      if (wifiSsid) state.setState({ wifi: { status: 'connected', ssid: wifiSsid } });
      await services.detection.handleWake();
      return clock.advanceBy(DWELL_MS);
    case 'bluetooth':
      await setCarConnected(device, true);
      await setCarConnected(device, false);
      return clock.advanceBy(DROPOUT_MS);
    case 'activity':
      await playDrive(device);
      return detectors.motion.setActivity('walking');
  }
}

/** Walks to the car, then drives for 2 minutes. */
export async function playDrive({ clock, detectors }: FakeDevice): Promise<void> {
  await detectors.motion.setActivity('walking');
  await detectors.motion.setActivity('driving');
  clock.advanceBy(MIN_DRIVE_MS);
}

export function setCarConnected({ detectors }: FakeDevice, isConnected: boolean): Promise<void> {
  return detectors.bluetooth.setConnected(isConnected, detectors.bluetooth.deviceIds[0]);
}
