import { GARAGE_POSITION } from '@fivetill/dev/fakes/device-state';

import { createRepositories } from '@/repositories/create-repositories';

import { buildHourlyTariff, buildSession, buildTerms } from '../support/builders';
import {
  advanceInBackground,
  launchServices,
  launchWithSession,
  listPendingTimes,
  openAppAt,
  startTestSession,
} from '../support/test-device';
import { parseTime } from '../support/time';

describe('startSession', () => {
  it('starts one session for two concurrent calls', async () => {
    const { services } = await launchServices();

    const [first, second] = await Promise.all([
      startTestSession(services),
      startTestSession(services),
    ]);

    expect(second.id).toBe(first.id);
  });

  it('does not wait for a position fix', async () => {
    const { device, services } = await launchServices();
    jest.spyOn(device.location, 'getPosition').mockReturnValue(new Promise(() => {}));

    expect(await startTestSession(services)).toMatchObject({ state: 'active', lat: null });
  });

  it('stores the position once there is a fix', async () => {
    const { services } = await launchWithSession();

    expect(await services.sessions.findActiveSession()).toMatchObject(GARAGE_POSITION);
  });

  it('stores no position for a back-dated arrival', async () => {
    const { services } = await launchWithSession({ arrivalAt: parseTime('09:30') });

    expect((await services.sessions.findActiveSession()).lat).toBeNull();
  });

  it('keeps the position of the detected session that it confirms', async () => {
    const { device, services } = await launchServices();
    const detectedSession = buildSession({ state: 'detected', lat: 48.858, lng: 2.294 });
    await createRepositories(device).sessions.saveSession(detectedSession);
    const draft = { terms: buildTerms(), arrivalAt: detectedSession.arrivalAt };

    const session = await services.sessions.startSession(draft, detectedSession.id);

    expect(session).toMatchObject({ lat: 48.858, lng: 2.294 });
  });

  it('remembers only the hourly and first-hour rates', async () => {
    const tariff = buildHourlyTariff({ hourlyRate: 300, firstHourRate: 100, dailyMax: 900 });
    const { services } = await launchWithSession({ terms: buildTerms({ tariff, graceMin: 15 }) });

    const { rememberedRates } = await services.settings.getSettings();

    expect(rememberedRates).toEqual({ hourlyRate: 300, firstHourRate: 100, currency: 'USD' });
  });

  it.each(['10:01', '2027-01-05T09:59'])('rejects arrivalAt %s at 10:00', async (time) => {
    const { services } = await launchServices();

    const start = startTestSession(services, { arrivalAt: parseTime(time) });

    await expect(start).rejects.toThrow('arrivalAt must be in the 24 hours before');
  });

  it('rejects graceMin above 60', async () => {
    const { services } = await launchServices();

    const start = startTestSession(services, { terms: buildTerms({ graceMin: 75 }) });

    await expect(start).rejects.toThrow('graceMin must be an integer from 0 to 60, received 75');
  });

  it('stores no session when a later write in its transaction fails', async () => {
    const { device, services } = await launchServices();
    const database = await device.openDatabase();
    await database.execAsync(
      "CREATE TRIGGER failWrite BEFORE INSERT ON settings BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );

    await expect(startTestSession(services)).rejects.toThrow('disk full');

    expect(await services.sessions.findActiveSession()).toBeNull();
  });

  it('stores a session that survives a restart', async () => {
    const { device, session } = await launchWithSession();

    const { services } = await launchServices(device);

    expect((await services.sessions.findActiveSession()).id).toBe(session.id);
  });
});

describe('ending', () => {
  it('stores the end time and the cost', async () => {
    const { device, services, session } = await launchWithSession();
    advanceInBackground(device, '11:57');

    await services.sessions.endSession(session.id);

    expect(await services.history.findSession(session.id)).toMatchObject({
      endedAt: parseTime('11:57'),
      endReason: 'user',
      estimatedCost: 400,
    });
  });

  it('times out at 24 hours on the first wake after that', async () => {
    const { device, services, session } = await launchWithSession();

    await openAppAt(device, '2027-01-09T08:00');

    expect(await services.history.findSession(session.id)).toMatchObject({
      endedAt: parseTime('2027-01-07T10:00'),
      endReason: 'auto_timeout',
    });
  });
});

describe('resumeSession', () => {
  it('restores the alerts', async () => {
    const { device, services, session } = await launchWithSession();
    await services.sessions.endSession(session.id);

    await services.sessions.resumeSession(session.id);

    expect(listPendingTimes(device)).toHaveLength(23);
  });

  it('refuses while another session is active', async () => {
    const { services, session } = await launchWithSession();
    await services.sessions.endSession(session.id);
    await startTestSession(services);

    expect(await services.sessions.resumeSession(session.id)).toBe(false);
  });

  it('refuses once a later session has ended', async () => {
    const { device, services, session } = await launchWithSession();
    await services.sessions.endSession(session.id);
    advanceInBackground(device, '11:00');
    const laterSession = await startTestSession(services, { arrivalAt: parseTime('11:00') });
    await services.sessions.endSession(laterSession.id);

    expect(await services.sessions.resumeSession(session.id)).toBe(false);
  });

  it('refuses 24 hours after the arrival', async () => {
    const { device, services, session } = await launchWithSession();
    await services.sessions.endSession(session.id);
    advanceInBackground(device, '2027-01-07T10:00');

    expect(await services.sessions.resumeSession(session.id)).toBe(false);
  });
});
