import { screen } from '@testing-library/react-native';

import { buildHourlyTariff } from '../support/builders';
import {
  advanceTo,
  fillField,
  pressControl,
  pressControls,
  renderWithSession,
  runAndSettle,
  setSwitch,
} from '../support/render-app';
import { listPendingTimes } from '../support/test-device';
import { parseTime } from '../support/time';

it('counts down to the next charge', async () => {
  const { device } = await renderWithSession();

  await advanceTo(device, '10:25:08');

  expect(screen.getByText('34:52')).toBeOnTheScreen();
});

it('raises the cost one second after a boundary', async () => {
  const { device } = await renderWithSession();
  await advanceTo(device, '11:00:00');

  await advanceTo(device, '11:00:01');

  expect(screen.getByLabelText(/^Estimated cost \$4\.00/)).toBeOnTheScreen();
});

it('shows the following alert once one has passed', async () => {
  const { device } = await renderWithSession();

  await advanceTo(device, '10:56');

  expect(screen.getByText('Alert at 11:55')).toBeOnTheScreen();
});

it('says why the minimum stay holds alerts back', async () => {
  await renderWithSession({ minStayMin: 120 });

  expect(screen.getByText(/No alerts during your usual 2 h stay/)).toBeOnTheScreen();
});

it('says when the daily maximum is reached', async () => {
  const { device } = await renderWithSession({ tariff: buildHourlyTariff({ dailyMax: 300 }) });

  await advanceTo(device, '11:30');

  expect(screen.getByText('Daily max reached')).toBeOnTheScreen();
});

it('back-dates from the stored arrival', async () => {
  const { device } = await renderWithSession();
  await advanceTo(device, '10:20');

  await pressControls('Back-date', '15 minutes earlier', 'Save arrival');

  expect(screen.getByText('Parked since 09:45')).toBeOnTheScreen();
});

it('closes a sheet on the back button', async () => {
  const { ui } = await renderWithSession();
  await pressControl('Back-date');

  await runAndSettle(() => ui.backButton.sendPress());

  expect(screen.queryByText('When did you arrive?')).toBeNull();
});

describe('Mark paid', () => {
  async function markPaidAt1310() {
    const { device } = await renderWithSession({ graceMin: 15 });
    await advanceTo(device, '13:10');
    await pressControl('Mark paid');
  }

  it('shows the end of the grace window', async () => {
    await markPaidAt1310();

    expect(screen.getByText('Exit by 13:25')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await markPaidAt1310();

    await pressControl('Undo paid');

    expect(screen.getByText('Charges at 13:15, then 14:15')).toBeOnTheScreen();
  });
});

describe('planning to leave', () => {
  it('previews the one alert in the sheet', async () => {
    await renderWithSession();

    await pressControls('Leave time', 'In 2 h', '5 min later');

    expect(screen.getByText('One alert at 11:55')).toBeOnTheScreen();
  });

  it('lists the cost of leaving by each coming charge', async () => {
    await renderWithSession();

    await pressControl('Alert at 10:55');

    expect(screen.getByRole('radio', { name: 'Leave by 13:00, $6.00' })).toBeOnTheScreen();
  });

  it('takes a tapped charge as the planned leave time', async () => {
    const { services } = await renderWithSession();

    await pressControls('Alert at 10:55', 'Leave by 13:00');

    expect((await services.sessions.findActiveSession()).plannedLeaveAt).toBe(parseTime('13:00'));
  });

  it('restores hourly alerts when the plan is removed', async () => {
    const { device } = await renderWithSession();
    await pressControls('Leave time', 'Save leave time');

    await pressControls('Leave time', 'Remove leave time');

    expect(listPendingTimes(device)).toHaveLength(23);
  });

  it('reports an overstay', async () => {
    const { device } = await renderWithSession();
    await pressControls('Leave time', 'Save leave time');

    await advanceTo(device, '11:20');

    expect(screen.getByText('Staying longer?')).toBeOnTheScreen();
  });
});

describe('a maximum stay', () => {
  it('takes over the countdown when it precedes the next charge', async () => {
    const { device } = await renderWithSession({ maxStayMin: 90 });

    await advanceTo(device, '11:10');

    expect(screen.getByLabelText('Time limit in 20 min, Leave by 11:30')).toBeOnTheScreen();
  });

  it('is reported once it has passed', async () => {
    const { device } = await renderWithSession({ maxStayMin: 90 });

    await advanceTo(device, '11:31');

    expect(screen.getByText('The time limit has passed')).toBeOnTheScreen();
  });
});

it('brings alerts forward by a walk entered during the session', async () => {
  const { device } = await renderWithSession();
  await pressControl('Rates and limits');
  await fillField('Walk back to the car', '10');

  await pressControl('Save changes');

  expect(listPendingTimes(device)[0]).toBe('10:45');
});

it('keeps only the time-limit alert while muted', async () => {
  const { device } = await renderWithSession({ maxStayMin: 90 });

  await setSwitch('Mute fee alerts', true);

  expect(listPendingTimes(device)).toEqual(['11:25']);
});

it('returns to Session from the banner on another tab', async () => {
  await renderWithSession();

  await pressControls('History', 'Active session');

  expect(screen.getByText('Parked since 10:00')).toBeOnTheScreen();
});

it('times out while on screen', async () => {
  const { device } = await renderWithSession({ tariff: buildHourlyTariff({ hourlyRate: 0 }) });

  await advanceTo(device, '2027-01-07T10:00');

  expect(screen.getByText('Ended after 24 hours')).toBeOnTheScreen();
});
