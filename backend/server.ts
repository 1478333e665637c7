import dotenv from 'dotenv';

import { createApp } from './app';
import { parseEnvironment } from './src/config/environment.config';
import { applyMigrations } from './src/database/apply-migrations';
import { Database } from './src/database/database';
import { createPostgresStorage } from './src/database/postgres-storage';
import { startHttpServer } from './src/lib/http-server';
import { createLogger } from './src/lib/logger';

async function runServer(): Promise<void> {
  dotenv.config({ quiet: true });
  const environment = parseEnvironment(process.env);
  const logger = createLogger(environment.LOG_LEVEL);

  await applyMigrations(environment.DATABASE_URL, logger);
  const primaryDatabase = new Database(environment.DATABASE_URL, logger);
  const readDatabase = new Database(environment.READ_DATABASE_URL, logger);
  const app = createApp({
    storage: createPostgresStorage(primaryDatabase, readDatabase),
    logger,
    ipHashSecret: environment.IP_HASH_SECRET,
    trustedProxies: environment.TRUSTED_PROXIES,
  });

  const shutdownSignal = waitForShutdownSignal();
  const server = await startHttpServer(app, { port: environment.PORT, host: environment.HOST });
  logger.info({ port: server.port }, 'server listening');

  logger.info({ signal: await shutdownSignal }, 'server shutting down');
  await server.close();
  await Promise.all([primaryDatabase.close(), readDatabase.close()]);
}

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

runServer().catch((error: NodeJS.ErrnoException) => {
  // A failed connection to a host with several addresses has a code and an empty message.
  console.error(`Tips server failed: ${error.message || error.code}`);
  process.exitCode = 1;
});
