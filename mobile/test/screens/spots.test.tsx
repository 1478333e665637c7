import { GARAGE_POSITION } from '@fivetill/dev/fakes/device-state';
import { createFakeUi } from '@fivetill/dev/fakes/ui/fake-ui';
import { screen } from '@testing-library/react-native';

import { buildSpotDraft } from '../support/builders';
import {
  fillField,
  pressControl,
  pressControls,
  renderApp,
  renderWithSession,
  runAndSettle,
} from '../support/render-app';
import { createTestDevice, startTestSession } from '../support/test-device';

async function openNewSpot(options = {}) {
  const app = await renderApp(options);
  await pressControls('Spots', 'Add a spot');
  await fillField('Name', '  Gym  garage ');
  await fillField('Hourly rate', '1,50');
  return app;
}

it('saves a new spot at the phone’s position', async () => {
  const { services } = await openNewSpot();

  await pressControl('Save spot');

  expect(await services.spots.listSpots()).toMatchObject([
    { name: 'Gym garage', ...GARAGE_POSITION, radiusM: 120, tariff: { hourlyRate: 150 } },
  ]);
});

it('shows an edit in the list', async () => {
  await renderApp({ prepare: ({ spots }) => spots.createSpot(buildSpotDraft()) });
  await pressControls('Spots', 'Office garage');
  await fillField('Name', 'Head office');

  await pressControl('Save spot');

  expect(screen.getByRole('button', { name: /^Head office/ })).toBeOnTheScreen();
});

it('fills both coordinates from a pasted pair, without a map or a fix', async () => {
  const { services } = await openNewSpot({
    device: createTestDevice({ position: null }),
    ui: { ...createFakeUi(), PinMap: null },
  });
  await fillField('Latitude', '48.858, 2.294');

  await pressControl('Save spot');

  expect(await services.spots.listSpots()).toMatchObject([{ lat: 48.858, lng: 2.294 }]);
});

it('restores the phone’s position on request', async () => {
  await openNewSpot();
  await fillField('Latitude', '10');

  await pressControl('Use my position');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('37.7841');
});

it.each([
  [10, '50'],
  [230.4, '230'],
  [900, '500'],
])('turns a radius dragged to %d m into %s m', async (draggedRadiusM, expectedText) => {
  const PinMap = jest.fn(() => null);
  await openNewSpot({ ui: { ...createFakeUi(), PinMap } });

  await runAndSettle(() => PinMap.mock.lastCall[0].circle.onRadiusChange(draggedRadiusM));

  expect(screen.getByLabelText('Radius')).toHaveDisplayValue(expectedText);
});

it('takes the SSID from the current network', async () => {
  const device = createTestDevice({ wifi: { status: 'connected', ssid: 'Garage-B2' } });
  const { services } = await openNewSpot({ device });

  await pressControls('Wi-Fi', 'Use “Garage-B2”', 'Save spot');

  expect(await services.spots.listSpots()).toMatchObject([{ wifiSsid: 'Garage-B2' }]);
});

it.each([
  ['Name', ' ', 'Enter a name.'],
  ['Name', 'x'.repeat(41), 'Use up to 40 characters. This has 41.'],
  ['Latitude', '95', 'Enter a value from −90 to 90.'],
  ['Radius', '20', 'Enter whole meters from 50 to 500.'],
])('refuses %s %j', async (label, text, expectedMessage) => {
  await openNewSpot();
  await fillField(label, text);

  await pressControl('Save spot');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('closes an untouched new spot without asking', async () => {
  await renderApp();

  await pressControls('Spots', 'Add a spot', 'Back');

  expect(screen.getByText('No saved spots yet')).toBeOnTheScreen();
});

it('discards unsaved changes after confirmation', async () => {
  await openNewSpot();

  await pressControls('Back', 'Discard');

  expect(screen.getByText('No saved spots yet')).toBeOnTheScreen();
});

it('links the running session on "Save as spot"', async () => {
  const { services } = await renderApp({ prepare: (earlier) => startTestSession(earlier) });
  await pressControl('Save as spot');
  await fillField('Name', 'Dentist');

  await pressControl('Save spot');

  const [spot] = await services.spots.listSpots();
  expect(await services.sessions.findActiveSession()).toMatchObject({
    spotId: spot.id,
    spotName: 'Dentist',
    tariff: { hourlyRate: 200 },
  });
});

it('keeps the session running when its spot is deleted', async () => {
  await renderWithSession();

  await pressControls('Spots', 'Office garage', 'Delete spot', 'Delete');

  expect(screen.getByText('No saved spots yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Active session/ })).toBeOnTheScreen();
});

it.each([
  ['nearby', GARAGE_POSITION],
  ['recent', null],
])('starts at a %s spot from Home with one tap', async (_kind, position) => {
  const { services } = await renderApp({
    device: createTestDevice({ position }),
    prepare: ({ spots }) => spots.createSpot(buildSpotDraft({ graceMin: 10 })),
  });

  await pressControl('Start at Office garage');

  expect(await services.sessions.findActiveSession()).toMatchObject({
    spotName: 'Office garage',
    graceMin: 10,
  });
});
