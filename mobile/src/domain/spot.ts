import { calculateDistanceM, countCodePoints, type Coordinates } from '@fivetill/contract';

import { assertValidTerms, type ParkingTerms } from './parking-terms';
import type { PaymentApp } from './payment-app';
import { assertIntegerInRange, type Range } from './range';

export const SPOT_NAME_LENGTH_RANGE: Range = { min: 1, max: 40 };
export const RADIUS_M_RANGE: Range = { min: 50, max: 500 };
export const DEFAULT_RADIUS_M = 120;

/** The fields of a spot that the driver edits. */
export type SpotDraft = ParkingTerms &
  Coordinates & {
    name: string;
    radiusM: number;
    wifiSsid: string | null;
    btDeviceId: string | null;
    btDeviceName: string | null;
    paymentApp: PaymentApp | null;
    notes: string | null;
    isDetectionEnabled: boolean;
    isAutoEndEnabled: boolean;
  };

export type Spot = SpotDraft & {
  id: string;
  createdAt: number;
  updatedAt: number;
  /** When a session last started here, or `createdAt` if none has. */
  lastUsedAt: number;
};

export type SpotWithDistance = { spot: Spot; distanceM: number };

export function sortSpotsByDistance(spots: Spot[], position: Coordinates): SpotWithDistance[] {
  return spots
    .map((spot) => ({ spot, distanceM: calculateDistanceM(position, spot) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function assertValidSpot(draft: SpotDraft): void {
  assertIntegerInRange('name length', countCodePoints(draft.name), SPOT_NAME_LENGTH_RANGE);
  assertIntegerInRange('radiusM', draft.radiusM, RADIUS_M_RANGE);
  assertValidTerms(draft);
}
