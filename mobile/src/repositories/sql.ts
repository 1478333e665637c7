import type { Database, SqlValue } from '@/ports/database';

/** Transactions cannot nest or overlap on one connection; the caller serializes them. */
export async function runTransaction<Result>(
  database: Database,
  operation: () => Promise<Result>,
): Promise<Result> {
  await database.execAsync('BEGIN');
  try {
    const result = await operation();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK itself fails.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Inserts `row` or updates the row with its `id`. `table` and the keys of `row` are SQL names. */
export async function upsertRow(
  database: Database,
  table: string,
  row: { id: string } & Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  await database.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}

/** `Entity` as SQLite stores it: booleans are 0 or 1, and objects are JSON text. */
export type RowOf<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends SqlValue
    ? Entity[Key]
    : Entity[Key] extends boolean
      ? number
      : string;
};
