import * as Location from 'expo-location';
import { Pedometer } from 'expo-sensors';

import { IosMotionDetector } from '@/adapters/detection/ios-motion-detector';

import { runTask } from './background-tasks';

jest.mock('expo-task-manager');
jest.mock('expo-location');
jest.mock('expo-sensors', () => ({ Pedometer: { getStepCountAsync: jest.fn() } }));

const handler = jest.fn();
let detector: IosMotionDetector;

function setStepCount(steps: number) {
  jest.mocked(Pedometer.getStepCountAsync).mockResolvedValue({ steps });
}

/** Delivers a Wi-Fi fix `northM` from the origin, after `delayMs`. */
async function sendFix(northM: number, { speed = -1, delayMs = 30_000 } = {}) {
  await jest.advanceTimersByTimeAsync(delayMs);
  const coords = { latitude: northM / 111_319, longitude: 0, accuracy: 65, speed };
  await runTask('motion-fixes', { locations: [{ coords, timestamp: Date.now() }] });
}

function listActivities() {
  return handler.mock.calls.map(([signal]) => signal.activity);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  setStepCount(0);
  detector = new IosMotionDetector();
  detector.setSignalHandler(handler);
  await sendFix(0, { delayMs: 0 });
  handler.mockClear();
});

afterEach(() => jest.useRealTimers());

it.each([
  ['active', { accuracy: Location.Accuracy.Balanced, deferredUpdatesInterval: 30_000 }],
  ['standby', { accuracy: Location.Accuracy.Lowest, distanceInterval: 500 }],
] as const)('requests coarse fixes in %s mode', async (mode, expected) => {
  await detector.setMode(mode);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('motion-fixes', expected);
});

it('reports driving from the time and position of the previous fix', async () => {
  await sendFix(300);

  expect(handler.mock.calls.flat()).toEqual([
    { source: 'activity', activity: 'driving', at: 0, origin: { lat: 0, lng: 0 } },
  ]);
});

it('does not use a fix from an hour ago as the origin of a drive', async () => {
  await sendFix(111_319, { speed: 10, delayMs: 3_600_000 });

  expect(handler.mock.lastCall).toMatchObject([{ activity: 'driving', origin: { lat: 1 } }]);
});

it('uses the speed of a fix that has one', async () => {
  await sendFix(0, { speed: 8 });

  expect(listActivities()).toEqual(['driving']);
});

it('does not count the uncertainty of a fix as movement', async () => {
  await sendFix(200);

  expect(listActivities()).toEqual([]);
});

it('reports walking when a fix jumps while steps are counted', async () => {
  setStepCount(50);

  await sendFix(400);

  expect(listActivities()).toEqual(['walking']);
});

it('reports the stop and the walk when fixes end in a garage', async () => {
  await sendFix(300);

  await jest.advanceTimersByTimeAsync(45_000);
  setStepCount(50);
  await jest.advanceTimersByTimeAsync(45_000);

  expect(listActivities()).toEqual(['driving', 'still', 'walking']);
});

it('stops polling the steps after a drive is over', async () => {
  await sendFix(300);

  await jest.advanceTimersByTimeAsync(6 * 60_000);

  expect(jest.getTimerCount()).toBe(0);
});
