import { format } from 'date-fns/format';

import { endSession, isEnded, type EndedSession } from '@/domain/session';
import { validateSessionTimes, type SessionTimes } from '@/domain/session-correction';
import { listRecentMonths, type TimeRange } from '@/domain/time';
import { formatSessionsCsv } from '@/lib/sessions-csv';
import type { Adapters } from '@/ports/adapters';
import type { Repositories } from '@/repositories/create-repositories';
import type { CurrencyTotal, HistoryCursor } from '@/repositories/history-repository';

import type { Store } from './store';

export const HISTORY_PAGE_SIZE = 30;
const ALL_TIME: TimeRange = { startAt: 0, endAt: Number.MAX_SAFE_INTEGER };

export type SessionBatch = { sessions: EndedSession[]; nextCursor: HistoryCursor | null };

export type MonthTotals = { month: TimeRange; totals: CurrencyTotal[] };

export type Expense = Pick<EndedSession, 'paidAmount' | 'note'>;

export type SessionCorrection = SessionTimes & Expense;

/** Reads, edits and exports ended sessions. */
export class HistoryService {
  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    private readonly store: Store,
  ) {}

  async getPage(cursor: HistoryCursor | null): Promise<SessionBatch> {
    const sessions = await this.repositories.history.listPage(cursor, HISTORY_PAGE_SIZE);
    const lastSession = sessions[HISTORY_PAGE_SIZE - 1];
    const nextCursor = lastSession
      ? { arrivalAt: lastSession.arrivalAt, id: lastSession.id }
      : null;
    return { sessions, nextCursor };
  }

  /** Lists the totals of the last `monthCount` months, ending with the current one. */
  listMonthTotals(monthCount: number): Promise<MonthTotals[]> {
    const months = listRecentMonths(monthCount, this.adapters.clock.getNow());
    return Promise.all(
      months.map(async (month) => ({
        month,
        totals: await this.repositories.history.sumByCurrency(month),
      })),
    );
  }

  async findSession(id: string): Promise<EndedSession | null> {
    const session = await this.repositories.sessions.findById(id);
    return session && isEnded(session) ? session : null;
  }

  /** Returns the latest session that ended by itself and that the driver has not acknowledged. */
  findUnreviewedSession(): Promise<EndedSession | null> {
    return this.repositories.sessions.findUnreviewed();
  }

  markReviewed(id: string): Promise<void> {
    return this.replaceSession(id, (session) => ({ ...session, needsReview: false }));
  }

  saveExpense(id: string, expense: Expense): Promise<void> {
    return this.replaceSession(id, (session) => ({ ...session, ...expense }));
  }

  /** Recalculates the estimate. A corrected end time counts as ended by the driver. */
  correctSession(id: string, correction: SessionCorrection): Promise<void> {
    const { arrivalAt, endedAt } = correction;
    return this.replaceSession(id, (session) => {
      const error = validateSessionTimes(correction, this.adapters.clock.getNow());
      if (error)
        throw new RangeError(`arrivalAt ${arrivalAt} and endedAt ${endedAt} are invalid: ${error}`);

      const correctedSession = { ...session, ...correction, needsReview: false };
      // Rate periods follow the phone's current zone, so unchanged times keep the stored estimate.
      if (arrivalAt === session.arrivalAt && endedAt === session.endedAt) return correctedSession;
      const endReason = endedAt === session.endedAt ? session.endReason : 'user';
      return { ...endSession(correctedSession, endedAt, endReason), needsReview: false };
    });
  }

  deleteSession(id: string): Promise<void> {
    return this.store.commitChange(() => this.repositories.sessions.deleteSession(id));
  }

  /** Shares the sessions of `month`, or all of them if it is null. */
  async exportSessions(month: TimeRange | null): Promise<void> {
    const sessions = await this.repositories.history.listForExport(month ?? ALL_TIME);
    const fileName = `fivetill-parking-${month ? format(month.startAt, 'yyyy-MM') : 'all'}.csv`;
    await this.adapters.fileSharing.shareCsvFile(fileName, formatSessionsCsv(sessions));
  }

  private replaceSession(
    id: string,
    update: (session: EndedSession) => EndedSession,
  ): Promise<void> {
    return this.store.commitChange(async () => {
      const session = await this.findSession(id);
      if (session) await this.repositories.sessions.saveSession(update(session));
    });
  }
}
