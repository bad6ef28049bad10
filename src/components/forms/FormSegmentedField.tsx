import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from '../ui/Field';
import { type Option, SegmentedControl } from '../ui/SegmentedControl';
import type { FormFieldProps } from './FormTextField';

interface FormSegmentedFieldProps<Value> extends Omit<FieldProps, 'error'> {
  readonly options: readonly Option<Value>[];
  /** Called after the form has the new value. */
  readonly onValueChange?: (value: Value) => void;
}

export function FormSegmentedField<Values extends FieldValues, Parsed, Value extends string>({
  control,
  name,
  options,
  onValueChange,
  ...fieldProps
}: FormFieldProps<Values, Parsed> & FormSegmentedFieldProps<Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <SegmentedControl<Value>
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onValueChange?.(value);
        }}
      />
    </Field>
  );
}
