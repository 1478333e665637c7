import { runConcurrently } from '../support/api-client';
import { registerCleanup } from '../support/cleanup';
import { startDatabaseProxy } from '../support/database-proxy';
import { spawnServer } from '../support/server-process';
import { createTemporaryDatabase } from '../support/temporary-database';
import { hasBlockedQuery, lockTipsTable } from '../support/test-database';
import { waitUntil } from '../support/wait-until';

async function createEmptyDatabase() {
  const database = await createTemporaryDatabase();
  registerCleanup(database.drop);
  return database;
}

it('exits with one line if DATABASE_URL is missing', async () => {
  const result = await spawnServer({}).waitForExit();

  expect(result).toEqual({
    exitCode: 1,
    output:
      'Tips server failed: DATABASE_URL must be set to a URL like postgres://user@host:5432/database\n',
  });
});

it('exits with one line if the database is unreachable', async () => {
  const proxy = await startDatabaseProxy((await createEmptyDatabase()).url);
  proxy.stop();

  const result = await spawnServer({ DATABASE_URL: proxy.url }).waitForExit();

  expect(result).toEqual({ exitCode: 1, output: expect.stringMatching(/^.*ECONNREFUSED.*\n$/) });
});

it('migrates an empty database when two instances start together', async () => {
  const database = await createEmptyDatabase();

  const [firstApi, secondApi] = await runConcurrently(2, () =>
    spawnServer({ DATABASE_URL: database.url }).waitForApi(),
  );

  const tip = await secondApi.createTip(await firstApi.createToken());
  expect(await firstApi.listTips()).toEqual([tip]);
});

it('reports its health', async () => {
  const database = await createEmptyDatabase();
  const api = await spawnServer({ DATABASE_URL: database.url }).waitForApi();

  const response = await api.http.get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('completes an active request before it exits on SIGTERM', async () => {
  const database = await createEmptyDatabase();
  const server = spawnServer({ DATABASE_URL: database.url });
  const api = await server.waitForApi();
  const releaseLock = await lockTipsTable(database);
  const pendingTips = api.listTips();
  await waitUntil(() => hasBlockedQuery(database));

  server.sendSignal('SIGTERM');
  await server.waitForOutput('server shutting down');
  await releaseLock();

  expect(await pendingTips).toEqual([]);
  expect(await server.waitForExit()).toMatchObject({ exitCode: 0 });
});
