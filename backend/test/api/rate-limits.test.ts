import { randomUUID } from 'node:crypto';

import type { Storage } from '../../src/repositories/storage';
import { countByStatus, runConcurrently, type ApiClient } from '../support/api-client';
import { buildTip } from '../support/builders';
import { describeEachStorage } from '../support/storage-implementations';
import { startApi } from '../support/test-server';

describeEachStorage((createStorage) => {
  let storage: Storage;
  let api: ApiClient;
  let token: string;

  beforeEach(async () => {
    storage = createStorage();
    api = await startApi(storage);
    token = await api.createToken();
  });

  async function reportNewTip() {
    const tip = buildTip();
    await storage.tipRepository.insertTip(tip);
    return api.reportTip(token, tip.id);
  }

  describe.each([
    { name: 'posts', remainingCount: 20, windowSeconds: 86_400, send: () => api.postTip(token) },
    { name: 'reports', remainingCount: 30, windowSeconds: 86_400, send: reportNewTip },
    // beforeEach has issued the first of 60 tokens.
    { name: 'tokens', remainingCount: 59, windowSeconds: 3600, send: () => api.requestToken() },
  ])('$name', ({ remainingCount, windowSeconds, send }) => {
    it('rejects only the requests above the limit', async () => {
      const responses = await runConcurrently(remainingCount + 2, send);

      expect(countByStatus(responses.filter((response) => !response.ok))).toEqual({ 429: 2 });
    });

    it('sends the rest of the window as Retry-After', async () => {
      await runConcurrently(remainingCount, send);

      const retryAfterSeconds = Number((await send()).headers['retry-after']);

      expect(retryAfterSeconds).toBeGreaterThan(windowSeconds - 60);
      expect(retryAfterSeconds).toBeLessThanOrEqual(windowSeconds);
    });
  });

  it('limits each token separately', async () => {
    await runConcurrently(20, () => api.createTip(token));

    const response = await api.postTip(await api.createToken());

    expect(response.status).toBe(201);
  });

  it('accepts a retried post at the limit', async () => {
    const tip = await api.createTip(token);
    await runConcurrently(19, () => api.createTip(token));

    const response = await api.postTip(token, { id: tip.id });

    expect(response.status).toBe(201);
  });

  it('counts 50 posts with one id as one post', async () => {
    const id = randomUUID();
    await runConcurrently(50, () => api.postTip(token, { id }));

    const responses = await runConcurrently(20, () => api.postTip(token));

    expect(countByStatus(responses)).toEqual({ 201: 19, 429: 1 });
  });

  it('counts 50 reports of one tip as one report', async () => {
    const tip = await api.createTip(token);
    await runConcurrently(50, () => api.reportTip(token, tip.id));

    const responses = await runConcurrently(30, reportNewTip);

    expect(countByStatus(responses)).toEqual({ 204: 29, 429: 1 });
  });
});
