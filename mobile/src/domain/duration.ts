import { normalizeNumericText } from './numeric-text';

const MINUTES_ONLY = /^(\d+) ?(?:m|mins?|minutes?)?\.?$/;
const HOURS_ONLY = /^(\d*[.,]?\d+) ?(?:h|hrs?|hours?)\.?$/;
const HOURS_AND_MINUTES = /^(\d+) ?(?::|h|hrs?|hours?) ?([0-5]?\d) ?(?:m|mins?|minutes?)?$/;

/** Parses "90", "90 min", "1.5 h", "1h30" or "1:30" as whole minutes. Returns null otherwise. */
export function parseDurationMin(text: string): number | null {
  const normalizedText = normalizeNumericText(text).toLowerCase().replace(/\s+/g, ' ');

  const minutes = MINUTES_ONLY.exec(normalizedText)?.[1];
  if (minutes) return Number(minutes);

  const hours = HOURS_ONLY.exec(normalizedText)?.[1];
  if (hours) return Math.round(Number(hours.replace(',', '.')) * 60);

  const match = HOURS_AND_MINUTES.exec(normalizedText);
  return match ? Number(match[1]) * 60 + Number(match[2]) : null;
}
