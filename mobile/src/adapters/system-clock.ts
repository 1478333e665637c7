import { AppState } from 'react-native';

import { SECOND_MS } from '@/domain/time';
import type { Clock } from '@/ports/clock';

export const systemClock: Clock = {
  getNow: () => Date.now(),

  subscribeToTicks(listener) {
    const timer = setInterval(() => {
      // Background location keeps timers running on iOS.
      if (AppState.currentState !== 'background') listener();
    }, SECOND_MS);
    return () => clearInterval(timer);
  },
};
