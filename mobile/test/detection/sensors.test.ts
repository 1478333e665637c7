import {
  CAR_DEVICE,
  HEADPHONES_DEVICE,
} from '@fivetill/dev/fakes/detection/fake-bluetooth-detector';
import { GARAGE_POSITION, GARAGE_SSID } from '@fivetill/dev/fakes/device-state';

import { INITIAL_DETECTION_STATE } from '@/domain/detection/state';
import { createRepositories } from '@/repositories/create-repositories';

import {
  changeSettings,
  disconnectCar,
  enterGarage,
  findPrompt,
  getPositionNorthOfGarage,
  joinWifi,
  launchPhone,
  moveTo,
  openApp,
  playSteps,
  restartApp,
  startDriving,
  startSession,
  startWalking,
} from './timeline';
import { buildSpotDraft } from '../support/builders';
import { flushPromises, listPendingTimes } from '../support/test-device';
import { parseTime } from '../support/time';

const ALL_OFF = { geofence: false, wifi: false, bluetooth: false, activity: false };

describe('geofences', () => {
  it('registers a 50 m spot with a radius of 100 m', async () => {
    const { device, spot } = await launchPhone({ spot: { radiusM: 50 } });

    expect(device.detectors.geofence.geofences).toEqual([
      { spotId: spot.id, ...GARAGE_POSITION, radiusM: 100 },
    ]);
  });

  it('registers the nearest 20 again on each foreground', async () => {
    const phone = await launchPhone();
    const spotIds = [phone.spot.id];
    for (let index = 1; index < 25; index += 1) {
      const draft = buildSpotDraft(getPositionNorthOfGarage(index * 5000));
      spotIds.push((await phone.services.spots.createSpot(draft)).id);
    }

    await playSteps(phone, ['10:00', moveTo(getPositionNorthOfGarage(130_000)), openApp]);

    const registeredIds = phone.device.detectors.geofence.geofences.map(({ spotId }) => spotId);
    expect(new Set(registeredIds)).toEqual(new Set(spotIds.slice(5)));
  });

  it('does not register again on a background launch', async () => {
    const phone = await launchPhone();
    const monitorGeofences = jest.spyOn(phone.device.detectors.geofence, 'monitorGeofences');

    await playSteps(phone, ['10:00', restartApp]);

    expect(monitorGeofences).not.toHaveBeenCalled();
  });

  it('does not prompt when a spot is moved onto the phone', async () => {
    const phone = await launchPhone();

    await phone.services.spots.updateSpot(
      phone.spot.id,
      buildSpotDraft(getPositionNorthOfGarage(2000)),
    );
    await flushPromises();

    expect(await findPrompt(phone)).toBeNull();
  });

  it('cancels the dwell at a spot that is deleted', async () => {
    const phone = await launchPhone();
    await playSteps(phone, ['10:00', enterGarage]);

    await phone.services.spots.deleteSpot(phone.spot.id);
    await flushPromises();

    expect(listPendingTimes(phone.device)).toEqual([]);
  });

  it('stops when background location is revoked', async () => {
    const phone = await launchPhone();
    phone.device.permissions.setStatus('backgroundLocation', 'blocked');

    await playSteps(phone, ['10:00', openApp]);

    expect(phone.device.detectors.geofence.geofences).toEqual([]);
  });
});

describe('Wi-Fi', () => {
  it('is read when another signal wakes the app', async () => {
    const phone = await launchPhone();
    phone.device.network.removeAllListeners();

    await playSteps(phone, ['10:00', joinWifi], ['10:02', startWalking]);

    expect(await findPrompt(phone)).toMatchObject({
      source: 'wifi',
      arrivalAt: parseTime('10:02'),
    });
  });

  it('does not prompt when a spot is saved with the current network', async () => {
    const phone = await launchPhone({ spot: { wifiSsid: null } });
    await playSteps(phone, ['10:00', joinWifi]);

    await phone.services.spots.createSpot(buildSpotDraft({ wifiSsid: GARAGE_SSID }));
    await playSteps(phone, ['10:01', openApp]);

    expect(await findPrompt(phone)).toBeNull();
  });
});

describe('a detector that fails to start', () => {
  async function launchWithFailedBluetooth() {
    const phone = await launchPhone();
    phone.device.detectors.bluetooth.isFailing = true;
    await playSteps(phone, ['09:30', restartApp]);
    return phone;
  }

  it('is reported while the others keep working', async () => {
    const phone = await launchWithFailedBluetooth();

    await playSteps(phone, ['10:00', enterGarage]);

    expect(await phone.services.detection.getStatus()).toMatchObject({
      failedSources: ['bluetooth'],
      prompt: { source: 'geofence' },
    });
  });

  it('is retried on the next foreground', async () => {
    const phone = await launchWithFailedBluetooth();
    phone.device.detectors.bluetooth.isFailing = false;

    await playSteps(phone, ['10:00', openApp]);

    expect(await phone.services.detection.getStatus()).toMatchObject({ failedSources: [] });
  });
});

it('monitors "My car" and the devices of spots', async () => {
  const { device } = await launchPhone({ spot: { btDeviceId: HEADPHONES_DEVICE.id } });

  expect(device.detectors.bluetooth.deviceIds).toEqual([CAR_DEVICE.id, HEADPHONES_DEVICE.id]);
});

it('stops the sensors whose detectors are switched off', async () => {
  const phone = await launchPhone();

  await playSteps(phone, ['10:00', changeSettings({ detectors: ALL_OFF })]);

  expect(phone.device.detectors).toMatchObject({
    geofence: { geofences: [] },
    bluetooth: { deviceIds: [] },
    motion: { mode: 'off' },
  });
});

it('cancels the dwell of a detector that is switched off', async () => {
  const phone = await launchPhone();

  await playSteps(phone, ['10:00', joinWifi, changeSettings({ detectors: ALL_OFF })]);

  expect(listPendingTimes(phone.device)).toEqual([]);
});

it('makes no commit and no sensor call for an unrelated change', async () => {
  const phone = await launchPhone();
  const { geofence, bluetooth, motion } = phone.device.detectors;
  const configureSensor = jest.fn();
  geofence.monitorGeofences = bluetooth.monitorDevices = motion.setMode = configureSensor;
  const commitChange = jest.spyOn(phone.services.store, 'commitChange');

  await playSteps(phone, ['10:00', changeSettings({ theme: 'dark' })]);

  expect(commitChange).toHaveBeenCalledTimes(1);
  expect(configureSensor).not.toHaveBeenCalled();
});

it('reads spots and sessions only through an index while handling signals', async () => {
  const phone = await launchPhone();
  const database = await phone.device.openDatabase();
  phone.device.openDatabase = async () => database;
  await restartApp(phone);
  const getAllAsync = jest.spyOn(database, 'getAllAsync');

  await playSteps(
    phone,
    ['09:50', startDriving],
    ['10:00', enterGarage, joinWifi, disconnectCar, startWalking],
  );

  const plans = await Promise.all(
    [...getAllAsync.mock.calls].map(([sql, parameters]) =>
      database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  expect(JSON.stringify(plans)).toContain('SEARCH spots');
  expect(JSON.stringify(plans)).not.toMatch(/SCAN (spots|sessions)/);
});

it('reconciles the alerts before a background signal resolves', async () => {
  const phone = await launchPhone();
  phone.device.state.setState({ isSchedulerFailing: true });
  await playSteps(phone, ['10:00', startSession]);
  phone.device.state.setState({ isSchedulerFailing: false });

  await phone.device.detectors.motion.setActivity('walking');

  expect(listPendingTimes(phone.device)).toContain('10:55');
});

it('logs a storage failure during a signal and handles the next signal', async () => {
  const phone = await launchPhone();
  phone.device.state.setState({ isStorageFailing: true });
  await playSteps(phone, ['10:00', enterGarage]);
  phone.device.state.setState({ isStorageFailing: false });

  await playSteps(phone, ['10:01', disconnectCar]);

  expect(phone.device.logger.logError).toHaveBeenCalledWith('Detection failed', expect.any(Error));
  expect(await findPrompt(phone)).toMatchObject({ source: 'bluetooth' });
});

it('leaves no detection data, geofence or device after erasing', async () => {
  const phone = await launchPhone();
  await playSteps(phone, ['10:00', startDriving, enterGarage, joinWifi, disconnectCar]);

  await phone.services.erasure.eraseAllData();
  await flushPromises();

  const state = await createRepositories(phone.device).detection.getState();
  expect(state).toEqual(INITIAL_DETECTION_STATE);
  expect(phone.device.detectors).toMatchObject({
    geofence: { geofences: [] },
    bluetooth: { deviceIds: [] },
  });
});
