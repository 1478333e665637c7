import { runConcurrently, countByStatus } from '../support/api-client';
import { startDatabaseProxy } from '../support/database-proxy';
import { createTemporaryDatabase } from '../support/temporary-database';
import {
  BLOCKED_QUERIES_SQL,
  connectStorage,
  hasBlockedQuery,
  lockTipsTable,
  setUpDatabase,
} from '../support/test-database';
import { startApi } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const database = setUpDatabase();

/** Starts a server whose two pools each have an idle connection through the proxy. */
async function startProxiedApi() {
  const proxy = await startDatabaseProxy(database.url);
  const api = await startApi(connectStorage(proxy.url));
  const token = await api.createToken();
  await api.listTips();
  return { proxy, api, token };
}

it.each([
  ['refuses connections', 'stop'],
  ['does not respond', 'pause'],
] as const)('returns 503 within 3 s if the database %s', async (_description, proxyMethod) => {
  const { proxy, api, token } = await startProxiedApi();
  proxy[proxyMethod]();
  const startedAt = Date.now();

  const responses = await Promise.all([
    api.requestTips(),
    api.requestToken(),
    api.postTip(token),
    api.http.get('/health'),
  ]);

  expect(countByStatus(responses)).toEqual({ 503: 4 });
  expect(Date.now() - startedAt).toBeLessThan(3000);
});

it('returns 503 within 3 s if blocked queries fill the pool', async () => {
  const api = await startApi(connectStorage(database.url));
  await lockTipsTable(database);
  const startedAt = Date.now();

  const responses = await runConcurrently(15, () => api.requestTips());

  expect(countByStatus(responses)).toEqual({ 503: 15 });
  expect(Date.now() - startedAt).toBeLessThan(3000);
});

it('returns 503 if PostgreSQL terminates the connection during a query', async () => {
  const api = await startApi(connectStorage(database.url));
  await lockTipsTable(database);
  const pendingStatus = api.requestTips().then((response) => response.status);
  await waitUntil(() => hasBlockedQuery(database));

  await database.query(`SELECT pg_terminate_backend(pid) FROM (${BLOCKED_QUERIES_SQL}) AS blocked`);

  expect(await pendingStatus).toBe(503);
});

it('recovers after a database restart', async () => {
  const { proxy, api, token } = await startProxiedApi();
  proxy.stop();
  await api.requestTips().expect(503);

  await proxy.restart();

  const tip = await api.createTip(token);
  expect(await api.listTips()).toEqual([tip]);
});

it('replaces a connection that stopped responding', async () => {
  const { proxy, api } = await startProxiedApi();
  proxy.pause();
  await api.requestTips().expect(503);

  proxy.resume();

  expect((await api.requestTips()).status).toBe(200);
});

it('recovers after a lock is released', async () => {
  const api = await startApi(connectStorage(database.url));
  const releaseLock = await lockTipsTable(database);
  await api.requestTips().expect(503);

  await releaseLock();

  expect((await api.requestTips()).status).toBe(200);
});

it('names TEST_DATABASE_URL if the test setup cannot reach PostgreSQL', async () => {
  const proxy = await startDatabaseProxy(database.url);
  proxy.stop();

  await expect(createTemporaryDatabase(proxy.url)).rejects.toThrow(
    'Start PostgreSQL or set TEST_DATABASE_URL.',
  );
});
