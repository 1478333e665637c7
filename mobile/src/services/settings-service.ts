import { assertIntegerInRange } from '@/domain/range';
import { LEAD_MIN_RANGE, type Settings } from '@/domain/settings';
import type { Repositories } from '@/repositories/create-repositories';

import type { Store } from './store';

export class SettingsService {
  constructor(
    private readonly repositories: Repositories,
    private readonly store: Store,
  ) {}

  getSettings(): Promise<Settings> {
    return this.repositories.settings.getSettings();
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    if (changes.leadMin !== undefined) {
      assertIntegerInRange('leadMin', changes.leadMin, LEAD_MIN_RANGE);
    }
    await this.store.commitChange(() => this.repositories.settings.updateSettings(changes));
  }
}
