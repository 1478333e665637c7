import { findLatestOccurrence, findNextOccurrence, HOUR_MS } from '@/domain/time';

import { parseTime } from '../support/time';

describe('findLatestOccurrence', () => {
  it('returns today for a time that has passed', () => {
    expect(findLatestOccurrence('09:15', parseTime('10:00'))).toBe(parseTime('09:15'));
  });

  it('returns yesterday for a time that is still ahead', () => {
    expect(findLatestOccurrence('23:50', parseTime('00:10'))).toBe(parseTime('2027-01-05T23:50'));
  });

  it('returns the second occurrence of a time that a clock change repeats', () => {
    const firstAt = parseTime('2027-11-07T01:30');

    expect(findLatestOccurrence('01:30', parseTime('2027-11-07T02:10'))).toBe(firstAt + HOUR_MS);
  });
});

describe('findNextOccurrence', () => {
  it('returns today for a time that is still ahead', () => {
    expect(findNextOccurrence('12:10', parseTime('10:00'))).toBe(parseTime('12:10'));
  });

  it('returns tomorrow for a time that has passed', () => {
    expect(findNextOccurrence('07:00', parseTime('22:00'))).toBe(parseTime('2027-01-07T07:00'));
  });
});
