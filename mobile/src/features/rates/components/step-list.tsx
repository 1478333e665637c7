import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { MAX_STEP_COUNT, type StepListName } from '@/features/rates/custom-rates-form';
import { buildStepValues } from '@/features/rates/rate-templates';
import type { TermsValues } from '@/features/rates/terms-form';

import { StepRow } from './step-row';

type Props = {
  name: StepListName;
  /** Starts each control's accessibility label, to tell the lists of one form apart. */
  labelPrefix: string;
  currency: string;
};

export function StepList({ name, labelPrefix, currency }: Props): ReactNode {
  const { control, getValues } = useFormContext<TermsValues>();
  const steps = useFieldArray({ control, name });

  function addStep(): void {
    // Signs mostly keep one unit throughout, so a new step repeats the main rate's last one.
    const unitMin = getValues('customRates.steps').at(-1)?.unitMin ?? 60;
    steps.append(buildStepValues(unitMin), { shouldFocus: false });
  }

  return (
    <>
      {steps.fields.map((step, index) => (
        <StepRow
          key={step.id}
          name={`${name}.${index}`}
          label={`${labelPrefix} ${index + 1}`}
          currency={currency}
          isFirst={index === 0}
          isLast={index === steps.fields.length - 1}
          onRemove={() => steps.remove(index)}
        />
      ))}
      {steps.fields.length < MAX_STEP_COUNT ? (
        <Button
          label="Add a later price"
          accessibilityLabel={`Add ${labelPrefix.toLowerCase()}`}
          icon="add"
          variant="accent"
          size="compact"
          onPress={addStep}
        />
      ) : (
        <AppText variant="caption" color="textTertiary">
          You can have up to {MAX_STEP_COUNT} prices in a row.
        </AppText>
      )}
    </>
  );
}
