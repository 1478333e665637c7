import { format } from 'date-fns/format';
import fc from 'fast-check';

import { SECOND_MS } from '@/domain/time';

import * as timeline from './timeline';

const ACTION_NAMES = [
  'enterGarage',
  'leaveGarage',
  'joinWifi',
  'leaveWifi',
  'connectCar',
  'disconnectCar',
  'startDriving',
  'stopDriving',
  'startWalking',
  'startSession',
] as const;

type Trip = [delaySeconds: number, actionName: (typeof ACTION_NAMES)[number]][];

const actionArbitrary = fc.constantFrom(...ACTION_NAMES);
const delaySecondsArbitrary = fc.constantFrom(5, 40, 100, 200, 700, 2000);
const tripArbitrary = fc.array(fc.tuple(delaySecondsArbitrary, actionArbitrary), {
  minLength: 8,
  maxLength: 20,
});

async function playTrip(trip: Trip, isRestarting: boolean) {
  const phone = await timeline.launchPhone({ isRestarting });
  for (const [delaySeconds, actionName] of trip) {
    const time = format(phone.device.clock.getNow() + delaySeconds * SECOND_MS, 'HH:mm:ss');
    await timeline.playSteps(phone, [time, timeline[actionName]]);
  }
  const { notifications } = phone.device;
  const pendingKinds = notifications.listPending().map(({ data }) => data.kind);
  // An expired detected session is deleted at a wake, and a repeated action causes none.
  await phone.services.detection.handleWake();
  const sessions = await timeline.listSessions(phone);
  return {
    deliveries: notifications.delivered.map(({ at, body }) => ({ at, body })),
    hasPendingAlerts: pendingKinds.includes('pre_charge'),
    sessions: sessions.map(({ state, arrivalAt, endedAt }) => ({ state, arrivalAt, endedAt })),
  };
}

it('gives the same sessions and notifications for any signals, with or without restarts', () =>
  fc.assert(
    fc.asyncProperty(tripArbitrary, async (trip) => {
      expect(await playTrip(trip, true)).toEqual(await playTrip(trip, false));
    }),
    { numRuns: 30 },
  ));

it('has fee alerts pending exactly while a session is active, after any signals', () =>
  fc.assert(
    fc.asyncProperty(tripArbitrary, async (trip) => {
      const { hasPendingAlerts, sessions } = await playTrip(trip, false);

      expect(hasPendingAlerts).toBe(sessions.some(({ state }) => state === 'active'));
    }),
    { numRuns: 30 },
  ));
