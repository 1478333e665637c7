import type { Database } from '@/ports/database';

import type { DeviceStore } from './device-state';

/** Wraps `database` so that its queries reject while `isStorageFailing` is set. */
export function injectStorageFaults(database: Database, state: DeviceStore): Database {
  function assertStorageWorks(): void {
    if (state.getState().isStorageFailing) throw new Error('Simulated storage failure');
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    async runAsync(sql, parameters) {
      assertStorageWorks();
      return database.runAsync(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      assertStorageWorks();
      return database.getAllAsync(sql, parameters);
    },
  };
}
