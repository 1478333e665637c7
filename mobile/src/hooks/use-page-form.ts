import {
  useFormState,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import type { FormParser } from '@/lib/form-parser';

import { useDiscardGuard } from './use-discard-guard';
import { useParsedForm } from './use-parsed-form';

/** A form whose page asks before it closes with edits. Call `releaseGuard` once they are saved. */
export function usePageForm<Values extends FieldValues, Output>(
  defaultValues: DefaultValues<Values>,
  parser: FormParser<Values, Output>,
): { form: UseFormReturn<Values, unknown, Output>; releaseGuard: () => void } {
  const form = useParsedForm(defaultValues, parser);
  const { isDirty } = useFormState({ control: form.control });
  const { releaseGuard } = useDiscardGuard(isDirty);
  return { form, releaseGuard };
}
