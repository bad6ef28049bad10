import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { parseDecimal } from '../../store/model/numbers';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Stacks';
import { TextBox } from '../ui/TextField';
import type { FormTextFieldProps } from './FormTextField';

const INPUT_WIDTH = 88;

/** A short number input, followed by its common values as one-tap chips. */
export function PresetNumberField<Values extends FieldValues, Parsed>({
  control,
  name,
  presets,
  hint,
  error,
  ...boxProps
}: FormTextFieldProps<Values, Parsed> & { readonly presets: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={boxProps.label} hint={hint} error={error ?? fieldState.error?.message}>
      <Row isWrapping>
        <View style={{ width: INPUT_WIDTH * fontScale }}>
          <TextBox
            kind="integer"
            ref={ref}
            value={value}
            onChangeText={onChange}
            isInvalid={fieldState.invalid}
            {...boxProps}
          />
        </View>
        {presets.map((preset) => {
          const text = t('common.number', { value: preset });
          return (
            <Chip
              key={preset}
              label={text}
              isSelected={parseDecimal(value) === preset}
              onPress={() => onChange(text)}
            />
          );
        })}
      </Row>
    </Field>
  );
}
