import { TIP_CATEGORIES, type Tip } from '@fivetill/contract';

import { FAILURE_REASONS, type Outbox } from './outbox';

/** Returns undefined for malformed JSON, which then fails every type guard. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function isStringArray(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((item) => typeof item === 'string');
}

/** Checks the fields that the app reads. */
export function isTip(value: unknown): value is Tip {
  return (
    isRecord(value) &&
    hasDraftFields(value) &&
    typeof value.id === 'string' &&
    typeof value.createdAt === 'string' &&
    Number.isFinite(Date.parse(value.createdAt))
  );
}

export function isOutbox(value: unknown): value is Outbox {
  return (
    isRecord(value) &&
    Array.isArray(value.entries) &&
    value.entries.every(isOutboxEntry) &&
    isStringArray(value.ownTipIds)
  );
}

function isOutboxEntry(value: unknown): boolean {
  if (!isRecord(value)) return false;
  const { kind, draft, tipId, failureCount, failureReason, nextAttemptAt } = value;
  const isPost = kind === 'post' && isRecord(draft) && hasDraftFields(draft);
  return (
    (isPost || kind === 'report' || kind === 'delete') &&
    typeof tipId === 'string' &&
    Number.isInteger(failureCount) &&
    [null, ...FAILURE_REASONS].some((reason) => reason === failureReason) &&
    Number.isFinite(nextAttemptAt)
  );
}

function hasDraftFields({ lat, lng, category, text }: Record<string, unknown>): boolean {
  return (
    Number.isFinite(lat) &&
    Number.isFinite(lng) &&
    TIP_CATEGORIES.some((knownCategory) => knownCategory === category) &&
    typeof text === 'string'
  );
}
