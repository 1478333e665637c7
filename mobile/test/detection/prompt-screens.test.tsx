import { GARAGE_SSID } from '@fivetill/dev/fakes/device-state';
import { fireEvent, screen } from '@testing-library/react-native';

import { enterGarage, launchPhone, playSteps } from './timeline';
import { buildSpotDraft } from '../support/builders';
import {
  advanceTo,
  pressControl,
  pressControls,
  renderApp,
  runAndSettle,
} from '../support/render-app';
import { createTestDevice, startTestSession } from '../support/test-device';
import { parseTime } from '../support/time';

/** Joins the garage's Wi-Fi at 10:00, so the prompt is due at 10:03. */
async function renderDuringDwell() {
  const app = await renderApp({
    prepare: ({ spots }) => spots.createSpot(buildSpotDraft({ wifiSsid: GARAGE_SSID })),
  });
  await runAndSettle(() =>
    app.device.state.setState({ wifi: { status: 'connected', ssid: GARAGE_SSID } }),
  );
  return app;
}

it.each([
  ['Yes', '10:00'],
  ['Yes, 10 min ago', '09:53'],
])('"%s" starts the detected session from %s', async (name, arrivalTime) => {
  const { device, services } = await renderDuringDwell();
  await advanceTo(device, '10:03');

  await fireEvent.press(screen.getByRole('button', { name }));
  await runAndSettle(() => undefined);
  await pressControl('Start session');

  expect(await services.sessions.findActiveSession()).toMatchObject({
    id: device.notifications.delivered[0]?.data.sessionId,
    source: 'wifi',
    spotName: 'Office garage',
    arrivalAt: parseTime(arrivalTime),
  });
});

it('"Not now" removes the sheet, the notice and the notification', async () => {
  const { device } = await renderDuringDwell();
  await advanceTo(device, '10:03');

  await pressControl('Not now');

  expect(screen.queryByText(/You joined/)).not.toBeOnTheScreen();
  expect(await device.notifications.listIds()).toEqual([]);
});

it('keeps the prompt on Home when Session Start is closed', async () => {
  const { device } = await renderDuringDwell();
  await advanceTo(device, '10:03');

  await pressControls('Yes, 10 min ago', 'Close');

  expect(screen.getByRole('button', { name: 'Start from 10:00' })).toBeOnTheScreen();
  expect(screen.queryByText('Did you just park?')).not.toBeOnTheScreen();
});

it('does not cover an open Session Start', async () => {
  const { device } = await renderDuringDwell();
  await pressControl('Start parking here');

  await advanceTo(device, '10:03');

  expect(screen.queryByText('Did you just park?')).not.toBeOnTheScreen();
});

it('discards the prompt after 30 minutes on screen', async () => {
  const { device } = await renderDuringDwell();
  await advanceTo(device, '10:03');

  await advanceTo(device, '10:33');

  expect(screen.queryByText(/You joined/)).not.toBeOnTheScreen();
  expect(await device.notifications.listIds()).toEqual([]);
});

it('opens Session Start prefilled when Yes launches the app', async () => {
  const phone = await launchPhone();
  await playSteps(phone, ['10:00', enterGarage], ['10:08']);
  const { notifications } = phone.device;
  notifications.queueLaunchResponse(notifications.delivered[0]!, 'confirm');

  await renderApp({ device: phone.device });
  await pressControl('Start session');

  expect(screen.getByText('Parked since 10:00')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Office garage' })).toBeOnTheScreen();
});

it('ends the session on screen when no notification marks the 2 minutes', async () => {
  const device = createTestDevice({ isSchedulerFailing: true });
  await renderApp({ device, prepare: (services) => startTestSession(services) });
  await runAndSettle(() => device.detectors.motion.setActivity('driving'));

  await advanceTo(device, '10:02');

  expect(screen.getByText('Ended when you drove away')).toBeOnTheScreen();
});
