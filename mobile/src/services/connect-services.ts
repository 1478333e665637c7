import type { Adapters } from '@/ports/adapters';

import type { Services } from './create-services';

/**
 * Subscribes the services to the device's events, synchronously, so that a background task that
 * launched the process finds its handler. Resolves when the launch work is done; never rejects.
 */
export async function connectServices(adapters: Adapters, services: Services): Promise<void> {
  const { lifecycle, notificationEvents, logger } = adapters;
  const { store, detection, tips, audio, purchases, notificationRouter } = services;

  /** Each service wakes independently, so that a slow or failing one cannot delay the alerts. */
  async function handleWake(): Promise<void> {
    const results = await Promise.allSettled([
      store.reconcileState(),
      detection.handleWake(),
      tips.handleWake(),
      audio.handleWake(),
      purchases.handleWake(),
    ]);
    for (const result of results) {
      if (result.status === 'rejected') logger.logError('A service failed to wake', result.reason);
    }
  }

  detection.connectToDevice();
  tips.connectToDevice();
  purchases.connectToDevice();

  lifecycle.setForegroundHandler(() => {
    services.foregrounded.emit();
    return handleWake();
  });

  notificationEvents.setResponseHandler(async (response) => {
    try {
      await notificationRouter.handleResponse(response);
    } catch (error) {
      logger.logError(`Notification action ${response.action} failed`, error);
      notificationRouter.queueDestination({ kind: 'action_failed' });
    }
  });

  notificationEvents.setForegroundHandler(async ({ kind }) => {
    void handleWake();
    return { shouldPlaySound: !(await audio.playClipForNotification(kind)) };
  });

  await handleWake();
}
