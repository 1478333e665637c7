import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { Card } from '@/components/card';
import { FieldRow } from '@/components/field-row';
import { AmountField } from '@/components/form-field';
import { SectionHeader } from '@/components/section-header';
import { TextButton } from '@/components/text-button';
import type { StepValues } from '@/features/rates/custom-rates-form';
import { STEP_TEMPLATES } from '@/features/rates/rate-templates';
import type { TermsValues } from '@/features/rates/terms-form';
import { useDisclosure } from '@/hooks/use-disclosure';

import { GraceFields } from './grace-fields';
import { TemplateSheet } from './template-sheet';

export function HourlyRatesCard({ currency }: { currency: string }): ReactNode {
  const { reset } = useFormContext<TermsValues>();
  const templateSheet = useDisclosure();

  function selectCustomRates(steps: StepValues[]): void {
    const customRates = { steps, periods: [], freeExitMin: '' };
    reset((values) => ({ ...values, customRates }), { keepDefaultValues: true });
  }

  return (
    <Card>
      <SectionHeader
        placement="card"
        title="Rate · per 60 min"
        action={<TextButton label="Not hourly?" onPress={templateSheet.open} />}
      />
      <FieldRow>
        <AmountField name="hourlyRate" label="Hourly rate" currency={currency} />
        <AmountField
          name="firstHourRate"
          label="First hour"
          currency={currency}
          placeholder="Same"
        />
      </FieldRow>
      <GraceFields />
      {templateSheet.isOpen && (
        <TemplateSheet
          title="What does the sign say?"
          templates={STEP_TEMPLATES}
          onSelect={selectCustomRates}
          onClose={templateSheet.close}
        />
      )}
    </Card>
  );
}
