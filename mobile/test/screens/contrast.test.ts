import { COLORS, TONE_COLORS } from '@/constants/colors';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_AND_BACKGROUND_PAIRS = [
  ['textOnAccent', 'accentFill'],
  ...Object.values(TONE_COLORS).flatMap(({ text, tint }) =>
    [tint, 'background', 'card', 'field'].map((background) => [text, background]),
  ),
];

it.each(['light', 'dark'])(
  'gives all text in the %s theme a contrast of at least 4.5',
  (scheme) => {
    const colors = COLORS[scheme];

    const weakPairs = TEXT_AND_BACKGROUND_PAIRS.filter(
      ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
    );

    expect(weakPairs).toEqual([]);
  },
);
