import { addServerTip, buildTipDraft, launchOptedIn, postTip, setOnline } from './support';
import { flushPromises, launchServices } from '../support/test-device';

describe('reporting', () => {
  it('requires opt-in', async () => {
    const { services } = await launchServices();

    await expect(services.tips.reportTip('tip-1')).rejects.toThrow('requires communityOptIn');
  });

  it('sends an offline report on reconnect', async () => {
    const { device, tips, server } = await launchOptedIn();
    const { id } = addServerTip(device);
    await setOnline(device, false);
    await tips.reportTip(id);
    await flushPromises();

    await setOnline(device, true);

    expect(server.tips.get(id)).toMatchObject({ reports: 1 });
  });

  it('drops the report of a tip that no longer exists', async () => {
    const { tips } = await launchOptedIn();

    await tips.reportTip('deleted-tip');
    await flushPromises();

    expect(await tips.getOutboxSummary()).toMatchObject({ pendingTipIds: [] });
  });
});

describe('deleting', () => {
  it('removes a posted tip from the server', async () => {
    const { tips, server } = await launchOptedIn();
    const tipId = await postTip(tips);

    expect(await tips.deleteTip(tipId)).toBe('deleted');
    expect(server.tips.size).toBe(0);
  });

  it('makes no request for a tip that never left the phone', async () => {
    const { device, tips, server } = await launchOptedIn();
    await setOnline(device, false);
    const tipId = await postTip(tips);

    await tips.deleteTip(tipId);
    await setOnline(device, true);

    expect(server.requests).toEqual([]);
  });

  it('removes a queued tip from the server if its response was lost', async () => {
    const { tips, server } = await launchOptedIn();
    server.dropResponses('post');
    const tipId = await postTip(tips);
    expect(server.tips.size).toBe(1);

    await tips.deleteTip(tipId);

    expect(server.tips.size).toBe(0);
  });

  it('remembers a lost response when a later attempt is refused', async () => {
    const { tips, server } = await launchOptedIn();
    server.dropResponses('post');
    const tipId = await postTip(tips);
    server.refuseRequests('post', 'rate_limited');
    await tips.retryOutbox();

    await tips.deleteTip(tipId);

    expect(server.tips.size).toBe(0);
  });

  it.each(['token', 'post'] as const)(
    'leaves no tip on the server when the %s request is in flight',
    async (route) => {
      const { tips, server } = await launchOptedIn();
      const unblockRequests = server.blockRequests(route);
      const tipId = await tips.queueTip(buildTipDraft());
      const posting = tips.sendEntry(tipId);
      await flushPromises();

      const deleting = tips.deleteTip(tipId);
      await flushPromises();
      unblockRequests();
      await Promise.all([posting, deleting]);

      expect(server.tips.size).toBe(0);
    },
  );

  it('completes an offline deletion on reconnect', async () => {
    const { device, tips, server } = await launchOptedIn();
    const tipId = await postTip(tips);
    await setOnline(device, false);
    expect(await tips.deleteTip(tipId)).toBe('queued');

    await setOnline(device, true);

    expect(server.tips.size).toBe(0);
  });
});
