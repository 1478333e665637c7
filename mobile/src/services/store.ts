import { Mutex } from 'async-mutex';

import { endSession, getTimeoutAt, hasTimedOut } from '@/domain/session';
import { Signal } from '@/lib/signal';
import type { Clock } from '@/ports/clock';
import type { Repositories } from '@/repositories/create-repositories';
import { runTransaction } from '@/repositories/sql';

import type { AlertReconciler } from './alert-reconciler';

/** The one path for writes, from screens and background tasks alike. */
export class Store {
  /** Emitted when anything that a screen reads may have changed. */
  readonly changed = new Signal();
  private readonly mutex = new Mutex();

  constructor(
    private readonly clock: Clock,
    private readonly repositories: Repositories,
    private readonly alertReconciler: AlertReconciler,
  ) {}

  /**
   * Runs `write` in a transaction, reconciles alerts, then emits `changed`. Calls run one at a
   * time, so `write` must use repositories and not call `commitChange` again.
   */
  commitChange<Result>(write: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        const result = await runTransaction(this.repositories.database, async () => {
          await this.endTimedOutSession();
          return write();
        });
        await this.alertReconciler.reconcileAlerts();
        return result;
      } finally {
        // Also after a rollback: a concurrent read may have seen the uncommitted rows.
        this.changed.emit();
      }
    });
  }

  /** Brings the session and its alerts up to date with the clock and the permissions. */
  reconcileState(): Promise<void> {
    return this.commitChange(async () => undefined);
  }

  /** Empties the write-ahead log, which otherwise keeps copies of deleted rows. */
  truncateJournal(): Promise<void> {
    const { database } = this.repositories;
    return this.mutex.runExclusive(() => database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  private async endTimedOutSession(): Promise<void> {
    const session = await this.repositories.sessions.findActive();
    if (!session || !hasTimedOut(session, this.clock.getNow())) return;
    const endedSession = endSession(session, getTimeoutAt(session), 'auto_timeout');
    await this.repositories.sessions.saveSession(endedSession);
  }
}
