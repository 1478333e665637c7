import { createSession, endSession } from '@/domain/session';
import type { Spot } from '@/domain/spot';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { SessionRepository } from '@/repositories/session-repository';
import { SpotRepository } from '@/repositories/spot-repository';
import type { Services } from '@/services/create-services';

import { GARAGE_POSITION } from './fakes/device-state';
import type { FakeDevice } from './fakes/fake-device';
import { GARAGE_SPOT, MALL_SPOT } from './sample-data';

export type DataSize = { sessionCount: number; spotCount: number };

/** Six stops a day. */
const SESSION_INTERVAL_MS = 4 * HOUR_MS;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** About 130 m. */
const SPOT_SPACING_DEGREES = 0.0012;

/** Stores spots evenly spread around the phone, and a history that reaches back as far as needed. */
export async function loadBulkData(
  device: FakeDevice,
  services: Services,
  size: DataSize,
): Promise<void> {
  const now = device.clock.getNow();
  const database = await device.openDatabase();
  const spots = Array.from({ length: size.spotCount }, (_, index) => buildSpot(index, now));

  await services.store.commitChange(async () => {
    for (const spot of spots) await new SpotRepository(database).saveSpot(spot);
    for (let index = 0; index < size.sessionCount; index += 1) {
      const spot = buildSpot(index % size.spotCount, now);
      const arrivalAt = now - (index + 1) * SESSION_INTERVAL_MS;
      const session = createSession(
        `bulk-session-${index}`,
        { spot, terms: spot, arrivalAt },
        arrivalAt,
      );
      const endedSession = endSession(
        session,
        arrivalAt + (10 + ((index * 37) % 200)) * MINUTE_MS,
        'user',
      );
      await new SessionRepository(database).saveSession({
        ...endedSession,
        note: index % 3 === 0 ? `Visit ${index}` : null,
      });
    }
  });
  await services.settings.updateSettings({ isOnboardingComplete: true });
}

function buildSpot(index: number, now: number): Spot {
  const radiusDegrees = SPOT_SPACING_DEGREES * Math.sqrt(index);
  return {
    ...(index % 2 === 0 ? GARAGE_SPOT : MALL_SPOT),
    id: `bulk-spot-${index}`,
    name: `Spot ${index}`,
    lat: GARAGE_POSITION.lat + radiusDegrees * Math.sin(index * GOLDEN_ANGLE),
    lng: GARAGE_POSITION.lng + radiusDegrees * Math.cos(index * GOLDEN_ANGLE),
    wifiSsid: `Network ${index}`,
    createdAt: now,
    updatedAt: now,
    lastUsedAt: now - index,
  };
}
