import { countCodePoints } from '@fivetill/contract';

import { getDecimalCount } from '@/domain/currency';
import { parseDurationMin } from '@/domain/duration';
import { formatPlainAmount, MAX_MAJOR_UNITS, parseAmount, type AmountError } from '@/domain/money';
import type { Range } from '@/domain/range';

import type { ParsedField } from './form-parser';
import { formatCount, trimToNull } from './format-text';

export function parseAmountField(text: string, currency: string): ParsedField<number> {
  const result = parseAmount(text, currency);
  if ('amount' in result) return { value: result.amount };
  return { error: describeAmountError(result.error, currency) };
}

export function parseOptionalAmountField(
  text: string,
  currency: string,
): ParsedField<number | null> {
  return text.trim() === '' ? { value: null } : parseAmountField(text, currency);
}

export function formatAmountField(amount: number | null, currency: string): string {
  return amount === null ? '' : formatPlainAmount(amount, currency);
}

/** Empty text is 0 minutes. `subject` starts the error message, as in "Grace can be up to…". */
export function parseMinutesField(
  text: string,
  subject: string,
  range: Range,
): ParsedField<number> {
  const durationMin = text.trim() === '' ? 0 : parseDurationMin(text);
  if (durationMin === null) return { error: 'Enter whole minutes, like 15.' };
  if (durationMin < range.min) {
    return { error: `${subject} must be at least ${formatCount(range.min, 'minute')}.` };
  }
  if (durationMin > range.max) return { error: `${subject} can be up to ${range.max} minutes.` };
  return { value: durationMin };
}

export function formatMinutesField(durationMin: number | null): string {
  return durationMin ? String(durationMin) : '';
}

/** Trims the text; blank text is null. */
export function parseOptionalTextField(
  text: string,
  maxLength: number,
): ParsedField<string | null> {
  const length = countCodePoints(text.trim());
  if (length <= maxLength) return { value: trimToNull(text) };
  return { error: `Use up to ${maxLength} characters. This has ${length}.` };
}

export function parseRequiredTextField(
  text: string,
  maxLength: number,
  blankMessage: string,
): ParsedField<string> {
  const field = parseOptionalTextField(text, maxLength);
  if ('error' in field) return field;
  return field.value === null ? { error: blankMessage } : { value: field.value };
}

/** Requires text, and collapses its runs of white space. */
export function parseNameField(text: string, maxLength: number): ParsedField<string> {
  return parseRequiredTextField(text.replace(/\s+/g, ' '), maxLength, 'Enter a name.');
}

function describeAmountError(error: AmountError, currency: string): string {
  const decimalCount = getDecimalCount(currency);
  switch (error) {
    case 'empty':
      return 'Enter the price, or 0 if it’s free.';
    case 'not_a_number':
      return `Enter a number, like ${formatPlainAmount(250, currency)}.`;
    case 'negative':
      return 'A price can’t be negative.';
    case 'other_currency':
      return `That symbol isn’t ${currency}. Enter the price in ${currency}.`;
    case 'ambiguous_separator':
      return `Use up to ${decimalCount} decimals, and no separator for thousands.`;
    case 'too_many_decimals':
      return decimalCount === 0
        ? `${currency} has no decimals.`
        : `Use up to ${decimalCount} decimals.`;
    case 'too_large':
      return `A price can be up to ${MAX_MAJOR_UNITS}.`;
  }
}
