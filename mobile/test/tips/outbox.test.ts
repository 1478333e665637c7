import { HOUR_MS, SECOND_MS } from '@/domain/time';

import {
  advanceClock,
  launchOptedIn,
  listQueuedTips,
  OWN_TIP_TEXT,
  postTip,
  setOnline,
} from './support';
import { flushPromises, launchServices, startTestSession } from '../support/test-device';

describe('posting', () => {
  it('sends only the id, category, trimmed text, rounded position and cell', async () => {
    const { tips, server } = await launchOptedIn();

    const id = await postTip(tips, { lat: 48.85837, lng: 2.29448, text: ` ${OWN_TIP_TEXT}\n` });

    expect(JSON.parse(server.requests[1].body)).toEqual({
      id,
      category: 'entrance',
      text: OWN_TIP_TEXT,
      lat: 48.858,
      lng: 2.294,
      geohash6: 'u09tun',
    });
  });

  it('requires opt-in', async () => {
    const { services } = await launchServices();

    await expect(postTip(services.tips)).rejects.toThrow('requires communityOptIn');
  });

  it('rejects invalid text before it is queued', async () => {
    const { tips } = await launchOptedIn();

    await expect(postTip(tips, { text: 'Short' })).rejects.toThrow('too_short');
  });

  it('sends nothing if the outbox cannot be written', async () => {
    const { device, tips, server } = await launchOptedIn();
    jest.spyOn(device.tips.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await expect(postTip(tips)).rejects.toThrow('Disk full');

    expect(server.requests).toEqual([]);
  });

  it('does not delay a session while a request is in flight', async () => {
    const { services, tips, server } = await launchOptedIn();
    server.blockRequests('post');
    void postTip(tips);
    await flushPromises();

    await expect(startTestSession(services)).resolves.toMatchObject({ state: 'active' });
  });

  it.each([
    ['invalid_request', 'refused'],
    ['unavailable', 'server_error'],
    ['rate_limited', 'rate_limited'],
    ['unauthorized', 'unauthorized'],
  ] as const)('keeps a tip queued after %s, with the reason %s', async (code, failureReason) => {
    const { tips, server } = await launchOptedIn();
    server.refuseRequests('post', code);

    const tipId = await postTip(tips);

    expect(await listQueuedTips(tips)).toMatchObject([{ tipId, failureReason }]);
  });

  it('keeps a tip queued if the token cannot be stored', async () => {
    const { device, tips } = await launchOptedIn();
    jest.spyOn(device.tips.secureStorage, 'setItem').mockRejectedValue(new Error('Locked'));

    await postTip(tips);

    expect(await listQueuedTips(tips)).toMatchObject([{ failureReason: 'storage_error' }]);
  });
});

describe('retrying', () => {
  async function launchWithFailedPost() {
    const app = await launchOptedIn();
    app.server.refuseRequests('post', 'unavailable');
    await postTip(app.tips);
    app.server.clearFaults();
    return app;
  }

  async function launchRateLimitedForOneHour() {
    const app = await launchOptedIn();
    app.server.refuseRequests('post', 'rate_limited', 3600);
    await postTip(app.tips);
    app.server.clearFaults();
    return app;
  }

  it('posts on reconnect', async () => {
    const { device, tips, server } = await launchOptedIn();
    await setOnline(device, false);
    const tipId = await postTip(tips);

    await setOnline(device, true);

    expect([...server.tips.keys()]).toEqual([tipId]);
    expect(await listQueuedTips(tips)).toEqual([]);
  });

  it('posts on app start', async () => {
    const { device, server } = await launchWithFailedPost();

    await launchServices(device);

    expect(server.tips.size).toBe(1);
  });

  it('posts when the first backoff of 15 s ends', async () => {
    const { device, server } = await launchWithFailedPost();
    await advanceClock(device, 14 * SECOND_MS);
    expect(server.tips.size).toBe(0);

    await advanceClock(device, SECOND_MS);

    expect(server.tips.size).toBe(1);
  });

  it('doubles the backoff up to one hour', async () => {
    const { device, tips, server } = await launchOptedIn();
    server.refuseRequests('post', 'unavailable');
    await postTip(tips);

    const delaysInSeconds = [];
    for (let attempt = 0; attempt < 10; attempt += 1) {
      const [{ nextAttemptAt }] = await listQueuedTips(tips);
      const delayMs = nextAttemptAt - device.clock.getNow();
      delaysInSeconds.push(delayMs / SECOND_MS);
      await advanceClock(device, delayMs);
    }

    expect(delaysInSeconds).toEqual([15, 30, 60, 120, 240, 480, 960, 1920, 3600, 3600]);
  });

  it('stores a tip once when its first response was lost', async () => {
    const { device, tips, server } = await launchOptedIn();
    server.dropResponses('post');
    await postTip(tips);
    server.clearFaults();

    await device.lifecycle.enterForeground();

    expect(server.tips.size).toBe(1);
    expect(await listQueuedTips(tips)).toEqual([]);
  });

  it('sends one request when two retries overlap', async () => {
    const { tips, server } = await launchWithFailedPost();

    await Promise.all([tips.handleWake(), tips.handleWake()]);

    expect(server.listRequestedRoutes()).toEqual(['token', 'post', 'post']);
  });

  it('posts when Retry-After ends', async () => {
    const { device, server } = await launchRateLimitedForOneHour();
    await advanceClock(device, HOUR_MS - SECOND_MS);
    expect(server.tips.size).toBe(0);

    await advanceClock(device, SECOND_MS);

    expect(server.tips.size).toBe(1);
  });

  it('honors Retry-After across a restart', async () => {
    const { device, server } = await launchRateLimitedForOneHour();

    await launchServices(device);

    expect(server.listRequestedRoutes()).toEqual(['token', 'post']);
  });

  it('applies Retry-After to a tip that is added later', async () => {
    const { tips, server } = await launchRateLimitedForOneHour();

    await postTip(tips);

    expect(server.listRequestedRoutes()).toEqual(['token', 'post']);
  });
});

describe('the stored format', () => {
  it('reads version 1', async () => {
    const { device, server } = await launchOptedIn();
    await device.tips.storage.setItem(
      'tips.outbox',
      `{"version":1,"data":{"ownTipIds":[],"entries":[{"kind":"post","tipId":"tip-1",
        "draft":{"lat":48.858,"lng":2.294,"category":"other","text":"Stored by version 1."},
        "failureCount":1,"failureReason":"offline","nextAttemptAt":0}]}}`,
    );

    await launchServices(device);

    expect(server.tips.get('tip-1')).toMatchObject({ text: 'Stored by version 1.' });
  });

  it.each([
    ['newer_version', '{"version":2,"data":{"entries":[],"ownTipIds":[]}}'],
    ['corrupt', '{"version":1,"data":{"entries":[{"kind":"post"}],"ownTipIds":[]}}'],
    ['corrupt', '{"version":1,"da'],
  ])('does not overwrite %s data: %s', async (reason, json) => {
    const { device, tips } = await launchOptedIn();
    await device.tips.storage.setItem('tips.outbox', json);
    await device.lifecycle.enterForeground();

    await expect(postTip(tips)).rejects.toMatchObject({ reason });

    expect(await device.tips.storage.getItem('tips.outbox')).toBe(json);
  });
});
