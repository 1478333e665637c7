import type { Coordinates } from '@fivetill/contract';
import { Mutex } from 'async-mutex';

import { findSuspension } from '@/domain/detection/availability';
import {
  areSameGeofences,
  MAX_GEOFENCE_COUNT,
  selectGeofences,
  type Geofence,
} from '@/domain/detection/geofence';
import type { DetectionSource } from '@/domain/session';
import type { Adapters } from '@/ports/adapters';
import type { DetectionRepository } from '@/repositories/detection-repository';

import type { DetectionSnapshot, DetectionStore } from './detection-store';

/** Keeps the OS's sensors in step with the spots, settings and permissions. */
export class SensorController {
  /** The detectors whose last configuration the OS rejected. */
  readonly failedSources = new Set<DetectionSource>();
  private readonly mutex = new Mutex();
  /** The configuration that this process last passed to each detector, as JSON. */
  private readonly configurations = new Map<DetectionSource, string>();
  private isGeofenceRenewalDue = false;
  /** Read at most once per foreground, and only with more spots than geofences. */
  private position: Promise<Coordinates | null> | null = null;

  constructor(
    private readonly adapters: Adapters,
    private readonly repository: DetectionRepository,
    private readonly detectionStore: DetectionStore,
  ) {}

  /** Makes the next reconciliation retry failed detectors and register the nearest geofences. */
  requestRenewal(): void {
    this.position = null;
    this.isGeofenceRenewalDue = true;
    for (const source of this.failedSources) this.configurations.delete(source);
  }

  /** Idempotent: calls a detector only if its configuration has changed. */
  reconcileSensors(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const snapshot = await this.detectionStore.loadSnapshot();
      await this.configureMotion(snapshot);
      await this.configureBluetooth(snapshot);
      await this.configureGeofences(snapshot);
    });
  }

  /** Motion is the one sensor whose configuration depends on the time. */
  reconcileMotion(): Promise<void> {
    return this.mutex.runExclusive(async () =>
      this.configureMotion(await this.detectionStore.loadSnapshot()),
    );
  }

  stopSensors(): Promise<void> {
    const { geofence, bluetooth, motion } = this.adapters.detectors;
    return this.mutex.runExclusive(async () => {
      await this.configureDetector('geofence', [], () => geofence.monitorGeofences([]));
      await this.configureDetector('bluetooth', [], () => bluetooth.monitorDevices([]));
      await this.configureDetector('activity', 'off', () => motion.setMode('off'));
    });
  }

  private configureMotion({ context }: DetectionSnapshot): Promise<void> {
    const { motion } = this.adapters.detectors;
    const enabledMode = findSuspension(context.settings, context.now) ? 'standby' : 'active';
    const mode = context.enabledSources.includes('activity') ? enabledMode : 'off';
    return this.configureDetector('activity', mode, () => motion.setMode(mode));
  }

  private async configureBluetooth({ model, context }: DetectionSnapshot): Promise<void> {
    const { bluetooth } = this.adapters.detectors;
    const chosenIds = new Set(await this.repository.listSpotDeviceIds());
    if (context.settings.carDevice) chosenIds.add(context.settings.carDevice.id);
    const deviceIds = context.enabledSources.includes('bluetooth') ? [...chosenIds].sort() : [];

    if (Object.keys(model.connections).some((id) => !deviceIds.includes(id))) {
      await this.detectionStore.commitEvents([{ kind: 'devices_selected', deviceIds }]);
    }
    await this.configureDetector('bluetooth', deviceIds, () => bluetooth.monitorDevices(deviceIds));
  }

  /**
   * Compares with the stored geofences, which outlive the process as the OS's do. Registering at
   * each background launch would replay their states, and each replay can cause another launch.
   */
  private async configureGeofences({ model, context }: DetectionSnapshot): Promise<void> {
    const { geofence } = this.adapters.detectors;
    const isEnabled = context.enabledSources.includes('geofence');
    const geofences = isEnabled ? await this.listNearestGeofences({ model, context }) : [];
    const hasChanged = !areSameGeofences(geofences, model.geofences);
    if (!hasChanged && !this.isGeofenceRenewalDue) return;

    if (hasChanged) {
      await this.detectionStore.commitEvents([{ kind: 'geofences_selected', geofences }]);
    }
    this.isGeofenceRenewalDue = false;
    // Android drops geofences without notice when location is switched off.
    if (geofences.length > 0) this.configurations.delete('geofence');
    await this.configureDetector('geofence', geofences, () => geofence.monitorGeofences(geofences));
  }

  private async listNearestGeofences({ model, context }: DetectionSnapshot): Promise<Geofence[]> {
    const geofences = await this.repository.listGeofences();
    if (geofences.length <= MAX_GEOFENCE_COUNT) return geofences;
    if (context.isInForeground) this.position ??= this.adapters.location.getPosition();
    return selectGeofences(geofences, await this.position, model.geofences);
  }

  private async configureDetector(
    source: DetectionSource,
    configuration: unknown,
    applyConfiguration: () => Promise<void>,
  ): Promise<void> {
    const json = JSON.stringify(configuration);
    if (this.configurations.get(source) === json) return;
    this.configurations.set(source, json);

    const hadFailed = this.failedSources.has(source);
    try {
      await applyConfiguration();
      this.failedSources.delete(source);
    } catch (error) {
      this.failedSources.add(source);
      this.adapters.logger.logError(`Configuring the ${source} detector failed`, error);
    }
    // A commit makes the screens read `failedSources` again.
    if (this.failedSources.has(source) !== hadFailed) await this.detectionStore.commitEvents([]);
  }
}
