import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';
import type { ActiveSessionChanges } from '@/services/session-service';

/** Returns a function that saves changes to the active session. `onSaved` runs only on success. */
export function useUpdateSession(
  sessionId: string,
  onSaved?: () => void,
): (changes: ActiveSessionChanges) => Promise<void> {
  const { sessions } = useServices();
  return useAction(async (changes: ActiveSessionChanges) => {
    await sessions.updateSession(sessionId, changes);
    onSaved?.();
  }).run;
}
