import type { SessionDraft } from '@/domain/session';
import { parseTerms, type TermsValues } from '@/features/rates/terms-form';
import { parseArrival } from '@/features/session/parse-arrival';
import type { ReadField } from '@/lib/form-parser';

export type SessionStartValues = TermsValues & {
  arrivalAt: number;
  plannedLeaveAt: number | null;
  paidUntilAt: number | null;
};

export function parseSessionStart(
  values: SessionStartValues,
  readField: ReadField,
  now: number,
): SessionDraft {
  return {
    terms: parseTerms(values, readField),
    arrivalAt: readField('arrivalAt', parseArrival(values.arrivalAt, now)),
    plannedLeaveAt: values.plannedLeaveAt,
    paidUntilAt: values.paidUntilAt,
  };
}
