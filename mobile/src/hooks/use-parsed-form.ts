import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { parseForm, type FormParser } from '@/lib/form-parser';

/** A form whose fields hold typed text and whose submit handler receives `parser`'s output. */
export function useParsedForm<Values extends FieldValues, Output>(
  defaultValues: DefaultValues<Values>,
  parser: FormParser<Values, Output>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver(values) {
      const result = parseForm(values, parser);
      if ('output' in result) return { values: result.output, errors: {} };

      const errors: FieldErrors<Values> = {};
      for (const [name, message] of result.errors) set(errors, name, { type: 'parse', message });
      return { values: {}, errors };
    },
  });
}
