import { AppState } from 'react-native';

import type { Unsubscribe } from '@/lib/signal';

export type EndReason = 'completed' | 'aborted' | 'interrupted';

type Callbacks = { onEnd: (reason: EndReason) => void; onError: (error: Error) => void };

/**
 * Calls `startOperation` unless `signal` is aborted, and waits until the operation reports its end,
 * `signal` aborts or the app enters the background. expo-audio would only pause there, and resume
 * whenever the app is next opened.
 */
export async function waitForEnd(
  signal: AbortSignal,
  startOperation: (callbacks: Callbacks) => Unsubscribe | void,
): Promise<EndReason> {
  if (signal.aborted) return 'aborted';
  const cleanupFunctions: Unsubscribe[] = [];
  try {
    return await new Promise<EndReason>((onEnd, onError) => {
      signal.addEventListener('abort', () => onEnd('aborted'));
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') onEnd('interrupted');
      });
      cleanupFunctions.push(() => subscription.remove());

      const unsubscribe = startOperation({ onEnd, onError });
      if (unsubscribe) cleanupFunctions.push(unsubscribe);
    });
  } finally {
    for (const cleanUp of cleanupFunctions) cleanUp();
  }
}
