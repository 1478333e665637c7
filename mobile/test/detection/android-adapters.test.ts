import * as TaskManager from 'expo-task-manager';

import {
  androidBluetoothDetector,
  androidMotionDetector,
} from '@/adapters/detection/android-detectors';

import { runTask } from './background-tasks';

const mockNativeModule = {
  listPairedDevices: jest.fn(),
  startBluetoothTask: jest.fn(),
  startActivityTask: jest.fn(),
};

jest.mock('expo-task-manager');
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name: string) => (name === 'VehicleSignals' ? mockNativeModule : undefined),
}));

describe('Bluetooth', () => {
  const car = { id: 'AA:BB', name: 'Car' };

  it('starts its task with the device IDs', async () => {
    await androidBluetoothDetector.monitorDevices([car.id]);

    expect(mockNativeModule.startBluetoothTask).toHaveBeenCalledWith('bluetooth-connections', [
      car.id,
    ]);
  });

  it('forwards a broadcast with its native timestamp', async () => {
    const handler = jest.fn();
    const event = { at: 1000, deviceId: car.id, isConnected: false };
    androidBluetoothDetector.setSignalHandler(handler);

    await runTask('bluetooth-connections', { events: [event] });

    expect(handler).toHaveBeenCalledWith({ source: 'bluetooth', ...event });
  });

  it.each([
    [[car], { status: 'on', devices: [car] }],
    [null, { status: 'off' }],
  ])('converts the paired devices %j', async (pairedDevices, expected) => {
    mockNativeModule.listPairedDevices.mockResolvedValue(pairedDevices);

    expect(await androidBluetoothDetector.listDevices()).toEqual(expected);
  });
});

describe('motion', () => {
  it.each(['active', 'standby'] as const)('requests transitions in %s mode', async (mode) => {
    await androidMotionDetector.setMode(mode);

    expect(mockNativeModule.startActivityTask).toHaveBeenCalledWith('activity-transitions');
  });

  it('converts a batch of transitions in order', async () => {
    const handler = jest.fn();
    androidMotionDetector.setSignalHandler(handler);

    await runTask('activity-transitions', {
      events: [
        { at: 1000, isVehicle: true, isEntering: true },
        { at: 2000, isVehicle: true, isEntering: false },
        { at: 3000, isVehicle: false, isEntering: true },
      ],
    });

    expect(handler.mock.calls.flat()).toEqual([
      { source: 'activity', at: 1000, activity: 'driving' },
      { source: 'activity', at: 2000, activity: 'still' },
      { source: 'activity', at: 3000, activity: 'walking' },
    ]);
  });
});

it('unregisters the task of each detector that stops', async () => {
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(true);

  await androidBluetoothDetector.monitorDevices([]);
  await androidMotionDetector.setMode('off');

  expect(jest.mocked(TaskManager.unregisterTaskAsync).mock.calls.flat()).toEqual([
    'bluetooth-connections',
    'activity-transitions',
  ]);
});
