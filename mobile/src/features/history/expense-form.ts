import { MAX_NOTE_LENGTH, type EndedSession } from '@/domain/session';
import {
  formatAmountField,
  parseOptionalAmountField,
  parseOptionalTextField,
} from '@/lib/field-parsers';
import type { ReadField } from '@/lib/form-parser';
import type { Expense } from '@/services/history-service';

/** The fields that Summary and the correction page share. */
export type ExpenseValues = { currency: string; paidAmount: string; note: string };

export function formatExpense({
  currency,
  paidAmount,
  note,
}: Expense & Pick<EndedSession, 'currency'>): ExpenseValues {
  return { currency, paidAmount: formatAmountField(paidAmount, currency), note: note ?? '' };
}

export function parseExpense(values: ExpenseValues, readField: ReadField): Expense {
  return {
    paidAmount: readField(
      'paidAmount',
      parseOptionalAmountField(values.paidAmount, values.currency),
    ),
    note: readField('note', parseOptionalTextField(values.note, MAX_NOTE_LENGTH)),
  };
}
