import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecord } from '../../store/model/inventory';
import { ROOT_ID } from '../../store/model/records';
import { useInventoryQuery } from '../../store/state/hooks';
import { FormSegmentedField } from '../forms/FormSegmentedField';
import { FormTextField } from '../forms/FormTextField';
import { LocationPicker } from '../picker/LocationPicker';
import { Field, FieldRow } from '../ui/Field';
import type { FillFieldProps } from './fillFieldProps';
import { PAIRINGS } from './fillValues';

const RANGE_FIELD_NAMES = ['firstPort', 'lastPort'] as const;

export function RangeFields({ form, errors }: FillFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldRow>
      {RANGE_FIELD_NAMES.map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          kind="integer"
          label={t(`fill.${name}`)}
          error={errors[name]}
        />
      ))}
    </FieldRow>
  );
}

/** The far panel comes first, because choosing it can shorten the suggested range. */
export function PairedRangeFields(props: FillFieldProps): ReactElement {
  const { t } = useTranslation();
  const { form, values, errors } = props;
  const { control, path } = form;
  const farPanel = useInventoryQuery(getRecord<'panels'>, 'panels', values.farPanelId);
  return (
    <>
      <Field label={t('common.fields.farEnd')} error={errors.farPanelId}>
        <LocationPicker
          table="panels"
          value={farPanel?.id}
          initialParentId={values.mode === 'trunk' ? ROOT_ID : path.rack.id}
          onChange={form.selectFarPanel}
        />
      </Field>
      <RangeFields {...props} />
      {farPanel && (
        <FormTextField
          control={control}
          name="farFirstPort"
          kind="integer"
          label={t('fill.farFirstPort', { panelName: farPanel.name })}
          error={errors.farFirstPort}
        />
      )}
      {(path.panel.type === 'fibre' ||
        farPanel?.type === 'fibre' ||
        values.pairing === 'crossed') && (
        <FormSegmentedField
          control={control}
          name="pairing"
          label={t('fill.pairing')}
          options={PAIRINGS.map((value) => ({ value, label: t(`fill.pairings.${value}`) }))}
        />
      )}
    </>
  );
}
