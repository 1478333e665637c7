import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { Client } from 'pg';

import { registerCleanup } from './cleanup';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporary-database';
import { SILENT_LOGGER } from './test-server';
import { Database } from '../../src/database/database';
import { createPostgresStorage } from '../../src/database/postgres-storage';

/** Provides a migrated database to the enclosing suite and empties it before each test. */
export function setUpDatabase() {
  const database = {} as TemporaryDatabase;
  beforeAll(async () => {
    Object.assign(database, await createTemporaryDatabase());
    await runMigrationCli(database.url);
  });
  // database.url is unset if beforeAll failed, and further errors would obscure its message.
  beforeEach(async () => {
    if (database.url) await database.query('TRUNCATE tips, tip_reports, tokens, rate_limits');
  });
  afterAll(async () => {
    if (database.url) await database.drop();
  });
  return database;
}

/** node-pg-migrate is an ES module that Jest cannot load, so it runs in a child process. */
function runMigrationCli(databaseUrl: string) {
  const cliPath = require.resolve('node-pg-migrate/bin/node-pg-migrate');
  return promisify(execFile)(process.execPath, [cliPath, 'up'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

export function connectStorage(primaryUrl: string, readUrl = primaryUrl) {
  const primaryDatabase = new Database(primaryUrl, SILENT_LOGGER);
  const readDatabase = new Database(readUrl, SILENT_LOGGER);
  registerCleanup(() => Promise.all([primaryDatabase.close(), readDatabase.close()]));
  return createPostgresStorage(primaryDatabase, readDatabase);
}

/** Blocks every query on `tips` until the returned function is called or the test ends. */
export async function lockTipsTable(database: TemporaryDatabase) {
  const client = new Client(database.url);
  await client.connect();
  await client.query('BEGIN; LOCK TABLE tips');
  const releaseLock = () => client.end();
  registerCleanup(releaseLock);
  return releaseLock;
}

export const BLOCKED_QUERIES_SQL = `
  SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

export async function hasBlockedQuery(database: TemporaryDatabase) {
  return (await database.query(BLOCKED_QUERIES_SQL)).length > 0;
}
