import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Database } from './database';
import { createRateLimiters } from '../config/rate-limit.config';
import { PostgresHealthRepository } from '../repositories/postgres-health.repository';
import { PostgresTipRepository } from '../repositories/postgres-tip.repository';
import { PostgresTokenRepository } from '../repositories/postgres-token.repository';
import type { Storage } from '../repositories/storage';

/** `readDatabase` serves only the nearby query, so it may be a replica that lags the primary. */
export function createPostgresStorage(primaryDatabase: Database, readDatabase: Database): Storage {
  return {
    tipRepository: new PostgresTipRepository(primaryDatabase, readDatabase),
    tokenRepository: new PostgresTokenRepository(primaryDatabase),
    healthRepository: new PostgresHealthRepository([primaryDatabase, readDatabase]),
    rateLimiters: createRateLimiters(
      (options) =>
        new RateLimiterPostgres({
          ...options,
          storeClient: primaryDatabase,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
          // Every 5 minutes, deletes the rows that expired over an hour ago, hashed IPs included.
          clearExpiredByTimeout: true,
        }),
    ),
  };
}
