import { screen } from '@testing-library/react-native';

import { buildSpotDraft } from '../support/builders';
import { advanceTo, renderApp, runAndSettle } from '../support/render-app';
import { startTestSession } from '../support/test-device';
import { parseTime } from '../support/time';

it('check 6: 3 minutes after joining "Garage-B2", the "Did you just park?" prompt appears', async () => {
  const { device } = await renderApp({
    prepare: ({ spots }) => spots.createSpot(buildSpotDraft({ wifiSsid: 'Garage-B2' })),
  });
  await runAndSettle(() =>
    device.state.setState({ wifi: { status: 'connected', ssid: 'Garage-B2' } }),
  );
  await advanceTo(device, '10:02:59');
  expect(screen.queryByText('Did you just park?')).not.toBeOnTheScreen();

  await advanceTo(device, '10:03');

  expect(screen.getByText('Did you just park?')).toBeOnTheScreen();
  expect(device.notifications.delivered).toMatchObject([{ title: 'Did you just park?' }]);
});

it('check 7: driving for 2 minutes ends the session with reason drive_away', async () => {
  const { device, services } = await renderApp({ prepare: (earlier) => startTestSession(earlier) });
  await advanceTo(device, '10:30');
  await runAndSettle(() => device.detectors.motion.setActivity('driving'));
  await advanceTo(device, '10:31:59');
  expect(screen.getByText('Driving away?')).toBeOnTheScreen();

  await advanceTo(device, '10:32');

  expect(screen.getByText('Ended when you drove away')).toBeOnTheScreen();
  expect(await services.history.findUnreviewedSession()).toMatchObject({
    endReason: 'drive_away',
    endedAt: parseTime('10:30'),
  });
});
