import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { useFormat } from '@/lib/i18n';

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Ties a control other than a text field to a react-hook-form form, with its error in words. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): FieldProps<FieldPathValue<Values, Name>> {
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  const code = fieldState.error?.message;
  return { value: field.value, onChange: field.onChange, error: code && format.error(code) };
}
