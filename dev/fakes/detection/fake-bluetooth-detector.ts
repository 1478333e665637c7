import type { BluetoothSignal } from '@/domain/detection/signal';
import type { BluetoothDevice } from '@/domain/settings';
import type { Clock } from '@/ports/clock';
import type { BluetoothDetector, BluetoothDeviceList } from '@/ports/detection';

import { FakeDetector } from './fake-detector';

export const CAR_DEVICE: BluetoothDevice = { id: '00:00:5E:00:53:01', name: 'Corolla hands-free' };
export const HEADPHONES_DEVICE: BluetoothDevice = { id: '00:00:5E:00:53:02', name: 'Headphones' };

export const DEVICE_LISTS: Record<'paired' | 'empty' | 'off', BluetoothDeviceList> = {
  paired: { status: 'on', devices: [CAR_DEVICE, HEADPHONES_DEVICE] },
  empty: { status: 'on', devices: [] },
  off: { status: 'off' },
};

export class FakeBluetoothDetector
  extends FakeDetector<BluetoothSignal>
  implements BluetoothDetector
{
  deviceIds: string[] = [];
  private deviceList = DEVICE_LISTS.paired;

  constructor(private readonly clock: Clock) {
    super();
  }

  async monitorDevices(deviceIds: string[]): Promise<void> {
    this.assertWorking();
    this.deviceIds = deviceIds;
  }

  async listDevices(): Promise<BluetoothDeviceList> {
    this.assertWorking();
    return this.deviceList;
  }

  setDeviceList(deviceList: BluetoothDeviceList): void {
    this.deviceList = deviceList;
  }

  /** The app receives the change only if it monitors the device. */
  async setConnected(isConnected: boolean, deviceId = CAR_DEVICE.id): Promise<void> {
    if (!this.deviceIds.includes(deviceId)) return;
    await this.sendSignal({ source: 'bluetooth', at: this.clock.getNow(), deviceId, isConnected });
  }
}
