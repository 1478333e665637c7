import type { ReactNode } from 'react';

export function HouseAdSlot(): ReactNode {
  return null;
}
