import { findSuspension, type Suspension } from '@/domain/detection/availability';
import { useFormatter, useSettings } from '@/hooks/use-app-state';
import { useNow } from '@/hooks/use-now';

/** Returns why detection is off right now and the formatted time at which it resumes. */
export function useSuspension(): { reason: Suspension['reason']; resumeTime: string } | null {
  const formatter = useFormatter();
  const now = useNow();
  const suspension = findSuspension(useSettings(), now);
  if (!suspension) return null;
  return {
    reason: suspension.reason,
    resumeTime: formatter.formatRelativeTime(suspension.resumeAt, now),
  };
}
