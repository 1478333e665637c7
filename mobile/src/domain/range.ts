/** An inclusive numeric range. */
export type Range = { min: number; max: number };

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function assertIntegerInRange(name: string, value: number, range: Range): void {
  if (Number.isInteger(value) && isInRange(value, range)) return;
  throw new RangeError(
    `${name} must be an integer from ${range.min} to ${range.max}, received ${value}`,
  );
}
