import { hashAuthor } from '@fivetill/backend/src/lib/hash';
import { formatStartOfHour } from '@fivetill/backend/src/lib/time';
import { encodeGeohash6, type Tip } from '@fivetill/contract';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

type SampleTip = Pick<Tip, 'lat' | 'lng' | 'category' | 'text'> & { ageMs: number };

/** Fictional tips, 100 to 900 m from 37.7841, -122.4075 in San Francisco. */
const SAMPLE_TIPS: SampleTip[] = [
  {
    lat: 37.783,
    lng: -122.407,
    category: 'entrance',
    ageMs: 3 * HOUR_MS,
    text: 'Skip the line on Mission St. The Minna St entrance is almost always empty.',
  },
  {
    lat: 37.786,
    lng: -122.408,
    category: 'cheaper_rate',
    ageMs: DAY_MS,
    text: 'Early bird at the O’Farrell garage: in before 9 and it’s $18 for the whole day.',
  },
  {
    lat: 37.784,
    lng: -122.404,
    category: 'validation',
    ageMs: 2 * DAY_MS,
    text: 'The movie theater validates for 3 hours. Get your ticket stamped at guest services before the show.',
  },
  {
    lat: 37.78,
    lng: -122.407,
    category: 'free_hours',
    ageMs: 5 * DAY_MS,
    text: 'Meters on Howard are free after 6 pm and all day Sunday.',
  },
  {
    lat: 37.789,
    lng: -122.407,
    category: 'other',
    ageMs: 9 * DAY_MS,
    text: 'No signal below level 2, so pay at the machine by the elevators before you head down.',
  },
  {
    lat: 37.786,
    lng: -122.401,
    category: 'cheaper_rate',
    ageMs: 16 * DAY_MS,
    text: 'Flat $12 evening rate after 5 pm in the lot behind the museum.',
  },
  {
    lat: 37.781,
    lng: -122.415,
    category: 'entrance',
    ageMs: 40 * DAY_MS,
    text: 'Clearance is only 6′6″ on the main ramp. With a roof box, use the open-air lot next door.',
  },
  {
    lat: 37.779,
    lng: -122.4,
    category: 'free_hours',
    ageMs: 95 * DAY_MS,
    text: 'First 90 minutes are free at the grocery store garage. They do check plates.',
  },
];

export function buildSampleTips(now: number): Tip[] {
  return SAMPLE_TIPS.map(({ ageMs, ...sample }, index) => {
    // Constant ids keep a tip that the app has reported hidden there after a server restart.
    const id = `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`;
    return {
      id,
      geohash6: encodeGeohash6(sample),
      ...sample,
      createdAt: formatStartOfHour(now - ageMs),
      reports: 0,
      authorHash: hashAuthor('sample-author', id),
    };
  });
}
