import { HIDDEN_TIP_REPORT_COUNT, type Tip } from '@fivetill/contract';

import type { NearbyTipQuery, TipRepository } from './storage';
import type { Database } from '../database/database';
import { calculateChordLength } from '../lib/sphere';

/** Selects a row of `tips` in the shape of Tip. */
export const TIP_COLUMNS = `
  id, geohash6, lat, lng, category, text,
  to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"') AS "createdAt",
  reports, author_hash AS "authorHash"`;

// The index returns rows nearest first, so the scan ends at the limit in a dense area and at the
// bounding cube in a sparse one. The outer filter then removes the cube's corners.
// The planner cannot estimate local density. With a constant limit above its row estimate, it
// fetches and sorts every tip in range. A subquery as the limit makes it prefer the ordered scan.
const NEARBY_TIPS_SQL = `
  SELECT json_agg(tip)::text AS json
  FROM (
    SELECT ${TIP_COLUMNS}
    FROM (
      SELECT *, unit_vector <-> to_unit_vector($1, $2) AS chord_length
      FROM tips
      WHERE reports < ${HIDDEN_TIP_REPORT_COUNT}
        AND unit_vector <@ cube_enlarge(to_unit_vector($1, $2), $3, 3)
        AND ($4::text IS NULL OR category = $4)
      ORDER BY chord_length
      LIMIT (SELECT $5::integer)
    ) AS nearest
    WHERE chord_length <= $3
    ORDER BY chord_length
  ) AS tip`;

// The row lock makes a concurrent delete yield no row instead of a foreign key violation.
const INSERT_REPORT_SQL = `
  WITH inserted_report AS (
    INSERT INTO tip_reports (tip_id, reporter_hash)
    SELECT id, $2 FROM tips WHERE id = $1 FOR NO KEY UPDATE
    ON CONFLICT DO NOTHING
    RETURNING tip_id
  )
  UPDATE tips SET reports = reports + 1 FROM inserted_report WHERE id = tip_id`;

export class PostgresTipRepository implements TipRepository {
  constructor(
    private readonly primaryDatabase: Database,
    protected readonly readDatabase: Database,
  ) {}

  async findNearbyTipsAsJson(query: NearbyTipQuery): Promise<string> {
    const { center, radiusM, category, maxCount } = query;
    const { rows } = await this.readDatabase.query<{ json: string | null }>({
      text: NEARBY_TIPS_SQL,
      values: [center.lat, center.lng, calculateChordLength(radiusM), category, maxCount],
    });
    return rows[0]?.json ?? '[]';
  }

  async findTip(tipId: string): Promise<Tip | null> {
    const { rows } = await this.primaryDatabase.query<Tip>({
      text: `SELECT ${TIP_COLUMNS} FROM tips WHERE id = $1`,
      values: [tipId],
    });
    return rows[0] ?? null;
  }

  async insertTip(tip: Tip): Promise<boolean> {
    const { id, geohash6, lat, lng, category, text, createdAt, reports, authorHash } = tip;
    const { rowCount } = await this.primaryDatabase.query({
      text: `
        INSERT INTO tips (id, geohash6, lat, lng, category, text, created_at, reports, author_hash)
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
        ON CONFLICT (id) DO NOTHING`,
      values: [id, geohash6, lat, lng, category, text, createdAt, reports, authorHash],
    });
    return rowCount === 1;
  }

  async deleteTip(tipId: string, authorHash: string): Promise<void> {
    await this.primaryDatabase.query({
      text: 'DELETE FROM tips WHERE id = $1 AND author_hash = $2',
      values: [tipId, authorHash],
    });
  }

  async hasReport(tipId: string, reporterHash: string): Promise<boolean> {
    const { rowCount } = await this.primaryDatabase.query({
      text: 'SELECT 1 FROM tip_reports WHERE tip_id = $1 AND reporter_hash = $2',
      values: [tipId, reporterHash],
    });
    return rowCount === 1;
  }

  async insertReport(tipId: string, reporterHash: string): Promise<boolean> {
    const { rowCount } = await this.primaryDatabase.query({
      text: INSERT_REPORT_SQL,
      values: [tipId, reporterHash],
    });
    return rowCount === 1;
  }
}
