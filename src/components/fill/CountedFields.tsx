import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CABLE_ID_TARGETS } from '../../store/commands/fill/fillInput';
import type { CountedMode } from '../../store/commands/fill/suggestFirstValue';
import { inferSocketCount, listSocketCounts } from '../../store/model/sequence';
import { FormSegmentedField } from '../forms/FormSegmentedField';
import { FormTextField } from '../forms/FormTextField';
import { formatList } from '../i18n/formatters';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import type { FillFieldProps } from './fillFieldProps';
import { getSocketCount } from './fillValues';
import { RangeFields } from './RangeFields';

const EXAMPLE_SEQUENCES: Record<CountedMode, readonly string[]> = {
  outlets: ['2.14-A', '2.14-B', '2.15-A'],
  cableIds: ['C-0099', 'C-0100'],
  portLabels: ['Gi1/0/1', 'Gi1/0/2'],
};

function SocketCountField({ form, values }: FillFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const firstValue = values.firstValue.trim();
  const socketCounts = listSocketCounts(firstValue);
  const socketCount = getSocketCount(values);
  const isOutlet = values.mode === 'outlets' || socketCount > 1 || inferSocketCount(firstValue) > 1;
  if (!isOutlet || socketCounts.length === 1) return null;
  return (
    <Field label={t('fill.socketCount')}>
      <SegmentedControl
        label={t('fill.socketCount')}
        options={socketCounts.map((value) => ({ value, label: String(value) }))}
        value={socketCount}
        onChange={(value) => form.setValue('socketCount', String(value))}
      />
    </Field>
  );
}

export function CountedFields(
  props: FillFieldProps & { readonly mode: CountedMode },
): ReactElement {
  const { t } = useTranslation();
  const { form, values, errors, mode } = props;
  const [needsInput] = useState(values.firstValue === '');
  return (
    <>
      <FormTextField
        control={form.control}
        name="firstValue"
        kind="identifier"
        label={t(`fill.firstValues.${mode}`)}
        hint={t('fill.countingHint', { example: formatList(t, EXAMPLE_SEQUENCES[mode]) })}
        error={errors.firstValue}
        autoFocus={needsInput}
        selectTextOnFocus={!needsInput}
      />
      <RangeFields {...props} />
      <SocketCountField {...props} />
      {mode === 'cableIds' && (
        <FormSegmentedField
          control={form.control}
          name="target"
          label={t('fill.target')}
          options={CABLE_ID_TARGETS.map((value) => ({
            value,
            label: t(value === 'patchCable' ? 'common.patchCable' : `common.sides.${value}`),
          }))}
        />
      )}
    </>
  );
}
