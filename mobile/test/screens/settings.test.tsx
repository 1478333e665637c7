import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/colors';

import {
  fillField,
  pressControl,
  pressControls,
  renderApp,
  renderWithSession,
  runAndSettle,
} from '../support/render-app';
import { createTestDevice, listPendingTimes } from '../support/test-device';

it('reschedules the running session when the lead time changes', async () => {
  const { device } = await renderWithSession();

  await pressControls('Settings', 'Warn me before a charge', '15 minutes');

  expect(listPendingTimes(device)[0]).toBe('10:45');
});

it('defaults the currency to the phone’s region', async () => {
  const locale = {
    languageTag: 'ja-JP',
    currency: 'JPY',
    uses24HourClock: true,
    usesMetricUnits: true,
  };
  await renderApp({ device: createTestDevice({ locale }) });

  await pressControl('Settings');

  expect(screen.getByRole('button', { name: 'Currency, JPY' })).toBeOnTheScreen();
});

it('selects a currency found by its country', async () => {
  await renderApp();
  await pressControls('Settings', 'Currency');
  await fillField('Search currencies', ' sweden');

  await pressControl('Swedish Krona');

  expect(screen.getByRole('button', { name: 'Currency, SEK' })).toBeOnTheScreen();
});

it('keeps the currency of the running session when the setting changes', async () => {
  const { services } = await renderWithSession();

  await runAndSettle(() => services.settings.updateSettings({ currency: 'EUR' }));

  expect(screen.getByLabelText(/^Estimated cost \$2\.00/)).toBeOnTheScreen();
});

it('applies the chosen theme', async () => {
  await renderApp();

  await pressControls('Settings', 'Theme', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS.dark.textPrimary,
  });
});

it('rereads permissions on each foreground', async () => {
  const { device } = await renderApp();
  await pressControl('Settings');
  device.permissions.setStatus('notifications', 'blocked');

  await runAndSettle(() => device.lifecycle.enterForeground());

  expect(screen.getByText('Limited')).toBeOnTheScreen();
});

it('erases nothing when the confirmation is canceled', async () => {
  const { services } = await renderWithSession();

  await pressControls('Settings', 'Erase all data', 'Cancel');

  expect(await services.sessions.findActiveSession()).not.toBeNull();
});

it('returns to onboarding after erasing all data', async () => {
  await renderWithSession();

  await pressControls('Settings', 'Erase all data', 'Erase');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
