import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const AGE_UNITS = [
  { name: 'year', dayCount: 365 },
  { name: 'month', dayCount: 30 },
  { name: 'week', dayCount: 7 },
];

/** Counts in days or longer units, because the server truncates `createdAt` to the hour. */
export function describeTipAge(createdAt: string, now: number): string {
  const ageInDays = differenceInCalendarDays(now, Date.parse(createdAt));
  if (ageInDays <= 0) return 'today';
  if (ageInDays === 1) return 'yesterday';

  const unit = AGE_UNITS.find(({ dayCount }) => ageInDays >= dayCount);
  if (!unit) return `${ageInDays} days ago`;
  const unitCount = Math.floor(ageInDays / unit.dayCount);
  return unitCount === 1 ? `last ${unit.name}` : `${unitCount} ${unit.name}s ago`;
}
