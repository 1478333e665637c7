import { findAvoidedCharge, resolveCorrectedTimes } from '@/domain/session-correction';

import { buildCustomTariff, buildHourlyTariff, buildStep } from '../support/builders';
import { buildEndedSession } from '../support/history';
import { parseTime } from '../support/time';

describe('resolveCorrectedTimes', () => {
  it('keeps the seconds of unchanged times', () => {
    const times = { arrivalAt: parseTime('10:00:40'), endedAt: parseTime('11:00:20') };

    expect(resolveCorrectedTimes(times, '10:00', '11:00')).toEqual(times);
  });

  it('moves an arrival back across midnight', () => {
    const times = { arrivalAt: parseTime('00:10'), endedAt: parseTime('02:00') };

    expect(resolveCorrectedTimes(times, '23:50', '02:00').arrivalAt).toBe(
      parseTime('2027-01-05T23:50'),
    );
  });

  it('puts an end time before the arrival time on the next day', () => {
    const times = { arrivalAt: parseTime('22:00'), endedAt: parseTime('23:00') };

    expect(resolveCorrectedTimes(times, '22:00', '07:00').endedAt).toBe(
      parseTime('2027-01-07T07:00'),
    );
  });
});

describe('findAvoidedCharge', () => {
  it('returns a charge that was under 15 minutes away', () => {
    expect(findAvoidedCharge(buildEndedSession({ durationMin: 46 }))).toMatchObject({
      amount: 200,
    });
  });

  it.each([
    ['the charge was 15 minutes away', { durationMin: 45 }],
    ['the daily maximum was reached', { tariff: buildHourlyTariff({ dailyMax: 200 }) }],
    ['the driver paid more than the estimate', { paidAmount: 400 }],
    ['a prepaid ticket covered the charge', { paidUntilAt: parseTime('12:00') }],
    ['the end time is a timeout', { endReason: 'auto_timeout' }],
    ['billing is by the minute', { tariff: buildCustomTariff([buildStep(0, 1, 5)]) }],
  ])('returns null when %s', (_condition, overrides) => {
    expect(findAvoidedCharge(buildEndedSession({ durationMin: 57, ...overrides }))).toBeNull();
  });
});
