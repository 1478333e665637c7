import { RateLimiterRes } from 'rate-limiter-flexible';

import type { RateLimiters } from '../config/rate-limit.config';
import { RateLimitError } from '../errors/api.error';

export class RateLimitService {
  constructor(private readonly rateLimiters: RateLimiters) {}

  /** Counts one write for `key`, or throws RateLimitError and counts nothing. */
  async consumePoint(limiterName: keyof RateLimiters, key: string): Promise<void> {
    try {
      await this.rateLimiters[limiterName].consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      // The limiter counts rejected calls too, so concurrent duplicates would exhaust the limit.
      await this.refundPoint(limiterName, key);
      throw new RateLimitError(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
    }
  }

  async refundPoint(limiterName: keyof RateLimiters, key: string): Promise<void> {
    await this.rateLimiters[limiterName].reward(key);
  }
}
