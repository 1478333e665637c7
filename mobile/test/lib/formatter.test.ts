import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { formatCountdown } from '@/lib/format-duration';
import { Formatter } from '@/lib/formatter';

import { parseTime } from '../support/time';

const usFormatter = new Formatter({
  languageTag: 'en-US',
  currency: 'USD',
  uses24HourClock: false,
  usesMetricUnits: false,
});
const germanFormatter = new Formatter({
  languageTag: 'de-DE',
  currency: 'EUR',
  uses24HourClock: true,
  usesMetricUnits: true,
});

it.each([
  [250, 'USD', '$2.50'],
  [300, 'JPY', '¥300'],
  [250, 'KWD', 'KWD\u00A00.250'],
])('formats %i minor units of %s as %s', (amount, currency, expectedText) => {
  expect(usFormatter.formatMoney(amount, currency)).toBe(expectedText);
});

it('formats money with the separators of the locale', () => {
  expect(germanFormatter.formatMoney(120050, 'EUR')).toBe('1.200,50\u00A0€');
});

it('formats times on a 12-hour clock', () => {
  expect(usFormatter.formatTime(parseTime('13:05'))).toBe('1:05\u00A0PM');
});

it('adds the day to a time that is not today', () => {
  const text = germanFormatter.formatRelativeTime(
    parseTime('2027-01-07T07:00'),
    parseTime('22:00'),
  );

  expect(text).toBe('07:00 tomorrow');
});

it('adds the year to a day in another year', () => {
  const text = germanFormatter.formatDay(parseTime('2026-12-24T09:00'), parseTime('10:00'));

  expect(text).toBe('Thursday 24 December 2026');
});

it.each([
  [42, '40 m'],
  [1250, '1,3 km'],
])('formats %i meters in metric units as %s', (distanceM, expectedText) => {
  expect(germanFormatter.formatDistance(distanceM)).toBe(expectedText);
});

it.each([
  [42, '140 ft'],
  [800, '0.5 mi'],
])('formats %i meters in US units as %s', (distanceM, expectedText) => {
  expect(usFormatter.formatDistance(distanceM)).toBe(expectedText);
});

it.each([
  [4 * MINUTE_MS + 8999, '04:08'],
  [HOUR_MS, '60:00'],
  [2 * HOUR_MS + 5000, '2:00:05'],
])('formats a countdown of %i ms as %s', (durationMs, expectedText) => {
  expect(formatCountdown(durationMs)).toBe(expectedText);
});
