import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useFormatter } from '@/hooks/use-app-state';

import { TextField, type TextFieldProps } from './text-field';

type Props = TextFieldProps & { name: string };

/** A `TextField` bound to the field `name` of the surrounding `FormProvider`. */
export function FormField({ name, ...textFieldProps }: Props): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...textFieldProps}
    />
  );
}

export function AmountField({ currency, ...props }: Props & { currency: string }): ReactNode {
  const symbol = useFormatter().getCurrencySymbol(currency);
  return <FormField inputMode="decimal" selectTextOnFocus prefix={symbol} {...props} />;
}

export function MinutesField(props: Props): ReactNode {
  return (
    <FormField inputMode="numeric" selectTextOnFocus suffix="min" placeholder="None" {...props} />
  );
}
