import { isSameDay } from 'date-fns/isSameDay';

import type { EndedSession } from '@/domain/session';

export type HistoryItem =
  | { type: 'ad'; key: string }
  | { type: 'day'; key: string; dayAt: number }
  | { type: 'session'; key: string; session: EndedSession; isFirst: boolean; isLast: boolean };

/** Inserts a heading before each day's sessions. `sessions` must be sorted by arrival. */
export function groupSessionsByDay(sessions: EndedSession[]): HistoryItem[] {
  return sessions.flatMap((session, index): HistoryItem[] => {
    const startsOtherDay = (neighbor: EndedSession | undefined): boolean =>
      !neighbor || !isSameDay(neighbor.arrivalAt, session.arrivalAt);
    const isFirst = startsOtherDay(sessions[index - 1]);
    const isLast = startsOtherDay(sessions[index + 1]);

    const row: HistoryItem = { type: 'session', key: session.id, session, isFirst, isLast };
    return isFirst
      ? [{ type: 'day', key: `day:${session.id}`, dayAt: session.arrivalAt }, row]
      : [row];
  });
}

export function insertAdAfterFirstDay(items: HistoryItem[]): HistoryItem[] {
  const adIndex = items.findIndex((item) => item.type === 'session' && item.isLast) + 1;
  return [...items.slice(0, adIndex), { type: 'ad', key: 'ad' }, ...items.slice(adIndex)];
}
