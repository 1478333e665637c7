import { GARAGE_POSITION } from '@fivetill/dev/fakes/device-state';

import type { ParkingTerms } from '@/domain/parking-terms';
import { createSession, type Session } from '@/domain/session';
import type { SpotDraft } from '@/domain/spot';
import type { CustomTariff, HourlyTariff, RatePeriod, RateStep } from '@/domain/tariff';

import { parseTime } from './time';

export const PAY_BY_PHONE = {
  name: 'PayByPhone',
  scheme: 'paybyphone://',
  androidPackage: 'com.paybyphone',
  appStoreId: '448474183',
};

export function buildHourlyTariff(overrides: Partial<HourlyTariff> = {}): HourlyTariff {
  return { kind: 'hourly', hourlyRate: 200, firstHourRate: null, dailyMax: null, ...overrides };
}

export function buildCustomTariff(
  steps: RateStep[],
  overrides: Partial<CustomTariff> = {},
): CustomTariff {
  return { kind: 'custom', steps, periods: [], freeExitMin: 0, dailyMax: null, ...overrides };
}

export function buildStep(startOffsetMin: number, unitMin: number | null, price: number): RateStep {
  return { startOffsetMin, unitMin, price };
}

/** A period on every weekday that charges `price` once. */
export function buildFlatPeriod(startTime: string, endTime: string, price: number): RatePeriod {
  return {
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startTime,
    endTime,
    steps: [buildStep(0, null, price)],
  };
}

export function buildTerms(overrides: Partial<ParkingTerms> = {}): ParkingTerms {
  return {
    tariff: buildHourlyTariff(),
    currency: 'USD',
    graceMin: 0,
    minStayMin: 0,
    walkDurationMin: 0,
    maxStayMin: null,
    ...overrides,
  };
}

/** An active session that arrived at 10:00 and costs 2.00 an hour. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const arrivalAt = overrides.arrivalAt ?? parseTime('10:00');
  return {
    ...createSession('session-1', { terms: buildTerms(), arrivalAt }, arrivalAt),
    ...overrides,
  };
}

/** A spot at the test device's default position that costs 2.00 an hour. */
export function buildSpotDraft(overrides: Partial<SpotDraft> = {}): SpotDraft {
  return {
    ...buildTerms(),
    ...GARAGE_POSITION,
    name: 'Office garage',
    radiusM: 120,
    wifiSsid: null,
    btDeviceId: null,
    btDeviceName: null,
    paymentApp: null,
    notes: null,
    isDetectionEnabled: true,
    isAutoEndEnabled: true,
    ...overrides,
  };
}
