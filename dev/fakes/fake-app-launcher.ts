import type { Signal } from '@/lib/signal';
import type { AppLauncher } from '@/ports/app-launcher';

import type { DeviceStore } from './device-state';

const STORE_URL = /^(itms-apps:|https:\/\/(play\.google|apps\.apple)\.com\/)/;

export class FakeAppLauncher implements AppLauncher {
  /** The URLs and package names that opened, oldest first. */
  readonly openedTargets: string[] = [];

  constructor(
    private readonly state: DeviceStore,
    private readonly systemEvents: Signal<string>,
  ) {}

  async openUrl(url: string): Promise<void> {
    const { isStoreInstalled, isPaymentAppInstalled } = this.state.getState();
    this.openTarget(url, STORE_URL.test(url) ? isStoreInstalled : isPaymentAppInstalled);
  }

  async openAndroidPackage(packageName: string): Promise<void> {
    this.openTarget(packageName, this.state.getState().isPaymentAppInstalled);
  }

  private openTarget(target: string, isInstalled: boolean): void {
    if (!isInstalled) throw new Error(`No installed app opens ${target}`);
    this.openedTargets.push(target);
    this.systemEvents.emit(`Opened ${target}`);
  }
}
