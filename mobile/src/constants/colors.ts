const DARK_COLORS = {
  background: '#010102',
  card: '#0F1011',
  field: '#141516',
  track: '#1E2023',
  border: '#23252A',
  fieldBorder: '#666A73',
  textPrimary: '#F7F8F8',
  textSecondary: '#D0D6E0',
  textTertiary: '#8A8F98',
  accentFill: '#5E6AD2',
  textOnAccent: '#FFFFFF',
  accentText: '#828FFF',
  accentTint: '#1C1E2D',
  accentOverlay: '#828FFF33',
  success: '#34D399',
  successTint: '#10261F',
  successBorder: '#1C5A45',
  warning: '#FB923C',
  warningFill: '#FB923C',
  warningTint: '#2A1D13',
  warningBorder: '#5C3A1D',
  danger: '#F87171',
  dangerTint: '#2B1819',
  dangerBorder: '#5E2C2D',
  scrim: '#000000',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS: Colors = {
  background: '#EEF1F6',
  card: '#FFFFFF',
  field: '#F5F7FA',
  track: '#E4E8F0',
  border: '#DDE2EB',
  fieldBorder: '#74829A',
  textPrimary: '#101318',
  textSecondary: '#374151',
  textTertiary: '#5B6472',
  accentFill: '#5E6AD2',
  textOnAccent: '#FFFFFF',
  accentText: '#4550B2',
  accentTint: '#E4E6F6',
  accentOverlay: '#5E6AD22E',
  success: '#03694A',
  successTint: '#D9EAE4',
  successBorder: '#9CCBBA',
  warning: '#92400E',
  warningFill: '#D97706',
  warningTint: '#FFF4E5',
  warningBorder: '#F2C893',
  danger: '#B01A1A',
  dangerTint: '#FDECEC',
  dangerBorder: '#EFB4B4',
  scrim: '#101318',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, Record<'text' | 'fill' | 'tint' | 'border', ColorName>> = {
  neutral: { text: 'textTertiary', fill: 'fieldBorder', tint: 'track', border: 'border' },
  accent: { text: 'accentText', fill: 'accentFill', tint: 'accentTint', border: 'border' },
  success: { text: 'success', fill: 'success', tint: 'successTint', border: 'successBorder' },
  warning: { text: 'warning', fill: 'warningFill', tint: 'warningTint', border: 'warningBorder' },
  danger: { text: 'danger', fill: 'danger', tint: 'dangerTint', border: 'dangerBorder' },
};
