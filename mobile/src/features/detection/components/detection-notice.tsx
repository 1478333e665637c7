import type { ReactNode } from 'react';

export function DetectionNotice(): ReactNode {
  return null;
}
