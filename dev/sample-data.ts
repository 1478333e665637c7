import { pickTerms, type ParkingTerms } from '@/domain/parking-terms';
import { createSession, endSession, type SessionSource } from '@/domain/session';
import type { Spot, SpotDraft } from '@/domain/spot';
import { MINUTE_MS, setTimeOfDay } from '@/domain/time';
import { SessionRepository } from '@/repositories/session-repository';
import { SpotRepository } from '@/repositories/spot-repository';
import type { Services } from '@/services/create-services';

import { GARAGE_POSITION, GARAGE_SSID } from './fakes/device-state';
import type { FakeDevice } from './fakes/fake-device';

const SESSION_COUNT = 64;
const SOURCES: SessionSource[] = ['wifi', 'geofence', 'bluetooth', 'manual'];

export const SAMPLE_TERMS: ParkingTerms = {
  tariff: { kind: 'hourly', hourlyRate: 300, firstHourRate: null, dailyMax: 1800 },
  currency: 'USD',
  graceMin: 0,
  minStayMin: 0,
  walkDurationMin: 0,
  maxStayMin: null,
};

export const GARAGE_SPOT: SpotDraft = {
  ...SAMPLE_TERMS,
  ...GARAGE_POSITION,
  lat: 37.78445,
  name: 'Market Street Garage',
  radiusM: 120,
  wifiSsid: GARAGE_SSID,
  btDeviceId: null,
  btDeviceName: null,
  paymentApp: null,
  notes: null,
  isDetectionEnabled: true,
  isAutoEndEnabled: true,
};

export const MALL_SPOT: SpotDraft = {
  ...GARAGE_SPOT,
  name: 'Riverside Mall',
  lat: 37.7857,
  wifiSsid: null,
  walkDurationMin: 5,
  tariff: {
    kind: 'custom',
    steps: [
      { startOffsetMin: 0, unitMin: null, price: 0 },
      { startOffsetMin: 120, unitMin: 30, price: 150 },
    ],
    periods: [],
    freeExitMin: 0,
    dailyMax: null,
  },
};

const LIBRARY_SPOT: SpotDraft = {
  ...GARAGE_SPOT,
  name: 'Library lot',
  lat: 37.7818,
  wifiSsid: null,
  tariff: { kind: 'hourly', hourlyRate: 150, firstHourRate: null, dailyMax: null },
};

/** Adds three spots and six months of sessions. Fixed IDs make a second call replace them. */
export async function loadSampleData(device: FakeDevice, services: Services): Promise<void> {
  const now = device.clock.getNow();
  const database = await device.openDatabase();
  const spotRepository = new SpotRepository(database);
  const sessionRepository = new SessionRepository(database);
  const spots = [GARAGE_SPOT, MALL_SPOT, LIBRARY_SPOT].map((draft, index): Spot => ({
    ...draft,
    id: `sample-spot-${index}`,
    createdAt: now,
    updatedAt: now,
    lastUsedAt: now - index,
  }));

  await services.store.commitChange(async () => {
    for (const spot of spots) await spotRepository.saveSpot(spot);
    for (let index = 0; index < SESSION_COUNT; index += 1) {
      const spot = spots[index % SOURCES.length];
      const dayOffset = -1 - Math.floor(index ** 1.5 / 3.2);
      const arrivalAt = setTimeOfDay(now, '17:42', dayOffset) - (index % 3) * 259 * MINUTE_MS;
      const draft = {
        spot,
        terms: pickTerms(spot ?? SAMPLE_TERMS),
        arrivalAt,
        source: SOURCES[index % SOURCES.length],
      };
      const session = createSession(`sample-session-${index}`, draft, arrivalAt);
      const endedAt = arrivalAt + (57 + ((index * 52) % 190)) * MINUTE_MS;
      await sessionRepository.saveSession({
        ...endSession(session, endedAt, 'user'),
        note: spot ? null : 'Client visit',
      });
    }
  });
  await services.settings.updateSettings({ isOnboardingComplete: true });
}
