import { runConcurrently, type ApiClient } from '../support/api-client';
import { connectStorage, setUpDatabase } from '../support/test-database';
import { startApi } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const database = setUpDatabase();
let api: ApiClient;
let token: string;

beforeEach(async () => {
  api = await startApi(connectStorage(database.url));
  token = await api.createToken();
});

it.each(['tokens', 'tips', 'tip_reports', 'rate_limits'])(
  'stores no token or client IP in %s',
  async (table) => {
    const tip = await api.createTip(token);
    await api.reportTip(token, tip.id);

    const rows = await database.query(`SELECT * FROM ${table}`);

    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toContain(token);
    expect(JSON.stringify(rows)).not.toContain('127.0.0.1');
  },
);

it("stores a different hash for each of one token's tips and reports", async () => {
  await runConcurrently(2, async () => api.reportTip(token, (await api.createTip(token)).id));

  const distinctHashes = await database.query(`
    SELECT token_hash FROM tokens
    UNION SELECT author_hash FROM tips
    UNION SELECT reporter_hash FROM tip_reports`);

  expect(distinctHashes).toHaveLength(5);
});

it('stores only 20 bits of the client IP hash', async () => {
  const rows = await database.query('SELECT key FROM rate_limits');

  expect(rows).toEqual([{ key: expect.stringMatching(/^token:[0-9a-f]{5}$/) }]);
});

it('deletes a client IP hash that expired over an hour ago within 5 minutes', async () => {
  await database.query('UPDATE rate_limits SET expire = $1', [Date.now() - 60 * 60_000]);
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  connectStorage(database.url);

  jest.advanceTimersByTime(5 * 60_000);
  jest.useRealTimers();

  const isTableEmpty = async () => (await database.query('TABLE rate_limits')).length === 0;
  await expect(waitUntil(isTableEmpty)).resolves.toBeUndefined();
});

it('lists a hidden tip again after an operator resets its reports', async () => {
  const tip = await api.createTip(token);
  await api.addReports(tip.id, 3);

  await database.query('UPDATE tips SET reports = 0 WHERE id = $1', [tip.id]);

  expect(await api.listTips()).toEqual([tip]);
});

it('ignores an earlier reporter of a restored tip', async () => {
  const tip = await api.createTip(token);
  await api.reportTip(token, tip.id);
  await database.query('UPDATE tips SET reports = 0 WHERE id = $1', [tip.id]);

  await api.reportTip(token, tip.id);

  expect(await api.listTips()).toMatchObject([{ reports: 0 }]);
});
