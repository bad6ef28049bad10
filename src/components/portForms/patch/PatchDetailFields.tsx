import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSegmentedField } from '../../forms/FormSegmentedField';
import { FormTextField } from '../../forms/FormTextField';
import { NoteField } from '../../forms/NoteField';
import { ColourField } from '../ColourField';
import { LengthField } from '../LengthField';
import { SuggestionField } from '../SuggestionField';
import type { PatchFieldProps } from './CableEndPicker';

function StatusField({ form: { control, clearErrors }, target }: PatchFieldProps): ReactElement {
  const { t } = useTranslation();
  const status = useWatch({ control, name: 'status' });
  const pendingStatus = target.cable?.status === 'plannedRemoval' ? 'plannedRemoval' : 'planned';
  const statuses = ['installed', pendingStatus] as const;
  return (
    <FormSegmentedField
      control={control}
      name="status"
      label={t('common.fields.status')}
      hint={status === 'planned' ? t('portForms.patch.plannedHint') : undefined}
      onValueChange={() => clearErrors(['fromPortId', 'toPortId'])}
      options={statuses.map((value) => ({ value, label: t(`common.patchStatuses.${value}`) }))}
    />
  );
}

export function PatchDetailFields({ form, target }: PatchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const panelId = target.path.panel.id;
  return (
    <>
      <SuggestionField
        control={control}
        name="cableType"
        source="patchCableType"
        panelId={panelId}
      />
      <LengthField control={control} name="lengthM" />
      <ColourField control={control} name="colour" />
      <SuggestionField control={control} name="service" source="service" panelId={panelId} />
      <FormTextField
        control={control}
        name="cableId"
        kind="identifier"
        label={t('common.fields.cableId')}
      />
      {target.intent !== 'planMove' && <StatusField form={form} target={target} />}
      <NoteField control={control} name="comment" />
    </>
  );
}
