import { memo, type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { Caption } from './AppText';
import { Field, type FieldProps } from './Field';
import { useFontStyle } from './fonts';
import { CONTROL_RADIUS, createThemedStyles, useThemeColors } from './theme';

const INPUT_KINDS = {
  text: {},
  name: { autoCorrect: false, spellCheck: false },
  identifier: { autoCorrect: false, spellCheck: false, autoCapitalize: 'none' },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  multiline: { multiline: true },
} satisfies Record<string, TextInputProps>;

interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  readonly label: string;
  readonly kind?: keyof typeof INPUT_KINDS;
  readonly unit?: string;
  readonly isInvalid?: boolean;
  readonly ref?: Ref<TextInput>;
}

/** A text input without a visible label. */
export function TextBox({
  label,
  kind = 'text',
  unit,
  isInvalid,
  ref,
  ...inputProps
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const fontStyle = useFontStyle('regular');
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);
  const mergedProps: TextInputProps = { ...INPUT_KINDS[kind], ...inputProps };
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        autoComplete="off"
        placeholderTextColor={colors.secondaryText}
        {...mergedProps}
        ref={inputRef}
        onFocus={(event) => {
          setIsFocused(true);
          // iOS applies `selectTextOnFocus` only in the `focus` command, which `autoFocus` bypasses.
          if (Platform.OS === 'ios' && mergedProps.selectTextOnFocus) {
            inputRef.current?.setSelection(0, mergedProps.value?.length ?? 0);
          }
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[styles.input, kind === 'multiline' && styles.multiline, fontStyle]}
      />
      {!!unit && <Caption style={styles.unit}>{unit}</Caption>}
    </View>
  );
}

export type TextFieldProps = TextBoxProps & FieldProps;

export const TextField = memo(function TextField({
  error,
  hint,
  ...boxProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={boxProps.label} error={error} hint={hint}>
      <TextBox {...boxProps} isInvalid={!!error} />
    </Field>
  );
});

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 11,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: 11, textAlignVertical: 'top' },
  unit: { paddingRight: 11 },
}));
