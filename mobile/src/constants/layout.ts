export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADII = { control: 12, card: 16, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 48;

export const MOTION = { pressScale: 0.97, pressDurationMs: 120, fadeDurationMs: 280 } as const;
