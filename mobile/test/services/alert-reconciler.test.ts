import {
  advanceInBackground,
  createTestDevice,
  flushPromises,
  launchServices,
  launchWithSession,
  listDeliveredTimes,
  listPendingTimes,
  openAppAt,
  startTestSession,
} from '../support/test-device';
import { parseTime } from '../support/time';

describe('scheduling', () => {
  it('schedules every alert of the 24 hours at the start', async () => {
    const { device } = await launchWithSession();

    expect(listPendingTimes(device)).toHaveLength(23);
  });

  it('stores the earliest alert as nextAlertAt', async () => {
    const { services } = await launchWithSession();

    expect((await services.sessions.findActiveSession()).nextAlertAt).toBe(parseTime('10:55'));
  });

  it('makes no scheduler change when reconciling twice', async () => {
    const { device, services } = await launchWithSession();
    const schedule = jest.spyOn(device.notifications, 'schedule');
    const cancel = jest.spyOn(device.notifications, 'cancel');

    await services.store.reconcileState();

    expect([...schedule.mock.calls, ...cancel.mock.calls]).toEqual([]);
  });

  it('moves the alerts when the arrival is back-dated', async () => {
    const { device, services, session } = await launchWithSession();

    await services.sessions.updateSession(session.id, { arrivalAt: parseTime('09:50') });

    expect(listPendingTimes(device).slice(0, 2)).toEqual(['10:45', '11:45']);
  });

  it('moves the alerts when leadMin changes', async () => {
    const { device, services } = await launchWithSession();

    await services.settings.updateSettings({ leadMin: 12 });

    expect(listPendingTimes(device).slice(0, 2)).toEqual(['10:48', '11:48']);
  });

  it('delivers an overdue alert at once while its charge is ahead', async () => {
    const { device } = await launchWithSession({ arrivalAt: parseTime('09:03') });

    expect(device.notifications.delivered).toMatchObject([{ title: 'Next hour starts in 3 min' }]);
  });

  it('schedules again after exact alarms are granted', async () => {
    const { device, services } = await launchServices(createTestDevice({ platform: 'android' }));
    device.permissions.setStatus('exactAlarms', 'denied');
    await startTestSession(services);
    await services.store.reconcileState();
    const schedule = jest.spyOn(device.notifications, 'schedule');

    await services.permissions.requestPermission('exactAlarms');

    expect(schedule).toHaveBeenCalledTimes(23);
  });

  it('adds overstay alerts on the first wake after the planned-leave alert', async () => {
    const { device } = await launchWithSession({ plannedLeaveAt: parseTime('12:10') });

    await openAppAt(device, '11:56');

    expect(listPendingTimes(device)[0]).toBe('12:55');
  });

  it('removes every notification when the session ends', async () => {
    const { device, services, session } = await launchWithSession();
    advanceInBackground(device, '10:56');

    await services.sessions.endSession(session.id);

    expect(await device.notifications.listIds()).toEqual([]);
  });

  it('leaves a due alert in place when the session is edited', async () => {
    const { device, services, session } = await launchWithSession();
    advanceInBackground(device, '10:56');

    await services.sessions.updateSession(session.id, { isMuted: true });

    expect(await device.notifications.listIds()).toEqual([device.notifications.delivered[0].id]);
  });
});

describe('duplicates', () => {
  it('does not repeat a delivered alert after a restart', async () => {
    const { device } = await launchWithSession();
    advanceInBackground(device, '10:57');

    await launchServices(device);

    expect(listDeliveredTimes(device)).toEqual(['10:55']);
  });

  it('does not repeat a delivered alert after a resume', async () => {
    const { device, services, session } = await launchWithSession();
    advanceInBackground(device, '10:57');
    await services.sessions.endSession(session.id);

    await services.sessions.resumeSession(session.id);

    expect(listDeliveredTimes(device)).toEqual(['10:55']);
  });

  it('does not repeat a delivered alert after leadMin is shortened', async () => {
    const { device, services } = await launchWithSession();
    advanceInBackground(device, '10:56');

    await services.settings.updateSettings({ leadMin: 2 });

    expect(listPendingTimes(device)[0]).toBe('11:58');
  });

  it('does not repeat an alert that the OS delivers during a reconciliation', async () => {
    const { device, services } = await launchWithSession();
    jest.spyOn(device.notifications, 'listIds').mockImplementationOnce(async () => {
      advanceInBackground(device, '10:55:00.020');
      return [];
    });

    await services.store.reconcileState();

    expect(listDeliveredTimes(device)).toEqual(['10:55']);
  });

  it('delivers one alert per planned leave time', async () => {
    const { device } = await launchWithSession({ plannedLeaveAt: parseTime('12:10') });

    await openAppAt(device, '12:02');
    advanceInBackground(device, '12:20');

    expect(listDeliveredTimes(device)).toEqual(['11:55']);
  });
});

describe('faults', () => {
  async function startWithFailingScheduler() {
    const app = await launchServices(
      createTestDevice({ isSchedulerFailing: true, position: null }),
    );
    await startTestSession(app.services);
    return app;
  }

  it('keeps the session when scheduling fails', async () => {
    const { services } = await startWithFailingScheduler();

    expect(await services.sessions.findActiveSession()).not.toBeNull();
  });

  it('reports a scheduling failure', async () => {
    const { services } = await startWithFailingScheduler();

    expect(services.alertReconciler.hasFailed).toBe(true);
  });

  it('retries a failed schedule call on the next wake', async () => {
    const { device } = await startWithFailingScheduler();
    device.state.setState({ isSchedulerFailing: false });

    await openAppAt(device, '10:10');

    expect(listPendingTimes(device)).toHaveLength(23);
  });

  it('restores alarms that the OS dropped on the next launch', async () => {
    const { device } = await launchWithSession();
    await device.notifications.cancelAll();

    await launchServices(device);

    expect(listPendingTimes(device)).toHaveLength(23);
  });

  it('delivers a dropped alert whose rescheduling failed while its charge is still ahead', async () => {
    const { device } = await launchWithSession();
    await device.notifications.cancelAll();
    device.state.setState({ isSchedulerFailing: true });
    await launchServices(device);
    await flushPromises();
    device.state.setState({ isSchedulerFailing: false });

    await openAppAt(device, '10:57');

    expect(listDeliveredTimes(device)).toEqual(['10:57']);
  });

  it('retries a failed cancel call on the next wake', async () => {
    const { device, services, session } = await launchWithSession();
    jest.spyOn(device.notifications, 'cancel').mockRejectedValueOnce(new Error('cancel failed'));
    await services.sessions.endSession(session.id);

    await openAppAt(device, '10:10');

    expect(listPendingTimes(device)).toEqual([]);
  });
});
