import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { TextFieldProps } from '@/components/molecules/TextField';

import { useController } from 'react-hook-form';

import { TextField } from '@/components/molecules/TextField';

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  inputMode: 'email',
} as const;
export const PASSWORD_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  secureTextEntry: true,
} as const;

interface Props<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'onChangeText' | 'ref' | 'value'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a react-hook-form field. */
export function FormField<Values extends FieldValues>({
  control,
  errorMessage,
  name,
  ...props
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      errorMessage={fieldState.error?.message ?? errorMessage}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
      ref={field.ref}
      value={field.value}
    />
  );
}
