import { listStoreUrls, type PaymentApp } from '@/domain/payment-app';
import type { Adapters } from '@/ports/adapters';
import type { Repositories } from '@/repositories/create-repositories';

import type { SessionService } from './session-service';
import type { Store } from './store';

export type PaymentResult = 'app_opened' | 'store_opened' | 'nothing_opened' | 'no_app_chosen';

export class PaymentService {
  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    private readonly store: Store,
    private readonly sessions: SessionService,
  ) {}

  /** Opens the session's payment app, or the default one, falling back to the store. */
  async openPaymentApp(sessionId: string): Promise<PaymentResult> {
    const session = await this.repositories.sessions.findById(sessionId);
    const { defaultPaymentApp } = await this.repositories.settings.getSettings();
    const app = session?.paymentApp ?? defaultPaymentApp;
    if (!app) return 'no_app_chosen';

    const result = await this.launchAppOrStore(app);
    // The driver can also pay after the store opens: on iOS some apps open only through it.
    if (result !== 'nothing_opened')
      await this.sessions.updateSession(sessionId, { isPaymentPending: true });
    return result;
  }

  /** Stores `paymentApp` on the session and its spot, or as the default if it has no spot. */
  rememberPaymentApp(sessionId: string, paymentApp: PaymentApp): Promise<void> {
    const { sessions, spots, settings } = this.repositories;
    return this.store.commitChange(async () => {
      const session = await sessions.findById(sessionId);
      const spot = session?.spotId ? await spots.findById(session.spotId) : null;
      if (session && spot) {
        await sessions.saveSession({ ...session, paymentApp });
        await spots.saveSpot({ ...spot, paymentApp, updatedAt: this.adapters.clock.getNow() });
      } else {
        await settings.updateSettings({ defaultPaymentApp: paymentApp });
      }
    });
  }

  private async launchAppOrStore(app: PaymentApp): Promise<PaymentResult> {
    const { platform, appLauncher } = this.adapters;
    if (platform === 'android' && app.androidPackage !== null) {
      if (await isFulfilled(appLauncher.openAndroidPackage(app.androidPackage)))
        return 'app_opened';
    }
    if (app.scheme !== null && (await isFulfilled(appLauncher.openUrl(app.scheme))))
      return 'app_opened';
    for (const url of listStoreUrls(app, platform)) {
      if (await isFulfilled(appLauncher.openUrl(url))) return 'store_opened';
    }
    return 'nothing_opened';
  }
}

function isFulfilled(promise: Promise<void>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}
