import { openInMemoryDatabase } from '@fivetill/dev/fakes/in-memory-database';

import { createLazyConnection } from '@/repositories/connection';
import { applyMigrations } from '@/repositories/migrate';
import { SessionRepository } from '@/repositories/session-repository';

import { buildSession } from '../support/builders';

const CREATE_TABLE = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('first')";
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN size INTEGER';

it('applies only the migrations beyond the stored version', async () => {
  const database = await openInMemoryDatabase();
  await applyMigrations(database, [CREATE_TABLE]);

  await applyMigrations(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(await database.getAllAsync('SELECT * FROM items', [])).toEqual([
    { name: 'first', size: null },
  ]);
});

it('rolls back a migration that fails midway', async () => {
  const database = await openInMemoryDatabase();

  const migration = applyMigrations(database, [CREATE_TABLE, 'DELETE FROM items; INVALID SQL']);

  await expect(migration).rejects.toThrow();
  expect(await database.getAllAsync('SELECT * FROM items', [])).toEqual([{ name: 'first' }]);
});

it('refuses a database written by a newer version', async () => {
  const database = await openInMemoryDatabase();
  await applyMigrations(database, [CREATE_TABLE, ADD_COLUMN]);

  await expect(applyMigrations(database, [CREATE_TABLE])).rejects.toThrow(
    'user_version must be at most 1, received 2',
  );
});

it('opens the database again after a failed attempt', async () => {
  const openDatabase = jest.fn(openInMemoryDatabase).mockRejectedValueOnce(new Error('locked'));
  const database = createLazyConnection(openDatabase);
  await expect(database.execAsync('SELECT 1')).rejects.toThrow('locked');

  expect(await database.getAllAsync('SELECT * FROM sessions', [])).toEqual([]);
});

it('has a schema that rejects a second active session', async () => {
  const sessions = new SessionRepository(createLazyConnection(openInMemoryDatabase));
  await sessions.saveSession(buildSession({ id: 'first' }));

  await expect(sessions.saveSession(buildSession({ id: 'second' }))).rejects.toThrow('UNIQUE');
});
