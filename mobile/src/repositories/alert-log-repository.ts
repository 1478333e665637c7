import type { AlertLog } from '@/domain/alert-log';
import type { Database } from '@/ports/database';

import { upsertRow } from './sql';

export class AlertLogRepository {
  constructor(private readonly database: Database) {}

  listDelivered(sessionId: string, now: number): Promise<AlertLog[]> {
    const sql = 'SELECT * FROM alertLogs WHERE sessionId = ? AND firedAt <= ?';
    return this.database.getAllAsync<AlertLog>(sql, [sessionId, now]);
  }

  listPending(now: number): Promise<AlertLog[]> {
    return this.database.getAllAsync<AlertLog>('SELECT * FROM alertLogs WHERE firedAt > ?', [now]);
  }

  saveLog(log: AlertLog): Promise<void> {
    return upsertRow(this.database, 'alertLogs', log);
  }

  /** Keeps a delivered row, so that a resumed session does not repeat its alert. */
  async deleteIfPending(id: string, now: number): Promise<void> {
    await this.database.runAsync('DELETE FROM alertLogs WHERE id = ? AND firedAt > ?', [id, now]);
  }
}
