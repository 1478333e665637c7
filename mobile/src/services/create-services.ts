import { Signal } from '@/lib/signal';
import type { Adapters } from '@/ports/adapters';
import { createRepositories } from '@/repositories/create-repositories';

import { AlertReconciler } from './alert-reconciler';
import { AudioService } from './audio/audio-service';
import { DetectionService } from './detection/detection-service';
import { ErasureService } from './erasure-service';
import { HistoryService } from './history-service';
import { NotificationRouter } from './notification-router';
import { PaymentService } from './payment-service';
import { PermissionService } from './permission-service';
import { PurchaseService } from './purchase-service';
import { SessionService } from './session-service';
import { SettingsService } from './settings-service';
import { SpotService } from './spot-service';
import { Store } from './store';
import { TipService } from './tips/tip-service';

export type Services = {
  /** Emitted each time the app returns to the foreground. */
  foregrounded: Signal;
  store: Store;
  alertReconciler: AlertReconciler;
  sessions: SessionService;
  history: HistoryService;
  spots: SpotService;
  payment: PaymentService;
  settings: SettingsService;
  permissions: PermissionService;
  detection: DetectionService;
  tips: TipService;
  audio: AudioService;
  purchases: PurchaseService;
  erasure: ErasureService;
  notificationRouter: NotificationRouter;
};

/** Builds the object graph. Nothing runs until `connectServices` or a screen calls a service. */
export function createServices(adapters: Adapters): Services {
  const repositories = createRepositories(adapters);
  const alertReconciler = new AlertReconciler(adapters, repositories);
  const store = new Store(adapters.clock, repositories, alertReconciler);
  const sessions = new SessionService(adapters, repositories, store);
  const detection = new DetectionService(adapters, repositories, store, sessions);
  const tips = new TipService(adapters, repositories, store);
  const audio = new AudioService(adapters, repositories, store);

  return {
    foregrounded: new Signal(),
    store,
    alertReconciler,
    sessions,
    history: new HistoryService(adapters, repositories, store),
    spots: new SpotService(adapters, repositories, store),
    payment: new PaymentService(adapters, repositories, store, sessions),
    settings: new SettingsService(repositories, store),
    permissions: new PermissionService(adapters.permissions, () => store.reconcileState()),
    detection,
    tips,
    audio,
    purchases: new PurchaseService(adapters, repositories, store),
    erasure: new ErasureService(adapters, repositories, store, [tips, audio, detection]),
    notificationRouter: new NotificationRouter(sessions, detection),
  };
}
