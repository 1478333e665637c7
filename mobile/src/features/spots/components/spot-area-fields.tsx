import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormField } from '@/components/form-field';
import { clampToRange } from '@/domain/range';
import { DEFAULT_RADIUS_M, RADIUS_M_RANGE } from '@/domain/spot';
import { PositionFields } from '@/features/position/components/position-fields';
import { parseRadiusField, type SpotValues } from '@/features/spots/spot-form';

/** The spot's pin and radius. */
export function SpotAreaFields(): ReactNode {
  const { control, setValue } = useFormContext<SpotValues>();
  const radius = parseRadiusField(useWatch({ control, name: 'radiusM' }));
  const radiusM = 'value' in radius ? radius.value : DEFAULT_RADIUS_M;

  function handleRadiusChange(draggedRadiusM: number): void {
    const clampedRadiusM = clampToRange(Math.round(draggedRadiusM), RADIUS_M_RANGE);
    setValue('radiusM', String(clampedRadiusM), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <PositionFields circle={{ radiusM, onRadiusChange: handleRadiusChange }}>
      <FormField name="radiusM" label="Radius" inputMode="numeric" suffix="m" selectTextOnFocus />
    </PositionFields>
  );
}
