import { roundCoordinates, validateTipText, type Tip } from '@fivetill/contract';

import {
  addEntry,
  findEntry,
  listQueuedTips,
  queueDeletion,
  type Operation,
  type OutboxEntry,
  type QueuedTip,
  type TipDraft,
} from '@/domain/tips/outbox';
import type { Adapters } from '@/ports/adapters';
import type { Repositories } from '@/repositories/create-repositories';
import { createTipRepository, type TipRepository } from '@/repositories/tip-repository';
import type { Store } from '@/services/store';

import { OutboxScheduler } from './outbox-scheduler';
import { OutboxSender } from './outbox-sender';
import { TipsApi } from './tips-api';

export type OutboxSummary = {
  queuedTips: QueuedTip[];
  /** The tips with an unsent post, report or deletion. */
  pendingTipIds: string[];
  ownTipIds: string[];
  newlyPostedTips: Tip[];
};

export type DeletionResult = 'deleted' | 'queued' | 'not_author';

/** Community tips. No request runs inside a store transaction, so none can delay a session. */
export class TipService {
  private readonly api: TipsApi;
  private readonly repository: TipRepository;
  private readonly sender: OutboxSender;
  private readonly scheduler: OutboxScheduler;

  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    private readonly store: Store,
  ) {
    this.api = new TipsApi(adapters.tips.httpClient);
    this.repository = createTipRepository(adapters.tips);
    this.sender = new OutboxSender(adapters, repositories.settings, this.repository, this.api);
    this.scheduler = new OutboxScheduler(adapters, this.repository.outbox, this.sender);
  }

  connectToDevice(): void {
    this.repository.outbox.changed.subscribe(() => this.store.changed.emit());
    this.repository.hiddenTipIds.changed.subscribe(() => this.store.changed.emit());
    this.scheduler.connectToDevice();
  }

  handleWake(): Promise<void> {
    return this.retryOutbox();
  }

  retryOutbox(): Promise<void> {
    return this.scheduler.retryNow();
  }

  hasServer(): boolean {
    return this.adapters.tips.httpClient !== null;
  }

  /** Sends only the cell, and no token. Before opt-in, call it only when the user asks. */
  fetchTips(geohash6: string): Promise<Tip[]> {
    return this.api.listTips(geohash6);
  }

  async getOutboxSummary(): Promise<OutboxSummary> {
    const outbox = await this.repository.outbox.readData();
    return {
      queuedTips: listQueuedTips(outbox),
      pendingTipIds: outbox.entries.map(({ tipId }) => tipId),
      ownTipIds: outbox.ownTipIds,
      newlyPostedTips: this.sender.newlyPostedTips,
    };
  }

  listHiddenTipIds(): Promise<string[]> {
    return this.repository.hiddenTipIds.readData();
  }

  /** Stores the tip in the outbox, with its position rounded, and returns its id. */
  async queueTip({ lat, lng, category, text }: TipDraft): Promise<string> {
    const textError = validateTipText(text);
    if (textError) throw new Error(`text is not a valid tip text: ${textError}`);
    const tipId = this.adapters.generateId();
    const draft = { ...roundCoordinates({ lat, lng }), category, text: text.trim() };
    await this.queueOperation({ kind: 'post', tipId, draft });
    return tipId;
  }

  /** Attempts the tip's outbox entry. Returns null on success, or the entry if it is still queued. */
  async sendEntry(tipId: string): Promise<OutboxEntry | null> {
    await this.sender.sendEntry(tipId);
    return findEntry(await this.repository.outbox.readData(), tipId);
  }

  /** Hides the tip and queues the report. Does not wait for the server. */
  async reportTip(tipId: string): Promise<void> {
    await this.queueOperation({ kind: 'report', tipId });
    await this.repository.hiddenTipIds.updateData((tipIds) => [...tipIds, tipId]);
    this.sender
      .sendEntry(tipId)
      .catch((error) => this.adapters.logger.logError('Sending a tip report failed', error));
  }

  /** Deletes one of the user's tips, queued or posted. */
  async deleteTip(tipId: string): Promise<DeletionResult> {
    const updatedOutbox = await this.repository.outbox.updateData((outbox) =>
      queueDeletion(outbox, tipId, this.adapters.clock.getNow()),
    );
    if (!findEntry(updatedOutbox, tipId)) return 'deleted';
    if (await this.sendEntry(tipId)) return 'queued';
    return (await this.listHiddenTipIds()).includes(tipId) ? 'deleted' : 'not_author';
  }

  /** Waits for a post in flight, so that the count includes it. */
  countPostedTips(): Promise<number> {
    return this.sender.runWhilePaused(async () => {
      const { ownTipIds } = await this.repository.outbox.readData();
      return ownTipIds.length;
    });
  }

  deletePostedTips(): Promise<{ undeletableCount: number }> {
    return this.sender.deleteOwnTips();
  }

  /** Makes no request: the token is fetched with the first post or report. */
  optIn(): Promise<void> {
    return this.saveOptIn(true);
  }

  /** Clears the outbox and the tokens. Reported tips stay hidden. */
  optOut(): Promise<void> {
    return this.sender.runWhilePaused(async () => {
      await this.repository.outbox.deleteData();
      await this.repository.tokens.deleteData();
      this.sender.newlyPostedTips = [];
      // Last, so that the switch stays on, and can be tried again, after a failure.
      await this.saveOptIn(false);
    });
  }

  async eraseData(): Promise<void> {
    await this.optOut();
    await this.repository.hiddenTipIds.deleteData();
  }

  private async queueOperation(operation: Operation): Promise<void> {
    const { communityOptIn } = await this.repositories.settings.getSettings();
    if (!communityOptIn) throw new Error(`A tip ${operation.kind} requires communityOptIn`);
    await this.repository.outbox.updateData((outbox) =>
      addEntry(outbox, operation, this.adapters.clock.getNow()),
    );
  }

  private saveOptIn(communityOptIn: boolean): Promise<void> {
    const { settings } = this.repositories;
    return this.store.commitChange(() => settings.updateSettings({ communityOptIn }));
  }
}
