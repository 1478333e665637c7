import type { Coordinates } from '@fivetill/contract';

import { isDetectorActive } from '@/domain/detection/availability';
import { isDriveOver, isSustained } from '@/domain/detection/drive';
import { MIN_GEOFENCE_RADIUS_M } from '@/domain/detection/geofence';
import type { ActivitySignal, DetectionSignal, SignalLocation } from '@/domain/detection/signal';
import { listCurrentSpotIds, type DetectionModel } from '@/domain/detection/state';
import { RADIUS_M_RANGE, sortSpotsByDistance, type Spot } from '@/domain/spot';
import type { LocationProvider } from '@/ports/location-provider';
import type { Repositories } from '@/repositories/create-repositories';

import type { DetectionSnapshot } from './detection-store';

const UNKNOWN_LOCATION: SignalLocation = { position: null, spot: null };

/** Finds where a signal happened. It asks for a position only if a rule depends on the answer. */
export class SignalLocator {
  constructor(
    private readonly location: LocationProvider,
    private readonly repositories: Repositories,
  ) {}

  async locateSignal(
    signal: DetectionSignal,
    { model, context }: DetectionSnapshot,
  ): Promise<SignalLocation> {
    if (!isDetectorActive(signal.source, signal.at, context)) return UNKNOWN_LOCATION;

    switch (signal.source) {
      case 'geofence': {
        const geofence = model.geofences.find(({ spotId }) => spotId === signal.spotId);
        if (!signal.isInside || geofence?.isInside !== false) return UNKNOWN_LOCATION;
        const overlapping = model.geofences.filter(({ isInside }) => isInside);
        return this.locateNearestSpot([geofence, ...overlapping].map(({ spotId }) => spotId));
      }
      case 'wifi': {
        if (signal.ssid === null || signal.ssid === model.wifi?.ssid) return UNKNOWN_LOCATION;
        const spotIds = await this.repositories.detection.listSpotIdsBySsid(signal.ssid);
        return this.locateNearestSpot(spotIds);
      }
      case 'bluetooth':
        if (signal.isConnected || model.session?.state === 'active') return UNKNOWN_LOCATION;
        return this.locateDisconnect(signal.deviceId, model);
      case 'activity':
        return this.locateActivity(signal, model);
    }
  }

  private async locateActivity(
    { activity, at, origin }: ActivitySignal,
    model: DetectionModel,
  ): Promise<SignalLocation> {
    const drive = model.drive && !isDriveOver(model.drive, at) ? model.drive : null;
    if (activity === 'walking' && drive && isSustained(drive, at)) return this.locateCar(model);

    const mayBeDeparture = activity === 'driving' && !drive && model.session?.state === 'active';
    if (!mayBeDeparture || origin) return UNKNOWN_LOCATION;
    return { position: await this.location.getPosition(), spot: null };
  }

  /** If nothing locates the phone, the device itself identifies the spot that it was chosen for. */
  private async locateDisconnect(deviceId: string, model: DetectionModel): Promise<SignalLocation> {
    const location = await this.locateCar(model);
    if (location.position || location.spot) return location;
    const spotId = await this.repositories.detection.findLatestSpotIdByDevice(deviceId);
    return spotId === null ? location : this.locateNearestSpot([spotId]);
  }

  /** Finds the nearest spot that contains the phone, or with no fix, the spot it last entered. */
  private async locateCar(model: DetectionModel): Promise<SignalLocation> {
    const position = await this.location.getPosition();
    if (position) return { position, spot: await this.findContainingSpot(position) };
    const [spot = null] = await this.listSpots(listCurrentSpotIds(model));
    return { position, spot };
  }

  private async findContainingSpot(position: Coordinates): Promise<Spot | null> {
    const spots = await this.repositories.spots.listInBoundingBox(position, RADIUS_M_RANGE.max);
    const nearest = sortSpotsByDistance(spots, position).find(
      ({ spot, distanceM }) => distanceM <= Math.max(spot.radiusM, MIN_GEOFENCE_RADIUS_M),
    );
    return nearest?.spot ?? null;
  }

  /** With no fix, selects the first of `spotIds`. */
  private async locateNearestSpot(spotIds: string[]): Promise<SignalLocation> {
    const spots = await this.listSpots(spotIds);
    const position = spots.length > 1 ? await this.location.getPosition() : null;
    const spot = position ? sortSpotsByDistance(spots, position)[0]?.spot : spots[0];
    return { position, spot: spot ?? null };
  }

  private async listSpots(spotIds: string[]): Promise<Spot[]> {
    const spots = await Promise.all(spotIds.map((id) => this.repositories.spots.findById(id)));
    return spots.filter((spot) => spot !== null);
  }
}
