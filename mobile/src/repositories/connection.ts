import type { Database } from '@/ports/database';

import { applyMigrations } from './migrate';
import { MIGRATIONS } from './migrations';

/** Returns a database that opens and migrates on first use, and tries again after a failure. */
export function createLazyConnection(openDatabase: () => Promise<Database>): Database {
  let connection: Promise<Database> | null = null;

  async function initializeDatabase(): Promise<Database> {
    const database = await openDatabase();
    // secure_delete overwrites deleted rows, which hold positions.
    await database.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
    );
    await applyMigrations(database, MIGRATIONS);
    return database;
  }

  function getConnection(): Promise<Database> {
    connection ??= initializeDatabase().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return {
    execAsync: async (sql) => (await getConnection()).execAsync(sql),
    runAsync: async (sql, parameters) => (await getConnection()).runAsync(sql, parameters),
    getAllAsync: async (sql, parameters) => (await getConnection()).getAllAsync(sql, parameters),
  };
}
