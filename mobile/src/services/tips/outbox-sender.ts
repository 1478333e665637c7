import type { Tip } from '@fivetill/contract';
import { Mutex } from 'async-mutex';

import {
  addOwnTipId,
  findEntry,
  recordFailure,
  removeEntry,
  removeOwnTipId,
  removeTip,
  type Failure,
  type FailureReason,
  type OutboxEntry,
  type QueuedTip,
} from '@/domain/tips/outbox';
import type { Adapters } from '@/ports/adapters';
import type { SettingsRepository } from '@/repositories/settings-repository';
import type { TipRepository } from '@/repositories/tip-repository';

import { TipAuthenticator } from './tip-authenticator';
import type { TipsApi } from './tips-api';
import { hasErrorCode, TipsApiError } from './tips-api-error';

/** After these failures, the server is known not to have stored the request's tip. */
const REFUSAL_REASONS: FailureReason[] = ['refused', 'rate_limited', 'unauthorized'];

/** Sends outbox entries to the server, one at a time, and stores each outcome. */
export class OutboxSender {
  /** The tips posted since launch, which a list that was read earlier lacks. */
  newlyPostedTips: Tip[] = [];
  private readonly authenticator: TipAuthenticator;
  private readonly mutex = new Mutex();
  private pauseCount = 0;

  constructor(
    private readonly adapters: Adapters,
    private readonly settings: SettingsRepository,
    private readonly repository: TipRepository,
    private readonly api: TipsApi,
  ) {
    this.authenticator = new TipAuthenticator(api, repository.tokens);
  }

  /** Attempts the tip's entry if it is due. Rejects only if storage fails. */
  sendEntry(tipId: string): Promise<void> {
    const { clock } = this.adapters;
    return this.mutex.runExclusive(async () => {
      const { communityOptIn } = await this.settings.getSettings();
      const entry = findEntry(await this.repository.outbox.readData(), tipId);
      if (!communityOptIn || this.pauseCount > 0) return;
      if (!entry || entry.nextAttemptAt > clock.getNow()) return;

      try {
        await this.performOperation(entry);
        await this.repository.outbox.updateData((outbox) => removeEntry(outbox, entry));
      } catch (error) {
        const failure = this.convertToFailure(error);
        await this.repository.outbox.updateData((outbox) =>
          recordFailure(outbox, entry, failure, clock.getNow()),
        );
      }
    });
  }

  /** Waits for the attempt in flight, then runs `task`. No other attempt starts until it ends. */
  async runWhilePaused<Result>(task: () => Promise<Result>): Promise<Result> {
    this.pauseCount += 1;
    try {
      return await this.mutex.runExclusive(task);
    } finally {
      this.pauseCount -= 1;
    }
  }

  /**
   * Deletes the user's tips from the server, then drops the unsent ones. Returns how many no stored
   * token may delete. Rejects at the first other failure and keeps the remaining tips.
   */
  deleteOwnTips(): Promise<{ undeletableCount: number }> {
    return this.runWhilePaused(async () => {
      const { ownTipIds } = await this.repository.outbox.readData();
      let undeletableCount = 0;
      for (const tipId of ownTipIds) {
        if (!(await this.deleteTip(tipId))) undeletableCount += 1;
      }
      await this.repository.outbox.updateData((outbox) => ({
        ...outbox,
        entries: outbox.entries.filter(({ kind }) => kind !== 'post'),
      }));
      return { undeletableCount };
    });
  }

  private async performOperation(entry: OutboxEntry): Promise<void> {
    const { isOnline } = await this.adapters.network.getState();
    if (!isOnline) throw new TipsApiError('The device is offline', { reason: 'offline' });

    if (entry.kind === 'post') await this.postTip(entry);
    else if (entry.kind === 'report') await this.reportTip(entry.tipId);
    else await this.deleteTip(entry.tipId);
  }

  private async postTip({ tipId, draft }: QueuedTip): Promise<void> {
    const wasSentBefore = (await this.repository.outbox.readData()).ownTipIds.includes(tipId);
    try {
      await this.authenticator.runWithToken(async (token) => {
        // Stored before the request, because the app may never receive the response.
        const current = await this.repository.outbox.updateData((outbox) =>
          addOwnTipId(outbox, tipId),
        );
        if (findEntry(current, tipId)?.kind !== 'post') return;
        const tip = await this.api.postTip(token, tipId, draft);
        this.newlyPostedTips = [...this.newlyPostedTips, tip];
      });
    } catch (error) {
      // An earlier attempt stored the tip, under a token that has since been replaced.
      if (wasSentBefore && hasErrorCode(error, 'conflict')) return;
      if (!wasSentBefore && isRefusal(error)) {
        await this.repository.outbox.updateData((outbox) => removeOwnTipId(outbox, tipId));
      }
      throw error;
    }
  }

  private async reportTip(tipId: string): Promise<void> {
    try {
      await this.authenticator.runWithToken((token) => this.api.reportTip(token, tipId));
    } catch (error) {
      // A tip that its author has deleted needs no report.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }

  /** Returns false if no stored token may delete the tip, which then counts as someone else's. */
  private async deleteTip(tipId: string): Promise<boolean> {
    const isDeleted = await this.authenticator.runAsAuthor((token) =>
      this.api.deleteTip(token, tipId),
    );
    if (isDeleted) await this.repository.hiddenTipIds.updateData((tipIds) => [...tipIds, tipId]);
    await this.repository.outbox.updateData((outbox) => removeTip(outbox, tipId));
    return isDeleted;
  }

  private convertToFailure(error: unknown): Failure {
    if (error instanceof TipsApiError) return error.failure;
    this.adapters.logger.logError('Storage failed during an outbox attempt', error);
    return { reason: 'storage_error' };
  }
}

function isRefusal(error: unknown): boolean {
  return error instanceof TipsApiError && REFUSAL_REASONS.includes(error.failure.reason);
}
