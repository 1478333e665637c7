import type { Adapters } from '@/ports/adapters';

import type { Services } from './create-services';

/**
 * Subscribes the services to the device's events, synchronously, so that a background task that
 * launched the process finds its handler. Resolves when the launch work is done; never rejects.
 */
export async function connectServices(adapters: Adapters, services: Services): Promise<void> {
  const { lifecycle, notificationEvents, logger } = adapters;
  const { store, notificationRouter } = services;

  async function handleWake(): Promise<void> {
    await store
      .reconcileState()
      .catch((error: unknown) => logger.logError('Reconciling on wake failed', error));
  }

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

  notificationEvents.setForegroundHandler(async () => {
    void handleWake();
    return { shouldPlaySound: true };
  });

  await handleWake();
}
