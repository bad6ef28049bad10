import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { saveRecord } from '../../store/commands/hierarchy';
import { DEFAULT_RACK_HEIGHT_RU } from '../../store/model/limits';
import { type EditorTarget, findEditorTarget } from '../../store/queries/editorTarget';
import { suggestName } from '../../store/queries/suggestName';
import { useInventorySnapshot } from '../../store/state/hooks';
import { numberTextSchema } from '../forms/fieldSchemas';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { NoteField } from '../forms/NoteField';
import { PresetNumberField } from '../forms/PresetNumberField';
import { useCommandForm } from '../forms/useCommandForm';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import type { EditorParameters } from '../navigation/routes';
import { getListHref, type LocationTable } from './locations';

const FIRST_RACK_NAME = 'R1';
const COMMON_RACK_HEIGHTS = [12, 24, 42, 47];

const locationSchema = z.object({
  name: z.string(),
  notes: z.string(),
  heightRU: numberTextSchema,
});

interface LocationFormProps extends EditorTarget<LocationTable> {
  readonly table: LocationTable;
}

function LocationForm({ table, record, parentId, parentPath }: LocationFormProps): ReactElement {
  const { t } = useTranslation();
  const suggestedName = useInventorySnapshot((inventory) =>
    suggestName(inventory, table, parentId),
  );
  const form = useCommandForm({
    schema: locationSchema,
    parentHref: getListHref(table, parentId),
    recordKey: record && { table, id: record.id },
    defaultValues: {
      name: record?.name ?? suggestedName ?? (table === 'racks' ? FIRST_RACK_NAME : ''),
      notes: (record && 'notes' in record && record.notes) || '',
      heightRU: String(record && 'heightRU' in record ? record.heightRU : DEFAULT_RACK_HEIGHT_RU),
    },
  });

  function saveLocation(): void {
    void form.submitForm(({ name, notes, heightRU }) => {
      const id = record?.id;
      const inputs = {
        buildings: { id, name, notes },
        rooms: { id, name, notes, buildingId: parentId },
        racks: { id, name, heightRU, roomId: parentId },
      };
      return (builder) => saveRecord(builder, table, inputs[table]);
    });
  }

  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={t(`sites.${table}.${record ? 'edit' : 'add'}`)}
      subtitle={parentPath}
      onSave={saveLocation}
    >
      <FormTextField
        control={control}
        name="name"
        kind="name"
        label={t('common.fields.name')}
        autoFocus
        selectTextOnFocus={!record}
        onSubmitEditing={saveLocation}
      />
      {table === 'racks' ? (
        <PresetNumberField
          control={control}
          name="heightRU"
          label={t('common.fields.heightRU')}
          presets={COMMON_RACK_HEIGHTS}
        />
      ) : (
        <NoteField control={control} name="notes" />
      )}
    </FormScreen>
  );
}

/** Adds or edits a building, room or rack. */
export function LocationEditorScreen({
  table,
  id,
  parentId,
}: EditorParameters & { readonly table: LocationTable }): ReactElement {
  const target = useInventorySnapshot((inventory) =>
    findEditorTarget(inventory, table, id, parentId),
  );
  return target ? <LocationForm table={table} {...target} /> : <NotFoundScreen />;
}
