import { countByStatus, runConcurrently } from '../support/api-client';
import { buildTip } from '../support/builders';
import { startDatabaseProxy } from '../support/database-proxy';
import { connectStorage, setUpDatabase } from '../support/test-database';
import { startApi } from '../support/test-server';

const primary = setUpDatabase();

describe('two instances', () => {
  async function startInstances() {
    const firstApi = await startApi(connectStorage(primary.url));
    const secondApi = await startApi(connectStorage(primary.url));
    return (requestIndex: number) => (requestIndex % 2 === 0 ? firstApi : secondApi);
  }

  it('share the token limit', async () => {
    const selectApi = await startInstances();

    const responses = await runConcurrently(62, (index) => selectApi(index).requestToken());

    expect(countByStatus(responses)).toEqual({ 200: 60, 429: 2 });
  });

  it('share the post limit', async () => {
    const selectApi = await startInstances();
    const token = await selectApi(0).createToken();

    const responses = await runConcurrently(22, (index) => selectApi(index).postTip(token));

    expect(countByStatus(responses)).toEqual({ 201: 20, 429: 2 });
  });

  it('share the report limit', async () => {
    const selectApi = await startInstances();
    const token = await selectApi(0).createToken();
    const tips = await runConcurrently(32, async () =>
      selectApi(0).createTip(await selectApi(0).createToken()),
    );

    const responses = await Promise.all(
      tips.map((tip, index) => selectApi(index).reportTip(token, tip.id)),
    );

    expect(countByStatus(responses)).toEqual({ 204: 30, 429: 2 });
  });
});

describe('a read replica', () => {
  // A separate database behaves like a replica that has not yet received the primary's writes.
  const replica = setUpDatabase();

  it('serves the nearby query', async () => {
    const tip = buildTip();
    await connectStorage(replica.url).tipRepository.insertTip(tip);
    const api = await startApi(connectStorage(primary.url, replica.url));

    expect(await api.listTips()).toEqual([tip]);
  });

  it('does not affect a retried post by lagging', async () => {
    const api = await startApi(connectStorage(primary.url, replica.url));
    const token = await api.createToken();
    const tip = await api.createTip(token);

    expect(await api.createTip(token, { id: tip.id })).toEqual(tip);
  });

  it('fails the health check if it is unreachable', async () => {
    const proxy = await startDatabaseProxy(replica.url);
    const api = await startApi(connectStorage(primary.url, proxy.url));

    proxy.stop();

    expect((await api.http.get('/health')).status).toBe(503);
  });
});
