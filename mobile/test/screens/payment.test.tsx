import { screen } from '@testing-library/react-native';

import { PAY_BY_PHONE } from '../support/builders';
import {
  fillField,
  pressControl,
  pressControls,
  renderApp,
  renderWithSession,
} from '../support/render-app';
import { createTestDevice, startTestSession } from '../support/test-device';

it('opens the chooser when no app is chosen', async () => {
  await renderWithSession();

  await pressControl('Pay');

  expect(screen.getByText('Which app do you pay with?')).toBeOnTheScreen();
});

it('remembers the chosen app for the spot', async () => {
  const { services } = await renderWithSession();

  await pressControls('Pay', 'PayByPhone');

  expect(await services.spots.listSpots()).toMatchObject([{ paymentApp: PAY_BY_PHONE }]);
});

it('remembers the app chosen in an ad hoc session as the default', async () => {
  const { services } = await renderApp({ prepare: (earlier) => startTestSession(earlier) });

  await pressControls('Pay', 'PayByPhone');

  expect((await services.settings.getSettings()).defaultPaymentApp).toEqual(PAY_BY_PHONE);
});

it('offers to mark the session paid after opening the app', async () => {
  await renderWithSession({ paymentApp: PAY_BY_PHONE });

  await pressControls('Pay', 'Yes, mark paid');

  expect(screen.getByText('Paid at 10:00')).toBeOnTheScreen();
});

it('shows a message when neither the app nor the store opens', async () => {
  const device = createTestDevice({ isPaymentAppInstalled: false, isStoreInstalled: false });
  await renderWithSession({ paymentApp: PAY_BY_PHONE }, device);

  await pressControl('Pay');

  expect(screen.getByText(/^Couldn’t open your payment app or the store/)).toBeOnTheScreen();
});

it('refuses a link that runs code', async () => {
  await renderWithSession();
  await pressControls('Pay', 'Add another app');
  await fillField('App name', 'City parking');
  await fillField('Link', 'javascript:alert(1)');

  await pressControl('Save app');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t safe to open/);
});

describe('on iOS', () => {
  it('marks an app without a known link as opening through the App Store', async () => {
    await renderWithSession({}, createTestDevice({ platform: 'ios' }));

    await pressControl('Pay');

    expect(
      screen.getByRole('radio', { name: 'RingGo, UK · Opens through the App Store' }),
    ).toBeOnTheScreen();
  });

  it('opens the link that the user added to a known app', async () => {
    const { device } = await renderWithSession({}, createTestDevice({ platform: 'ios' }));
    await pressControls('Pay', 'Add a link for RingGo');
    await fillField('Link', 'RingGo');

    await pressControl('Save app');

    expect(device.appLauncher.openedTargets).toEqual(['ringgo://']);
  });
});
