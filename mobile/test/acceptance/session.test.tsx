import { screen } from '@testing-library/react-native';

import {
  advanceTo,
  fillField,
  pickTime,
  pressControl,
  pressControls,
  renderApp,
} from '../support/render-app';
import { listDeliveredTimes } from '../support/test-device';
import { parseTime } from '../support/time';

async function startSessionWith(fields: Record<string, string> = {}) {
  const app = await renderApp();
  await pressControl('Start parking here');
  for (const [label, text] of Object.entries({ 'Hourly rate': '2.00', ...fields })) {
    await fillField(label, text);
  }
  await pressControl('Start session');
  return app;
}

it('check 1: starting with the −30 chip shows 0:30 elapsed and a cost of 2.00', async () => {
  await renderApp();
  await pressControl('Start parking here');
  await fillField('Hourly rate', '2.00');

  await pressControls('30 minutes ago', 'Start session');

  expect(screen.getByLabelText(/^Parked for 0:30/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Estimated cost \$2\.00/)).toBeOnTheScreen();
});

it('check 2: a pre-charge notification fires one minute after 0:54', async () => {
  const { device } = await startSessionWith();
  await advanceTo(device, '10:54');
  expect(device.notifications.delivered).toEqual([]);

  await advanceTo(device, '10:55');

  expect(device.notifications.delivered).toMatchObject([{ data: { kind: 'pre_charge' } }]);
});

it('check 3: with grace 15, at 11:10 one hour is billed and charges come at 11:15 and 12:15', async () => {
  const { device } = await startSessionWith({ Grace: '15' });

  await advanceTo(device, '11:10');

  expect(screen.getByText('1 hour billed')).toBeOnTheScreen();
  expect(screen.getByText('Charges at 11:15, then 12:15')).toBeOnTheScreen();
});

it('check 4: with a minimum stay of 120, no alert fires as the first boundary passes', async () => {
  const { device } = await startSessionWith({ 'Usual minimum stay': '120' });

  await advanceTo(device, '11:01');

  expect(screen.getByText('Alert at 12:55')).toBeOnTheScreen();
  expect(listDeliveredTimes(device)).toEqual([]);
});

it('check 5: planning to leave at 12:10 schedules one alert, at 11:55, with the saving', async () => {
  const { device } = await startSessionWith();
  await pressControls('Leave time', 'Leave time, 11:00');
  await pickTime('12:10');

  await pressControl('Save leave time');

  expect(device.notifications.listPending()).toMatchObject([
    { at: parseTime('11:55'), body: 'Leave by 12:00 to save $2.00.' },
  ]);
});
