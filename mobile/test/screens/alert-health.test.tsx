import { screen } from '@testing-library/react-native';

import { pressControl, renderWithSession } from '../support/render-app';
import { createTestDevice, listPendingTimes } from '../support/test-device';

function renderWithPermission(kind, status) {
  const device = createTestDevice({ platform: 'android' });
  device.permissions.setStatus(kind, status);
  return renderWithSession({}, device);
}

it.each([
  ['Alerts are off', 'notifications', 'Turn on'],
  ['Alerts may be late', 'exactAlarms', 'Allow'],
])('shows "%s" until %s is granted', async (title, kind, buttonLabel) => {
  await renderWithPermission(kind, 'denied');
  expect(screen.getByText(title)).toBeOnTheScreen();

  await pressControl(buttonLabel);

  expect(screen.queryByText(title)).toBeNull();
});

it('opens the system settings when notifications are blocked', async () => {
  const { device } = await renderWithPermission('notifications', 'blocked');
  const openSystemSettings = jest.spyOn(device.permissions, 'openSystemSettings');

  await pressControl('Turn on');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('reports a failed schedule call', async () => {
  await renderWithSession({}, createTestDevice({ isSchedulerFailing: true }));

  expect(screen.getByText('Alerts aren’t all set')).toBeOnTheScreen();
});

it('schedules the alerts on Retry', async () => {
  const { device } = await renderWithSession({}, createTestDevice({ isSchedulerFailing: true }));
  device.state.setState({ isSchedulerFailing: false });

  await pressControl('Retry');

  expect(listPendingTimes(device)).toHaveLength(23);
});
