import { countCodePoints, TIP_TEXT_LENGTH_RANGE } from '@fivetill/contract';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { FieldError } from '@/components/field-error';
import { Column, Row } from '@/components/flex';
import { FormField } from '@/components/form-field';
import { SectionHeader } from '@/components/section-header';
import { PositionFields } from '@/features/position/components/position-fields';
import { CATEGORY_DISPLAYS } from '@/features/tips/tip-categories';
import type { TipValues } from '@/features/tips/tip-form';

import { CategoryChips } from './category-chips';

/** A tip's category, text and position, for a `FormProvider` with `TipValues`. */
export function TipFields(): ReactNode {
  const {
    field: { value: category, onChange: setCategory },
    fieldState: { error: categoryError },
  } = useController<TipValues, 'category'>({ name: 'category' });

  return (
    <>
      <SectionHeader title="Category" placement="card" />
      <Row role="radiogroup" aria-label="Category" gap="xs" canWrap>
        <CategoryChips selected={category} onSelect={setCategory} />
      </Row>
      <FieldError message={categoryError?.message} />

      <SectionHeader title="Your tip" action={<LengthCounter />} />
      <Column gap="xxs">
        <FormField
          name="text"
          label="Your tip"
          isLabelHidden
          placeholder={CATEGORY_DISPLAYS[category ?? 'other'].placeholder}
          multiline
        />
        <AppText variant="caption" color="textTertiary">
          Tips are public. Leave out names, plates and gate codes.
        </AppText>
      </Column>

      <SectionHeader title="Position" />
      <PositionFields />
      <AppText variant="caption" color="textTertiary">
        The pin is rounded to about a block before it’s sent.
      </AppText>
    </>
  );
}

function LengthCounter(): ReactNode {
  const length = countCodePoints(useWatch<TipValues, 'text'>({ name: 'text' }).trim());
  const { max } = TIP_TEXT_LENGTH_RANGE;
  return (
    <AppText
      aria-label={`${length} of ${max} characters`}
      variant="small"
      color={length > max ? 'danger' : 'textTertiary'}
      style={styles.counter}
    >
      {`${length} / ${max}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { fontVariant: ['tabular-nums'] },
});
