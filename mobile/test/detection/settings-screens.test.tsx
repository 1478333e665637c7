import { CAR_DEVICE, DEVICE_LISTS } from '@fivetill/dev/fakes/detection/fake-bluetooth-detector';
import { buildPermissionStatuses } from '@fivetill/dev/fakes/device-state';
import { screen } from '@testing-library/react-native';

import { buildSpotDraft } from '../support/builders';
import {
  advanceTo,
  isSwitchOn,
  pickTime,
  pressControl,
  pressControls,
  renderApp,
  setSwitch,
} from '../support/render-app';
import { createTestDevice, startTestSession } from '../support/test-device';

async function renderSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

describe('detector rows', () => {
  it('stop a sensor when switched off', async () => {
    const { device } = await renderSettings();

    await setSwitch('Drive, then walk', false);

    expect(device.detectors.motion.mode).toBe('off');
  });

  it('are off and "Limited" without their permission', async () => {
    const device = createTestDevice();
    device.permissions.setStatus('bluetooth', 'denied');

    await renderSettings({ device });

    expect(screen.getByText('Limited')).toBeOnTheScreen();
    expect(isSwitchOn('Car Bluetooth')).toBe(false);
  });

  it('request each missing permission on a tap', async () => {
    const device = createTestDevice({ permissions: buildPermissionStatuses('undetermined') });
    await renderSettings({ device });

    await pressControl('Saved spot');

    expect(isSwitchOn('Saved spot')).toBe(true);
  });

  it('retry a detector that failed to start on a tap', async () => {
    const device = createTestDevice();
    device.detectors.motion.isFailing = true;
    await renderSettings({ device });
    expect(screen.getByText('Limited')).toBeOnTheScreen();
    device.detectors.motion.isFailing = false;

    await pressControl('Drive, then walk');

    expect(screen.queryByText('Limited')).not.toBeOnTheScreen();
  });
});

describe('tracking hours and pause', () => {
  it('Home says when overnight hours begin', async () => {
    await renderSettings();
    await pressControl('Tracking hours');
    await setSwitch('All day', false);
    await pressControl('Until');
    await pickTime('06:00');
    await pressControl('From');
    await pickTime('22:00');

    await pressControls('Close sheet', 'Home');

    expect(screen.getByText('Detection is off until 22:00')).toBeOnTheScreen();
  });

  it('keeps both time fields while the start is moved onto the end', async () => {
    await renderSettings();
    await pressControl('Tracking hours');
    await setSwitch('All day', false);

    await pressControl('From');
    await pickTime('22:00');

    expect(screen.getByRole('button', { name: /^Until/ })).toBeOnTheScreen();
  });

  it('a picked time that has passed pauses until tomorrow', async () => {
    await renderSettings();
    await pressControls('Pause checks', 'Choose a time');

    await pickTime('08:00');

    expect(screen.getByText('Until 08:00 tomorrow')).toBeOnTheScreen();
  });

  it('Home shows a pause until it ends', async () => {
    const { device } = await renderSettings();
    await pressControls('Pause checks', 'For 1 hour', 'Home');
    expect(screen.getByText('Detection is paused until 11:00')).toBeOnTheScreen();

    await advanceTo(device, '11:00');

    expect(screen.getByText('Detection on')).toBeOnTheScreen();
  });

  it('Session says that auto-end is paused', async () => {
    await renderSettings({ prepare: (services) => startTestSession(services) });

    await pressControls('Pause checks', 'For 1 hour', 'Home');

    expect(screen.getByText('Auto-end is paused until 11:00')).toBeOnTheScreen();
  });
});

describe('the Bluetooth picker', () => {
  it('sets "My car"', async () => {
    const { device } = await renderSettings();

    await pressControls('My car', CAR_DEVICE.name);

    expect(device.detectors.bluetooth.deviceIds).toEqual([CAR_DEVICE.id]);
  });

  it('sets the device of a spot', async () => {
    const { services } = await renderApp({
      prepare: ({ spots }) => spots.createSpot(buildSpotDraft()),
    });

    await pressControls('Spots', 'Office garage', 'Bluetooth', CAR_DEVICE.name, 'Save spot');

    expect(await services.spots.listSpots()).toMatchObject([{ btDeviceId: CAR_DEVICE.id }]);
  });

  it.each([
    ['off', 'Bluetooth is off'],
    ['empty', 'No devices found'],
  ] as const)('explains the %s state and checks again', async (listName, title) => {
    const { device } = await renderSettings();
    device.detectors.bluetooth.setDeviceList(DEVICE_LISTS[listName]);
    await pressControl('My car');
    expect(screen.getByText(title)).toBeOnTheScreen();
    device.detectors.bluetooth.setDeviceList(DEVICE_LISTS.paired);

    await pressControl('Check again');

    expect(screen.getByText(CAR_DEVICE.name)).toBeOnTheScreen();
  });

  it('lists devices once the permission is granted', async () => {
    const device = createTestDevice();
    device.permissions.setStatus('bluetooth', 'denied');
    await renderSettings({ device });

    await pressControls('My car', 'Allow');

    expect(screen.getByText(CAR_DEVICE.name)).toBeOnTheScreen();
  });
});
