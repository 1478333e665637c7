import { getCurrencySymbol, getDecimalCount } from './currency';
import { normalizeNumericText } from './numeric-text';

export type AmountError =
  | 'empty'
  | 'not_a_number'
  | 'negative'
  | 'other_currency'
  | 'ambiguous_separator'
  | 'too_many_decimals'
  | 'too_large';

export type ParsedAmount = { amount: number } | { error: AmountError };

export const MAX_MAJOR_UNITS = 9_999_999;

/** Currency marks in everyday use that the English locale data lacks. */
const LOCAL_CURRENCY_MARKS: Record<string, string> = {
  CAD: 'C$',
  CHF: 'Fr',
  CNY: '元',
  INR: 'Rs',
  JPY: '円',
  KRW: '원',
  SGD: 'S$',
  THB: 'บาท',
  TWD: '元',
  USD: 'US$',
  VND: 'đ',
};

const MARKED_NUMBER = /^([^\d.,]*)([\d.,'’ ]+)([^\d.,]*)$/;
const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
/** Thousands groups with one separator, then optional decimals after a different separator. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Parses a typed or pasted price into the currency's minor units. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') return { error: 'empty' };
  if (!/\d/.test(normalizedText)) return { error: 'not_a_number' };
  if (/^\D*-/.test(normalizedText)) return { error: 'negative' };

  const [, prefix = '', numberText, suffix = ''] = MARKED_NUMBER.exec(normalizedText) ?? [];
  if (numberText === undefined) return { error: 'not_a_number' };
  // The period in "Rs.50" may end the abbreviation or start the decimals.
  if (/[a-z][.,]/i.test(normalizedText)) return { error: 'not_a_number' };

  const unknownMark = [prefix.trim(), suffix.trim()].find(
    (mark) => mark !== '' && !isCurrencyMark(mark, currency),
  );
  if (unknownMark)
    return { error: /\p{Sc}/u.test(unknownMark) ? 'other_currency' : 'not_a_number' };

  return parseNumber(numberText.trim(), getDecimalCount(currency));
}

/** Formats `amount` without a symbol or grouping, such as "1200.50". `parseAmount` reverses it. */
export function formatPlainAmount(amount: number, currency: string): string {
  return convertToMajorUnits(amount, currency).toFixed(getDecimalCount(currency));
}

export function convertToMajorUnits(amount: number, currency: string): number {
  return amount / 10 ** getDecimalCount(currency);
}

function isCurrencyMark(mark: string, currency: string): boolean {
  const knownMarks = [
    currency,
    getCurrencySymbol(currency, 'en'),
    getCurrencySymbol(currency, 'en', 'narrowSymbol'),
    LOCAL_CURRENCY_MARKS[currency],
  ];
  return knownMarks.some((knownMark) => knownMark?.toLowerCase() === mark.toLowerCase());
}

function parseNumber(text: string, decimalCount: number): ParsedAmount {
  const plainMatch = PLAIN_NUMBER.exec(text);
  const groupedMatch = GROUPED_NUMBER.exec(text);

  // "1,200" matches both patterns. It is grouped with 0 decimals and a fraction with 3.
  if (plainMatch && groupedMatch && decimalCount === 2) return { error: 'ambiguous_separator' };
  if (groupedMatch && (!plainMatch || decimalCount === 0)) {
    const [, groupedDigits = '', , fractionDigits = ''] = groupedMatch;
    return convertDigits(groupedDigits.replace(/\D/g, ''), fractionDigits, decimalCount);
  }
  if (!plainMatch) return { error: 'not_a_number' };
  const [, integerDigits = '', fractionDigits = ''] = plainMatch;
  return convertDigits(integerDigits, fractionDigits, decimalCount);
}

function convertDigits(
  integerDigits: string,
  fractionDigits: string,
  decimalCount: number,
): ParsedAmount {
  if (Number(integerDigits) > MAX_MAJOR_UNITS) return { error: 'too_large' };
  if (/[1-9]/.test(fractionDigits.slice(decimalCount))) return { error: 'too_many_decimals' };
  const minorDigits = fractionDigits.slice(0, decimalCount).padEnd(decimalCount, '0');
  return { amount: Number(integerDigits + minorDigits) };
}
