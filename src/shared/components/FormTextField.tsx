import type { ReactElement } from 'react';
import {
  Controller,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<TInput extends FieldValues, TOutput> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> &
  Pick<
    UseControllerProps<TInput, FieldPathByValue<TInput, string>, TOutput>,
    'control' | 'name' | 'rules'
  >;

export function FormTextField<TInput extends FieldValues, TOutput = TInput>({
  control,
  name,
  rules,
  ...fieldProps
}: FormTextFieldProps<TInput, TOutput>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
