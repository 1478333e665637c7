import type { ReactNode } from 'react';

import { AmountField, FormField } from '@/components/form-field';

export function ExpenseFields({ currency }: { currency: string }): ReactNode {
  return (
    <>
      <AmountField
        name="paidAmount"
        label="Amount paid"
        placeholder="Same as the estimate"
        currency={currency}
      />
      <FormField name="note" label="Note" placeholder="Optional" multiline />
    </>
  );
}
