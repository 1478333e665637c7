import { Signal, type Unsubscribe } from '@/lib/signal';
import type { Network, NetworkState } from '@/ports/network';

import type { DeviceStore } from './device-state';

export class FakeNetwork implements Network {
  private changed = new Signal<NetworkState>();

  constructor(private readonly state: DeviceStore) {
    state.subscribe(({ isOnline, wifi }, previous) => {
      if (isOnline !== previous.isOnline || wifi !== previous.wifi)
        this.changed.emit({ isOnline, wifi });
    });
  }

  async getState(): Promise<NetworkState> {
    const { isOnline, wifi } = this.state.getState();
    return { isOnline, wifi };
  }

  subscribeToState(listener: (state: NetworkState) => void): Unsubscribe {
    return this.changed.subscribe(listener);
  }

  /** Drops every subscription, as the end of the app's process does. */
  removeAllListeners(): void {
    this.changed = new Signal();
  }
}
