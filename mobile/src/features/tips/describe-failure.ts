import type { FailureReason, OutboxEntry } from '@/domain/tips/outbox';
import type { Formatter } from '@/lib/formatter';
import { UnreadableDocumentError } from '@/repositories/tip-document';
import { TipsApiError } from '@/services/tips/tips-api-error';

const FAILURE_CAUSES: Record<FailureReason, string> = {
  offline: 'You’re offline.',
  no_response: 'The tips service can’t be reached.',
  server_error: 'The tips service is having trouble.',
  rate_limited: 'You’ve reached the limit for now.',
  unauthorized: 'The tips service didn’t accept this phone’s key.',
  refused: 'The tips service refused it.',
  storage_error: 'Your phone’s storage is full or unavailable.',
};

/** Says why a queued tip has not been posted, and what happens next. */
export function describeQueueStatus(
  { failureReason, nextAttemptAt }: OutboxEntry,
  formatter: Formatter,
  now: number,
): string {
  if (failureReason === null) return 'Sending…';
  const cause = FAILURE_CAUSES[failureReason];
  if (failureReason === 'offline') return `${cause} We’ll post it when you reconnect.`;
  if (failureReason !== 'rate_limited') return `${cause} We’ll keep trying.`;
  return `${cause} We’ll post it after ${formatter.formatRelativeTime(nextAttemptAt, now)}.`;
}

/** Names the cause of an error from `TipService` in the user's words. */
export function describeTipError(error: unknown): string {
  if (error instanceof TipsApiError) return FAILURE_CAUSES[error.failure.reason];
  if (!(error instanceof UnreadableDocumentError)) return FAILURE_CAUSES.storage_error;
  return error.reason === 'newer_version'
    ? 'A newer version of Fivetill saved your tips. Update the app to open them.'
    : 'The tips saved on this phone are damaged. Turning off Community tips clears them.';
}
