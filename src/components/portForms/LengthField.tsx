import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LENGTH_M_RANGE } from '../../store/model/limits';
import { type LengthUnit, METRES_PER_UNIT } from '../../store/model/settings';
import { useInventoryState } from '../../store/state/hooks';
import type { FormFieldProps } from '../forms/FormTextField';
import { PresetNumberField } from '../forms/PresetNumberField';

const COMMON_LENGTHS: Record<LengthUnit, readonly number[]> = {
  m: [0.5, 1, 2, 3],
  ft: [1, 3, 7, 10],
};

/** Rounds both limits inwards, so that each is a valid length. */
function formatLengthRange(t: TFunction, unit: LengthUnit): string {
  return t('portForms.lengthOutOfRange', {
    min: Math.ceil((LENGTH_M_RANGE.min / METRES_PER_UNIT[unit]) * 100) / 100,
    max: Math.floor(LENGTH_M_RANGE.max / METRES_PER_UNIT[unit]),
    unit,
  });
}

/** A length in the user's unit. `usePatchDetails` converts its text to and from metres. */
export function LengthField<Values extends FieldValues, Parsed>(
  fieldProps: FormFieldProps<Values, Parsed>,
): ReactElement {
  const { t } = useTranslation();
  const unit = useInventoryState(({ settings }) => settings.lengthUnit);
  const { invalid } = useController(fieldProps).fieldState;
  return (
    <PresetNumberField
      {...fieldProps}
      kind="decimal"
      label={t('common.fields.lengthM')}
      unit={unit}
      presets={COMMON_LENGTHS[unit]}
      error={invalid ? formatLengthRange(t, unit) : undefined}
    />
  );
}
