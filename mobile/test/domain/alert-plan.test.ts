import { listAlerts } from '../support/alerts';
import { buildHourlyTariff, buildSession } from '../support/builders';
import { parseTime } from '../support/time';

const FREE_TARIFF = buildHourlyTariff({ hourlyRate: 0 });

describe('pre-charge alerts', () => {
  it.each([
    ['precede each boundary by leadMin', {}, '10:54', ['10:55', '11:55']],
    ['follow boundaries delayed by grace', { graceMin: 15 }, '10:00', ['11:10', '12:10']],
    ['skip boundaries within the minimum stay', { minStayMin: 120 }, '10:00', ['12:55', '13:55']],
    ['wait for the end of the minimum stay', { minStayMin: 58 }, '10:00', ['10:58', '11:55']],
    ['include a due alert whose charge is ahead', {}, '10:57', ['10:55', '11:55']],
    ['come earlier by walkDurationMin', { walkDurationMin: 10 }, '10:00', ['10:45', '11:45']],
  ])('%s', (_title, overrides, time, expectedTimes) => {
    const alerts = listAlerts(buildSession(overrides), time);

    expect(alerts.slice(0, 2)).toEqual(expectedTimes.map((expected) => `${expected} pre_charge`));
  });

  it.each([
    ['are unchanged outside the paid window', '12:50', '13:10 pre_charge'],
    ['wait for the end of the paid window', '12:56', '13:11 pre_charge'],
    ['skip a boundary deferred by the paid window', '13:10', '14:10 pre_charge'],
  ])('%s', (_title, paidTime, expectedAlert) => {
    const session = buildSession({ graceMin: 15, paidAt: parseTime(paidTime) });

    expect(listAlerts(session, paidTime)[0]).toBe(expectedAlert);
  });

  it('cover all 24 hours', () => {
    expect(listAlerts(buildSession(), '10:54')).toHaveLength(23);
  });

  it('stop at dailyMax', () => {
    const session = buildSession({
      tariff: buildHourlyTariff({ hourlyRate: 300, dailyMax: 1000 }),
    });

    expect(listAlerts(session, '10:00')).toEqual([
      '10:55 pre_charge',
      '11:55 pre_charge',
      '12:55 pre_charge',
    ]);
  });

  it('are absent for a free tariff', () => {
    expect(listAlerts(buildSession({ tariff: FREE_TARIFF }), '10:00')).toEqual([]);
  });

  it('skip boundaries that a prepaid ticket covers', () => {
    const alerts = listAlerts(buildSession({ paidUntilAt: parseTime('12:30') }), '10:00');

    expect(alerts.slice(0, 2)).toEqual(['12:25 time_limit', '12:55 pre_charge']);
  });

  it('are absent while muted', () => {
    expect(listAlerts(buildSession({ isMuted: true }), '10:00')).toEqual([]);
  });
});

describe('a planned leave time', () => {
  it.each([
    ['12:10', '10:30', '11:55'],
    ['12:00', '10:30', '11:55'],
    ['12:50', '10:30', '11:55'],
    ['10:40', '10:05', '10:35'],
  ])('of %s saved at %s gives one alert at %s', (plannedTime, time, expectedTime) => {
    const session = buildSession({ plannedLeaveAt: parseTime(plannedTime) });

    expect(listAlerts(session, time)).toEqual([`${expectedTime} plan_leave`]);
  });

  describe('in the same minute as a boundary', () => {
    const session = buildSession({
      arrivalAt: parseTime('10:00:30'),
      plannedLeaveAt: parseTime('12:00'),
    });

    it('alerts before that boundary', () => {
      expect(listAlerts(session, '10:30')).toEqual(['11:55 plan_leave']);
    });

    it('adds no overstay alert for that boundary', () => {
      expect(listAlerts(session, '11:56').slice(0, 2)).toEqual([
        '11:55 plan_leave',
        '12:55 pre_charge',
      ]);
    });
  });

  it('ignores a boundary that a prepaid ticket covers', () => {
    const session = buildSession({
      plannedLeaveAt: parseTime('12:10'),
      paidUntilAt: parseTime('13:00'),
    });

    expect(listAlerts(session, '10:05')[0]).toBe('12:05 plan_leave');
  });

  it('ignores a boundary that adds nothing', () => {
    const tariff = buildHourlyTariff({ hourlyRate: 300, dailyMax: 1200 });
    const session = buildSession({ tariff, plannedLeaveAt: parseTime('17:30') });

    expect(listAlerts(session, '10:05')).toEqual(['17:25 plan_leave']);
  });

  it.each([
    ['12:10', '12:02', '12:05'],
    ['12:57', '12:10', '12:52'],
  ])('of %s saved past its boundary at %s alerts at %s', (plannedTime, time, expectedTime) => {
    const session = buildSession({ plannedLeaveAt: parseTime(plannedTime) });

    const alerts = listAlerts(session, time);

    expect(alerts.slice(0, 2)).toEqual([`${expectedTime} plan_leave`, '12:55 pre_charge']);
  });

  it('restores pre-charge alerts after an overstay', () => {
    const session = buildSession({ plannedLeaveAt: parseTime('12:10') });

    const alerts = listAlerts(session, '12:30');

    expect(alerts.slice(0, 2)).toEqual(['12:55 pre_charge', '13:55 pre_charge']);
  });
});

describe('a time limit', () => {
  it('alerts before paidUntilAt at a free spot', () => {
    const session = buildSession({ tariff: FREE_TARIFF, paidUntilAt: parseTime('11:30') });

    expect(listAlerts(session, '10:00')).toEqual(['11:25 time_limit']);
  });

  it('is not postponed by the minimum stay', () => {
    const session = buildSession({ tariff: FREE_TARIFF, maxStayMin: 120, minStayMin: 240 });

    expect(listAlerts(session, '10:00')).toEqual(['11:55 time_limit']);
  });

  it('uses the earlier of maxStayMin and paidUntilAt', () => {
    const paidUntilAt = parseTime('13:00');
    const session = buildSession({ tariff: FREE_TARIFF, maxStayMin: 90, paidUntilAt });

    expect(listAlerts(session, '10:00')).toEqual(['11:25 time_limit']);
  });

  it('still alerts while fee alerts are muted', () => {
    const session = buildSession({ isMuted: true, maxStayMin: 120 });

    expect(listAlerts(session, '10:00')).toEqual(['11:55 time_limit']);
  });
});
