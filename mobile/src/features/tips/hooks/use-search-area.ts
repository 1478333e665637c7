import type { Coordinates } from '@fivetill/contract';
import { useState } from 'react';

import { selectGeohash6 } from '@/domain/tips/nearby-tips';
import { usePosition, type PositionState } from '@/hooks/use-position';

type SearchArea = { position: Coordinates; geohash6: string };

/** Keeps the latest fix while a new one is pending or missing, so that the list stays on screen. */
export function useSearchArea(): {
  area: SearchArea | null;
  positionStatus: PositionState['status'];
} {
  const { status, position } = usePosition();
  const [area, setArea] = useState<SearchArea | null>(null);

  if (position && position !== area?.position) {
    setArea({ position, geohash6: selectGeohash6(position, area?.geohash6 ?? null) });
  }
  return { area: status === 'no_permission' ? null : area, positionStatus: status };
}
