import express, { type NextFunction, type Request, type Response } from 'express';

import { ApiError, InvalidRequestError } from '../../errors/api.error';

const MAX_BODY_BYTE_COUNT = 8 * 1024;

// Every body is parsed as JSON, so that the size limit does not depend on Content-Type.
const jsonParser = express.json({ limit: MAX_BODY_BYTE_COUNT, type: () => true });

export function parseJsonBody(request: Request, response: Response, next: NextFunction): void {
  jsonParser(request, response, (error) => next(error && translateParserError(error)));
}

function translateParserError(error: Error & { status: number }): Error {
  if (error.status >= 500) return error;
  if (error.status === 413) {
    return new ApiError('payload_too_large', `body must be at most ${MAX_BODY_BYTE_COUNT} bytes`);
  }
  return new InvalidRequestError('body', 'body must be a JSON object in UTF-8');
}
