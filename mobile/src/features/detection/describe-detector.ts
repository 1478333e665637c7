import type { PermissionKind } from '@/domain/permission';
import type { DetectionSource } from '@/domain/session';

import type { DetectorCondition } from './hooks/use-detector-condition';

const SUMMARIES: Record<DetectionSource, string> = {
  geofence: 'When you stay inside one',
  wifi: 'Works underground',
  bluetooth: 'When your car disconnects',
  activity: 'Works anywhere',
};

const PERMISSION_NAMES: Partial<Record<PermissionKind, string>> = {
  preciseLocation: 'precise location',
  backgroundLocation: 'location all the time',
  bluetooth: 'Bluetooth',
};

/** One line for Settings: what the detector does, or what a tap will fix. */
export function summarizeDetector(
  source: DetectionSource,
  condition: DetectorCondition,
  hasCar: boolean,
): string {
  const [missingKind] = condition.missingPermissions;
  if (missingKind) return `Tap to allow ${PERMISSION_NAMES[missingKind] ?? missingKind}`;
  if (condition.isLimited) return 'Couldn’t start. Tap to try again';
  return source === 'bluetooth' && !hasCar ? 'Choose “My car” below' : SUMMARIES[source];
}

export function describeCapability(source: DetectionSource, platform: 'ios' | 'android'): string {
  const isIos = platform === 'ios';
  switch (source) {
    case 'geofence':
      return 'Asks after 3 minutes inside one of your 20 nearest spots. Your phone can be a few minutes late to notice.';
    case 'wifi':
      return 'Asks after 3 minutes on a spot’s network. Wi-Fi can’t wake Fivetill, so we check it when you open the app or another detector wakes it.';
    case 'bluetooth':
      return isIos
        ? 'Needs a Bluetooth Low Energy device that switches off with the car. iPhone doesn’t show apps the hands-free connection.'
        : 'Asks 30 seconds after your car disconnects, and ends the session when it reconnects. Works with any paired car.';
    case 'activity':
      return isIos
        ? 'Asks when you walk after a drive. It follows your rough location and your steps, so it uses the most battery.'
        : 'Asks when you walk after a drive. It uses the motion sensors and little battery. A bus ride counts as a drive.';
  }
}
