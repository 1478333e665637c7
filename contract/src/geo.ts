import { getDistance } from 'geolib';

export type Coordinates = { lat: number; lng: number };

/** Returns the great-circle distance in whole meters. */
export function calculateDistanceM(origin: Coordinates, destination: Coordinates): number {
  return getDistance(origin, destination);
}

/** Rounds to 3 decimals (about 110 m), the finest position that leaves the phone or is stored. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

function roundDegrees(degrees: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(degrees * 1000) / 1000 + 0;
}
