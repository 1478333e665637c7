import {
  TIP_TEXT_LENGTH_RANGE,
  validateTipText,
  type TipCategory,
  type TipTextError,
} from '@fivetill/contract';

import type { TipDraft } from '@/domain/tips/outbox';
import { parsePosition, type PositionValues } from '@/features/position/position-form';
import type { ReadField } from '@/lib/form-parser';

export type TipValues = PositionValues & { category: TipCategory | null; text: string };

export const EMPTY_TIP_VALUES: TipValues = { category: null, text: '', lat: '', lng: '' };

const TEXT_ERROR_MESSAGES: Record<TipTextError, string> = {
  blank: 'Write your tip.',
  invalid_character: 'One character can’t be sent. Retype any text or emoji that you pasted.',
  too_short: `Use at least ${TIP_TEXT_LENGTH_RANGE.min} characters.`,
  too_long: `Use up to ${TIP_TEXT_LENGTH_RANGE.max} characters.`,
};

export function parseTip(values: TipValues, readField: ReadField): TipDraft {
  const { category, text } = values;
  const textError = validateTipText(text);
  return {
    category: readField(
      'category',
      category ? { value: category } : { error: 'Choose a category.' },
    ),
    text: readField(
      'text',
      textError ? { error: TEXT_ERROR_MESSAGES[textError] } : { value: text },
    ),
    ...parsePosition(values, readField),
  };
}
