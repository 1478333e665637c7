import {
  connectCar,
  disconnectCar,
  endSession,
  enterGarage,
  launchPhone,
  leaveApp,
  leaveGarage,
  listDeliveries,
  listSessions,
  moveTo,
  openApp,
  playSteps,
  PROCESS_MODES,
  sendResponse,
  startDriving,
  startSession,
  startWalking,
  stopDriving,
  type Step,
  type PhoneOptions,
} from './timeline';
import { listPendingTimes } from '../support/test-device';
import { parseTime } from '../support/time';

const ACTIVE = [{ state: 'active' }];

function buildDriveAway(time: string) {
  return [{ state: 'ended', endReason: 'drive_away', endedAt: parseTime(time) }];
}

describe.each(PROCESS_MODES)('auto-end $name', ({ isRestarting }) => {
  /** Parks at 10:00 for 2.00 an hour, so alerts are due at 10:55, 11:55 and so on. */
  async function launchParkedPhone(options: PhoneOptions = {}) {
    const phone = await launchPhone({ isRestarting, ...options });
    await playSteps(phone, ['10:00', enterGarage, startSession]);
    return phone;
  }

  it('ends at 10:59 with one hour billed and no alerts when "driving" is the last signal', async () => {
    const phone = await launchParkedPhone();

    await playSteps(phone, ['10:59', startDriving], ['14:00']);

    expect(await listSessions(phone)).toMatchObject(buildDriveAway('10:59'));
    expect(await listSessions(phone)).toMatchObject([{ estimatedCost: 200 }]);
    expect(listDeliveries(phone, 'pre_charge')).toEqual(['10:55']);
    expect(listPendingTimes(phone.device)).toEqual([]);
  });

  it('notifies once, after 2 minutes of driving', async () => {
    const phone = await launchParkedPhone();

    await playSteps(
      phone,
      ['10:30', startDriving],
      ['10:35', stopDriving],
      ['10:36', startDriving],
    );

    expect(phone.device.notifications.delivered).toMatchObject([
      { at: parseTime('10:32'), body: 'You drove away at 10:30 · Office garage · $2.00' },
    ]);
  });

  it('delivers the alert that fell inside a drive of 90 s, and those after it', async () => {
    const phone = await launchParkedPhone();

    await playSteps(phone, ['10:54:30', startDriving], ['10:56', startWalking], ['12:00']);

    expect(listDeliveries(phone, 'pre_charge')).toEqual(['10:56', '11:55']);
    expect(listDeliveries(phone, 'auto_end')).toEqual([]);
  });

  it('ends at the start of a drive that waited at the exit barrier', async () => {
    const phone = await launchParkedPhone();

    await playSteps(
      phone,
      ['10:30', startDriving],
      ['10:31', stopDriving],
      ['10:32', startDriving],
      ['10:40'],
    );

    expect(await listSessions(phone)).toMatchObject(buildDriveAway('10:30'));
    expect(listDeliveries(phone, 'auto_end')).toEqual(['10:33']);
  });

  it('keeps the session on screen until the 2 minutes have passed', async () => {
    const phone = await launchParkedPhone();

    await playSteps(phone, ['10:30', startDriving], ['10:31:59', openApp]);

    expect(await listSessions(phone)).toMatchObject(ACTIVE);
  });

  it('cancels the alerts when the phone is put away during the 2 minutes', async () => {
    const phone = await launchParkedPhone();

    await playSteps(phone, ['10:30', openApp, startDriving], ['10:31', leaveApp], ['12:00']);

    expect(listDeliveries(phone, 'pre_charge')).toEqual([]);
  });

  it('continues when confirmed while still circling the garage', async () => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(
      phone,
      ['09:40', startDriving],
      ['10:00', enterGarage, startSession],
      ['10:01', stopDriving],
      ['10:02', startDriving],
      ['10:06', startWalking],
    );

    expect(await listSessions(phone)).toMatchObject(ACTIVE);
  });

  it('continues through a Bluetooth dropout of 10 s', async () => {
    const phone = await launchPhone({ isRestarting });

    await playSteps(
      phone,
      ['09:40', connectCar],
      ['10:00', startSession],
      ['10:01', disconnectCar],
      ['10:01:10', connectCar],
    );

    expect(await listSessions(phone)).toMatchObject(ACTIVE);
  });

  it('continues when the driver boards a bus 2 km from the car', async () => {
    const phone = await launchParkedPhone();

    await playSteps(phone, ['10:30', leaveGarage, startDriving], ['10:50', startWalking]);

    expect(await listSessions(phone)).toMatchObject(ACTIVE);
  });

  it('ends when the drive begins with no fix', async () => {
    const phone = await launchParkedPhone();

    await playSteps(phone, ['10:30', moveTo(null), startDriving], ['10:32']);

    expect(await listSessions(phone)).toMatchObject(buildDriveAway('10:30'));
  });

  it('allows for the distance driven before a late signal arrives', async () => {
    const phone = await launchParkedPhone();
    await playSteps(phone, ['10:33', leaveGarage]);

    await phone.device.detectors.motion.sendSignal({
      source: 'activity',
      at: parseTime('10:30'),
      activity: 'driving',
    });

    expect(await listSessions(phone)).toMatchObject(buildDriveAway('10:30'));
  });

  it('ends and notifies at once when the car reconnects', async () => {
    const phone = await launchParkedPhone();

    await playSteps(phone, ['10:30', connectCar]);

    expect(await listSessions(phone)).toMatchObject(buildDriveAway('10:30'));
    expect(listDeliveries(phone, 'auto_end')).toEqual(['10:30']);
  });

  it('resumes with its alerts when the car reconnects for a minute with no driving', async () => {
    const phone = await launchParkedPhone();

    await playSteps(phone, ['10:30', connectCar], ['10:31', disconnectCar], ['11:00']);

    expect(await listSessions(phone)).toMatchObject(ACTIVE);
    expect(phone.device.notifications.displayed.getState()).toMatchObject([
      { at: parseTime('10:55'), data: { kind: 'pre_charge' } },
    ]);
  });

  it.each<[string, ...Step[]]>([
    ['after 4 minutes', ['10:34', disconnectCar]],
    ['after driving', ['10:31', startDriving], ['10:32', disconnectCar]],
  ])('stays ended when the car disconnects %s', async (_name, ...steps) => {
    const phone = await launchParkedPhone();

    await playSteps(phone, ['10:30', connectCar], ...steps);

    expect(await listSessions(phone)).toMatchObject(buildDriveAway('10:30'));
  });

  it('resumes on "Still parked" and ignores the rest of that drive', async () => {
    const phone = await launchParkedPhone();

    await playSteps(
      phone,
      ['10:30', startDriving],
      ['10:33', sendResponse('resume')],
      ['10:35', stopDriving],
      ['10:36', startDriving],
      ['11:00'],
    );

    expect(await listSessions(phone)).toMatchObject(ACTIVE);
    expect(listDeliveries(phone, 'pre_charge')).toEqual(['10:55']);
  });

  it('opens Summary from the notification', async () => {
    const phone = await launchParkedPhone();

    await playSteps(phone, ['10:30', connectCar, sendResponse('open')]);

    expect(phone.services.notificationRouter.takeDestination()).toMatchObject({ kind: 'summary' });
  });

  it('does not notify when the driver ends the session during the 2 minutes', async () => {
    const phone = await launchParkedPhone();

    await playSteps(phone, ['10:30', startDriving], ['10:31', openApp, endSession], ['10:40']);

    expect(phone.device.notifications.delivered).toEqual([]);
  });

  it.each<[string, PhoneOptions]>([
    ['in Settings', { settings: { autoEnd: false } }],
    ['for the spot', { spot: { isAutoEndEnabled: false } }],
  ])('continues with auto-end off %s', async (_name, options) => {
    const phone = await launchParkedPhone(options);

    await playSteps(phone, ['10:30', connectCar, startDriving], ['10:40', openApp]);

    expect(await listSessions(phone)).toMatchObject(ACTIVE);
  });
});
