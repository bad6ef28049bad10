import { memo, type ReactElement, useCallback } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { parseDecimal } from '../../store/model/numbers';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Stacks';
import { TextBox } from '../ui/TextField';
import type { FormTextFieldProps } from './FormTextField';

/** At the minimum, the input and four chips fit one line of a 320 pt screen. */
const MIN_INPUT_WIDTH = 84;
const MAX_INPUT_WIDTH = 104;

interface PresetChipsProps {
  readonly presets: readonly number[];
  readonly value: string;
  readonly onChange: (text: string) => void;
}

const PresetChips = memo(function PresetChips({
  presets,
  value,
  onChange,
}: PresetChipsProps): ReactElement[] {
  const { t } = useTranslation();
  return presets.map((preset) => {
    const text = t('common.number', { value: preset });
    return (
      <Chip
        key={preset}
        label={text}
        isSelected={parseDecimal(value) === preset}
        onPress={() => onChange(text)}
      />
    );
  });
});

interface PresetNumberFieldProps {
  readonly presets: readonly number[];
  /** Called after the form has the new text. */
  readonly onValueChange?: (text: string) => void;
}

/** A short number input, followed by its common values as one-tap chips. */
export function PresetNumberField<Values extends FieldValues, Parsed>({
  control,
  name,
  presets,
  onValueChange,
  hint,
  error,
  ...boxProps
}: FormTextFieldProps<Values, Parsed> & PresetNumberFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const changeText = useCallback(
    (text: string) => {
      onChange(text);
      onValueChange?.(text);
    },
    [onChange, onValueChange],
  );

  return (
    <Field label={boxProps.label} hint={hint} error={error ?? fieldState.error?.message}>
      <Row isWrapping gap={6}>
        <View
          style={{
            flexGrow: 1,
            width: MIN_INPUT_WIDTH * fontScale,
            maxWidth: MAX_INPUT_WIDTH * fontScale,
          }}
        >
          <TextBox
            kind="integer"
            ref={ref}
            value={value}
            onChangeText={changeText}
            isInvalid={fieldState.invalid}
            {...boxProps}
          />
        </View>
        <PresetChips presets={presets} value={value} onChange={changeText} />
      </Row>
    </Field>
  );
}
