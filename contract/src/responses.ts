/** The body of a successful `POST /auth/anonymous`. */
export type TokenResponse = { token: string };

export type ErrorCode =
  | 'invalid_request'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'payload_too_large'
  | 'rate_limited'
  | 'internal_error'
  | 'unavailable';

/** The body of every 4xx and 5xx response. `message` is for programmers, not for the screen. */
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  /** The invalid field. Present when `code` is `invalid_request`. */
  field?: string;
};
