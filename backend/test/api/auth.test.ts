import { randomUUID } from 'node:crypto';

import { countByStatus, runConcurrently } from '../support/api-client';
import { describeEachStorage } from '../support/storage-implementations';
import { startApi } from '../support/test-server';

describeEachStorage((createStorage) => {
  it('returns only a 256-bit token', async () => {
    const api = await startApi(createStorage());

    const response = await api.requestToken();

    expect(response.body).toEqual({ token: expect.stringMatching(/^[\w-]{43}$/) });
  });

  it('issues a different token each time', async () => {
    const api = await startApi(createStorage());

    expect(await api.createToken()).not.toBe(await api.createToken());
  });

  describe.each([
    ['post', '/tips'],
    ['post', '/tips/{id}/report'],
    ['delete', '/tips/{id}'],
  ])('%s %s', (method, route) => {
    const path = route.replace('{id}', randomUUID());

    it('returns 401 without a token', async () => {
      const api = await startApi(createStorage());

      const response = await api.http[method](path);

      expect(response).toMatchObject({ status: 401, headers: { 'www-authenticate': 'Bearer' } });
    });

    it('returns 401 for an unknown token', async () => {
      const api = await startApi(createStorage());

      const response = await api.http[method](path).auth('a'.repeat(43), { type: 'bearer' });

      expect(response.status).toBe(401);
    });
  });

  it('ignores X-Forwarded-For from an untrusted peer', async () => {
    const api = await startApi(createStorage());

    const responses = await runConcurrently(61, (index) => api.requestToken(`192.0.2.${index}`));

    expect(countByStatus(responses)).toEqual({ 200: 60, 429: 1 });
  });

  it.each([
    ['another client', 200, '192.0.2.2'],
    ['the same client with a prepended address', 429, '192.0.2.2, 192.0.2.1'],
  ])(
    'behind a trusted proxy, answers %s with %i',
    async (_description, expectedStatus, forwardedFor) => {
      const api = await startApi(createStorage(), { trustedProxies: '10.0.0.0/8, loopback' });
      await runConcurrently(60, () => api.requestToken('192.0.2.1'));

      const response = await api.requestToken(forwardedFor);

      expect(response.status).toBe(expectedStatus);
    },
  );
});
