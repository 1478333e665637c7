import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { startOfMonth } from 'date-fns/startOfMonth';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A wall-clock time in the phone's zone, as 24-hour `HH:mm`. Values sort as strings. */
export type TimeOfDay = string;

/** The half-open interval [startAt, endAt). */
export type TimeRange = { startAt: number; endAt: number };

export function getTimeOfDay(at: number): TimeOfDay {
  return format(at, 'HH:mm');
}

/** Returns `time` on the calendar day that is `dayOffset` days after the day of `at`. */
export function setTimeOfDay(at: number, time: TimeOfDay, dayOffset = 0): number {
  const [hours, minutes] = time.split(':').map(Number);
  return set(addDays(at, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
}

/** Lists `time` from yesterday to tomorrow, twice on a day whose clock change repeats it. */
function listOccurrences(time: TimeOfDay, now: number): number[] {
  return [-1, 0, 1].flatMap((dayOffset) => {
    const firstAt = setTimeOfDay(now, time, dayOffset);
    const isRepeated = getTimeOfDay(firstAt + HOUR_MS) === time;
    return isRepeated ? [firstAt, firstAt + HOUR_MS] : [firstAt];
  });
}

/** Returns the most recent occurrence of `time` at or before `now`. */
export function findLatestOccurrence(time: TimeOfDay, now: number): number {
  return Math.max(...listOccurrences(time, now).filter((at) => at <= now));
}

/** Returns the first occurrence of `time` after `now`. */
export function findNextOccurrence(time: TimeOfDay, now: number): number {
  return Math.min(...listOccurrences(time, now).filter((at) => at > now));
}

/** Returns the whole minutes from `startAt` to `endAt`, rounded down. */
export function countMinutes(startAt: number, endAt: number): number {
  return Math.floor((endAt - startAt) / MINUTE_MS);
}

/** Rounds `at` down to a whole number of minutes after `originAt`. */
export function floorToMinute(at: number, originAt = 0): number {
  return originAt + countMinutes(originAt, at) * MINUTE_MS;
}

/** Lists `monthCount` calendar months, oldest first, ending with the month of `now`. */
export function listRecentMonths(monthCount: number, now: number): TimeRange[] {
  return Array.from({ length: monthCount }, (_, index) => {
    const monthStart = addMonths(startOfMonth(now), index + 1 - monthCount);
    return { startAt: monthStart.getTime(), endAt: addMonths(monthStart, 1).getTime() };
  });
}
