import type { Coordinates } from '@fivetill/contract';

/** A map with one draggable pin. It fills its parent. */
export type PinMapProps = {
  /** Null shows the map without a pin; a tap places one. */
  position: Coordinates | null;
  onPositionChange: (position: Coordinates) => void;
  /** Adds a circle around the pin, with a handle that reports the unclamped dragged radius. */
  circle?: { radiusM: number; onRadiusChange: (radiusM: number) => void };
};
