import type { ErrorCode } from '@fivetill/contract';

import { DAY_MS, SECOND_MS } from '@/domain/time';
import type { Failure } from '@/domain/tips/outbox';
import { isRecord, parseJson } from '@/domain/tips/type-guards';
import type { HttpResponse } from '@/ports/tips';

/** The server's longest rate-limit window. */
const MAX_RETRY_AFTER_MS = DAY_MS;

export class TipsApiError extends Error {
  constructor(
    message: string,
    readonly failure: Failure,
    /** From the error body. Null if the tips server did not write the response. */
    readonly code: string | null = null,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof TipsApiError && error.code === code;
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof TipsApiError && error.failure.reason === 'unauthorized';
}

export function createResponseError(response: HttpResponse): TipsApiError {
  const body = parseJson(response.body);
  const code = isRecord(body) && typeof body.code === 'string' ? body.code : null;
  const message = `Unexpected response from the tips server: status ${response.status}, code ${code}`;
  return new TipsApiError(message, classifyResponse(response), code);
}

function classifyResponse({ status, retryAfterHeader }: HttpResponse): Failure {
  if (status === 401) return { reason: 'unauthorized' };
  if (status === 429) {
    const delayMs = Math.min(Number(retryAfterHeader) * SECOND_MS, MAX_RETRY_AFTER_MS);
    return { reason: 'rate_limited', retryAfterMs: delayMs > 0 ? delayMs : undefined };
  }
  return { reason: status >= 400 && status < 500 ? 'refused' : 'server_error' };
}
