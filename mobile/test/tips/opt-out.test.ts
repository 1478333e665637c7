import { DAY_MS } from '@/domain/time';

import { addServerTip, advanceClock, launchOptedIn, postTip, setOnline } from './support';
import { flushPromises, launchServices } from '../support/test-device';

it('makes no request after opt-out, whatever wakes the app', async () => {
  const { device, tips, server } = await launchOptedIn();
  await setOnline(device, false);
  await postTip(tips);

  await tips.optOut();
  await setOnline(device, true);
  await advanceClock(device, DAY_MS);
  await launchServices(device);

  expect(server.requests).toEqual([]);
});

it('leaves no token or outbox when a post is in flight', async () => {
  const { device, tips, server } = await launchOptedIn();
  const unblockRequests = server.blockRequests('post');
  const posting = postTip(tips);
  await flushPromises();

  const optingOut = tips.optOut();
  await flushPromises();
  unblockRequests();
  await Promise.all([posting, optingOut]);

  expect(await device.tips.secureStorage.getItem('tips.tokens')).toBeNull();
  expect(await device.tips.storage.getItem('tips.outbox')).toBeNull();
});

it('does not send the tips that wait behind the one in flight', async () => {
  const { device, tips, server } = await launchOptedIn();
  await setOnline(device, false);
  await postTip(tips);
  await postTip(tips);
  const unblockRequests = server.blockRequests('post');
  await setOnline(device, true);

  const optingOut = tips.optOut();
  unblockRequests();
  await optingOut;
  await flushPromises();

  expect(server.listRequestedRoutes()).toEqual(['token', 'post']);
});

it('counts a post in flight as posted', async () => {
  const { tips, server } = await launchOptedIn();
  const unblockRequests = server.blockRequests('token');
  void postTip(tips);
  await flushPromises();

  const counting = tips.countPostedTips();
  await flushPromises();
  unblockRequests();

  expect(await counting).toBe(1);
});

it('does not count a refused tip as posted', async () => {
  const { tips, server } = await launchOptedIn();
  server.refuseRequests('post', 'invalid_request');

  await postTip(tips);

  expect(await tips.countPostedTips()).toBe(0);
});

it('posts no queued tip after the posted ones were deleted', async () => {
  const { tips, server } = await launchOptedIn();
  await postTip(tips);
  server.refuseRequests('post', 'invalid_request');
  await postTip(tips);
  server.clearFaults();

  await tips.deletePostedTips();
  await tips.retryOutbox();

  expect(server.tips.size).toBe(0);
});

it('keeps reported tips hidden', async () => {
  const { device, tips } = await launchOptedIn();
  const { id } = addServerTip(device);
  await tips.reportTip(id);

  await tips.optOut();

  expect(await tips.listHiddenTipIds()).toEqual([id]);
});

it('removes everything that tips stored when all data is erased', async () => {
  const { device, services, tips } = await launchOptedIn();
  await postTip(tips);
  await tips.reportTip(addServerTip(device).id);

  await services.erasure.eraseAllData();

  expect(await device.tips.secureStorage.getItem('tips.tokens')).toBeNull();
  expect(await device.tips.storage.getItem('tips.outbox')).toBeNull();
  expect(await device.tips.storage.getItem('tips.hiddenTipIds')).toBeNull();
});
