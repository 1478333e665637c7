import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { MinutesField } from '@/components/form-field';
import { SectionHeader } from '@/components/section-header';
import { TextButton } from '@/components/text-button';
import { MAX_PERIOD_COUNT } from '@/features/rates/custom-rates-form';
import { PERIOD_TEMPLATES } from '@/features/rates/rate-templates';
import type { TermsValues } from '@/features/rates/terms-form';
import { useUiAdapters } from '@/hooks/use-dependencies';
import { useDisclosure } from '@/hooks/use-disclosure';

import { CostPreview } from './cost-preview';
import { GraceFields } from './grace-fields';
import { PeriodCard } from './period-card';
import { StepList } from './step-list';
import { TemplateSheet } from './template-sheet';

export function CustomRatesFields({ currency }: { currency: string }): ReactNode {
  const { dialogs } = useUiAdapters();
  const { control, getValues, reset } = useFormContext<TermsValues>();
  const periods = useFieldArray({ control, name: 'customRates.periods' });
  const templateSheet = useDisclosure();

  async function selectHourlyRate(): Promise<void> {
    const hasPrices = getValues('customRates.steps').some((step) => /[1-9]/.test(step.price));
    if ((hasPrices || periods.fields.length > 0) && !(await confirmDiscard())) return;
    reset((values) => ({ ...values, customRates: null }), { keepDefaultValues: true });
  }

  function confirmDiscard(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: 'Go back to an hourly rate?',
      message: 'The rates you entered from the sign will be removed.',
      confirmLabel: 'Remove rates',
      cancelLabel: 'Keep them',
    });
  }

  return (
    <>
      <Card>
        <SectionHeader
          placement="card"
          title="Rates on the sign"
          action={<TextButton label="Use hourly" onPress={selectHourlyRate} />}
        />
        <StepList name="customRates.steps" labelPrefix="Step" currency={currency} />
        <MinutesField name="customRates.freeExitMin" label="Free if I leave within" />
        <GraceFields />
      </Card>
      {periods.fields.map((period, index) => (
        <PeriodCard
          key={period.id}
          index={index}
          currency={currency}
          onRemove={() => periods.remove(index)}
        />
      ))}
      {periods.fields.length < MAX_PERIOD_COUNT ? (
        <Button
          label="Add evening or weekend rates"
          icon="add"
          variant="accent"
          size="compact"
          onPress={templateSheet.open}
        />
      ) : (
        <AppText variant="caption" color="textTertiary" align="center">
          You can have up to {MAX_PERIOD_COUNT} special rates.
        </AppText>
      )}
      <CostPreview />
      {templateSheet.isOpen && (
        <TemplateSheet
          title="When is the price different?"
          templates={PERIOD_TEMPLATES}
          onSelect={(period) => periods.append(period, { shouldFocus: false })}
          onClose={templateSheet.close}
        />
      )}
    </>
  );
}
