import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { saveRecord } from '../../store/commands/hierarchy';
import { HEIGHT_RU_RANGE, isIntegerInRange } from '../../store/model/limits';
import { parseDecimal } from '../../store/model/numbers';
import { PANEL_ROLES, PANEL_TYPES } from '../../store/model/records';
import { type EditorTarget, findEditorTarget } from '../../store/queries/editorTarget';
import { suggestPosition } from '../../store/queries/rackSpace';
import { useInventorySnapshot, useInventoryStore } from '../../store/state/hooks';
import { numberTextSchema } from '../forms/fieldSchemas';
import { FormScreen } from '../forms/FormScreen';
import { FormSegmentedField } from '../forms/FormSegmentedField';
import { FormTextField } from '../forms/FormTextField';
import { NoteField } from '../forms/NoteField';
import { PresetNumberField } from '../forms/PresetNumberField';
import { useCommandForm } from '../forms/useCommandForm';
import { useSuggestedValues } from '../forms/useSuggestedValues';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { type EditorParameters, getCanvasHref } from '../navigation/routes';
import { NEW_PANEL, suggestPanelName } from './panelDefaults';
import { RuPositionField } from './RuPositionField';

const COMMON_PORT_COUNTS = { patchPanel: [12, 24, 48, 96], equipment: [0, 8, 24, 48] };
const COMMON_RU_SIZES = [1, 2, 3, 4];

const panelSchema = z.object({
  name: z.string(),
  role: z.enum(PANEL_ROLES),
  type: z.enum(PANEL_TYPES),
  portCount: numberTextSchema,
  ruPosition: numberTextSchema,
  ruSize: numberTextSchema,
  notes: z.string(),
});

type PanelFormProps = EditorTarget<'panels'> & Pick<EditorParameters, 'ruPosition'>;

function PanelForm({
  record,
  parentId: rackId,
  parentPath,
  ruPosition,
}: PanelFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const roomId = useInventorySnapshot(({ racks }) => racks.get(rackId)?.roomId ?? '');
  const panel = record ?? NEW_PANEL;
  const form = useCommandForm({
    schema: panelSchema,
    parentHref: getCanvasHref(roomId, rackId),
    recordKey: record && { table: 'panels', id: record.id },
    defaultValues: useInventorySnapshot((inventory) => ({
      name: record?.name ?? suggestPanelName(inventory, rackId, panel),
      role: panel.role,
      type: panel.type,
      portCount: String(panel.portCount),
      ruPosition: String(
        record?.ruPosition ?? ruPosition ?? suggestPosition(inventory, rackId, panel.ruSize) ?? '',
      ),
      ruSize: String(panel.ruSize),
      notes: record?.notes ?? '',
    })),
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const suggestValue = useSuggestedValues(form);

  function handleKindChange(): void {
    form.clearErrors();
    if (!record) suggestValue('name', suggestPanelName(store.inventory, rackId, form.getValues()));
  }

  function handleSizeChange(ruSizeText: string): void {
    form.clearErrors('ruPosition');
    const ruSize = parseDecimal(ruSizeText);
    if (record || ruPosition || !isIntegerInRange(ruSize, HEIGHT_RU_RANGE)) return;
    const position = suggestPosition(store.inventory, rackId, ruSize);
    if (position) suggestValue('ruPosition', String(position));
  }

  function savePanel(): void {
    void form.submitForm(
      (values) => (builder) => saveRecord(builder, 'panels', { ...values, id: record?.id, rackId }),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(record ? 'sites.panels.edit' : 'sites.panels.add')}
      subtitle={parentPath}
      onSave={savePanel}
    >
      <FormTextField
        control={control}
        name="name"
        kind="name"
        label={t('common.fields.name')}
        autoFocus={!record}
        selectTextOnFocus={!record}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('ruPosition')}
      />
      <FormSegmentedField
        control={control}
        name="role"
        label={t('common.fields.role')}
        hint={role === 'equipment' ? t('panelEditor.equipmentHint') : undefined}
        options={PANEL_ROLES.map((value) => ({ value, label: t(`common.panelRoles.${value}`) }))}
        onValueChange={handleKindChange}
      />
      <FormSegmentedField
        control={control}
        name="type"
        label={t('common.fields.type')}
        options={PANEL_TYPES.map((value) => ({ value, label: t(`common.panelTypes.${value}`) }))}
        onValueChange={handleKindChange}
      />
      <PresetNumberField
        control={control}
        name="portCount"
        label={t('common.fields.portCount')}
        presets={COMMON_PORT_COUNTS[role]}
      />
      <RuPositionField control={control} name="ruPosition" rackId={rackId} panelId={record?.id} />
      <PresetNumberField
        control={control}
        name="ruSize"
        label={t('common.fields.ruSize')}
        presets={COMMON_RU_SIZES}
        onValueChange={handleSizeChange}
      />
      <NoteField control={control} name="notes" />
    </FormScreen>
  );
}

/** Adds or edits a patch panel or a piece of equipment. */
export function PanelEditorScreen({ id, parentId, ruPosition }: EditorParameters): ReactElement {
  const target = useInventorySnapshot((inventory) =>
    findEditorTarget(inventory, 'panels', id, parentId),
  );
  return target ? <PanelForm {...target} ruPosition={ruPosition} /> : <NotFoundScreen />;
}
