import type { AppLifecycle } from '@/ports/app-lifecycle';

import type { DeviceStore } from './device-state';

export class FakeLifecycle implements AppLifecycle {
  private foregroundHandler: (() => Promise<void>) | null = null;
  private backgroundHandler: (() => Promise<void>) | null = null;

  constructor(private readonly state: DeviceStore) {
    state.subscribe(({ isInForeground }, previous) => {
      if (previous.isInForeground && !isInForeground) void this.backgroundHandler?.();
    });
  }

  isInForeground(): boolean {
    return this.state.getState().isInForeground;
  }

  setForegroundHandler(handler: () => Promise<void>): void {
    this.foregroundHandler = handler;
  }

  setBackgroundHandler(handler: () => Promise<void>): void {
    this.backgroundHandler = handler;
  }

  enterBackground(): void {
    this.state.setState({ isInForeground: false });
  }

  async enterForeground(): Promise<void> {
    this.state.setState({ isInForeground: true });
    await this.foregroundHandler?.();
  }
}
