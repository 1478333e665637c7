export const TIP_CATEGORIES = [
  'free_hours',
  'cheaper_rate',
  'validation',
  'entrance',
  'other',
] as const;

export type TipCategory = (typeof TIP_CATEGORIES)[number];

/** The phone shows the tips within this distance of its position. */
export const NEARBY_TIP_RADIUS_M = 1000;

/** `GET /tips` returns at most this many tips. */
export const MAX_NEARBY_TIP_COUNT = 500;

/** A tip with at least this many reports is no longer returned. */
export const HIDDEN_TIP_REPORT_COUNT = 3;

export type Tip = {
  id: string;
  geohash6: string;
  /** Rounded to 3 decimals. */
  lat: number;
  /** Rounded to 3 decimals. */
  lng: number;
  category: TipCategory;
  text: string;
  /** ISO 8601 in UTC, truncated to the hour: `2025-03-02T18:00:00Z`. */
  createdAt: string;
  reports: number;
  /** Hexadecimal SHA-256 of the author's token followed by `id`, with no separator. */
  authorHash: string;
};

/** The body of `POST /tips`. */
export type NewTipRequest = Pick<Tip, 'geohash6' | 'lat' | 'lng' | 'category' | 'text'> & {
  /** A lowercase UUID. A retry with the same `id` and token is stored once. */
  id?: string;
};
