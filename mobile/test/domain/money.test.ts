import fc from 'fast-check';

import { formatPlainAmount, parseAmount } from '@/domain/money';

import { PROPERTY_OPTIONS } from '../support/arbitraries';

it.each([
  ['2', 'USD', 200],
  ['2.', 'USD', 200],
  ['2.5', 'USD', 250],
  ['.5', 'USD', 50],
  ['0', 'USD', 0],
  [' $2.50 ', 'USD', 250],
  ['2.50 usd', 'USD', 250],
  ['1,200.50', 'USD', 120050],
  ['2,50', 'EUR', 250],
  ['2,50 €', 'EUR', 250],
  ['1.200,50', 'EUR', 120050],
  ['1\u00A0200', 'EUR', 120000],
  ['25 kr', 'SEK', 2500],
  ['RM3', 'MYR', 300],
  ['S$1.20', 'SGD', 120],
  ['1,200', 'JPY', 1200],
  ['３００', 'JPY', 300],
  ['300円', 'JPY', 300],
  ['300.00', 'JPY', 300],
  ['20.000', 'VND', 20000],
  ['0.250', 'KWD', 250],
  ['1.250', 'KWD', 1250],
  ['٢٫٥', 'AED', 250],
])('parses %j in %s as %i', (text, currency, expectedAmount) => {
  expect(parseAmount(text, currency)).toEqual({ amount: expectedAmount });
});

it.each([
  ['', 'USD', 'empty'],
  ['two', 'USD', 'not_a_number'],
  ['.', 'USD', 'not_a_number'],
  ['1e3', 'USD', 'not_a_number'],
  ['1.2.3', 'USD', 'not_a_number'],
  ['2 50', 'USD', 'not_a_number'],
  ['50p', 'GBP', 'not_a_number'],
  ['20k', 'VND', 'not_a_number'],
  ['Rs.50', 'INR', 'not_a_number'],
  ['-2', 'USD', 'negative'],
  ['−$2', 'USD', 'negative'],
  ['€2', 'USD', 'other_currency'],
  ['2.555', 'USD', 'ambiguous_separator'],
  ['0.555', 'USD', 'too_many_decimals'],
  ['2.5', 'JPY', 'too_many_decimals'],
  ['10000000', 'USD', 'too_large'],
])('rejects %j in %s as %s', (text, currency, expectedError) => {
  expect(parseAmount(text, currency)).toEqual({ error: expectedError });
});

it('parses every formatted amount back to itself', () => {
  fc.assert(
    fc.property(fc.nat(9_999_999), fc.constantFrom('USD', 'JPY', 'KWD'), (amount, currency) => {
      expect(parseAmount(formatPlainAmount(amount, currency), currency)).toEqual({ amount });
    }),
    PROPERTY_OPTIONS,
  );
});
