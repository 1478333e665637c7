import { assertIntegerInRange, type Range } from './range';
import type { Tariff } from './tariff';

/** The prices and time rules that a spot stores and a session copies. */
export type ParkingTerms = {
  tariff: Tariff;
  /** ISO 4217 code of every amount in `tariff`. */
  currency: string;
  graceMin: number;
  minStayMin: number;
  walkDurationMin: number;
  maxStayMin: number | null;
};

export const TERM_RANGES = {
  graceMin: { min: 0, max: 60 },
  minStayMin: { min: 0, max: 600 },
  walkDurationMin: { min: 0, max: 30 },
  maxStayMin: { min: 1, max: 1440 },
} satisfies Record<string, Range>;

/** Copies only the terms from a spot or a session. */
export function pickTerms(source: ParkingTerms): ParkingTerms {
  const { tariff, currency, graceMin, minStayMin, walkDurationMin, maxStayMin } = source;
  return { tariff, currency, graceMin, minStayMin, walkDurationMin, maxStayMin };
}

export function assertValidTerms(terms: ParkingTerms): void {
  for (const [name, range] of Object.entries(TERM_RANGES)) {
    const value = terms[name as keyof typeof TERM_RANGES];
    if (value !== null) assertIntegerInRange(name, value, range);
  }
}
