import type { ErrorCode, ErrorResponse } from '@fivetill/contract';

/** An expected failure. Its code and message are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }

  toResponseBody(): ErrorResponse {
    return { code: this.code, message: this.message };
  }
}

export class InvalidRequestError extends ApiError {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super('invalid_request', message);
  }

  override toResponseBody(): ErrorResponse {
    return { ...super.toResponseBody(), field: this.field };
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited', `Rate limit exceeded; retry after ${retryAfterSeconds} s`);
  }
}

export class UnavailableError extends ApiError {
  /** `reason` is logged and is not sent to the client. It must contain no request data. */
  constructor(readonly reason: string) {
    super('unavailable', 'Service temporarily unavailable');
  }
}
