import type { DeviceLocale } from '@/lib/formatter';

import type { AppLauncher } from './app-launcher';
import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { Database } from './database';
import type { LocationProvider } from './location-provider';
import type { Logger } from './logger';
import type { AlertScheduler, NotificationEvents } from './notifications';
import type { Permissions } from './permissions';

/** The ports that services use. An entry point supplies them. */
export type Adapters = {
  platform: 'ios' | 'android';
  clock: Clock;
  lifecycle: AppLifecycle;
  logger: Logger;
  generateId: () => string;
  getLocale: () => DeviceLocale;
  openDatabase: () => Promise<Database>;
  permissions: Permissions;
  alertScheduler: AlertScheduler;
  notificationEvents: NotificationEvents;
  location: LocationProvider;
  appLauncher: AppLauncher;
};
