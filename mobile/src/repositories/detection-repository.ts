import { MIN_GEOFENCE_RADIUS_M, type Geofence } from '@/domain/detection/geofence';
import { INITIAL_DETECTION_STATE, type DetectionState } from '@/domain/detection/state';
import { DAY_MS } from '@/domain/time';
import type { Database, SqlValue } from '@/ports/database';

/** Stores the detection state as one JSON row, and runs the lookups that only detection needs. */
export class DetectionRepository {
  constructor(private readonly database: Database) {}

  async getState(): Promise<DetectionState> {
    const [json = '{}'] = await this.selectValues('value FROM detectionState', []);
    return { ...INITIAL_DETECTION_STATE, ...JSON.parse(json) };
  }

  async saveState(state: DetectionState): Promise<void> {
    const sql = 'INSERT OR REPLACE INTO detectionState (id, value) VALUES (1, ?)';
    await this.database.runAsync(sql, [JSON.stringify(state)]);
  }

  deleteAll(): Promise<void> {
    return this.database.execAsync(
      "DELETE FROM detectionState; DELETE FROM sessions WHERE state = 'detected'",
    );
  }

  /** Does nothing once the session is confirmed. */
  async deleteDetectedSession(id: string): Promise<void> {
    await this.database.runAsync("DELETE FROM sessions WHERE id = ? AND state = 'detected'", [id]);
  }

  /** Lists a geofence for each spot with detection on, most recently used first. */
  listGeofences(): Promise<Geofence[]> {
    return this.database.getAllAsync<Geofence>(
      `SELECT id AS spotId, lat, lng, max(radiusM, ?) AS radiusM
       FROM spots WHERE isDetectionEnabled = 1 ORDER BY lastUsedAt DESC`,
      [MIN_GEOFENCE_RADIUS_M],
    );
  }

  listSpotDeviceIds(): Promise<string[]> {
    return this.selectValues(
      'DISTINCT btDeviceId AS value FROM spots WHERE btDeviceId IS NOT NULL',
      [],
    );
  }

  async hasWifiSpots(): Promise<boolean> {
    const clauses = 'wifiSsid AS value FROM spots WHERE wifiSsid IS NOT NULL LIMIT 1';
    return (await this.selectValues(clauses, [])).length > 0;
  }

  /** Lists the most recently used first. */
  listSpotIdsBySsid(ssid: string): Promise<string[]> {
    const clauses = 'id AS value FROM spots WHERE wifiSsid = ? ORDER BY lastUsedAt DESC';
    return this.selectValues(clauses, [ssid]);
  }

  async findLatestSpotIdByDevice(deviceId: string): Promise<string | null> {
    const clauses = 'id AS value FROM spots WHERE btDeviceId = ? ORDER BY lastUsedAt DESC LIMIT 1';
    const [spotId] = await this.selectValues(clauses, [deviceId]);
    return spotId ?? null;
  }

  listSpotIdsEndedAfter(at: number): Promise<string[]> {
    // A session lasts at most 24 hours, which bounds the index scan.
    return this.selectValues(
      `spotId AS value FROM sessions
       WHERE state = 'ended' AND arrivalAt > ? AND endedAt > ? AND spotId IS NOT NULL`,
      [at - DAY_MS, at],
    );
  }

  private async selectValues(clauses: string, parameters: SqlValue[]): Promise<string[]> {
    const rows = await this.database.getAllAsync<{ value: string }>(
      `SELECT ${clauses}`,
      parameters,
    );
    return rows.map((row) => row.value);
  }
}
