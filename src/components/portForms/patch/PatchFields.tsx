import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getFarPortId } from '../../../store/model/records';
import { FormSegmentedField } from '../../forms/FormSegmentedField';
import { FormTextField } from '../../forms/FormTextField';
import { NoteField } from '../../forms/NoteField';
import { PORT_ICONS } from '../../port/portIcons';
import { Banner } from '../../ui/Banner';
import { ColourField } from '../ColourField';
import { LengthField } from '../LengthField';
import { SuggestionField } from '../SuggestionField';
import { usePortName } from '../usePortName';
import { FarEndField } from './FarEndField';
import { NearEndField } from './NearEndField';
import type { PatchFieldProps, PatchTarget } from './patchFormValues';

function PlannedMoveNotice({ path, cable }: PatchTarget): ReactElement {
  const { t } = useTranslation();
  const farEnd = usePortName(cable && getFarPortId(cable, path.port.id)) ?? cable?.externalLabel;
  return (
    <Banner
      tone="accent"
      icon={PORT_ICONS.reserved}
      title={t('portForms.patch.currentFarEnd', { farEnd })}
      message={t('portForms.patch.moveHint')}
    />
  );
}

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

/** Each field subscribes to its own value, so none needs to render with the form. */
export const PatchFields = memo(function PatchFields({
  target,
  ...form
}: PatchFieldProps['form'] & { readonly target: PatchTarget }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const panelId = target.path.panel.id;
  const isPlanningMove = target.intent === 'planMove';
  return (
    <>
      {isPlanningMove && <PlannedMoveNotice {...target} />}
      <NearEndField form={form} target={target} />
      <FarEndField form={form} target={target} />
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
      {!isPlanningMove && <StatusField form={form} target={target} />}
      <NoteField control={control} name="comment" />
    </>
  );
});
