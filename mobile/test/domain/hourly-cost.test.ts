import { calculateCost, countBilledUnits } from '@/domain/charge-schedule';

import { buildHourlyTariff, buildSession } from '../support/builders';
import { parseTime } from '../support/time';

describe('calculateCost', () => {
  it.each([
    ['10:00', 200],
    ['10:30', 200],
    ['11:00:00.000', 200],
    ['11:00:00.001', 400],
  ])('bills each started hour: at %s the cost is %i', (time, expectedCost) => {
    expect(calculateCost(buildSession(), parseTime(time))).toBe(expectedCost);
  });

  it.each([
    ['10:05', 200],
    ['11:10', 200],
    ['11:16', 400],
  ])('delays each boundary by graceMin: at %s the cost is %i', (time, expectedCost) => {
    expect(calculateCost(buildSession({ graceMin: 15 }), parseTime(time))).toBe(expectedCost);
  });

  it.each([
    ['10:59', 0],
    ['11:01', 300],
  ])('treats firstHourRate 0 as free: at %s the cost is %i', (time, expectedCost) => {
    const tariff = buildHourlyTariff({ hourlyRate: 300, firstHourRate: 0 });

    expect(calculateCost(buildSession({ tariff }), parseTime(time))).toBe(expectedCost);
  });

  it.each([
    ['10:10', 500],
    ['12:01', 900],
  ])('applies firstHourRate once: at %s the cost is %i', (time, expectedCost) => {
    const tariff = buildHourlyTariff({ firstHourRate: 500 });

    expect(calculateCost(buildSession({ tariff }), parseTime(time))).toBe(expectedCost);
  });

  it.each([
    ['12:30', 900],
    ['13:01', 1000],
    ['20:00', 1000],
  ])('caps the cost at dailyMax: at %s the cost is %i', (time, expectedCost) => {
    const tariff = buildHourlyTariff({ hourlyRate: 300, dailyMax: 1000 });

    expect(calculateCost(buildSession({ tariff }), parseTime(time))).toBe(expectedCost);
  });

  it('returns 0 for hourlyRate 0', () => {
    const tariff = buildHourlyTariff({ hourlyRate: 0 });

    expect(calculateCost(buildSession({ tariff }), parseTime('15:00'))).toBe(0);
  });

  it.each([
    ['12:51', 600],
    ['13:10', 600],
    ['13:16', 800],
  ])('keeps a boundary outside the paid window: at %s the cost is %i', (time, expectedCost) => {
    const session = buildSession({ graceMin: 15, paidAt: parseTime('12:50') });

    expect(calculateCost(session, parseTime(time))).toBe(expectedCost);
  });

  it.each([
    ['13:10', 600],
    ['13:20', 600],
    ['13:26', 800],
    ['14:16', 1000],
  ])('defers a boundary inside the paid window: at %s the cost is %i', (time, expectedCost) => {
    const session = buildSession({ graceMin: 15, paidAt: parseTime('13:10') });

    expect(calculateCost(session, parseTime(time))).toBe(expectedCost);
  });

  it('keeps the first hour owed when paidAt equals arrivalAt', () => {
    const session = buildSession({ graceMin: 15, paidAt: parseTime('10:00') });

    expect(calculateCost(session, parseTime('10:01'))).toBe(200);
  });

  it('adds no hour when the clock moves forward', () => {
    const session = buildSession({ arrivalAt: parseTime('2027-03-14T01:30') });

    expect(calculateCost(session, parseTime('2027-03-14T03:20'))).toBe(200);
  });
});

describe('countBilledUnits', () => {
  it('counts hours past dailyMax', () => {
    const session = buildSession({ tariff: buildHourlyTariff({ dailyMax: 300 }) });

    expect(countBilledUnits(session, parseTime('14:30'))).toBe(5);
  });

  it('counts both hours when a deferred charge lands on the next boundary', () => {
    const session = buildSession({ graceMin: 60, paidAt: parseTime('12:00') });

    expect(countBilledUnits(session, parseTime('13:01'))).toBe(3);
  });
});
