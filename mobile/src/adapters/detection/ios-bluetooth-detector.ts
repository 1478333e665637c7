import { BleErrorCode, State, type BleError, type Subscription } from 'react-native-ble-plx';

import type { BluetoothSignal } from '@/domain/detection/signal';
import type { BluetoothDevice } from '@/domain/settings';
import { SECOND_MS } from '@/domain/time';
import type { BluetoothDetector, BluetoothDeviceList, SignalHandler } from '@/ports/detection';

import { getBleManager, waitForBleState } from './ble-manager';

const SCAN_DURATION_MS = 4 * SECOND_MS;
/** Shorter than the 10 seconds for which a Bluetooth event wakes a suspended app. */
const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Holds a pending connection to each device. It never times out, and wakes the app on change. */
export class IosBluetoothDetector implements BluetoothDetector {
  private handler: SignalHandler<BluetoothSignal> | null = null;
  private readonly subscriptions = new Map<string, Subscription[]>();

  setSignalHandler(handler: SignalHandler<BluetoothSignal>): void {
    this.handler = handler;
  }

  async monitorDevices(deviceIds: string[]): Promise<void> {
    for (const deviceId of [...this.subscriptions.keys()]) {
      if (!deviceIds.includes(deviceId)) this.stopMonitoring(deviceId);
    }
    for (const deviceId of deviceIds) {
      if (!this.subscriptions.has(deviceId)) this.startMonitoring(deviceId);
    }
  }

  async listDevices(): Promise<BluetoothDeviceList> {
    if ((await waitForBleState()) !== State.PoweredOn) return { status: 'off' };

    const devices = new Map<string, BluetoothDevice>();
    await getBleManager().startDeviceScan(null, null, (_error, device) => {
      const name = device?.name ?? device?.localName;
      if (device?.isConnectable && name) devices.set(device.id, { id: device.id, name });
    });
    await new Promise((resolve) => setTimeout(resolve, SCAN_DURATION_MS));
    await getBleManager().stopDeviceScan();
    return { status: 'on', devices: [...devices.values()] };
  }

  private startMonitoring(deviceId: string): void {
    const manager = getBleManager();
    this.subscriptions.set(deviceId, [
      // Switching Bluetooth off drops pending connections.
      manager.onStateChange((state) => {
        if (state === State.PoweredOn) this.requestConnection(deviceId);
      }, true),
      manager.onDeviceDisconnected(deviceId, () => {
        this.reportConnection(deviceId, false);
        this.requestConnection(deviceId);
      }),
    ]);
  }

  private stopMonitoring(deviceId: string): void {
    for (const subscription of this.subscriptions.get(deviceId) ?? []) subscription.remove();
    this.subscriptions.delete(deviceId);
    getBleManager().cancelDeviceConnection(deviceId).catch(logBleError);
  }

  private requestConnection(deviceId: string): void {
    if (!this.subscriptions.has(deviceId)) return;
    getBleManager()
      .connectToDevice(deviceId)
      .then(() => this.reportConnection(deviceId, true))
      .catch((error: BleError) => {
        logBleError(error);
        if (error.errorCode !== BleErrorCode.DeviceConnectionFailed) return;
        setTimeout(() => this.requestConnection(deviceId), RETRY_DELAY_MS);
      });
  }

  private reportConnection(deviceId: string, isConnected: boolean): void {
    void this.handler?.({ source: 'bluetooth', at: Date.now(), deviceId, isConnected });
  }
}

/** Canceling a pending connection rejects both the connection and the cancellation. */
function logBleError(error: BleError): void {
  if (error.errorCode === BleErrorCode.OperationCancelled) return;
  console.error('A Bluetooth connection request failed', error);
}
