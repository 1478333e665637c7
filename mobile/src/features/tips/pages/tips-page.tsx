import type { ReactNode } from 'react';

export function TipsPage(): ReactNode {
  return null;
}
