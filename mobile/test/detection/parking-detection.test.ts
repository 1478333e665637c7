import { CAR_DEVICE } from '@fivetill/dev/fakes/detection/fake-bluetooth-detector';

import {
  connectCar,
  disconnectCar,
  enterGarage,
  findPrompt,
  getPositionNorthOfGarage,
  joinWifi,
  launchPhone,
  leaveGarage,
  leaveWifi,
  listDeliveries,
  moveTo,
  playSteps,
  PROCESS_MODES,
  restartApp,
  setWifi,
  startDriving,
  startSession,
  startWalking,
  stopDriving,
  type Step,
} from './timeline';
import { buildSpotDraft } from '../support/builders';
import { parseTime } from '../support/time';

describe.each(PROCESS_MODES)('parking detection $name', ({ isRestarting }) => {
  it('prompts once for four detectors within 4 minutes, with the first as the arrival', async () => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(
      phone,
      ['09:40', connectCar, startDriving],
      ['10:00', enterGarage],
      ['10:01', joinWifi],
      ['10:03', stopDriving, disconnectCar],
      ['10:04', startWalking],
      ['10:20'],
    );

    expect(listDeliveries(phone, 'park_prompt')).toEqual(['10:03']);
    expect(await findPrompt(phone)).toMatchObject({
      source: 'geofence',
      arrivalAt: parseTime('10:00'),
    });
  });

  it.each<[string, string, Step[]]>([
    ['You reached a saved spot at 10:00 · Office garage', '10:03:00', [['10:00', enterGarage]]],
    ['You joined Wi-Fi “Garage-B2” at 10:00 · Office garage', '10:03:00', [['10:00', joinWifi]]],
    ['Your car’s Bluetooth disconnected at 10:00', '10:00:30', [['10:00', disconnectCar]]],
    [
      'You stopped driving at 10:00, then walked',
      '10:05:00',
      [
        ['09:58', startDriving],
        ['10:00', stopDriving],
        ['10:05', startWalking],
      ],
    ],
  ])('says "%s" at %s', async (body, time, steps) => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(phone, ...steps, ['10:20']);

    expect(phone.device.notifications.delivered).toMatchObject([
      { title: 'Did you just park?', body, at: parseTime(time) },
    ]);
  });

  it.each<[string, ...Step[]]>([
    ['driving through a geofence in 40 s', ['10:00', enterGarage], ['10:00:40', leaveGarage]],
    ['leaving the Wi-Fi during the dwell', ['10:00', joinWifi], ['10:02', leaveWifi]],
    [
      'a Bluetooth dropout of 10 s while driving',
      ['09:50', connectCar, startDriving],
      ['10:00', disconnectCar],
      ['10:00:10', connectCar],
    ],
    [
      'a stop of 90 s at a light',
      ['09:50', startDriving],
      ['10:00', stopDriving],
      ['10:01:30', startDriving],
    ],
    ['walking after 119 s of driving', ['10:00', startDriving], ['10:01:59', startWalking]],
    [
      'walking 6 minutes after a drive',
      ['09:50', startDriving],
      ['10:00', stopDriving],
      ['10:06', startWalking],
    ],
    ['signals during a session', ['09:30', startSession], ['10:00', enterGarage, joinWifi]],
    ['starting a session during the dwell', ['10:00', enterGarage], ['10:01', startSession]],
  ])('does not prompt for %s', async (_name, ...steps) => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(phone, ...steps, ['10:20']);

    expect(listDeliveries(phone, 'park_prompt')).toEqual([]);
  });

  it('counts the driving before a light toward the 2 minutes', async () => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(
      phone,
      ['09:50', startDriving],
      ['09:58', stopDriving],
      ['09:59', startDriving],
      ['10:00', startWalking],
    );

    expect(listDeliveries(phone, 'park_prompt')).toEqual(['10:00']);
  });

  it('keeps the dwell when the OS replays "inside" after a restart', async () => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(
      phone,
      ['10:00', enterGarage],
      ['10:02', restartApp],
      ['12:00', restartApp],
      ['13:00'],
    );

    expect(listDeliveries(phone, 'park_prompt')).toEqual(['10:03']);
  });

  it('keeps a Wi-Fi dwell when the OS replays "outside" after a restart', async () => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(phone, ['10:00', joinWifi], ['10:02', restartApp], ['10:10']);

    expect(listDeliveries(phone, 'park_prompt')).toEqual(['10:03']);
  });

  it('still prompts when the SSID becomes unreadable during the dwell', async () => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(
      phone,
      ['10:00', joinWifi],
      ['10:01', setWifi({ status: 'unknown' })],
      ['10:10'],
    );

    expect(listDeliveries(phone, 'park_prompt')).toEqual(['10:03']);
  });

  it('selects the nearest of overlapping spots', async () => {
    const phone = await launchPhone({ isRestarting });
    await phone.services.spots.createSpot(buildSpotDraft(getPositionNorthOfGarage(-90)));

    await playSteps(
      phone,
      ['10:00', moveTo(getPositionNorthOfGarage(100))],
      ['10:01', enterGarage],
    );

    expect(await findPrompt(phone)).toMatchObject({ spotId: phone.spot.id });
  });

  it('ignores every detector at a spot with detection off', async () => {
    const phone = await launchPhone({ isRestarting, spot: { isDetectionEnabled: false } });

    await playSteps(
      phone,
      ['09:40', connectCar, startDriving],
      ['10:00', enterGarage, joinWifi, disconnectCar, startWalking],
      ['10:20'],
    );

    expect(listDeliveries(phone, 'park_prompt')).toEqual([]);
  });

  it('names the spot when its Wi-Fi follows a prompt that had no fix', async () => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(phone, ['10:00', moveTo(null), disconnectCar], ['10:02', joinWifi]);

    expect(await findPrompt(phone)).toMatchObject({ source: 'bluetooth', spotId: phone.spot.id });
  });

  describe('with a device chosen for one spot', () => {
    const options = {
      isRestarting,
      spot: { btDeviceId: CAR_DEVICE.id },
      settings: { carDevice: null },
    };

    it('ignores its disconnection elsewhere', async () => {
      const phone = await launchPhone(options);

      await playSteps(phone, ['10:00', disconnectCar]);

      expect(await findPrompt(phone)).toBeNull();
    });

    it('assumes that spot when there is no fix', async () => {
      const phone = await launchPhone(options);

      await playSteps(phone, ['10:00', moveTo(null), disconnectCar]);

      expect(await findPrompt(phone)).toMatchObject({ spotId: phone.spot.id });
    });
  });
});
