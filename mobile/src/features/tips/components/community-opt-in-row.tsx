import type { ReactNode } from 'react';

export function CommunityOptInRow(): ReactNode {
  return null;
}
