import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { FieldRow } from '@/components/field-row';
import { AmountField, MinutesField } from '@/components/form-field';
import { SectionHeader } from '@/components/section-header';
import type { TermsValues } from '@/features/rates/terms-form';

import { CustomRatesFields } from './custom-rates-fields';
import { HourlyRatesCard } from './hourly-rates-card';

type Props = {
  /** Rendered between the rates and the rarely used fields. */
  children?: ReactNode;
};

/** The rates form. It needs a `FormProvider` whose values include `TermsValues`. */
export function TermsFields({ children }: Props): ReactNode {
  const currency = useWatch<TermsValues, 'currency'>({ name: 'currency' });
  const isCustom = useWatch({ compute: (values: TermsValues) => values.customRates !== null });

  return (
    <>
      {isCustom ? (
        <CustomRatesFields currency={currency} />
      ) : (
        <HourlyRatesCard currency={currency} />
      )}
      {children}
      <Card>
        <SectionHeader placement="card" title="Limits and walk" />
        <FieldRow>
          <AmountField
            name="dailyMax"
            label="Daily maximum"
            currency={currency}
            placeholder="None"
          />
          <MinutesField name="maxStayMin" label="Maximum stay" />
        </FieldRow>
        <MinutesField name="walkDurationMin" label="Walk back to the car" />
        <AppText variant="caption" color="textTertiary">
          Alerts come earlier by the length of your walk.
        </AppText>
      </Card>
    </>
  );
}
