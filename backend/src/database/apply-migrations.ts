import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

/** Applies the pending migrations. Instances that start together wait for an advisory lock. */
export async function applyMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const migrations = await runner({
    databaseUrl,
    dir: path.join(__dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'pgmigrations',
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  for (const { name } of migrations) logger.info({ migration: name }, 'migration applied');
}
