import type { Adapters } from '@/ports/adapters';
import type { Repositories } from '@/repositories/create-repositories';
import type { Store } from '@/services/store';

export class PurchaseService {
  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    private readonly store: Store,
  ) {}

  connectToDevice(): void {}

  async handleWake(): Promise<void> {}
}
