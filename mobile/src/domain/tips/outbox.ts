import type { Tip } from '@fivetill/contract';

import { HOUR_MS, SECOND_MS } from '@/domain/time';

const INITIAL_BACKOFF_MS = 15 * SECOND_MS;
const MAX_BACKOFF_MS = HOUR_MS;

export const FAILURE_REASONS = [
  'offline',
  'no_response',
  'server_error',
  'rate_limited',
  'unauthorized',
  'refused',
  'storage_error',
] as const;

export type FailureReason = (typeof FAILURE_REASONS)[number];

export type Failure = { reason: FailureReason; retryAfterMs?: number };

export type TipDraft = Pick<Tip, 'lat' | 'lng' | 'category' | 'text'>;

export type Operation =
  { kind: 'post'; tipId: string; draft: TipDraft } | { kind: 'report' | 'delete'; tipId: string };

export type OutboxEntry = Operation & {
  failureCount: number;
  /** Null before the first failure. */
  failureReason: FailureReason | null;
  nextAttemptAt: number;
};

export type QueuedTip = Extract<OutboxEntry, { kind: 'post' }>;

export type Outbox = {
  /** Oldest first, with at most one entry per tip. */
  entries: OutboxEntry[];
  /** The user's tips that the server has stored, or may have stored if a response was lost. */
  ownTipIds: string[];
};

export function findEntry(outbox: Outbox, tipId: string): OutboxEntry | null {
  return outbox.entries.find((entry) => entry.tipId === tipId) ?? null;
}

export function listQueuedTips(outbox: Outbox): QueuedTip[] {
  return outbox.entries.filter((entry) => entry.kind === 'post');
}

/** Replaces the tip's entry. The new one is due now, unless its kind is rate-limited. */
export function addEntry(outbox: Outbox, operation: Operation, now: number): Outbox {
  const limitedEntry = outbox.entries.find(
    ({ kind, failureReason, nextAttemptAt }) =>
      kind === operation.kind && failureReason === 'rate_limited' && nextAttemptAt > now,
  );
  const newEntry: OutboxEntry = {
    ...operation,
    failureCount: 0,
    failureReason: limitedEntry?.failureReason ?? null,
    nextAttemptAt: limitedEntry?.nextAttemptAt ?? now,
  };
  const otherEntries = outbox.entries.filter(({ tipId }) => tipId !== operation.tipId);
  return { ...outbox, entries: [...otherEntries, newEntry] };
}

/** Keeps an entry of another kind, such as a deletion that replaced a post in flight. */
export function removeEntry(outbox: Outbox, operation: Operation): Outbox {
  const entries = outbox.entries.filter((entry) => !isSameOperation(entry, operation));
  return { ...outbox, entries };
}

/** Queues a deletion if the server may have the tip. Otherwise only drops its post. */
export function queueDeletion(outbox: Outbox, tipId: string, now: number): Outbox {
  if (outbox.ownTipIds.includes(tipId)) return addEntry(outbox, { kind: 'delete', tipId }, now);
  return removeTip(outbox, tipId);
}

/** Records that a queued post is about to be sent. Does nothing if the post was deleted. */
export function addOwnTipId(outbox: Outbox, tipId: string): Outbox {
  if (findEntry(outbox, tipId)?.kind !== 'post') return outbox;
  return { ...outbox, ownTipIds: [...new Set([...outbox.ownTipIds, tipId])] };
}

export function removeOwnTipId(outbox: Outbox, tipId: string): Outbox {
  return { ...outbox, ownTipIds: outbox.ownTipIds.filter((id) => id !== tipId) };
}

/** Removes the tip's entry and the record that it is the user's. */
export function removeTip(outbox: Outbox, tipId: string): Outbox {
  const entries = outbox.entries.filter((entry) => entry.tipId !== tipId);
  return removeOwnTipId({ ...outbox, entries }, tipId);
}

/** Postpones `failedEntry`. A rate limit postpones every entry of the same kind. */
export function recordFailure(
  outbox: Outbox,
  failedEntry: OutboxEntry,
  { reason, retryAfterMs }: Failure,
  now: number,
): Outbox {
  const nextAttemptAt = now + (retryAfterMs ?? calculateBackoffMs(failedEntry.failureCount));
  const entries = outbox.entries.map((entry) => {
    const postponedEntry = { ...entry, failureReason: reason, nextAttemptAt };
    if (isSameOperation(entry, failedEntry)) {
      return { ...postponedEntry, failureCount: entry.failureCount + 1 };
    }
    return reason === 'rate_limited' && entry.kind === failedEntry.kind ? postponedEntry : entry;
  });
  return { ...outbox, entries };
}

/** Makes every entry due now, except those that wait for a rate limit to end. */
export function skipBackoff(outbox: Outbox, now: number): Outbox {
  const entries = outbox.entries.map((entry) =>
    entry.failureReason === 'rate_limited' ? entry : { ...entry, nextAttemptAt: now },
  );
  return { ...outbox, entries };
}

function calculateBackoffMs(earlierFailureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** earlierFailureCount, MAX_BACKOFF_MS);
}

function isSameOperation(first: Operation, second: Operation): boolean {
  return first.kind === second.kind && first.tipId === second.tipId;
}
