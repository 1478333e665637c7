import type { RateLimiterAbstract } from 'rate-limiter-flexible';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Allows `points` writes per key in a window of `duration` seconds. */
type RateLimitOptions = { keyPrefix: string; points: number; duration: number };

export type RateLimiters = Record<'token' | 'post' | 'report', RateLimiterAbstract>;

export function createRateLimiters(
  createLimiter: (options: RateLimitOptions) => RateLimiterAbstract,
): RateLimiters {
  return {
    token: createLimiter({ keyPrefix: 'token', points: 60, duration: HOUR_SECONDS }),
    post: createLimiter({ keyPrefix: 'post', points: 20, duration: DAY_SECONDS }),
    report: createLimiter({ keyPrefix: 'report', points: 30, duration: DAY_SECONDS }),
  };
}
