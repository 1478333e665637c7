import { createRateLimiters } from '@fivetill/backend/src/config/rate-limit.config';
import type { Storage } from '@fivetill/backend/src/repositories/storage';
import type { Tip } from '@fivetill/contract';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { InMemoryTipRepository } from './in-memory-tip.repository';
import { InMemoryTokenRepository } from './in-memory-token.repository';

export function createInMemoryStorage(tips: Tip[] = []): Storage {
  return {
    tipRepository: new InMemoryTipRepository(tips),
    tokenRepository: new InMemoryTokenRepository(),
    healthRepository: { checkConnections: () => Promise.resolve() },
    rateLimiters: createRateLimiters((options) => new RateLimiterMemory(options)),
  };
}
