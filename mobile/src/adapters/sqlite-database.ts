import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/ports/database';

export function openSqliteDatabase(): Promise<Database> {
  return openDatabaseAsync('fivetill.db');
}
