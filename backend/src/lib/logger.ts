import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

import { UnavailableError } from '../errors/api.error';

type SerializedError = { type: string; code?: string; reason?: string; stack?: string };

/** Omits the message and other properties, which can quote SQL parameters or a request body. */
export function serializeError(error: Error & { code?: string }): SerializedError {
  const type = error.constructor.name;
  if (error instanceof UnavailableError) return { type, reason: error.reason };
  return { type, code: error.code, stack: error.stack?.replace(error.message, '[redacted]') };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
