import { screen } from '@testing-library/react-native';

import type { Services } from '@/services/create-services';

import { listQueuedTips, postTip } from './support';
import {
  pressControl,
  pressControls,
  renderApp,
  runAndSettle,
  setSwitch,
} from '../support/render-app';
import { createTestDevice } from '../support/test-device';

const SWITCH_LABEL = 'Community tips';

async function renderSettingsAfterPosting(device = createTestDevice()) {
  const { services } = await renderApp({
    device,
    async prepare({ tips }) {
      await tips.optIn();
      await postTip(tips);
    },
  });
  await pressControl('Settings');
  return { device, services, tips: services.tips, server: device.tips.server };
}

async function isOptedIn({ settings }: Services) {
  return (await settings.getSettings()).communityOptIn;
}

it('turns on only after the sheet is accepted', async () => {
  const { services } = await renderApp();
  await pressControl('Settings');
  await setSwitch(SWITCH_LABEL, true);
  await pressControl('Not now');
  expect(await isOptedIn(services)).toBe(false);

  await setSwitch(SWITCH_LABEL, true);
  await pressControl('Turn on community tips');

  expect(await isOptedIn(services)).toBe(true);
});

it('stops reading by itself after opt-out', async () => {
  const { device } = await renderApp({ prepare: ({ tips }) => tips.optIn() });
  await pressControl('Settings');
  await setSwitch(SWITCH_LABEL, false);

  await pressControl('Tips');
  device.state.setState({ position: { lat: 48.858, lng: 2.294 } });
  await runAndSettle(() => device.lifecycle.enterForeground());

  expect(screen.getByText('Show nearby tips')).toBeOnTheScreen();
  expect(device.tips.server.listRequestedRoutes()).toEqual(['list']);
});

it('discards queued tips after a confirmation', async () => {
  const { tips } = await renderSettingsAfterPosting(createTestDevice({ isOnline: false }));
  await setSwitch(SWITCH_LABEL, false);
  expect(screen.getByText('This discards 1 unsent tip.')).toBeOnTheScreen();

  await pressControl('Turn off');

  expect(await listQueuedTips(tips)).toEqual([]);
});

it('deletes the posted tips on request', async () => {
  const { services, server } = await renderSettingsAfterPosting();
  await setSwitch(SWITCH_LABEL, false);

  await pressControl('Delete my tips');

  expect(server.tips.size).toBe(0);
  expect(await isOptedIn(services)).toBe(false);
});

it('leaves the posted tips on request', async () => {
  const { services, server } = await renderSettingsAfterPosting();
  await setSwitch(SWITCH_LABEL, false);

  await pressControls('Keep posted', 'Continue');

  expect(server.tips.size).toBe(1);
  expect(await isOptedIn(services)).toBe(false);
});

it('keeps the token for another try after a failed deletion', async () => {
  const { server } = await renderSettingsAfterPosting();
  server.refuseRequests('delete', 'unavailable');
  await setSwitch(SWITCH_LABEL, false);
  await pressControls('Delete my tips', 'Cancel');
  server.clearFaults();

  await setSwitch(SWITCH_LABEL, false);
  await pressControl('Delete my tips');

  expect(server.tips.size).toBe(0);
});

it('turns off after a failed deletion if the user continues', async () => {
  const { services, server } = await renderSettingsAfterPosting();
  server.refuseRequests('delete', 'unavailable');
  await setSwitch(SWITCH_LABEL, false);

  await pressControls('Delete my tips', 'Continue');

  expect(await isOptedIn(services)).toBe(false);
});

it('says when the server no longer knows the author’s token', async () => {
  const { server } = await renderSettingsAfterPosting();
  server.validTokens.clear();
  await setSwitch(SWITCH_LABEL, false);

  await pressControl('Delete my tips');

  expect(screen.getByText('1 tip can’t be deleted')).toBeOnTheScreen();
});

it('clears a corrupt outbox after a confirmation', async () => {
  const { device } = await renderSettingsAfterPosting();
  await device.tips.storage.setItem('tips.outbox', '{');
  await setSwitch(SWITCH_LABEL, false);

  await pressControl('Continue');

  expect(await device.tips.storage.getItem('tips.outbox')).toBeNull();
});

it('offers the same deletion before erasing all data', async () => {
  const { server } = await renderSettingsAfterPosting();

  await pressControls('Erase all data', 'Erase', 'Delete my tips');

  expect(server.tips.size).toBe(0);
});
