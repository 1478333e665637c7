import type { ReactNode } from 'react';

import type { ControlsProps } from './controls';

export function BillingControls(_props: ControlsProps): ReactNode {
  return null;
}
