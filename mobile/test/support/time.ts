import { format } from 'date-fns/format';

/** Parses "10:00" on Wednesday 2027-01-06, or a full local date and time, to epoch milliseconds. */
export function parseTime(text: string) {
  return new Date(text.includes('T') ? text : `2027-01-06T${text}`).getTime();
}

export function formatTime(at: number) {
  return format(at, 'HH:mm');
}
