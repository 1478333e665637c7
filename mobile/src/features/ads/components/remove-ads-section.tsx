import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionHeader } from '@/components/section-header';
import { useSettings } from '@/hooks/use-app-state';

import { PurchaseOptions } from './purchase-options';

export function RemoveAdsSection(): ReactNode {
  const { adsRemoved } = useSettings();
  return (
    <>
      <SectionHeader title="Ads" />
      {adsRemoved ? (
        <ListGroup>
          <ListRow
            leading={<Icon name="checkmark-circle" color="success" />}
            title="Ads removed"
            subtitle="Thank you for supporting Fivetill"
          />
        </ListGroup>
      ) : (
        <PurchaseOptions />
      )}
    </>
  );
}
