import { AppState } from 'react-native';

import type { AppLifecycle } from '@/ports/app-lifecycle';

export const nativeLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',

  setForegroundHandler(handler) {
    AppState.addEventListener('change', (state) => {
      if (state === 'active') void handler();
    });
  },

  setBackgroundHandler(handler) {
    AppState.addEventListener('change', (state) => {
      if (state === 'background') void handler();
    });
  },
};
