import type { Geofence } from '@/domain/detection/geofence';
import type { ActivitySignal, BluetoothSignal, GeofenceSignal } from '@/domain/detection/signal';
import type { BluetoothDevice } from '@/domain/settings';

/** Never rejects. A background task stays alive until it resolves. */
export type SignalHandler<Signal> = (signal: Signal) => Promise<void>;

type Detector<Signal> = {
  /** Call at module load: the OS unregisters a task whose event finds no handler. */
  setSignalHandler(handler: SignalHandler<Signal>): void;
};

export type GeofenceDetector = Detector<GeofenceSignal> & {
  /** Replaces the monitored regions, and the OS then reports the state of each. Empty stops it. */
  monitorGeofences(geofences: Geofence[]): Promise<void>;
};

export type BluetoothDeviceList = { status: 'on'; devices: BluetoothDevice[] } | { status: 'off' };

export type BluetoothDetector = Detector<BluetoothSignal> & {
  /** Replaces the monitored devices. Empty stops it. */
  monitorDevices(deviceIds: string[]): Promise<void>;
  /** Lists paired devices on Android, and Low Energy devices in range on iOS. */
  listDevices(): Promise<BluetoothDeviceList>;
};

/** `standby` uses the least power that still wakes the app once a suspension is over. */
export type MotionMode = 'active' | 'standby' | 'off';

export type MotionDetector = Detector<ActivitySignal> & {
  setMode(mode: MotionMode): Promise<void>;
};

/** The sensors that can wake the app. Wi-Fi cannot, and is read through `Network`. */
export type Detectors = {
  geofence: GeofenceDetector;
  bluetooth: BluetoothDetector;
  motion: MotionDetector;
};
