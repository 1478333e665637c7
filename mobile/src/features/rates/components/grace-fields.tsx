import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/app-text';
import { FieldRow } from '@/components/field-row';
import { MinutesField } from '@/components/form-field';
import type { TermsValues } from '@/features/rates/terms-form';

/** Both fields can delay alerts, so each explains its effect as soon as it has a value. */
export function GraceFields(): ReactNode {
  const [graceMin, minStayMin, customRates] = useWatch<
    TermsValues,
    ['graceMin', 'minStayMin', 'customRates']
  >({
    name: ['graceMin', 'minStayMin', 'customRates'],
  });

  return (
    <>
      <FieldRow>
        <MinutesField name="graceMin" label="Grace" />
        <MinutesField name="minStayMin" label="Usual minimum stay" />
      </FieldRow>
      {graceMin !== '' && (
        <AppText variant="caption" color="textSecondary">
          Grace delays every charge. If a short stay is free but a longer one is billed from entry,
          use “Free if I leave within”{customRates ? ' above' : ' under “Not hourly?”'} instead.
        </AppText>
      )}
      {minStayMin !== '' && (
        <AppText variant="caption" color="textSecondary">
          You get no fee alerts until your usual minimum stay is over.
        </AppText>
      )}
    </>
  );
}
