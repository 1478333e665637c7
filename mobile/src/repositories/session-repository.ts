import { isEnded, type EndedSession, type Session } from '@/domain/session';
import { DAY_MS } from '@/domain/time';
import type { Database, SqlValue } from '@/ports/database';

import { deserializeSession, serializeSession, type SessionRow } from './session-row';
import { upsertRow } from './sql';

export class SessionRepository {
  constructor(private readonly database: Database) {}

  findById(id: string): Promise<Session | null> {
    return this.findFirst('WHERE id = ?', [id]);
  }

  findActive(): Promise<Session | null> {
    return this.findFirst("WHERE state = 'active'", []);
  }

  async findUnreviewed(): Promise<EndedSession | null> {
    const session = await this.findFirst('WHERE needsReview = 1 ORDER BY endedAt DESC', []);
    return session && isEnded(session) ? session : null;
  }

  async findLatestBayNote(spotId: string): Promise<string | null> {
    const session = await this.findFirst(
      'WHERE spotId = ? AND bayNote IS NOT NULL ORDER BY arrivalAt DESC',
      [spotId],
    );
    return session?.bayNote ?? null;
  }

  /** Whether another session is active or was confirmed after `session`. */
  async hasSuccessor({ id, confirmedAt }: Session): Promise<boolean> {
    // A session arrives at most 24 hours before it is confirmed, which bounds the index scan.
    const successor = await this.findFirst(
      `WHERE state IN ('active', 'ended') AND arrivalAt > ? AND id <> ?
         AND (state = 'active' OR confirmedAt > ?)`,
      [confirmedAt - DAY_MS, id, confirmedAt],
    );
    return successor !== null;
  }

  saveSession(session: Session): Promise<void> {
    return upsertRow(this.database, 'sessions', serializeSession(session));
  }

  /** A new session supersedes these reports. A timeout stays unreviewed, since its cost is in doubt. */
  async markDriveAwaysReviewed(): Promise<void> {
    const sql =
      "UPDATE sessions SET needsReview = 0 WHERE needsReview = 1 AND endReason = 'drive_away'";
    await this.database.runAsync(sql, []);
  }

  async deleteSession(id: string): Promise<void> {
    await this.database.runAsync('DELETE FROM sessions WHERE id = ?', [id]);
  }

  async deleteAll(): Promise<void> {
    await this.database.runAsync('DELETE FROM sessions', []);
  }

  private async findFirst(clauses: string, parameters: SqlValue[]): Promise<Session | null> {
    const sql = `SELECT * FROM sessions ${clauses} LIMIT 1`;
    const [row] = await this.database.getAllAsync<SessionRow>(sql, parameters);
    return row ? deserializeSession(row) : null;
  }
}
