import type { ReactNode } from 'react';

export function DetectionSettings(): ReactNode {
  return null;
}
