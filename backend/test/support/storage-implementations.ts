import { connectStorage, setUpDatabase } from './test-database';
import { createInMemoryStorage } from '../../../dev/tips-server/in-memory-storage';
import type { Storage } from '../../src/repositories/storage';

/** Declares the same suite once for each implementation of Storage. */
export function describeEachStorage(declareSuite: (createStorage: () => Storage) => void) {
  describe('in memory', () => declareSuite(createInMemoryStorage));

  describe('on PostgreSQL', () => {
    const database = setUpDatabase();
    declareSuite(() => connectStorage(database.url));
  });
}
