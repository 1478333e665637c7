import { useNow } from '@/hooks/use-now';

/** Whether the clock has reached `at`. It re-renders only when that changes. */
export function useHasPassed(at: number | null): boolean {
  return useNow((now) => (at !== null && now >= at ? at : 0)) === at;
}
