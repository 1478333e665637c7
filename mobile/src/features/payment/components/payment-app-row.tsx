import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import type { PaymentApp } from '@/domain/payment-app';
import { useSettings } from '@/hooks/use-app-state';
import { useDisclosure } from '@/hooks/use-disclosure';

import { PaymentAppSheet } from './payment-app-sheet';

type Props = {
  app: PaymentApp | null;
  /** Describes what happens while `app` is null. */
  emptyLabel?: string;
  onChange: (app: PaymentApp | null) => void;
};

export function PaymentAppRow({ app, emptyLabel = 'Ask when I pay', onChange }: Props): ReactNode {
  const sheet = useDisclosure();

  function selectApp(selectedApp: PaymentApp | null): void {
    sheet.close();
    onChange(selectedApp);
  }

  return (
    <>
      <ListRow
        leading={<Icon name="card-outline" />}
        title="Payment app"
        value={app?.name ?? emptyLabel}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <PaymentAppSheet
          selectedApp={app}
          emptyChoice={{ label: emptyLabel, onSelect: () => selectApp(null) }}
          onSelect={selectApp}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

/** Edits the `paymentApp` field of the surrounding form, where null means the default app. */
export function PaymentAppField(): ReactNode {
  const { defaultPaymentApp } = useSettings();
  const { field } = useController<{ paymentApp: PaymentApp | null }, 'paymentApp'>({
    name: 'paymentApp',
  });
  const emptyLabel = defaultPaymentApp ? `Default (${defaultPaymentApp.name})` : undefined;
  return <PaymentAppRow app={field.value} emptyLabel={emptyLabel} onChange={field.onChange} />;
}
