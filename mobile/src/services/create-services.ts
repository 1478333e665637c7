import { Signal } from '@/lib/signal';
import type { Adapters } from '@/ports/adapters';
import { createRepositories } from '@/repositories/create-repositories';

import { AlertReconciler } from './alert-reconciler';
import { HistoryService } from './history-service';
import { NotificationRouter } from './notification-router';
import { PermissionService } from './permission-service';
import { SessionService } from './session-service';
import { SettingsService } from './settings-service';
import { Store } from './store';

export type Services = {
  /** Emitted each time the app returns to the foreground. */
  foregrounded: Signal;
  store: Store;
  alertReconciler: AlertReconciler;
  sessions: SessionService;
  history: HistoryService;
  settings: SettingsService;
  permissions: PermissionService;
  notificationRouter: NotificationRouter;
};

/** Builds the object graph. Nothing runs until `connectServices` or a screen calls a service. */
export function createServices(adapters: Adapters): Services {
  const repositories = createRepositories(adapters);
  const alertReconciler = new AlertReconciler(adapters, repositories);
  const store = new Store(adapters.clock, repositories, alertReconciler);
  const sessions = new SessionService(adapters, repositories, store);

  return {
    foregrounded: new Signal(),
    store,
    alertReconciler,
    sessions,
    history: new HistoryService(repositories, store),
    settings: new SettingsService(repositories, store),
    permissions: new PermissionService(adapters.permissions, () => store.reconcileState()),
    notificationRouter: new NotificationRouter(sessions),
  };
}
