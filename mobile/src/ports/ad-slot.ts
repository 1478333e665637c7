import type { ComponentType } from 'react';

export type AdSlotProps = {
  /** Opens the offer to remove ads. */
  onOpenOffer: () => void;
};

/** Draws one ad. Screens render it through `AdBanner`, which hides it from buyers. */
export type AdSlot = ComponentType<AdSlotProps>;
