import { screen } from '@testing-library/react-native';

import { buildCustomTariff, buildFlatPeriod, buildSpotDraft, buildStep } from '../support/builders';
import {
  fillField,
  pressControl,
  pressControls,
  renderApp,
  renderWithSession,
} from '../support/render-app';

/** Enters "$2 first hour, $1 per half hour after" with 4 taps. */
async function enterRisingRates() {
  const app = await renderApp();
  await pressControl('Start parking here');
  await pressControls('Not hourly?', 'Price rises with time');
  await fillField('Step 1 price', '2');
  await fillField('Step 2 price', '1');
  return app;
}

async function startAndGetTariff(services) {
  await pressControl('Start session');
  return (await services.sessions.findActiveSession()).tariff;
}

it('enters a first hour, half hours and an evening fee with 7 taps', async () => {
  const { services } = await enterRisingRates();
  await pressControls('Add evening or weekend rates', 'Flat evening fee');
  await fillField('Special rate 1 step 1 price', '3');

  expect(await startAndGetTariff(services)).toEqual(
    buildCustomTariff([buildStep(0, null, 200), buildStep(60, 30, 100)], {
      periods: [buildFlatPeriod('18:00', '07:00', 300)],
    }),
  );
});

it('previews the cost of 1, 2, 3, 4 and 8 hours', async () => {
  await enterRisingRates();

  const labels = screen.getAllByLabelText(/^\d hours?:/).map((cell) => cell.props['aria-label']);

  expect(labels).toEqual([
    '1 hour: $2.00',
    '2 hours: $4.00',
    '3 hours: $6.00',
    '4 hours: $8.00',
    '8 hours: $16.00',
  ]);
});

it('gives a weekend rate precedence over an evening rate entered before it', async () => {
  const { services } = await enterRisingRates();
  await pressControls('Add evening or weekend rates', 'Free nights');
  await pressControls('Add evening or weekend rates', 'Weekends');
  await fillField('Special rate 2 step 1 price', '3');

  expect((await startAndGetTariff(services)).periods[0].weekdays).toEqual([6, 7]);
});

it('accepts a typed step length', async () => {
  const { services } = await enterRisingRates();
  await pressControl('Step 1 length');
  await fillField('Another length', '45');
  await pressControl('Use this length');

  expect((await startAndGetTariff(services)).steps[1].startOffsetMin).toBe(45);
});

it('starts the remaining step at arrival when the first is removed', async () => {
  const { services } = await enterRisingRates();
  await pressControl('Remove step 1');

  expect((await startAndGetTariff(services)).steps).toEqual([buildStep(0, 30, 100)]);
});

it('names a missing price on its row', async () => {
  await enterRisingRates();

  await pressControls('Add step', 'Start session');

  expect(screen.getByLabelText('Step 3 price').props.accessibilityHint).toBe(
    'Enter the price, or 0 if it’s free.',
  );
});

it('refuses a step that would start after 24 hours', async () => {
  await enterRisingRates();
  await pressControl('Step 1 length');
  await fillField('Another length', '24 h');

  await pressControls('Use this length', 'Start session');

  expect(screen.getByRole('alert')).toHaveTextContent(/reaches 24 hours/);
});

it('refuses a period without days', async () => {
  await enterRisingRates();
  await pressControls('Add evening or weekend rates', 'Weekends', 'Saturday', 'Sunday');
  await fillField('Special rate 1 step 1 price', '3');

  await pressControl('Start session');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
});

it('returns to the hourly form after confirmation', async () => {
  const { services } = await enterRisingRates();
  await pressControls('Use hourly', 'Remove rates');
  await fillField('Hourly rate', '4');

  expect(await startAndGetTariff(services)).toMatchObject({ kind: 'hourly', hourlyRate: 400 });
});

it('saves a reopened custom tariff unchanged', async () => {
  const tariff = buildCustomTariff(
    [buildStep(0, null, 0), buildStep(120, 60, 120), buildStep(240, 30, 140)],
    {
      periods: [buildFlatPeriod('17:00', '02:00', 220)],
      freeExitMin: 10,
      dailyMax: 2000,
    },
  );
  const { services } = await renderApp({
    prepare: ({ spots }) => spots.createSpot(buildSpotDraft({ tariff })),
  });
  const updateSpot = jest.spyOn(services.spots, 'updateSpot');

  await pressControls('Spots', 'Office garage', 'Save spot');

  expect(updateSpot.mock.lastCall[1].tariff).toEqual(tariff);
});

it('offers no 13th step', async () => {
  const steps = Array.from({ length: 12 }, (_, index) => buildStep(index * 60, null, 100));
  await renderWithSession({ tariff: buildCustomTariff(steps) });

  await pressControl('Rates and limits');

  expect(screen.queryByRole('button', { name: 'Add step' })).toBeNull();
});

it('offers no 7th period', async () => {
  const periods = Array.from({ length: 6 }, () => buildFlatPeriod('18:00', '07:00', 300));
  await renderWithSession({ tariff: buildCustomTariff([buildStep(0, 30, 100)], { periods }) });

  await pressControl('Rates and limits');

  expect(screen.queryByRole('button', { name: 'Add evening or weekend rates' })).toBeNull();
});
