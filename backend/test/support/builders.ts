import { randomUUID } from 'node:crypto';

import { encodeGeohash6, type NewTipRequest, type Tip } from '@fivetill/contract';

export function buildNewTip(overrides = {}): NewTipRequest {
  return {
    geohash6: 'u09tun',
    lat: 48.858,
    lng: 2.294,
    category: 'free_hours',
    text: 'Free after 19:00 on weekdays.',
    ...overrides,
  };
}

export function buildTip(overrides: Partial<Tip> = {}): Tip {
  const tip = {
    ...buildNewTip(),
    id: randomUUID(),
    createdAt: '2025-03-02T18:00:00Z',
    reports: 0,
    authorHash: 'a'.repeat(64),
    ...overrides,
  };
  return { ...tip, geohash6: encodeGeohash6(tip) };
}
