import { isEnded, type EndedSession } from '@/domain/session';
import type { Repositories } from '@/repositories/create-repositories';
import type { HistoryCursor } from '@/repositories/history-repository';

import type { Store } from './store';

export const HISTORY_PAGE_SIZE = 30;

export type HistoryPage = { sessions: EndedSession[]; nextCursor: HistoryCursor | null };

export type EndedSessionChanges = Partial<Pick<EndedSession, 'note' | 'needsReview'>>;

/** Reads and edits ended sessions. */
export class HistoryService {
  constructor(
    private readonly repositories: Repositories,
    private readonly store: Store,
  ) {}

  async getPage(cursor: HistoryCursor | null): Promise<HistoryPage> {
    const sessions = await this.repositories.history.listSessions(cursor, HISTORY_PAGE_SIZE);
    const lastSession = sessions[HISTORY_PAGE_SIZE - 1];
    const nextCursor = lastSession
      ? { arrivalAt: lastSession.arrivalAt, id: lastSession.id }
      : null;
    return { sessions, nextCursor };
  }

  async findSession(id: string): Promise<EndedSession | null> {
    const session = await this.repositories.sessions.findById(id);
    return session && isEnded(session) ? session : null;
  }

  /** Returns the latest session that ended by itself and whose summary has not been seen. */
  findUnreviewedSession(): Promise<EndedSession | null> {
    return this.repositories.sessions.findUnreviewed();
  }

  updateSession(id: string, changes: EndedSessionChanges): Promise<void> {
    const { sessions } = this.repositories;
    return this.store.commitChange(async () => {
      const session = await sessions.findById(id);
      if (session) await sessions.saveSession({ ...session, ...changes });
    });
  }

  deleteSession(id: string): Promise<void> {
    return this.store.commitChange(() => this.repositories.sessions.deleteSession(id));
  }
}
