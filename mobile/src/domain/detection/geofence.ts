import { calculateDistanceM, type Coordinates } from '@fivetill/contract';

/** iOS monitors 20 regions per app and silently drops the rest. */
export const MAX_GEOFENCE_COUNT = 20;
/** Both platforms miss transitions of smaller regions. */
export const MIN_GEOFENCE_RADIUS_M = 100;

export type Geofence = Coordinates & { spotId: string; radiusM: number };

/** `isInside` is null until the OS has reported it. */
export type MonitoredGeofence = Geofence & { isInside: boolean | null };

/** Selects the 20 nearest. Without a position, prefers those in `monitored`, then the given order. */
export function selectGeofences(
  geofences: Geofence[],
  position: Coordinates | null,
  monitored: Geofence[],
): Geofence[] {
  const monitoredIds = new Set(monitored.map(({ spotId }) => spotId));
  const getRank = (geofence: Geofence): number =>
    position ? calculateDistanceM(position, geofence) : Number(!monitoredIds.has(geofence.spotId));
  return geofences
    .map((geofence) => ({ geofence, rank: getRank(geofence) }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_GEOFENCE_COUNT)
    .map(({ geofence }) => geofence);
}

/** A moved or resized geofence starts unknown again, so that editing a spot is not an arrival. */
export function mergeGeofences(
  selected: Geofence[],
  monitored: MonitoredGeofence[],
): MonitoredGeofence[] {
  return selected.map(
    (geofence) =>
      monitored.find((other) => isSameGeofence(geofence, other)) ?? { ...geofence, isInside: null },
  );
}

export function areSameGeofences(first: Geofence[], second: Geofence[]): boolean {
  return (
    first.length === second.length &&
    first.every((geofence) => second.some((other) => isSameGeofence(geofence, other)))
  );
}

function isSameGeofence(first: Geofence, second: Geofence): boolean {
  return (['spotId', 'lat', 'lng', 'radiusM'] as const).every((key) => first[key] === second[key]);
}
