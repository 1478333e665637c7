import { findSuspension } from '@/domain/detection/availability';
import { buildDefaultSettings } from '@/domain/settings';
import { createRepositories } from '@/repositories/create-repositories';

import {
  changeSettings,
  connectCar,
  disconnectCar,
  enterGarage,
  joinWifi,
  launchPhone,
  leaveGarage,
  listDeliveries,
  listSessions,
  openApp,
  playSteps,
  PROCESS_MODES,
  restartApp,
  startDriving,
  startSession,
  startWalking,
} from './timeline';
import { parseTime } from '../support/time';

const OVERNIGHT = { trackFrom: '22:00', trackTo: '06:00' };
const pauseUntilNoon = changeSettings({ pausedUntil: parseTime('12:00') });

describe.each(PROCESS_MODES)('tracking hours and pause $name', ({ isRestarting }) => {
  it.each([
    ['23:00', ['23:03']],
    ['12:00', []],
  ])('tracking 22:00–06:00, parking at %s gives prompts at %j', async (time, expected) => {
    const phone = await launchPhone({ isRestarting, settings: OVERNIGHT });

    await playSteps(phone, [time, enterGarage, joinWifi], ['23:10', restartApp], ['23:20']);

    expect(listDeliveries(phone, 'park_prompt')).toEqual(expected);
  });

  it('cancels the prompt when the driver pauses during a dwell', async () => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(
      phone,
      ['10:00', enterGarage, joinWifi],
      ['10:01', pauseUntilNoon],
      ['12:30', restartApp],
      ['13:00'],
    );

    expect(listDeliveries(phone, 'park_prompt')).toEqual([]);
  });

  it('detects a return to a spot that the driver left during a pause', async () => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(
      phone,
      ['10:00', enterGarage, pauseUntilNoon],
      ['11:00', leaveGarage],
      ['13:00', enterGarage],
      ['13:10'],
    );

    expect(listDeliveries(phone, 'park_prompt')).toEqual(['13:03']);
  });

  it('does not end a session while paused', async () => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(
      phone,
      ['10:00', enterGarage, startSession, pauseUntilNoon],
      ['10:30', connectCar, startDriving],
      ['12:30', openApp],
    );

    expect(await listSessions(phone)).toMatchObject([{ state: 'active' }]);
  });
});

it('stores no time or SSID of a signal while paused', async () => {
  const phone = await launchPhone();

  await playSteps(phone, ['10:00', pauseUntilNoon, startDriving, joinWifi, disconnectCar]);

  const state = await createRepositories(phone.device).detection.getState();
  expect(JSON.stringify(state)).not.toMatch(new RegExp(`Garage-B2|${parseTime('10:00')}`));
});

it('reads neither the position nor the Wi-Fi while paused', async () => {
  const phone = await launchPhone({ settings: { pausedUntil: parseTime('12:00') } });
  const getPosition = jest.spyOn(phone.device.location, 'getPosition');
  const getNetworkState = jest.spyOn(phone.device.network, 'getState');

  await playSteps(phone, ['10:00', enterGarage, disconnectCar]);

  expect(getPosition).not.toHaveBeenCalled();
  expect(getNetworkState).not.toHaveBeenCalled();
});

it('keeps motion on standby until the first signal after the pause', async () => {
  const phone = await launchPhone({ settings: { pausedUntil: parseTime('12:00') } });
  expect(phone.device.detectors.motion.mode).toBe('standby');

  await playSteps(phone, ['12:00', startWalking]);

  expect(phone.device.detectors.motion.mode).toBe('active');
});

it.each([
  ['22:00', undefined],
  ['05:59', undefined],
  ['06:00', 'outside_hours'],
  ['21:59', 'outside_hours'],
])('tracking 22:00–06:00, the suspension at %s is %s', (time, expected) => {
  const settings = { ...buildDefaultSettings('USD'), ...OVERNIGHT };

  expect(findSuspension(settings, parseTime(time))?.reason).toBe(expected);
});

it('resumes with the tracking hours when a pause ends outside them', () => {
  const settings = {
    ...buildDefaultSettings('USD'),
    ...OVERNIGHT,
    pausedUntil: parseTime('08:00'),
  };

  expect(findSuspension(settings, parseTime('05:00'))).toEqual({
    reason: 'paused',
    resumeAt: parseTime('22:00'),
  });
});
