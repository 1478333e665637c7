import type { DeviceLocale } from '@/lib/formatter';

import type { AppLauncher } from './app-launcher';
import type { AppLifecycle } from './app-lifecycle';
import type { AudioAdapters } from './audio';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Database } from './database';
import type { Detectors } from './detection';
import type { FileSharing } from './file-sharing';
import type { LocationProvider } from './location-provider';
import type { Logger } from './logger';
import type { Network } from './network';
import type { AlertScheduler, NotificationEvents } from './notifications';
import type { Permissions } from './permissions';
import type { TipAdapters } from './tips';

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
  network: Network;
  appLauncher: AppLauncher;
  fileSharing: FileSharing;
  detectors: Detectors;
  tips: TipAdapters;
  audio: AudioAdapters;
  billing: Billing;
};
