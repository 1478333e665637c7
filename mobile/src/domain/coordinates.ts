import type { Coordinates } from '@fivetill/contract';

import { normalizeNumericText } from './numeric-text';

export type Axis = keyof Coordinates;
export type ParsedDegrees =
  { degrees: number } | { error: 'empty' | 'not_a_number' | 'out_of_range' };

export const MAX_DEGREES: Record<Axis, number> = { lat: 90, lng: 180 };

/** The length of one degree of latitude on the sphere that `calculateDistanceM` uses. */
const DEGREE_M = 111_319;
const HEMISPHERE_SIGNS: Record<Axis, Record<string, number>> = {
  lat: { '': 1, N: 1, S: -1 },
  lng: { '': 1, E: 1, W: -1 },
};

const DECIMAL_DEGREES = /^([+-]?)(\d+(?:\.\d*)?|\.\d+)°?([NSEW]?)$/;
const DEGREES_MINUTES_SECONDS =
  /^(\d+)°(\d+(?:\.\d+)?)['′’](?:(\d+(?:\.\d+)?)(?:["”]|′′))?([NSEW])$/;
/** Tried in order, so that the commas in "48,858 2,294" are read as decimal commas. */
const PAIR_SEPARATORS = [/;/, /,\s+/, /(?<=[NS])[\s,]+/i, /\s+/, /(?<=\.\d+),/];

/** Parses one coordinate: "48.858", "48,858", "122.4° W" or degrees, minutes and seconds. */
export function parseDegrees(text: string, axis: Axis): ParsedDegrees {
  const normalizedText = normalizeNumericText(text).toUpperCase();
  if (normalizedText === '') return { error: 'empty' };
  if (/\d\s+\d/.test(normalizedText)) return { error: 'not_a_number' };

  const degrees = readDegrees(normalizedText.replace(/\s/g, '').replace(',', '.'), axis);
  if (Number.isNaN(degrees)) return { error: 'not_a_number' };
  return Math.abs(degrees) <= MAX_DEGREES[axis] ? { degrees } : { error: 'out_of_range' };
}

/** Parses a pasted pair such as "48.858, 2.294". Returns null for any other text. */
export function parseCoordinatePair(text: string): Coordinates | null {
  const pairText = normalizeNumericText(text).replace(/^[([]|[)\]]$/g, '');
  for (const separator of PAIR_SEPARATORS) {
    const [latText = '', lngText = '', ...extraParts] = pairText.split(separator);
    const lat = parseDegrees(latText, 'lat');
    const lng = parseDegrees(lngText, 'lng');
    if (extraParts.length === 0 && 'degrees' in lat && 'degrees' in lng) {
      return { lat: lat.degrees, lng: lng.degrees };
    }
  }
  return null;
}

/** Formats with up to 6 decimals, about 10 cm. */
export function formatDegrees(degrees: number): string {
  return String(Number(degrees.toFixed(6)));
}

/** Returns how many degrees `distanceM` spans on each axis at latitude `lat`. */
export function convertMetersToDegrees(
  distanceM: number,
  lat: number,
): { latDelta: number; lngDelta: number } {
  const latDelta = distanceM / DEGREE_M;
  return { latDelta, lngDelta: latDelta / Math.cos((lat * Math.PI) / 180) };
}

/** Returns NaN for malformed text, a letter of the other axis, or both a sign and a letter. */
function readDegrees(text: string, axis: Axis): number {
  const decimalMatch = DECIMAL_DEGREES.exec(text);
  if (decimalMatch) {
    const [, sign = '', digits, hemisphere = ''] = decimalMatch;
    if (sign && hemisphere) return NaN;
    return Number(sign + digits) * (HEMISPHERE_SIGNS[axis][hemisphere] ?? NaN);
  }
  const [, degrees, minutes, seconds = '0', hemisphere = ''] =
    DEGREES_MINUTES_SECONDS.exec(text) ?? [];
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return magnitude * (HEMISPHERE_SIGNS[axis][hemisphere] ?? NaN);
}
