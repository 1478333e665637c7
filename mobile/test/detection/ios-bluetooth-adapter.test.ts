import { BleErrorCode, State } from 'react-native-ble-plx';

import { getBleManager } from '@/adapters/detection/ble-manager';
import { IosBluetoothDetector } from '@/adapters/detection/ios-bluetooth-detector';

const mockSubscription = { remove: jest.fn() };
const mockManager = {
  onStateChange: jest.fn(),
  onDeviceDisconnected: jest.fn().mockReturnValue(mockSubscription),
  connectToDevice: jest.fn().mockReturnValue(new Promise(() => undefined)),
  cancelDeviceConnection: jest
    .fn()
    .mockRejectedValue({ errorCode: BleErrorCode.OperationCancelled }),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(),
};

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn((options) => ({ ...mockManager, options })),
}));

const handler = jest.fn();
let detector: IosBluetoothDetector;

function setBleState(state: State) {
  mockManager.onStateChange.mockImplementation((listener) => {
    void Promise.resolve(state).then(listener);
    return mockSubscription;
  });
}

async function monitorDevices(deviceIds: string[]) {
  await detector.monitorDevices(deviceIds);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  setBleState(State.PoweredOn);
  detector = new IosBluetoothDetector();
  detector.setSignalHandler(handler);
});

afterEach(() => jest.useRealTimers());

it('creates the manager with state restoration', () => {
  expect(getBleManager()).toMatchObject({ options: { restoreStateIdentifier: 'car-connection' } });
});

it('waits for an absent device without a timeout or a signal', async () => {
  await monitorDevices(['car']);

  expect(mockManager.connectToDevice.mock.calls).toEqual([['car']]);
  expect(handler).not.toHaveBeenCalled();
});

it('reports a connection', async () => {
  mockManager.connectToDevice.mockResolvedValueOnce({});

  await monitorDevices(['car']);

  expect(handler.mock.calls).toMatchObject([[{ deviceId: 'car', isConnected: true }]]);
});

it('reports a disconnection and waits for the device again', async () => {
  await monitorDevices(['car']);

  mockManager.onDeviceDisconnected.mock.lastCall[1]();

  expect(handler.mock.calls).toMatchObject([[{ deviceId: 'car', isConnected: false }]]);
  expect(mockManager.connectToDevice).toHaveBeenCalledTimes(2);
});

it('retries a failed connection', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  mockManager.connectToDevice.mockRejectedValueOnce({
    errorCode: BleErrorCode.DeviceConnectionFailed,
  });
  await monitorDevices(['car']);

  await jest.advanceTimersByTimeAsync(5000);

  expect(mockManager.connectToDevice).toHaveBeenCalledTimes(2);
});

it('releases a device that is no longer chosen', async () => {
  await monitorDevices(['car']);

  await monitorDevices([]);

  expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith('car');
  expect(mockSubscription.remove).toHaveBeenCalledTimes(2);
});

it('lists each named, connectable device once and stops the scan', async () => {
  const car = { id: 'car', name: 'OBD reader', isConnectable: true };
  const others = [
    { id: 'unnamed', isConnectable: true },
    { id: 'beacon', name: 'Beacon' },
  ];
  mockManager.startDeviceScan.mockImplementation(async (_uuids, _options, listener) => {
    for (const device of [car, ...others, car]) listener(null, device);
  });

  const [list] = await Promise.all([detector.listDevices(), jest.advanceTimersByTimeAsync(5000)]);

  expect(list).toEqual({ status: 'on', devices: [{ id: 'car', name: 'OBD reader' }] });
  expect(mockManager.stopDeviceScan).toHaveBeenCalled();
});

it('reports that Bluetooth is off', async () => {
  setBleState(State.PoweredOff);

  expect(await detector.listDevices()).toEqual({ status: 'off' });
});
