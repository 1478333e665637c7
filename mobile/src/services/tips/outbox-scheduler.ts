import { skipBackoff, type Outbox } from '@/domain/tips/outbox';
import type { Unsubscribe } from '@/lib/signal';
import type { Adapters } from '@/ports/adapters';
import type { TipDocument } from '@/repositories/tip-document';

import type { OutboxSender } from './outbox-sender';

/** Decides when the outbox is retried: when a backoff ends, on reconnect and on request. */
export class OutboxScheduler {
  /** Starts false, so that the first connection after an offline launch counts as a reconnect. */
  private wasOnline = false;
  private unsubscribeFromTicks: Unsubscribe | null = null;

  constructor(
    private readonly adapters: Adapters,
    private readonly outbox: TipDocument<Outbox>,
    private readonly sender: OutboxSender,
  ) {}

  connectToDevice(): void {
    this.outbox.changed.subscribe((outbox) => this.scheduleRetry(outbox));
    this.adapters.network.subscribeToState(({ isOnline }) => {
      const hasReconnected = isOnline && !this.wasOnline;
      this.wasOnline = isOnline;
      if (hasReconnected) this.logRejection(this.retryNow());
    });
  }

  /** Attempts every entry without waiting for its backoff. Rate limits still apply. */
  async retryNow(): Promise<void> {
    const { entries } = await this.outbox.readData();
    if (entries.length === 0) return;
    await this.outbox.updateData((outbox) => skipBackoff(outbox, this.adapters.clock.getNow()));
    await this.sendDueEntries();
  }

  private async sendDueEntries(): Promise<void> {
    const { entries } = await this.outbox.readData();
    for (const { tipId } of entries) await this.sender.sendEntry(tipId);
    // An entry that was skipped during a pause causes no write, but still needs its retry.
    this.scheduleRetry(await this.outbox.readData());
  }

  /** Listens to the clock only while the outbox has entries. */
  private scheduleRetry({ entries }: Outbox): void {
    this.cancelRetry();
    if (entries.length === 0) return;

    const { clock } = this.adapters;
    const retryAt = Math.min(...entries.map(({ nextAttemptAt }) => nextAttemptAt));
    this.unsubscribeFromTicks = clock.subscribeToTicks(() => {
      if (clock.getNow() < retryAt) return;
      this.cancelRetry();
      this.logRejection(this.sendDueEntries());
    });
  }

  private cancelRetry(): void {
    this.unsubscribeFromTicks?.();
    this.unsubscribeFromTicks = null;
  }

  private logRejection(retry: Promise<void>): void {
    retry.catch((error) => this.adapters.logger.logError('An outbox retry failed', error));
  }
}
