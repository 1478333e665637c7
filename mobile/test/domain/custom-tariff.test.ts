import { calculateCost } from '@/domain/charge-schedule';

import { listAlerts } from '../support/alerts';
import { buildCustomTariff, buildFlatPeriod, buildSession, buildStep } from '../support/builders';
import { parseTime } from '../support/time';

function buildCustomSession(arrivalTime, steps, overrides = {}) {
  const tariff = buildCustomTariff(steps, overrides);
  return buildSession({ arrivalAt: parseTime(arrivalTime), tariff });
}

const EVENING_FEE = { periods: [buildFlatPeriod('18:00', '07:00', 600)] };
const FREE_WEEKEND = { periods: [{ ...buildFlatPeriod('00:00', '00:00', 0), weekdays: [6, 7] }] };

const SESSIONS = {
  halfHourly: buildCustomSession('10:00', [buildStep(0, null, 200), buildStep(60, 30, 100)], {
    dailyMax: 2400,
  }),
  rising: buildCustomSession('10:00', [
    buildStep(0, null, 0),
    buildStep(60, null, 2000),
    buildStep(120, 60, 1000),
    buildStep(240, null, 6000),
    buildStep(300, null, 4000),
  ]),
  freeExit: buildCustomSession('10:00', [buildStep(0, null, 2000), buildStep(120, 60, 1000)], {
    freeExitMin: 15,
  }),
  twoFreeHours: buildCustomSession('10:00', [buildStep(0, null, 0), buildStep(120, 60, 300)]),
  quarterHourly: buildCustomSession('10:00', [buildStep(0, 15, 100)]),
  perMinute: buildCustomSession('10:00', [buildStep(0, null, 200), buildStep(60, 1, 5)]),
  eveningFee: buildCustomSession(
    '16:30',
    [buildStep(0, null, 400), buildStep(60, 30, 200)],
    EVENING_FEE,
  ),
  perMinuteThenEveningFee: buildCustomSession('17:00', [buildStep(0, 1, 5)], EVENING_FEE),
  freeNight: buildCustomSession('17:30', [buildStep(0, 60, 200)], {
    periods: [buildFlatPeriod('19:00', '08:00', 0)],
  }),
  freeWeekend: buildCustomSession('2027-01-10T20:00', [buildStep(0, 60, 200)], FREE_WEEKEND),
  overlappingPeriods: buildCustomSession('19:00', [buildStep(0, 60, 200)], {
    periods: [buildFlatPeriod('18:00', '22:00', 300), buildFlatPeriod('17:00', '23:00', 900)],
  }),
};

it.each([
  ['halfHourly', '10:30', 200],
  ['halfHourly', '11:30', 300],
  ['halfHourly', '22:30', 2400],
  ['rising', '11:00', 0],
  ['rising', '14:00', 4000],
  ['rising', '15:00', 10000],
  ['freeExit', '10:10', 0],
  ['freeExit', '12:00', 2000],
  ['twoFreeHours', '11:50', 0],
  ['twoFreeHours', '12:01', 300],
  ['quarterHourly', '10:16', 200],
  ['perMinute', '11:10', 250],
  ['eveningFee', '17:59', 600],
  ['eveningFee', '18:01', 1200],
  ['eveningFee', '23:30', 1200],
  ['perMinuteThenEveningFee', '18:30', 900],
  ['freeNight', '23:00', 400],
  ['freeNight', '2027-01-07T08:01', 600],
  ['freeWeekend', '2027-01-10T23:59', 0],
  ['freeWeekend', '2027-01-11T00:01', 200],
  ['overlappingPeriods', '21:00', 300],
])('the %s tariff at %s costs %i', (name, time, expectedCost) => {
  expect(calculateCost(SESSIONS[name], parseTime(time))).toBe(expectedCost);
});

it.each([
  ['halfHourly', ['10:55', '11:25']],
  ['freeExit', ['10:10', '11:55']],
  ['twoFreeHours', ['11:55', '12:55']],
  ['quarterHourly', ['10:10', '10:40']],
  ['perMinute', ['10:55']],
  ['eveningFee', ['17:25', '17:55', '06:55']],
  ['perMinuteThenEveningFee', ['17:55', '06:55']],
  ['freeNight', ['18:25', '07:55']],
])('the %s tariff first alerts at %j', (name, expectedTimes) => {
  const alerts = listAlerts(SESSIONS[name], '10:00').slice(0, expectedTimes.length);

  expect(alerts).toEqual(expectedTimes.map((time) => `${time} pre_charge`));
});

it.each([
  ['quarterHourly', 48],
  ['perMinute', 1],
  ['perMinuteThenEveningFee', 2],
])('the %s tariff has %i alerts in 24 hours', (name, expectedCount) => {
  expect(listAlerts(SESSIONS[name], '10:00')).toHaveLength(expectedCount);
});

it('times the planned-leave alert without regard to per-minute repeats', () => {
  const session = { ...SESSIONS.perMinute, plannedLeaveAt: parseTime('11:10') };

  expect(listAlerts(session, '10:00')).toEqual(['10:55 plan_leave']);
});

it('times the planned-leave alert without regard to a boundary an hour earlier', () => {
  const session = { ...SESSIONS.eveningFee, plannedLeaveAt: parseTime('19:00') };

  expect(listAlerts(session, '16:30')).toEqual(['18:55 plan_leave']);
});
