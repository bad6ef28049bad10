import type { TFunction } from 'i18next';
import { memo, type ReactElement, type Ref, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { findPresetColour, PRESET_COLOURS } from '../../store/model/cableColours';
import { normalizeName } from '../../store/model/names';
import type { FormFieldProps } from '../forms/FormTextField';
import { formatColour, joinDetails } from '../i18n/formatters';
import { Chip } from '../ui/Chip';
import { ColourDot } from '../ui/ColourDot';
import { Field } from '../ui/Field';
import { Row } from '../ui/Stacks';
import { TextBox } from '../ui/TextField';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const COMMON_COLOURS: readonly string[] = ['blue', 'yellow', 'green', 'red', 'grey', 'aqua'];

/** Returns the preset that `text` names in the interface language, or else `text`. */
function parseColour(t: TFunction, text: string): string {
  const nameKey = normalizeName(text);
  return (
    PRESET_COLOURS.find((preset) => normalizeName(formatColour(t, preset)) === nameKey) ?? text
  );
}

interface ColourInputProps {
  readonly value: string;
  readonly error: string | undefined;
  readonly onChange: (colour: string) => void;
  readonly ref: Ref<TextInput>;
}

/** A submit renders every controller twice, even if its value and error are unchanged. */
const ColourInput = memo(function ColourInput({
  value,
  error,
  onChange,
  ref,
}: ColourInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(!!value && !COMMON_COLOURS.includes(value));
  const [typedText, setTypedText] = useState('');
  const selectedPreset = findPresetColour(value);
  const label = t('common.fields.colour');
  const customText = selectedPreset ? '' : value;
  return (
    <Field
      label={joinDetails(label, selectedPreset && formatColour(t, selectedPreset))}
      error={error}
    >
      <Row role="radiogroup" aria-label={label} isWrapping gap={4}>
        {(isExpanded ? PRESET_COLOURS : COMMON_COLOURS).map((preset) => (
          <Touchable
            key={preset}
            role="radio"
            aria-checked={preset === selectedPreset}
            aria-label={formatColour(t, preset)}
            onPress={() => onChange(preset)}
            style={[styles.swatch, preset === selectedPreset && styles.selected]}
          >
            <ColourDot colour={preset} size={36} />
          </Touchable>
        ))}
        {isExpanded ? (
          <Chip label={t('portForms.noColour')} isSelected={!value} onPress={() => onChange('')} />
        ) : (
          <Chip
            label={t('portForms.more')}
            aria-label={t('portForms.moreColours')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
      {isExpanded && (
        <TextBox
          ref={ref}
          label={t('portForms.otherColour')}
          placeholder={t('portForms.otherColour')}
          isInvalid={!!error}
          value={parseColour(t, typedText) === value ? typedText : customText}
          onChangeText={(text) => {
            setTypedText(text);
            onChange(parseColour(t, text));
          }}
        />
      )}
    </Field>
  );
});

/** The common presets as swatches; "More" adds the other presets and a free-text input. */
export function ColourField<Values extends FieldValues, Parsed>(
  fieldProps: FormFieldProps<Values, Parsed>,
): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController(fieldProps);
  return (
    <ColourInput ref={ref} value={value} error={fieldState.error?.message} onChange={onChange} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatch: { alignItems: 'center', borderRadius: MIN_TOUCH_SIZE / 2 },
  selected: { borderWidth: 2, borderColor: colors.text },
}));
