import { requireNativeModule } from 'expo';

import type { Activity, BluetoothSignal } from '@/domain/detection/signal';
import type { BluetoothDevice } from '@/domain/settings';
import type { BluetoothDetector, MotionDetector } from '@/ports/detection';

import { defineBackgroundTask, stopBackgroundTask } from './background-task';

const BLUETOOTH_TASK_NAME = 'bluetooth-connections';
const ACTIVITY_TASK_NAME = 'activity-transitions';

/** Implemented in modules/vehicle-signals. */
type VehicleSignalsModule = {
  /** Resolves to null while Bluetooth is off. */
  listPairedDevices(): Promise<BluetoothDevice[] | null>;
  startBluetoothTask(taskName: string, deviceIds: string[]): Promise<void>;
  startActivityTask(taskName: string): Promise<void>;
};

type ConnectionEvent = Omit<BluetoothSignal, 'source'>;
type TransitionEvent = { at: number; isVehicle: boolean; isEntering: boolean };

export const androidBluetoothDetector: BluetoothDetector = {
  setSignalHandler(handler) {
    defineBackgroundTask<{ events: ConnectionEvent[] }>(BLUETOOTH_TASK_NAME, async ({ events }) => {
      for (const event of events) await handler({ source: 'bluetooth', ...event });
    });
  },

  async monitorDevices(deviceIds) {
    if (deviceIds.length === 0) return stopBackgroundTask(BLUETOOTH_TASK_NAME);
    return getNativeModule().startBluetoothTask(BLUETOOTH_TASK_NAME, deviceIds);
  },

  async listDevices() {
    const devices = await getNativeModule().listPairedDevices();
    return devices ? { status: 'on', devices } : { status: 'off' };
  },
};

export const androidMotionDetector: MotionDetector = {
  setSignalHandler(handler) {
    defineBackgroundTask<{ events: TransitionEvent[] }>(ACTIVITY_TASK_NAME, async ({ events }) => {
      for (const event of events) {
        await handler({ source: 'activity', at: event.at, activity: convertTransition(event) });
      }
    });
  },

  // Standby equals active: transitions use no GPS, and nothing else could restart them later.
  async setMode(mode) {
    if (mode === 'off') return stopBackgroundTask(ACTIVITY_TASK_NAME);
    return getNativeModule().startActivityTask(ACTIVITY_TASK_NAME);
  },
};

function convertTransition({ isVehicle, isEntering }: TransitionEvent): Activity {
  if (!isEntering) return 'still';
  return isVehicle ? 'driving' : 'walking';
}

function getNativeModule(): VehicleSignalsModule {
  return requireNativeModule<VehicleSignalsModule>('VehicleSignals');
}
