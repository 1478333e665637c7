import { openApplication } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';

import type { AppLauncher } from '@/ports/app-launcher';

export const nativeAppLauncher: AppLauncher = {
  // canOpenURL is false for undeclared schemes, whereas openURL rejects only on a real failure.
  async openUrl(url) {
    await openURL(url);
  },

  async openAndroidPackage(packageName) {
    openApplication(packageName);
  },
};
