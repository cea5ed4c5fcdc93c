import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { useFormat } from '@/lib/i18n';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
}

/** A text field of a react-hook-form form. Its schema's messages are codes, worded here. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const format = useFormat();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value ?? ''}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          error={error?.message ? format.error(error.message) : props.error}
        />
      )}
    />
  );
}
