import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import {
  MAX_PAYMENT_APP_NAME_LENGTH,
  MAX_PAYMENT_LINK_LENGTH,
  parsePaymentLink,
  type PaymentApp,
  type PaymentLinkError,
} from '@/domain/payment-app';
import { useParsedForm } from '@/hooks/use-parsed-form';
import { parseNameField } from '@/lib/field-parsers';
import type { ParsedField } from '@/lib/form-parser';

const LINK_MESSAGES: Record<PaymentLinkError, string> = {
  malformed: 'Enter a link without spaces, like mypark:// or pay.example.com.',
  forbidden_scheme: 'That kind of link isn’t safe to open. Use the app’s own link or its website.',
  too_long: `A link can be up to ${MAX_PAYMENT_LINK_LENGTH} characters.`,
};

type Values = { name: string; link: string };
type Props = { app: PaymentApp; onSave: (app: PaymentApp) => void; onCancel: () => void };

export function PaymentAppForm({ app, onSave, onCancel }: Props): ReactNode {
  const form = useParsedForm<Values, PaymentApp>(
    { name: app.name, link: app.scheme ?? '' },
    (values, readField) => ({
      ...app,
      name: readField('name', parseNameField(values.name, MAX_PAYMENT_APP_NAME_LENGTH)),
      scheme: readField('link', parseLinkField(values.link)),
    }),
  );

  return (
    <FormProvider {...form}>
      <FormField name="name" label="App name" autoCapitalize="words" />
      <FormField
        name="link"
        label="Link"
        placeholder="mypark:// or pay.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <AppText variant="caption" color="textTertiary">
        If there’s no link or it doesn’t open, Pay looks the app up in the store.
      </AppText>
      <Button label="Save app" onPress={form.handleSubmit((parsedApp) => onSave(parsedApp))} />
      <Button label="Back to the list" variant="plain" onPress={onCancel} />
    </FormProvider>
  );
}

function parseLinkField(text: string): ParsedField<string | null> {
  if (text.trim() === '') return { value: null };
  const result = parsePaymentLink(text);
  return 'link' in result ? { value: result.link } : { error: LINK_MESSAGES[result.error] };
}
