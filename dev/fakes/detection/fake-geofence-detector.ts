import { calculateDistanceM, type Coordinates } from '@fivetill/contract';

import type { Geofence } from '@/domain/detection/geofence';
import type { GeofenceSignal } from '@/domain/detection/signal';
import type { Clock } from '@/ports/clock';
import type { GeofenceDetector } from '@/ports/detection';

import { FakeDetector } from './fake-detector';
import type { DeviceStore } from '../device-state';

/** Reports the boundaries that the simulated position crosses. With no fix it reports nothing. */
export class FakeGeofenceDetector extends FakeDetector<GeofenceSignal> implements GeofenceDetector {
  geofences: Geofence[] = [];
  private readonly reportedStates = new Map<string, boolean>();
  private delivery = Promise.resolve();

  constructor(
    private readonly state: DeviceStore,
    private readonly clock: Clock,
  ) {
    super();
    state.subscribe(({ position }, previous) => {
      if (position !== previous.position) this.delivery = this.reportChanges();
    });
  }

  async monitorGeofences(geofences: Geofence[]): Promise<void> {
    this.assertWorking();
    this.geofences = geofences;
    void this.replayStates();
  }

  /** Sets the position, and resolves when the app has handled the resulting signals. */
  moveTo(position: Coordinates | null): Promise<void> {
    this.state.setState({ position });
    return this.delivery;
  }

  /** Reports every geofence again, as the OS does on registration and after a restart. */
  replayStates(): Promise<void> {
    this.reportedStates.clear();
    return this.reportChanges();
  }

  private async reportChanges(): Promise<void> {
    const { position } = this.state.getState();
    if (!position) return;
    const at = this.clock.getNow();
    await Promise.all(
      this.geofences.map(async ({ spotId, radiusM, ...center }) => {
        const isInside = calculateDistanceM(position, center) <= radiusM;
        if (this.reportedStates.get(spotId) === isInside) return;
        this.reportedStates.set(spotId, isInside);
        await this.sendSignal({ source: 'geofence', at, spotId, isInside });
      }),
    );
  }
}
