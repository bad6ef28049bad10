import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseDecimal } from '../../../store/model/numbers';
import {
  DEFAULT_LABEL_OPTIONS,
  isValidLabelDimension,
  LABEL_DIMENSIONS,
  LABEL_OPTION_RANGES,
  type LabelDimension,
  type LabelOptions,
} from '../../../store/model/printOptions';
import { useInventoryState, useInventoryStore } from '../../../store/state/hooks';
import { reportWriteFailure } from '../../changes/changeFeedback';
import type { TextFieldProps } from '../../ui/TextField';

interface LabelForm {
  /** The last valid value of each option. */
  readonly options: LabelOptions;
  readonly isValid: boolean;
  readonly updateOptions: (changedOptions: Partial<LabelOptions>) => void;
  readonly getFieldProps: (dimension: LabelDimension) => TextFieldProps;
}

/** The form has no Save: each valid value applies to the preview and is remembered at once. */
export function useLabelForm(): LabelForm {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const storedOptions = useInventoryState((state) => state.settings.labelOptions);
  const [options, setOptions] = useState(storedOptions ?? DEFAULT_LABEL_OPTIONS);
  const [editedTexts, setEditedTexts] = useState<Partial<Record<LabelDimension, string>>>({});

  function updateOptions(changedOptions: Partial<LabelOptions>): void {
    const labelOptions = { ...options, ...changedOptions };
    setOptions(labelOptions);
    void reportWriteFailure(store.updateSettings({ labelOptions }));
  }

  function getText(dimension: LabelDimension): string {
    return editedTexts[dimension] ?? t('common.number', { value: options[dimension] });
  }

  function hasValidText(dimension: LabelDimension): boolean {
    return isValidLabelDimension(dimension, parseDecimal(getText(dimension)));
  }

  function changeText(dimension: LabelDimension, text: string): void {
    const value = parseDecimal(text);
    setEditedTexts({ ...editedTexts, [dimension]: text });
    if (isValidLabelDimension(dimension, value)) updateOptions({ [dimension]: value });
  }

  function getFieldProps(dimension: LabelDimension): TextFieldProps {
    const isCount = dimension === 'groupSize';
    const errorKey = isCount ? 'validation.integerOutOfRange' : 'print.labels.lengthOutOfRange';
    return {
      label: t(`print.labels.fields.${dimension}`),
      kind: isCount ? 'integer' : 'decimal',
      unit: isCount ? undefined : t('print.labels.millimetres'),
      value: getText(dimension),
      error: hasValidText(dimension) ? undefined : t(errorKey, LABEL_OPTION_RANGES[dimension]),
      onChangeText: (text) => changeText(dimension, text),
    };
  }

  return { options, isValid: LABEL_DIMENSIONS.every(hasValidText), updateOptions, getFieldProps };
}
