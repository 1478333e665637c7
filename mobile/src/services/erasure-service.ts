import type { Adapters } from '@/ports/adapters';
import type { Repositories } from '@/repositories/create-repositories';

import type { Store } from './store';

/** A service that keeps data or OS registrations of its own. */
type DataOwner = { eraseData(): Promise<void> };

export class ErasureService {
  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    private readonly store: Store,
    private readonly dataOwners: DataOwner[],
  ) {}

  /** Returns the app to its first launch, except that a purchase stays. Safe to retry. */
  async eraseAllData(): Promise<void> {
    const { sessions, spots, settings } = this.repositories;
    for (const owner of this.dataOwners) await owner.eraseData();
    await this.adapters.fileSharing.deleteSharedFiles();

    // Last, because it restarts onboarding: after an earlier failure, Settings is still open to retry.
    await this.store.commitChange(async () => {
      const { adsRemoved } = await settings.getSettings();
      await sessions.deleteAll();
      await spots.deleteAll();
      await settings.deleteAll();
      await settings.updateSettings({ adsRemoved });
    });
    await this.adapters.alertScheduler.cancelAll();
    await this.store.truncateJournal();
  }
}
