import type { ReactNode } from 'react';

export function NearbyTipsCard(): ReactNode {
  return null;
}
