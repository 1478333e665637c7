import type { RequestListener } from 'node:http';
import { runInThisContext } from 'node:vm';

import { startHttpServer, type HttpServer } from '@fivetill/backend/src/lib/http-server';
import { encodeGeohash6 } from '@fivetill/contract';
import { GARAGE_POSITION } from '@fivetill/dev/fakes/device-state';
import { createInMemoryTipsApp } from '@fivetill/dev/tips-server/create-in-memory-tips-app';

import { createFetchHttpClient } from '@/adapters/tips/fetch-http-client';
import { HOUR_MS } from '@/domain/time';

import { launchOptedIn, listQueuedTips, postTip } from './support';
import { createTestDevice } from '../support/test-device';

const GEOHASH6 = encodeGeohash6(GARAGE_POSITION);

let server: HttpServer;

beforeAll(() => {
  // The phone preset's fetch has no native module behind it, so use Node's.
  globalThis.fetch = runInThisContext('fetch');
});

afterEach(() => server.close());

async function startServer(app: RequestListener = createInMemoryTipsApp()) {
  server = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
  return `http://127.0.0.1:${server.port}`;
}

function launchClient(baseUrl: string) {
  const device = createTestDevice();
  device.tips.httpClient = createFetchHttpClient(baseUrl);
  return launchOptedIn(device);
}

it('posts a tip that another phone then reads', async () => {
  const baseUrl = await startServer();
  const author = await launchClient(baseUrl);
  const reader = await launchClient(baseUrl);

  const id = await postTip(author.tips, { text: 'Entrée côté nord 🚗' });

  expect(await reader.tips.fetchTips(GEOHASH6)).toMatchObject([
    { id, text: 'Entrée côté nord 🚗', lat: 37.784 },
  ]);
});

it('deletes the author’s tip', async () => {
  const { tips } = await launchClient(await startServer());
  const tipId = await postTip(tips);
  expect(await tips.fetchTips(GEOHASH6)).toHaveLength(1);

  await tips.deleteTip(tipId);

  expect(await tips.fetchTips(GEOHASH6)).toEqual([]);
});

it('adds a report to the tip', async () => {
  const baseUrl = await startServer();
  const tipId = await postTip((await launchClient(baseUrl)).tips);
  const { tips } = await launchClient(baseUrl);

  await tips.reportTip(tipId);
  await tips.sendEntry(tipId);

  expect(await tips.fetchTips(GEOHASH6)).toMatchObject([{ reports: 1 }]);
});

it('replaces a token that the server does not know', async () => {
  const { device, tips } = await launchClient(await startServer());
  await device.tips.secureStorage.setItem('tips.tokens', '{"version":1,"data":["unknown"]}');

  await postTip(tips);

  expect(await tips.fetchTips(GEOHASH6)).toHaveLength(1);
});

it('returns not_author when the token that posted the tip is gone', async () => {
  const { device, tips } = await launchClient(await startServer());
  const tipId = await postTip(tips);
  await device.tips.secureStorage.removeItem('tips.tokens');

  expect(await tips.deleteTip(tipId)).toBe('not_author');
});

it('queues the 21st tip of a day until Retry-After', async () => {
  const { device, tips } = await launchClient(await startServer());

  for (let index = 0; index < 21; index += 1) await postTip(tips);

  const queuedTips = await listQueuedTips(tips);
  expect(queuedTips).toMatchObject([{ failureReason: 'rate_limited' }]);
  expect(queuedTips[0].nextAttemptAt).toBeGreaterThan(device.clock.getNow() + 23 * HOUR_MS);
});

it('accepts a base URL with a trailing slash', async () => {
  const { tips } = await launchClient(`${await startServer()}/`);

  expect(await tips.fetchTips(GEOHASH6)).toEqual([]);
});

it('keeps a tip queued when the connection is reset', async () => {
  const { tips } = await launchClient(await startServer((request) => request.socket.destroy()));

  await postTip(tips);

  expect(await listQueuedTips(tips)).toMatchObject([{ failureReason: 'no_response' }]);
});

it('does not mistake a Wi-Fi sign-in page for a list of tips', async () => {
  const baseUrl = await startServer((_request, response) => response.end('<html>Sign in</html>'));
  const { tips } = await launchClient(baseUrl);

  await expect(tips.fetchTips(GEOHASH6)).rejects.toThrow('not an array of tips');
});
