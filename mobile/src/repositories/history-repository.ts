import { isEnded, type EndedSession } from '@/domain/session';
import type { TimeRange } from '@/domain/time';
import type { ExportedSession } from '@/lib/sessions-csv';
import type { Database } from '@/ports/database';

import { deserializeSession, type SessionRow } from './session-row';

/** The sort key of the last session on the previous page. */
export type HistoryCursor = { arrivalAt: number; id: string };

export type CurrencyTotal = { currency: string; amount: number; sessionCount: number };

/** Reads ended sessions. A session belongs to the range that contains its arrival. */
export class HistoryRepository {
  constructor(private readonly database: Database) {}

  /** Lists newest first. A null `cursor` starts at the newest session. */
  async listPage(cursor: HistoryCursor | null, limit: number): Promise<EndedSession[]> {
    const rows = await this.database.getAllAsync<SessionRow>(
      `SELECT * FROM sessions WHERE state = 'ended' AND (arrivalAt, id) < (?, ?)
       ORDER BY arrivalAt DESC, id DESC LIMIT ?`,
      [cursor?.arrivalAt ?? Number.MAX_SAFE_INTEGER, cursor?.id ?? '', limit],
    );
    return rows.map(deserializeSession).filter(isEnded);
  }

  /** Lists oldest first. */
  listForExport({ startAt, endAt }: TimeRange): Promise<ExportedSession[]> {
    return this.database.getAllAsync<ExportedSession>(
      `SELECT arrivalAt, endedAt, spotName, estimatedCost, paidAmount, currency, note
       FROM sessions WHERE state = 'ended' AND arrivalAt >= ? AND arrivalAt < ?
       ORDER BY arrivalAt`,
      [startAt, endAt],
    );
  }

  /** Sums the paid amount where there is one and the estimate otherwise, most used currency first. */
  sumByCurrency({ startAt, endAt }: TimeRange): Promise<CurrencyTotal[]> {
    return this.database.getAllAsync<CurrencyTotal>(
      `SELECT currency, sum(coalesce(paidAmount, estimatedCost)) AS amount, count(*) AS sessionCount
       FROM sessions WHERE state = 'ended' AND arrivalAt >= ? AND arrivalAt < ?
       GROUP BY currency ORDER BY sessionCount DESC, currency`,
      [startAt, endAt],
    );
  }
}
