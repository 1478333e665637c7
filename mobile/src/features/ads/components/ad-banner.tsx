import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Sheet } from '@/components/sheet';
import { useSettings } from '@/hooks/use-app-state';
import { useUiAdapters } from '@/hooks/use-dependencies';
import { useDisclosure } from '@/hooks/use-disclosure';

import { PurchaseOptions } from './purchase-options';

/** For History and Tips only: no screen that an alert leads to may show an ad. */
export function AdBanner(): ReactNode {
  const { AdSlot } = useUiAdapters();
  const { adsRemoved } = useSettings();
  const offerSheet = useDisclosure();
  if (adsRemoved) return null;

  return (
    <>
      <AdSlot onOpenOffer={offerSheet.open} />
      {offerSheet.isOpen && (
        <Sheet title="Fivetill without ads" onClose={offerSheet.close}>
          <AppText color="textSecondary">
            Clears History and Tips of ads for good, on every phone that uses your store account.
          </AppText>
          <PurchaseOptions />
        </Sheet>
      )}
    </>
  );
}
