import { isEnded, type EndedSession } from '@/domain/session';
import type { Database } from '@/ports/database';

import { deserializeSession, type SessionRow } from './session-row';

/** The sort key of the last session on the previous page. */
export type HistoryCursor = { arrivalAt: number; id: string };

export class HistoryRepository {
  constructor(private readonly database: Database) {}

  /** Lists ended sessions, newest first. A null `cursor` starts at the newest. */
  async listSessions(cursor: HistoryCursor | null, limit: number): Promise<EndedSession[]> {
    const rows = await this.database.getAllAsync<SessionRow>(
      `SELECT * FROM sessions
       WHERE state = 'ended' AND (arrivalAt, id) < (?, ?)
       ORDER BY arrivalAt DESC, id DESC LIMIT ?`,
      [cursor?.arrivalAt ?? Number.MAX_SAFE_INTEGER, cursor?.id ?? '', limit],
    );
    return rows.map(deserializeSession).filter(isEnded);
  }
}
