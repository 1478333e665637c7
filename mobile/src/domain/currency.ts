import { data as isoCurrencies } from 'currency-codes';

export type Currency = { code: string; name: string };

/** ISO 4217 codes for metals, funds, accounting units and testing, which nobody pays parking in. */
const NON_CASH_CODE = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

const DECIMAL_COUNTS = new Map(isoCurrencies.map(({ code, digits }) => [code, digits]));

/**
 * Returns the number of decimals in the currency's minor unit. Stored amounts depend on it, so it
 * comes from ISO 4217 and not from `Intl`, whose data differs between OS versions.
 */
export function getDecimalCount(currency: string): number {
  return DECIMAL_COUNTS.get(currency) ?? 2;
}

export function getCurrencySymbol(
  currency: string,
  languageTag: string,
  currencyDisplay: 'symbol' | 'narrowSymbol' = 'symbol',
): string {
  return new Intl.NumberFormat(languageTag, { style: 'currency', currency, currencyDisplay })
    .format(0)
    .replace(/\p{Nd}(.*\p{Nd})?|\p{Cf}/gu, '')
    .trim();
}

/** Matches `query` against codes, names and countries. An exact code or a pinned one comes first. */
export function searchCurrencies(query: string, pinnedCodes: string[]): Currency[] {
  const searchText = foldText(query.trim());
  const rankedCodes = [searchText, ...pinnedCodes];
  const getRank = ({ code }: Currency): number =>
    rankedCodes.includes(code) ? rankedCodes.indexOf(code) : rankedCodes.length;

  return isoCurrencies
    .filter(({ code }) => !NON_CASH_CODE.test(code))
    .filter(({ code, currency, countries }) =>
      foldText([code, currency, ...countries].join()).includes(searchText),
    )
    .map(({ code, currency }) => ({ code, name: currency }))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Removes differences of case and accents. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toUpperCase();
}
