import { countCodePoints } from './text';

/** In code points, without leading and trailing whitespace. */
export const TIP_TEXT_LENGTH_RANGE = { min: 10, max: 280 } as const;

export type TipTextError = 'blank' | 'invalid_character' | 'too_short' | 'too_long';

/** Only whitespace, control characters, zero-width and directional marks, and Hangul fillers. */
const BLANK_PATTERN =
  /^[\s\u0001-\u001F\u007F-\u009F\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u206F\u3164\uFFA0]*$/;

/** NUL and lone surrogates, which PostgreSQL cannot store. The `u` flag excludes valid pairs. */
const INVALID_CHARACTER_PATTERN = /[\u0000\uD800-\uDFFF]/u;

/** Returns why `text` cannot be posted, or null if it can. The server stores `text.trim()`. */
export function validateTipText(text: string): TipTextError | null {
  if (BLANK_PATTERN.test(text)) return 'blank';
  if (INVALID_CHARACTER_PATTERN.test(text)) return 'invalid_character';

  const length = countCodePoints(text.trim());
  if (length < TIP_TEXT_LENGTH_RANGE.min) return 'too_short';
  if (length > TIP_TEXT_LENGTH_RANGE.max) return 'too_long';
  return null;
}
