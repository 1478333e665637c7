import { setTimeOfDay, type TimeOfDay } from '@/domain/time';

/** A day without a clock change in any zone, so that every time of day exists on it. */
const REFERENCE_AT = Date.UTC(2025, 0, 15, 12);

/** The native pickers take a date, of which only the time of day is used. */
export function createPickerDate(time: TimeOfDay): Date {
  return new Date(setTimeOfDay(REFERENCE_AT, time));
}
