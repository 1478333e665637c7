import type { Adapters } from '@/ports/adapters';
import type { NotificationResponse } from '@/ports/notifications';
import type { Repositories } from '@/repositories/create-repositories';
import type { Destination } from '@/services/destination';
import type { SessionService } from '@/services/session-service';
import type { Store } from '@/services/store';

export class DetectionService {
  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    private readonly store: Store,
    private readonly sessions: SessionService,
  ) {}

  connectToDevice(): void {}

  async handleWake(): Promise<void> {}

  async handleNotificationResponse(_response: NotificationResponse): Promise<Destination | null> {
    return null;
  }

  async eraseData(): Promise<void> {}
}
