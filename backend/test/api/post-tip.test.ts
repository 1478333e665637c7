import { createHash, randomUUID } from 'node:crypto';

import { countByStatus, runConcurrently, type ApiClient } from '../support/api-client';
import { buildNewTip } from '../support/builders';
import { describeEachStorage } from '../support/storage-implementations';
import { startApi } from '../support/test-server';

const HOUR_MS = 60 * 60 * 1000;

describeEachStorage((createStorage) => {
  let api: ApiClient;
  let token: string;

  beforeEach(async () => {
    api = await startApi(createStorage());
    token = await api.createToken();
  });

  it('returns 201 with the tip', async () => {
    const response = await api.postTip(token);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      ...buildNewTip(),
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      createdAt: expect.any(String),
      reports: 0,
      authorHash: expect.any(String),
    });
  });

  it('lists the posted tip', async () => {
    const tip = await api.createTip(token);

    expect(await api.listTips()).toEqual([tip]);
  });

  it('rounds the coordinates to 3 decimals', async () => {
    await api.createTip(token, { lat: 48.858372, lng: 2.294481 });

    expect(await api.listTips()).toMatchObject([{ lat: 48.858, lng: 2.294 }]);
  });

  it('derives geohash6 from the coordinates', async () => {
    const tip = await api.createTip(token, { geohash6: 'u09tvw' });

    expect(tip.geohash6).toBe('u09tun');
  });

  it('truncates createdAt to the current hour', async () => {
    const startedAt = Date.now();

    const { createdAt } = await api.createTip(token);

    expect(createdAt).toMatch(/T\d\d:00:00Z$/);
    expect(Date.parse(createdAt)).toBeGreaterThan(startedAt - HOUR_MS);
    expect(Date.parse(createdAt)).toBeLessThanOrEqual(Date.now());
  });

  it('derives authorHash from the token and the tip id', async () => {
    const tip = await api.createTip(token);

    expect(tip.authorHash).toBe(createHash('sha256').update(`${token}${tip.id}`).digest('hex'));
  });

  it('trims the text', async () => {
    const tip = await api.createTip(token, { text: '  Free on Sundays.\n' });

    expect(tip.text).toBe('Free on Sundays.');
  });

  it.each([
    ['280 surrogate pairs', '🚗'.repeat(280)],
    ['SQL, JSON and HTML syntax', `'); DROP TABLE tips; -- $1 "\\u0000" <b>\n{#label}`],
  ])('stores text with %s unchanged', async (_description, text) => {
    await api.createTip(token, { text });

    expect(await api.listTips()).toMatchObject([{ text }]);
  });

  it('stores a retried post once', async () => {
    const tip = await api.createTip(token, { id: randomUUID() });

    await api.createTip(token, { id: tip.id });

    expect(await api.listTips()).toEqual([tip]);
  });

  it('returns the stored tip for a retry with different text', async () => {
    const tip = await api.createTip(token);

    const retriedTip = await api.createTip(token, { id: tip.id, text: 'Some different text.' });

    expect(retriedTip).toEqual(tip);
  });

  it('treats an uppercase id as the same id', async () => {
    const tip = await api.createTip(token);

    expect(await api.createTip(token, { id: tip.id.toUpperCase() })).toEqual(tip);
  });

  it('stores concurrent posts with one id once', async () => {
    const id = randomUUID();

    const responses = await runConcurrently(10, () => api.postTip(token, { id }));

    expect(countByStatus(responses)).toEqual({ 201: 10 });
    expect(await api.listTips()).toHaveLength(1);
  });

  it("returns 409 for the id of another token's tip", async () => {
    const tip = await api.createTip(token);

    const response = await api.postTip(await api.createToken(), { id: tip.id });

    expect(response.status).toBe(409);
    expect(await api.listTips()).toEqual([tip]);
  });
});
