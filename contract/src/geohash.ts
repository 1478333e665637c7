import Geohash from 'latlon-geohash';

import { calculateDistanceM, type Coordinates } from './geo';

export const GEOHASH6_PATTERN = /^[0-9b-hjkmnp-z]{6}$/;

/** Returns the cell of about 1.2 km by 0.6 km that contains the coordinates. */
export function encodeGeohash6({ lat, lng }: Coordinates): string {
  return Geohash.encode(lat, lng, 6);
}

export function calculateCellCenter(geohash6: string): Coordinates {
  const { sw, ne } = Geohash.bounds(geohash6);
  return { lat: (sw.lat + ne.lat) / 2, lng: (sw.lon + ne.lon) / 2 };
}

/** Returns the distance from the cell's center to its farthest corner, in whole meters. */
export function calculateCellHalfDiagonalM(geohash6: string): number {
  const { sw, ne } = Geohash.bounds(geohash6);
  const center = calculateCellCenter(geohash6);
  return Math.max(
    calculateDistanceM(center, { lat: sw.lat, lng: sw.lon }),
    calculateDistanceM(center, { lat: ne.lat, lng: ne.lon }),
  );
}
