import type { ReactNode } from 'react';

export function DetectionPrompt(): ReactNode {
  return null;
}
