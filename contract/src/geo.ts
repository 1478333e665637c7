import { getDistance } from 'geolib';

export type Coordinates = { lat: number; lng: number };

/** Returns the great-circle distance in whole meters. */
export function calculateDistanceM(origin: Coordinates, destination: Coordinates): number {
  return getDistance(origin, destination);
}
