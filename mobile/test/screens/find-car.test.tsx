import { GARAGE_POSITION } from '@fivetill/dev/fakes/device-state';
import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressControl,
  pressControls,
  renderApp,
  renderWithSession,
} from '../support/render-app';
import { createTestDevice, startSessionAtSpot } from '../support/test-device';

it('adds a saved bay note to the pending alerts', async () => {
  const { device } = await renderWithSession();
  await pressControl('Add level or bay');
  await fillField('Level or bay', ' B2, row F ');

  await pressControl('Save');

  expect(device.notifications.listPending()[0].body).toMatch(/Your car: B2, row F$/);
});

it('keeps a typed bay note when the sheet is dismissed', async () => {
  await renderWithSession();
  await pressControl('Add level or bay');
  await fillField('Level or bay', 'Roof');

  await pressControl('Close sheet');

  expect(screen.getByText('Roof')).toBeOnTheScreen();
});

it('suggests the bay note of the last visit to the spot', async () => {
  const { services } = await renderApp({
    async prepare(earlier) {
      const { id } = await startSessionAtSpot(earlier);
      await earlier.sessions.updateSession(id, { bayNote: 'Roof' });
      await earlier.sessions.endSession(id);
    },
  });

  await pressControls('Start at Office garage', 'Use Roof again');

  expect((await services.sessions.findActiveSession()).bayNote).toBe('Roof');
});

it('shows the distance to the car', async () => {
  const position = { ...GARAGE_POSITION, lat: GARAGE_POSITION.lat + 0.0036 };

  await renderWithSession({}, createTestDevice({ position }));

  expect(screen.getByText('Your car is 400 m away')).toBeOnTheScreen();
});

it('shows no distance without a fix', async () => {
  await renderWithSession({}, createTestDevice({ position: null }));

  expect(screen.queryByText(/^Your car is/)).toBeNull();
});
