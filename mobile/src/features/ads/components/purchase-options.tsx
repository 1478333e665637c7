import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow, type ListRowProps } from '@/components/list-row';
import { useBillingAction } from '@/features/ads/hooks/use-billing-action';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useTheme } from '@/hooks/use-theme';

export function PurchaseOptions(): ReactNode {
  return (
    <ListGroup>
      <PurchaseRow />
      <RestoreRow />
    </ListGroup>
  );
}

function PurchaseRow(): ReactNode {
  const { purchases } = useServices();
  const productQuery = useQuery({ queryKey: ['product'], queryFn: () => purchases.getProduct() });
  const pendingQuery = useLocalQuery(['purchase-pending'], () => purchases.isPurchasePending());

  const purchaseAction = useBillingAction(() => purchases.purchaseAdRemoval(), {
    success: 'Ads removed. Thank you!',
    failure: 'Couldn’t finish the purchase, so ads stay. Check your connection and try again.',
  });
  const reloadAction = useAction(
    () => productQuery.refetch({ throwOnError: true }),
    'Couldn’t reach the store, so ads stay. Check your connection and try again.',
  );

  function getStateProps(): Partial<ListRowProps> {
    if (purchaseAction.isRunning) {
      return { subtitle: 'Waiting for the store…', trailing: <StoreSpinner /> };
    }
    if (pendingQuery.data) {
      return {
        leading: <Icon name="hourglass-outline" color="warning" />,
        title: 'Purchase pending',
        subtitle: 'Waiting for payment or approval',
        // StoreKit never reports a declined approval, so the user must be able to ask again.
        onPress: purchaseAction.run,
      };
    }
    if (productQuery.data) {
      return {
        subtitle: 'One payment',
        value: productQuery.data.displayPrice,
        valueVariant: 'strong',
        valueColor: 'accentText',
        onPress: purchaseAction.run,
      };
    }
    if (productQuery.isError) {
      return { subtitle: 'Store unavailable. Tap to try again.', onPress: reloadAction.run };
    }
    return { subtitle: 'Getting the price…', trailing: <StoreSpinner /> };
  }

  return (
    <ListRow leading={<Icon name="sparkles-outline" />} title="Remove ads" {...getStateProps()} />
  );
}

function RestoreRow(): ReactNode {
  const { purchases } = useServices();
  const restoreAction = useBillingAction(() => purchases.restorePurchase(), {
    success: 'Purchase restored. Ads are gone.',
    failure: 'Couldn’t restore your purchase, so ads stay. Check your connection and try again.',
  });

  return (
    <ListRow
      leading={<Icon name="refresh-outline" />}
      title="Restore purchase"
      hasChevron={false}
      trailing={restoreAction.isRunning && <StoreSpinner />}
      onPress={restoreAction.run}
    />
  );
}

function StoreSpinner(): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Contacting the store" color={colors.accentText} />;
}
