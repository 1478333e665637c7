import { validateTipText } from '../src';

it.each([
  ['10 letters', 'a'.repeat(10)],
  ['280 surrogate pairs', '🚗'.repeat(280)],
  ['280 letters between spaces', ` ${'a'.repeat(280)} `],
  ['two lines', 'Level 2\nis free'],
])('accepts %s', (_description, text) => {
  expect(validateTipText(text)).toBeNull();
});

it.each([
  ['an empty string', 'blank', ''],
  ['whitespace', 'blank', ' \t\n\u00A0'.repeat(5)],
  ['zero-width spaces', 'blank', '\u200B'.repeat(12)],
  ['NUL', 'invalid_character', 'Free after\u0000 19:00'],
  ['a lone high surrogate', 'invalid_character', 'Free after 19:00 \uD83D'],
  ['a lone low surrogate', 'invalid_character', '\uDE97 Free after 19:00'],
  ['9 surrogate pairs', 'too_short', '🚗'.repeat(9)],
  ['9 letters between spaces', 'too_short', ` ${'a'.repeat(9)} `],
  ['281 letters', 'too_long', 'a'.repeat(281)],
])('rejects %s as %s', (_description, expectedError, text) => {
  expect(validateTipText(text)).toBe(expectedError);
});
