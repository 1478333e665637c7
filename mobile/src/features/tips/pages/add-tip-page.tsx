import type { ReactNode } from 'react';

export function AddTipPage(): ReactNode {
  return null;
}
