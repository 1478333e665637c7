import type { Database } from '@/ports/database';

import { runTransaction } from './sql';

/** Applies each entry of `migrations` beyond the stored `user_version`, one transaction each. */
export async function applyMigrations(
  database: Database,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, received ${storedVersion}`);
  }

  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(database, async () => {
      await database.execAsync(sql);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
