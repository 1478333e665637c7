import { MINUTE_MS, SECOND_MS } from '@/domain/time';

/** Formats elapsed time as `h:mm`, rounded down. */
export function formatElapsed(durationMs: number): string {
  const totalMin = Math.floor(Math.max(0, durationMs) / MINUTE_MS);
  return `${Math.floor(totalMin / 60)}:${padTwoDigits(totalMin % 60)}`;
}

/** Formats remaining time as `mm:ss`, or `h:mm:ss` above one hour, rounded down. */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / SECOND_MS);
  const seconds = padTwoDigits(totalSeconds % 60);
  if (totalSeconds > 3600) return `${formatElapsed(durationMs)}:${seconds}`;
  return `${padTwoDigits(Math.floor(totalSeconds / 60))}:${seconds}`;
}

/** Formats minutes as "45 min", "2 h" or "1 h 30 min". */
export function formatMinutes(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
