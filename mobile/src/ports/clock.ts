import type { Unsubscribe } from '@/lib/signal';

export type Clock = {
  getNow(): number;
  /** Calls `listener` once a second while the app is in the foreground. */
  subscribeToTicks(listener: () => void): Unsubscribe;
};
