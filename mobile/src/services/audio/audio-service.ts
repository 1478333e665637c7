import type { Adapters } from '@/ports/adapters';
import type { Repositories } from '@/repositories/create-repositories';
import type { Store } from '@/services/store';

export class AudioService {
  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    private readonly store: Store,
  ) {}

  async handleWake(): Promise<void> {}

  async eraseData(): Promise<void> {}

  async playClipForNotification(_kind: string): Promise<boolean> {
    return false;
  }
}
