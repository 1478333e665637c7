import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import type { AdSlotProps } from '@/ports/ad-slot';

export function PlaceholderAdSlot({ onOpenOffer }: AdSlotProps): ReactNode {
  return (
    <Notice
      icon="megaphone-outline"
      title="Sample ad"
      actions={[{ label: 'Hide ads', onPress: onOpenOffer }]}
    />
  );
}
