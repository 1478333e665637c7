import type { Clock } from '@/ports/clock';

/** Resolves at the first tick at or after `endAt`, or as soon as one of `signals` is aborted. */
export function waitForClock(clock: Clock, endAt: number, signals: AbortSignal[]): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = clock.subscribeToTicks(resolveIfEnded);

    function resolveIfEnded(): void {
      if (clock.getNow() < endAt && !signals.some((signal) => signal.aborted)) return;
      unsubscribe();
      resolve();
    }

    for (const signal of signals) signal.addEventListener('abort', resolveIfEnded);
    resolveIfEnded();
  });
}
