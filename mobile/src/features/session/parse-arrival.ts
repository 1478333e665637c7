import { validateArrival, type ArrivalError } from '@/domain/session';
import type { ParsedField } from '@/lib/form-parser';

const ARRIVAL_MESSAGES: Record<ArrivalError, string> = {
  in_future: 'Your arrival can’t be in the future.',
  too_old: 'Your arrival must be in the last 24 hours.',
};

export function parseArrival(arrivalAt: number, now: number): ParsedField<number> {
  const error = validateArrival(arrivalAt, now);
  return error ? { error: ARRIVAL_MESSAGES[error] } : { value: arrivalAt };
}
