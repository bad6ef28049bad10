import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui/TextField';

export interface FormFieldProps<Values extends FieldValues, Parsed> {
  readonly control: Control<Values, unknown, Parsed>;
  readonly name: FieldPathByValue<Values, string>;
}

export type FormTextFieldProps<Values extends FieldValues, Parsed> = TextFieldProps &
  FormFieldProps<Values, Parsed>;

export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
