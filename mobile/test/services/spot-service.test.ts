import { buildHourlyTariff, buildSpotDraft } from '../support/builders';
import {
  advanceInBackground,
  launchServices,
  startSessionAtSpot,
  startTestSession,
} from '../support/test-device';

/** Saves one spot per entry, that many meters north of 0°, 0°, named after its distance. */
async function launchWithSpotsAt(distancesM: number[]) {
  const app = await launchServices();
  for (const distanceM of distancesM) {
    await app.services.spots.createSpot(
      buildSpotDraft({ name: `${distanceM} m`, lat: distanceM / 111_319, lng: 0 }),
    );
  }
  return app;
}

async function listNearbyNames(services) {
  const nearbySpots = await services.spots.listNearbySpots({ lat: 0, lng: 0 });
  return nearbySpots.map(({ spot }) => spot.name);
}

it('lists the nearest three spots, nearest first', async () => {
  const { services } = await launchWithSpotsAt([250, 40, 290, 180]);

  expect(await listNearbyNames(services)).toEqual(['40 m', '180 m', '250 m']);
});

it('leaves out a spot beyond 300 m', async () => {
  const { services } = await launchWithSpotsAt([300, 302]);

  expect(await listNearbyNames(services)).toEqual(['300 m']);
});

it('finds a spot across the antimeridian', async () => {
  const { services } = await launchServices();
  await services.spots.createSpot(buildSpotDraft({ lat: -16.8, lng: -179.9995 }));

  expect(await services.spots.listNearbySpots({ lat: -16.8, lng: 179.9995 })).toHaveLength(1);
});

it('lists the spot of the latest session first among the recent ones', async () => {
  const { device, services } = await launchWithSpotsAt([1, 2, 3, 4]);
  const [, spot] = await services.spots.listSpots();
  advanceInBackground(device, '10:05');
  await startTestSession(services, { spot });

  const [firstRecentSpot] = await services.spots.listRecentSpots();

  expect(firstRecentSpot.name).toBe('2 m');
});

it.each([
  [
    'editing',
    (spots, id) =>
      spots.updateSpot(
        id,
        buildSpotDraft({ name: 'New', tariff: buildHourlyTariff({ hourlyRate: 900 }) }),
      ),
  ],
  ['deleting', (spots, id) => spots.deleteSpot(id)],
])('leaves History unchanged on %s a spot', async (_change, changeSpot) => {
  const { services } = await launchServices();
  const session = await startSessionAtSpot(services);
  await services.sessions.endSession(session.id);
  const expectedPage = await services.history.getPage(null);

  await changeSpot(services.spots, session.spotId);

  expect(await services.history.getPage(null)).toEqual(expectedPage);
});

it('stores SQL syntax in a name as text', async () => {
  const { services } = await launchServices();
  const name = "O'Hare'); DROP TABLE spots; --";

  await services.spots.createSpot(buildSpotDraft({ name }));

  expect(await services.spots.listSpots()).toMatchObject([{ name }]);
});
