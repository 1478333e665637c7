import type { Session } from '@/domain/session';
import { floorToMinute } from '@/domain/time';
import { useNow } from '@/hooks/use-now';

/**
 * Returns the current time for a session's figures. Every boundary, alert and limit falls a whole
 * number of minutes after the arrival, after `paidAt` or on the clock, so it updates on those alone.
 */
export function useSessionNow({
  arrivalAt,
  paidAt,
}: Pick<Session, 'arrivalAt' | 'paidAt'>): number {
  const origins = [0, arrivalAt, paidAt ?? 0];
  return useNow((now) => {
    const latestMinuteAt = Math.max(...origins.map((originAt) => floorToMinute(now, originAt)));
    // A charge is owed 1 ms after its boundary.
    return Math.min(now, latestMinuteAt + 1);
  });
}
