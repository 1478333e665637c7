import type { Coordinates } from '@fivetill/contract';

import { convertMetersToDegrees } from '@/domain/coordinates';
import type { Spot } from '@/domain/spot';
import type { Database, SqlValue } from '@/ports/database';

import { upsertRow, type RowOf } from './sql';

export class SpotRepository {
  constructor(private readonly database: Database) {}

  async findById(id: string): Promise<Spot | null> {
    const [spot] = await this.selectSpots('WHERE id = ?', [id]);
    return spot ?? null;
  }

  listSpots(): Promise<Spot[]> {
    return this.selectSpots('ORDER BY name COLLATE NOCASE', []);
  }

  listRecentlyUsed(limit: number): Promise<Spot[]> {
    return this.selectSpots('ORDER BY lastUsedAt DESC LIMIT ?', [limit]);
  }

  /** Lists the spots in a square around `center`, a superset of those within `distanceM`. */
  listInBoundingBox(center: Coordinates, distanceM: number): Promise<Spot[]> {
    // The extra meter covers distances that round down to distanceM.
    const { latDelta, lngDelta } = convertMetersToDegrees(distanceM + 1, center.lat);
    return this.selectSpots(
      'WHERE lat BETWEEN ? AND ? AND min(abs(lng - ?), 360 - abs(lng - ?)) <= ?',
      [center.lat - latDelta, center.lat + latDelta, center.lng, center.lng, lngDelta],
    );
  }

  saveSpot(spot: Spot): Promise<void> {
    return upsertRow(this.database, 'spots', {
      ...spot,
      tariff: JSON.stringify(spot.tariff),
      paymentApp: JSON.stringify(spot.paymentApp),
      isDetectionEnabled: Number(spot.isDetectionEnabled),
      isAutoEndEnabled: Number(spot.isAutoEndEnabled),
    });
  }

  async deleteSpot(id: string): Promise<void> {
    await this.database.runAsync('DELETE FROM spots WHERE id = ?', [id]);
  }

  async deleteAll(): Promise<void> {
    await this.database.runAsync('DELETE FROM spots', []);
  }

  private async selectSpots(clauses: string, parameters: SqlValue[]): Promise<Spot[]> {
    const sql = `SELECT * FROM spots ${clauses}`;
    const rows = await this.database.getAllAsync<RowOf<Spot>>(sql, parameters);
    return rows.map((row) => ({
      ...row,
      tariff: JSON.parse(row.tariff),
      paymentApp: JSON.parse(row.paymentApp),
      isDetectionEnabled: row.isDetectionEnabled === 1,
      isAutoEndEnabled: row.isAutoEndEnabled === 1,
    }));
  }
}
