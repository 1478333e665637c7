import { data as isoCurrencies } from 'currency-codes';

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
