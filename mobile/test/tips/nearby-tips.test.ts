import { encodeGeohash6 } from '@fivetill/contract';

import { DAY_MS } from '@/domain/time';
import { selectGeohash6 } from '@/domain/tips/nearby-tips';
import { describeTipAge } from '@/features/tips/describe-tip-age';

import { addServerTip, launchOptedIn } from './support';
import { parseTime } from '../support/time';

// The equator is an edge between cells.
const NORTHERN_CELL = encodeGeohash6({ lat: 0.0001, lng: 0.005 });

it('keeps the cell when the position drifts just across its edge', () => {
  expect(selectGeohash6({ lat: -0.0001, lng: 0.005 }, NORTHERN_CELL)).toBe(NORTHERN_CELL);
});

it('changes the cell once its response no longer covers the position', () => {
  const position = { lat: -0.004, lng: 0.005 };

  expect(selectGeohash6(position, NORTHERN_CELL)).toBe(encodeGeohash6(position));
});

it('skips a tip in an unknown category', async () => {
  const { device, tips } = await launchOptedIn();
  const knownTip = addServerTip(device);
  addServerTip(device, { category: 'charging' as never });

  expect(await tips.fetchTips(knownTip.geohash6)).toEqual([knownTip]);
});

it.each([
  [-1, 'today'],
  [0, 'today'],
  [1, 'yesterday'],
  [6, '6 days ago'],
  [7, 'last week'],
  [22, '3 weeks ago'],
  [40, 'last month'],
  [800, '2 years ago'],
])('describes a tip that is %i days old as "%s"', (ageInDays, expected) => {
  const now = parseTime('10:00');

  expect(describeTipAge(new Date(now - ageInDays * DAY_MS).toISOString(), now)).toBe(expected);
});
