import type { ReactNode } from 'react';

export function PlaceholderAdSlot(): ReactNode {
  return null;
}
