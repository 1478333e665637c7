import type { ErrorCode, ErrorResponse } from '@fivetill/contract';
import type { NextFunction, Request, Response } from 'express';

import { ApiError, InvalidRequestError, RateLimitError } from '../../errors/api.error';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

export function rejectUnknownRoute(): never {
  throw new ApiError('not_found', 'No route matches this method and path');
}

// Express recognizes an error handler by its four parameters.
export function sendErrorResponse(
  error: Error,
  _request: Request,
  response: Response<ErrorResponse>,
  _next: NextFunction,
): void {
  const apiError = convertToApiError(error);
  const status = STATUS_BY_CODE[apiError.code];
  // pino-http adds response.err to the request's log entry.
  if (status >= 500) response.err = error;
  if (apiError instanceof RateLimitError) {
    response.set('Retry-After', String(apiError.retryAfterSeconds));
  }
  response.status(status).json(apiError.toResponseBody());
}

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // The router throws URIError for a path parameter that it cannot decode. `id` is the only one.
  if (error instanceof URIError) return new InvalidRequestError('id', 'id must be a UUID');
  return new ApiError('internal_error', 'Internal server error');
}
