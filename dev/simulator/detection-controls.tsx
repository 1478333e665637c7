import type { ReactNode } from 'react';

import type { Runtime } from '../runtime';

export function DetectionControls(_props: { runtime: Runtime }): ReactNode {
  return null;
}
