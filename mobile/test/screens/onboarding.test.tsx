import { buildPermissionStatuses } from '@fivetill/dev/fakes/device-state';
import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressControl,
  pressControls,
  renderApp,
  runAndSettle,
} from '../support/render-app';
import { createTestDevice } from '../support/test-device';

function renderOnboarding(onboardingStepIndex = 0, deviceState = {}) {
  return renderApp({
    device: createTestDevice({
      permissions: buildPermissionStatuses('undetermined'),
      ...deviceState,
    }),
    prepare: ({ settings }) =>
      settings.updateSettings({ isOnboardingComplete: false, onboardingStepIndex }),
  });
}

it('runs a manual session with every permission skipped', async () => {
  await renderOnboarding();
  await pressControls('Get started', 'Skip', 'Skip', 'Skip', 'Skip', 'Skip', 'Start parking here');
  await fillField('Hourly rate', '2');

  await pressControls('Start session', 'End');

  expect(screen.getByText('Session ended')).toBeOnTheScreen();
});

it('requests each permission on its own page, in order', async () => {
  const { device } = await renderOnboarding(1, { platform: 'android' });
  const requestPermission = jest.spyOn(device.permissions, 'requestPermission');

  await pressControls('Allow notifications', 'Allow on-time alerts', 'Allow location');
  await pressControls('Allow all the time', 'Allow Bluetooth', 'Allow motion');

  expect(requestPermission.mock.calls.flat()).toEqual([
    'notifications',
    'exactAlarms',
    'location',
    'backgroundLocation',
    'bluetooth',
    'motion',
  ]);
});

it('has no exact-alarm request on iOS', async () => {
  await renderOnboarding(1, { platform: 'ios' });

  await pressControl('Allow notifications');

  expect(screen.getByLabelText('Step 3 of 6')).toBeOnTheScreen();
});

it('requests foreground location before background location', async () => {
  const { device } = await renderOnboarding(3);
  const requestPermission = jest.spyOn(device.permissions, 'requestPermission');

  await pressControl('Allow all the time');

  expect(requestPermission.mock.calls.flat()).toEqual(['location', 'backgroundLocation']);
});

it('offers the system settings after a permission is blocked', async () => {
  await renderOnboarding(2, { promptResult: 'blocked' });

  await pressControl('Allow location');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('stores the step, so that a restart resumes there', async () => {
  const { services } = await renderOnboarding();

  await pressControls('Get started', 'Skip');

  expect((await services.settings.getSettings()).onboardingStepIndex).toBe(2);
});

it('returns to the previous step on the back button', async () => {
  const { ui } = await renderOnboarding(2);

  await runAndSettle(() => ui.backButton.sendPress());

  expect(screen.getByLabelText('Step 2 of 6')).toBeOnTheScreen();
});
