import { expect } from '@playwright/test';

import { test } from './preview';

test('a new driver parks, gets the alert, ends the session and finds it in History', async ({
  preview,
}) => {
  const { phone, tapControls, tapSimulator, fillField } = preview;
  await tapControls('Get started', 'Allow notifications', 'Allow on-time alerts', 'Allow location');
  await tapControls('Allow all the time', 'Allow Bluetooth', 'Allow motion', 'Start parking here');
  await fillField('Hourly rate', '2,50');
  await tapControls('30 minutes ago', 'Start session');
  await expect(phone.getByLabel(/^Parked for 0:30/)).toBeVisible();

  await tapSimulator('To next alert');
  await tapControls('Next hour starts in 5 min', 'End', 'Done');

  await expect(phone.getByRole('button', { name: /^Unsaved spot.*0:55, \$2\.50$/ })).toBeVisible();
});

test('a session and its alerts survive a restart', async ({ page, preview }) => {
  const { phone, tapControls, tapSimulator } = preview;
  await tapSimulator('notifications: undetermined', 'Load sample data');
  await tapControls('Start at Market Street Garage');
  await expect(phone.getByText('1 hour billed')).toBeVisible();

  await page.reload();
  await expect(phone.getByText('1 hour billed')).toBeVisible();

  await expect(async () => {
    await tapSimulator('To next alert');
    await expect(phone.getByText('Next hour starts in 5 min')).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 20_000 });
});
