import { screen } from '@testing-library/react-native';

import { PAY_BY_PHONE } from '../support/builders';
import {
  advanceTo,
  pressControl,
  pressControls,
  renderApp,
  renderWithSession,
  runAndSettle,
} from '../support/render-app';
import {
  advanceInBackground,
  launchWithSession,
  listDeliveredTimes,
  listPendingTimes,
  startSessionAtSpot,
  startTestSession,
} from '../support/test-device';
import { parseTime } from '../support/time';

function launchFromAlert(action) {
  return renderApp({
    async prepare(services, device) {
      await startSessionAtSpot(services, { paymentApp: PAY_BY_PHONE });
      advanceInBackground(device, '10:56');
      device.notifications.queueLaunchResponse(device.notifications.delivered[0], action);
    },
  });
}

it('opens Session from another page when an alert is tapped', async () => {
  const { device } = await renderWithSession();
  await pressControls('Settings', 'Currency');
  await advanceTo(device, '10:55');

  await runAndSettle(() =>
    device.notifications.sendResponse(device.notifications.delivered[0], 'open'),
  );

  expect(screen.getByText('Parked since 10:00')).toBeOnTheScreen();
});

describe('on a cold start', () => {
  it('a tap opens Session', async () => {
    await launchFromAlert('open');

    expect(screen.getByText('Parked since 10:00')).toBeOnTheScreen();
  });

  it('End shows the summary', async () => {
    await launchFromAlert('end');

    expect(screen.getByLabelText('Left: Today 10:56')).toBeOnTheScreen();
  });

  it('Pay opens the payment app once', async () => {
    const { device } = await launchFromAlert('pay');

    await pressControl('Spots');
    await pressControl('Home');

    expect(device.appLauncher.openedTargets).toHaveLength(1);
  });
});

describe('Staying longer', () => {
  async function stayLonger() {
    const app = await launchWithSession({ plannedLeaveAt: parseTime('12:10') });
    advanceInBackground(app.device, '11:56');
    await app.device.notifications.sendResponse(
      app.device.notifications.delivered[0],
      'stay_longer',
    );
    return app;
  }

  it('clears the plan', async () => {
    const { services } = await stayLonger();

    expect((await services.sessions.findActiveSession()).plannedLeaveAt).toBeNull();
  });

  it('restores hourly alerts', async () => {
    const { device } = await stayLonger();

    expect(listPendingTimes(device).slice(0, 2)).toEqual(['12:55', '13:55']);
  });

  it('does not warn of the same boundary again', async () => {
    const { device } = await stayLonger();

    expect(listDeliveredTimes(device)).toEqual(['11:55']);
  });
});

it.each(['pay', 'end', 'stay_longer'])(
  'ignores %s from the alert of an ended session',
  async (action) => {
    const { device, services, session } = await launchWithSession();
    advanceInBackground(device, '10:56');
    await services.sessions.endSession(session.id);
    await startTestSession(services, {
      arrivalAt: parseTime('10:56'),
      plannedLeaveAt: parseTime('15:00'),
    });

    await device.notifications.sendResponse(device.notifications.delivered[0], action);

    expect(services.notificationRouter.takeDestination()).toBeNull();
    expect(await services.sessions.findActiveSession()).toMatchObject({
      plannedLeaveAt: parseTime('15:00'),
    });
  },
);

it('ignores Pay from the alert of a session that timed out while the app was suspended', async () => {
  const { device, services } = await launchWithSession();
  advanceInBackground(device, '2027-01-07T12:00');

  await device.notifications.sendResponse(device.notifications.delivered[0], 'pay');

  expect(services.notificationRouter.takeDestination()).toBeNull();
});
