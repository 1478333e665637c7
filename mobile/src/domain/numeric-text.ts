const ARABIC_SCRIPT_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Trims `text` and converts full-width and Arabic-script digits, separators and minus signs. */
export function normalizeNumericText(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Both digit blocks start at a multiple of 16.
      .replace(ARABIC_SCRIPT_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066B/g, '.')
      .replace(/\u066C/g, ',')
      .replace(/[\u2212\u2013]/g, '-')
      .trim()
  );
}
