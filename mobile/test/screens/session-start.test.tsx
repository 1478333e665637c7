import { screen } from '@testing-library/react-native';

import { buildHourlyTariff, buildSpotDraft, buildTerms } from '../support/builders';
import { fillField, pickTime, pressControl, pressControls, renderApp } from '../support/render-app';
import { createTestDevice, startTestSession } from '../support/test-device';
import { parseTime } from '../support/time';

async function openFormWithRate() {
  const app = await renderApp();
  await pressControl('Start parking here');
  await fillField('Hourly rate', '2');
  return app;
}

it('previews the next charge and its alert', async () => {
  await openFormWithRate();

  expect(screen.getByText('$2.00 now · next charge 11:00 · alert at 10:55')).toBeOnTheScreen();
});

it('moves the arrival one minute per stepper press', async () => {
  const { services } = await openFormWithRate();

  await pressControls('5 minutes ago', '1 min earlier', 'Start session');

  expect((await services.sessions.findActiveSession()).arrivalAt).toBe(parseTime('09:54'));
});

it('does not step the arrival into the future', async () => {
  await openFormWithRate();

  expect(screen.getByRole('button', { name: '1 min later' })).toBeDisabled();
});

it('reads a picked time that is still ahead today as yesterday', async () => {
  await openFormWithRate();

  await pressControl('Arrival time');
  await pickTime('22:30');

  expect(screen.getByLabelText('Arrival time, 22:30 yesterday')).toBeOnTheScreen();
});

it.each([
  ['Hourly rate', '', 'Enter the price, or 0 if it’s free.'],
  ['Hourly rate', 'two', 'Enter a number, like 2.50.'],
  ['First hour', '-2', 'A price can’t be negative.'],
  ['Daily maximum', '0', 'Leave this empty if there’s no maximum.'],
  ['Grace', '75', 'Grace can be up to 60 minutes.'],
  ['Walk back to the car', '31', 'The walk can be up to 30 minutes.'],
])('keeps %s %j and names the cause', async (label, text, expectedMessage) => {
  await openFormWithRate();
  await fillField(label, text);

  await pressControl('Start session');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

it('says what grace means once it is entered', async () => {
  await openFormWithRate();

  await fillField('Grace', '15');

  expect(screen.getByText(/^Grace delays every charge.*Free if I leave within/)).toBeOnTheScreen();
});

it('starts with a planned leave time', async () => {
  const { services } = await openFormWithRate();

  await pressControls('Leaving around', 'In 2 h', 'Save leave time', 'Start session');

  expect((await services.sessions.findActiveSession()).plannedLeaveAt).toBe(parseTime('12:00'));
});

it('starts with the end of a prepaid ticket', async () => {
  await openFormWithRate();
  await pressControl('Paid until');
  await pickTime('10:45');

  await pressControl('Start session');

  expect(screen.getByLabelText('Ticket ends in 45 min, Leave by 10:45')).toBeOnTheScreen();
});

it('repeats the last rates, and not the last grace, in two taps', async () => {
  const tariff = buildHourlyTariff({ hourlyRate: 350, firstHourRate: 100 });
  const { services } = await renderApp({
    async prepare(earlier) {
      const { id } = await startTestSession(earlier, {
        terms: buildTerms({ tariff, graceMin: 15 }),
      });
      await earlier.sessions.endSession(id);
    },
  });

  await pressControls('Start parking here', 'Start session');

  expect(await services.sessions.findActiveSession()).toMatchObject({ tariff, graceMin: 0 });
});

it('takes the terms of a chosen spot', async () => {
  const { services } = await renderApp({
    device: createTestDevice({ position: null }),
    prepare: ({ spots }) => spots.createSpot(buildSpotDraft({ graceMin: 10, currency: 'EUR' })),
  });

  await pressControls('Start parking here', 'Change spot', 'Office garage', 'Start session');

  expect(await services.sessions.findActiveSession()).toMatchObject({
    spotName: 'Office garage',
    graceMin: 10,
    currency: 'EUR',
  });
});

it('starts once on a double tap', async () => {
  const { services } = await openFormWithRate();
  const startSession = jest
    .spyOn(services.sessions, 'startSession')
    .mockReturnValue(new Promise(() => {}));

  await pressControls('Start session', 'Start session');

  expect(startSession).toHaveBeenCalledTimes(1);
});

it('shows a failed write and keeps the form', async () => {
  const { device } = await openFormWithRate();
  device.state.setState({ isStorageFailing: true });

  await pressControl('Start session');

  expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Hourly rate')).toHaveDisplayValue('2');
});

it('asks before discarding typed input', async () => {
  await openFormWithRate();

  await pressControls('Close', 'Keep editing');

  expect(screen.getByLabelText('Hourly rate')).toHaveDisplayValue('2');
});

it('closes an untouched form without asking', async () => {
  await renderApp();

  await pressControls('Start parking here', 'Close');

  expect(screen.getByText('Ready to park')).toBeOnTheScreen();
});
