import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { createNativeDetectors } from '@/adapters/detection/create-native-detectors';
import { geofenceDetector } from '@/adapters/detection/geofence-detector';
import { createServices } from '@/services/create-services';

import { runTask } from './background-tasks';
import { createTestDevice, flushPromises } from '../support/test-device';

jest.mock('expo-task-manager');
jest.mock('expo-location');
jest.mock('expo-sensors', () => ({}));

const region = { identifier: 'spot-1' };

it('defines the tasks of this platform synchronously when the service connects', () => {
  const services = createServices({ ...createTestDevice(), detectors: createNativeDetectors() });

  services.detection.connectToDevice();

  expect(jest.mocked(TaskManager.defineTask).mock.calls.map(([name]) => name)).toEqual(
    Platform.OS === 'ios'
      ? ['spot-geofences', 'motion-fixes']
      : ['spot-geofences', 'bluetooth-connections', 'activity-transitions'],
  );
});

it('registers each geofence under its spot ID', async () => {
  await geofenceDetector.monitorGeofences([
    { spotId: 'spot-1', lat: 48.8, lng: 2.3, radiusM: 120 },
  ]);

  expect(Location.startGeofencingAsync).toHaveBeenCalledWith('spot-geofences', [
    { identifier: 'spot-1', latitude: 48.8, longitude: 2.3, radius: 120 },
  ]);
});

it.each([
  [true, [['spot-geofences']]],
  [false, []],
])('with the task registered: %s, an empty list unregisters %j', async (isRegistered, expected) => {
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(isRegistered);

  await geofenceDetector.monitorGeofences([]);

  expect(jest.mocked(TaskManager.unregisterTaskAsync).mock.calls).toEqual(expected);
});

it.each([
  ['Enter', true],
  ['Exit', false],
] as const)('converts %s to isInside %s', async (eventName, isInside) => {
  const handler = jest.fn();
  geofenceDetector.setSignalHandler(handler);

  await runTask('spot-geofences', { eventType: Location.GeofencingEventType[eventName], region });

  expect(handler.mock.calls).toMatchObject([[{ source: 'geofence', spotId: 'spot-1', isInside }]]);
});

it('keeps the task running until the handler resolves', async () => {
  const finishHandling = jest.fn();
  geofenceDetector.setSignalHandler(() => flushPromises().then(finishHandling));

  await runTask('spot-geofences', { eventType: Location.GeofencingEventType.Enter, region });

  expect(finishHandling).toHaveBeenCalled();
});

it('does not treat a task error as an exit', async () => {
  const handler = jest.fn();
  geofenceDetector.setSignalHandler(handler);

  const execution = runTask('spot-geofences', {}, { code: 1000, message: 'Not available' });

  await expect(execution).rejects.toThrow('Not available');
  expect(handler).not.toHaveBeenCalled();
});
