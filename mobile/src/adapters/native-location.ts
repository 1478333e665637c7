import * as Location from 'expo-location';

import { SECOND_MS } from '@/domain/time';
import { resolveWithin } from '@/lib/resolve-within';
import type { LocationProvider } from '@/ports/location-provider';

const FIX_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_FIX_AGE_MS = 15 * SECOND_MS;
/** A cell-tower or approximate fix is too coarse to select a spot or to locate the car. */
const MAX_UNCERTAINTY_M = 300;

export const nativeLocation: LocationProvider = {
  async getPosition() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted) return null;

    // expo-location rejects when location services are off or no provider has a fix.
    const fix = await resolveWithin(readFix(), FIX_TIMEOUT_MS).catch(() => null);
    if (!fix || (fix.coords.accuracy ?? 0) > MAX_UNCERTAINTY_M) return null;
    return { lat: fix.coords.latitude, lng: fix.coords.longitude };
  },
};

async function readFix(): Promise<Location.LocationObject> {
  const recentFix = await Location.getLastKnownPositionAsync({
    maxAge: MAX_FIX_AGE_MS,
    requiredAccuracy: MAX_UNCERTAINTY_M,
  });
  return (
    recentFix ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
  );
}
