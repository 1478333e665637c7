import { launchOptedIn, listQueuedTips, postTip } from './support';
import { launchServices } from '../support/test-device';

it('signs in once and reuses the token after a restart', async () => {
  const { device, tips, server } = await launchOptedIn();
  await postTip(tips);

  const { services } = await launchServices(device);
  await postTip(services.tips);

  expect(server.listRequestedRoutes()).toEqual(['token', 'post', 'post']);
});

it('keeps the token in secure storage only', async () => {
  const { device, tips } = await launchOptedIn();
  const setItem = jest.spyOn(device.tips.storage, 'setItem');

  await postTip(tips);

  expect(await device.tips.secureStorage.getItem('tips.tokens')).toContain('token-1');
  expect(JSON.stringify(setItem.mock.calls)).not.toContain('token-1');
});

it('reads without the token', async () => {
  const { tips, server } = await launchOptedIn();
  await postTip(tips);

  await tips.fetchTips('9q8yyw');

  expect(server.requests.at(-1)).toEqual({
    method: 'GET',
    path: '/tips?geohash6=9q8yyw',
    headers: {},
  });
});

it('fetches a new token after a 401 and repeats the call', async () => {
  const { tips, server } = await launchOptedIn();
  await postTip(tips);
  server.validTokens.clear();

  const tipId = await postTip(tips);

  expect(server.tips.has(tipId)).toBe(true);
});

it('refreshes the token only once per attempt', async () => {
  const { tips, server } = await launchOptedIn();
  server.refuseRequests('post', 'unauthorized');

  await postTip(tips);

  expect(server.listRequestedRoutes()).toEqual(['token', 'post', 'token', 'post']);
});

it('completes a post that a replaced token had already stored', async () => {
  const { tips, server } = await launchOptedIn();
  server.dropResponses('post');
  await postTip(tips);
  server.clearFaults();
  server.validTokens.clear();

  await tips.retryOutbox();

  expect(await listQueuedTips(tips)).toEqual([]);
  expect(server.tips.size).toBe(1);
});

it('deletes a tip with the replaced token once the server accepts it again', async () => {
  const { tips, server } = await launchOptedIn();
  const tipId = await postTip(tips);
  server.validTokens.clear();
  await postTip(tips);
  server.validTokens.add('token-1');

  await tips.deleteTip(tipId);

  expect(server.tips.has(tipId)).toBe(false);
});

it('keeps the author token through a long run of 401 responses', async () => {
  const { tips, server } = await launchOptedIn();
  const tipId = await postTip(tips);
  server.refuseRequests('post', 'unauthorized');
  await postTip(tips);
  for (let attempt = 0; attempt < 30; attempt += 1) await tips.retryOutbox();

  await tips.deleteTip(tipId);

  expect(server.tips.has(tipId)).toBe(false);
});

it('returns not_author for a tip whose token the server no longer knows', async () => {
  const { tips, server } = await launchOptedIn();
  const tipId = await postTip(tips);
  server.validTokens.clear();

  expect(await tips.deleteTip(tipId)).toBe('not_author');
  expect(await tips.getOutboxSummary()).toMatchObject({ ownTipIds: [], pendingTipIds: [] });
});
