/** A field's value, or the message that the user sees beside the field. */
export type ParsedField<Value> = { value: Value } | { error: string };

/** Unwraps `field`, or records its error under the field's `name`. */
export type ReadField = <Value>(name: string, field: ParsedField<Value>) => Value;

/** Declares a form's rules once, for validation, previews and saving. */
export type FormParser<Values, Output> = (values: Values, readField: ReadField) => Output;

export function parseForm<Values, Output>(
  values: Values,
  parser: FormParser<Values, Output>,
): { output: Output } | { errors: Map<string, string> } {
  const errors = new Map<string, string>();

  function readField<Value>(name: string, field: ParsedField<Value>): Value {
    if ('value' in field) return field.value;
    errors.set(name, field.error);
    // The parser continues so that every error is collected; its output is then discarded.
    return undefined as Value;
  }

  const output = parser(values, readField);
  return errors.size === 0 ? { output } : { errors };
}
