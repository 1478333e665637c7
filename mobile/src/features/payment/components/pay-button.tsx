import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/button';
import { showErrorToast, showToast } from '@/components/toast';
import type { PaymentApp } from '@/domain/payment-app';
import type { Session } from '@/domain/session';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';
import { useDisclosure } from '@/hooks/use-disclosure';

import { PaymentAppSheet } from './payment-app-sheet';

/** The Pay button of a notification sets this parameter on the route that shows Session. */
export type PaymentRequestParams = { shouldOpenPayment?: boolean } | undefined;

type ParamList = { Home: PaymentRequestParams };
type Props = { session: Session; style?: StyleProp<ViewStyle> };

export function PayButton({ session, style }: Props): ReactNode {
  const { payment } = useServices();
  const navigation = useNavigation<NavigationProp<ParamList>>();
  const shouldOpenPayment = useRoute<RouteProp<ParamList>>().params?.shouldOpenPayment;
  const chooser = useDisclosure();

  const payAction = useAction(async () => {
    const result = await payment.openPaymentApp(session.id);
    if (result === 'no_app_chosen') chooser.open();
    if (result === 'store_opened')
      showToast('Opened your payment app’s page in the store.', 'info');
    if (result === 'nothing_opened') {
      showErrorToast('Couldn’t open your payment app or the store. Open it from your home screen.');
    }
  });

  const chooseAction = useAction(async (app: PaymentApp) => {
    await payment.rememberPaymentApp(session.id, app);
    chooser.close();
    await payAction.run();
  });

  const handlePaymentRequest = useEffectEvent(() => {
    navigation.setParams({ shouldOpenPayment: false });
    void payAction.run();
  });

  useEffect(() => {
    if (shouldOpenPayment) handlePaymentRequest();
  }, [shouldOpenPayment]);

  return (
    <>
      <Button label="Pay" icon="card-outline" onPress={payAction.run} style={style} />
      {chooser.isOpen && (
        <PaymentAppSheet
          message={`We’ll remember it${session.spotName ? ` for ${session.spotName}` : ''}, so paying takes one tap.`}
          selectedApp={null}
          onSelect={chooseAction.run}
          onClose={chooser.close}
        />
      )}
    </>
  );
}
