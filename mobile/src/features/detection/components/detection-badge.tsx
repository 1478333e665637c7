import type { ReactNode } from 'react';

export function DetectionBadge(): ReactNode {
  return null;
}
