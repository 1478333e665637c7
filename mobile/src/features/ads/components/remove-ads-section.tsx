import type { ReactNode } from 'react';

export function RemoveAdsSection(): ReactNode {
  return null;
}
