import type { ReactNode } from 'react';

import { Badge } from '@/components/badge';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import type { AdSlotProps } from '@/ports/ad-slot';

/** The app's own promotion. It makes no request. */
export function HouseAdSlot({ onOpenOffer }: AdSlotProps): ReactNode {
  return (
    <ListGroup>
      <ListRow
        leading={<Badge label="Ad" />}
        title="Fivetill without ads"
        subtitle="One payment, no subscription"
        onPress={onOpenOffer}
      />
    </ListGroup>
  );
}
