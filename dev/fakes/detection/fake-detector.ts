import type { SignalHandler } from '@/ports/detection';

/** A sensor of the simulated phone. Like an OS registration, it outlives the app's process. */
export class FakeDetector<Signal> {
  /** Makes the next configurations reject. */
  isFailing = false;
  private handler: SignalHandler<Signal> | null = null;

  setSignalHandler(handler: SignalHandler<Signal>): void {
    this.handler = handler;
  }

  /** Delivers `signal` unconditionally, and resolves when the app has handled it. */
  async sendSignal(signal: Signal): Promise<void> {
    await this.handler?.(signal);
  }

  protected assertWorking(): void {
    if (this.isFailing) throw new Error('Simulated detector failure');
  }
}
