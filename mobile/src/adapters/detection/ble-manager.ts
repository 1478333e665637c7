import { BleManager, State } from 'react-native-ble-plx';

let manager: BleManager | null = null;

/** Created on first use, because creating it shows the iOS permission prompt. */
export function getBleManager(): BleManager {
  manager ??= new BleManager({
    restoreStateIdentifier: 'car-connection',
    // The detector connects to each chosen device after a launch, restored or not.
    restoreStateFunction: () => undefined,
  });
  return manager;
}

/** The state is unknown until CoreBluetooth has started and the permission prompt is answered. */
export function waitForBleState(): Promise<State> {
  return new Promise((resolve) => {
    const subscription = getBleManager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}
