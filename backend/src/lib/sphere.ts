/** The radius that `calculateDistanceM` uses, so that the phone and the database agree. */
export const EARTH_RADIUS_M = 6_378_137;

/** Converts a great-circle distance to the straight-line distance between two unit vectors. */
export function calculateChordLength(distanceM: number): number {
  return 2 * Math.sin(distanceM / EARTH_RADIUS_M / 2);
}
