import { Platform } from 'react-native';

import type { Detectors } from '@/ports/detection';

import { androidBluetoothDetector, androidMotionDetector } from './android-detectors';
import { geofenceDetector } from './geofence-detector';
import { IosBluetoothDetector } from './ios-bluetooth-detector';
import { IosMotionDetector } from './ios-motion-detector';

export function createNativeDetectors(): Detectors {
  const isIos = Platform.OS === 'ios';
  return {
    geofence: geofenceDetector,
    bluetooth: isIos ? new IosBluetoothDetector() : androidBluetoothDetector,
    motion: isIos ? new IosMotionDetector() : androidMotionDetector,
  };
}
