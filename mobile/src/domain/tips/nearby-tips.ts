import {
  calculateCellCenter,
  calculateCellHalfDiagonalM,
  calculateDistanceM,
  encodeGeohash6,
  NEARBY_TIP_RADIUS_M,
  type Coordinates,
  type Tip,
} from '@fivetill/contract';

export type NearbyTip = Tip & { distanceM: number };

/** Lists each tip within 1 km of `position` once, nearest first. */
export function selectNearbyTips(
  tips: Tip[],
  position: Coordinates,
  excludedTipIds: string[],
): NearbyTip[] {
  const tipsById = new Map(tips.map((tip) => [tip.id, tip]));
  for (const tipId of excludedTipIds) tipsById.delete(tipId);
  return [...tipsById.values()]
    .map((tip) => ({ ...tip, distanceM: calculateDistanceM(position, tip) }))
    .filter(({ distanceM }) => distanceM <= NEARBY_TIP_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/**
 * Returns the cell to read for `position`. A cell's response covers every position within its
 * half-diagonal of the center, so GPS drift across an edge keeps `currentGeohash6`.
 */
export function selectGeohash6(position: Coordinates, currentGeohash6: string | null): string {
  if (currentGeohash6 !== null) {
    const offsetM = calculateDistanceM(calculateCellCenter(currentGeohash6), position);
    if (offsetM <= calculateCellHalfDiagonalM(currentGeohash6)) return currentGeohash6;
  }
  return encodeGeohash6(position);
}
