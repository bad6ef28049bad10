import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import type { Command } from '../../store/commands/planCommand';
import {
  duplicatePanel,
  duplicateRack,
  movePanel,
  moveRack,
} from '../../store/commands/relocation';
import {
  formatRecordPath,
  getPanelPath,
  getRackPath,
  type PanelPath,
  type RackPath,
} from '../../store/model/paths';
import { getParentId, PARENT_TABLES } from '../../store/model/records';
import { useInventorySnapshot, useInventoryStore } from '../../store/state/hooks';
import { numberTextSchema } from '../forms/fieldSchemas';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { useCommandForm } from '../forms/useCommandForm';
import { useSuggestedValues } from '../forms/useSuggestedValues';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { getRacksHref } from '../navigation/routes';
import { RuPositionField } from '../panelEditor/RuPositionField';
import { LocationPicker } from '../picker/LocationPicker';
import { Caption } from '../ui/AppText';
import { Field } from '../ui/Field';
import {
  findBranchingAncestorId,
  getRelocatedTable,
  type Relocation,
  suggestRelocationValues,
} from './relocationDefaults';

const relocationSchema = z.object({
  parentId: z.string(),
  name: z.string(),
  ruPosition: numberTextSchema,
});

const COMMANDS = {
  move: { relocatePanel: movePanel, relocateRack: moveRack },
  duplicate: { relocatePanel: duplicatePanel, relocateRack: duplicateRack },
};

function createRelocationCommand(
  { operation, record }: Relocation,
  { parentId, name, ruPosition }: z.infer<typeof relocationSchema>,
): Command {
  const { relocatePanel, relocateRack } = COMMANDS[operation];
  const { id } = record;
  return 'rackId' in record
    ? (builder) => relocatePanel(builder, { id, name, ruPosition, rackId: parentId })
    : (builder) => relocateRack(builder, { id, name, roomId: parentId });
}

function RelocationForm({
  roomId,
  ...relocation
}: Relocation & { readonly roomId: string }): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const { operation, record } = relocation;
  const table = getRelocatedTable(record);
  const { defaultValues, recordPath, ancestorId } = useInventorySnapshot((inventory) => {
    const parentId = operation === 'move' ? '' : getParentId(record);
    return {
      defaultValues: { parentId, ...suggestRelocationValues(inventory, relocation, parentId) },
      recordPath: formatRecordPath(inventory, record.id),
      ancestorId: findBranchingAncestorId(inventory, getParentId(record)),
    };
  });
  const form = useCommandForm({
    schema: relocationSchema,
    parentHref: getRacksHref(roomId),
    recordKey: { table, id: record.id },
    defaultValues,
  });
  const { control } = form;
  const { field: destination, fieldState } = useController({ control, name: 'parentId' });
  const suggestValue = useSuggestedValues(form);

  function selectDestination(parentId: string = ''): void {
    const { name, ruPosition } = suggestRelocationValues(store.inventory, relocation, parentId);
    destination.onChange(parentId);
    form.clearErrors();
    suggestValue('name', name);
    suggestValue('ruPosition', ruPosition);
  }

  function submitRelocation(): void {
    void form.submitForm((values) => {
      if (values.parentId) return createRelocationCommand(relocation, values);
      form.setError('parentId', { message: t('validation.required') });
      return undefined;
    });
  }

  return (
    <FormScreen
      form={form}
      title={t(`sites.${table}.${operation}`)}
      subtitle={recordPath}
      saveLabel={t(`relocation.${operation}.action`)}
      onSave={submitRelocation}
    >
      <Field label={t(`relocation.destination.${table}`)} error={fieldState.error?.message}>
        <LocationPicker
          table={PARENT_TABLES[table]}
          value={destination.value || undefined}
          initialParentId={ancestorId}
          onChange={selectDestination}
        />
      </Field>
      <FormTextField control={control} name="name" kind="name" label={t('common.fields.name')} />
      {table === 'panels' && !!destination.value && (
        <RuPositionField
          control={control}
          name="ruPosition"
          rackId={destination.value}
          panelId={operation === 'move' ? record.id : undefined}
        />
      )}
      <Caption>{t(`relocation.${operation}.hint`)}</Caption>
    </FormScreen>
  );
}

interface RelocationScreenProps extends Pick<Relocation, 'operation'> {
  /** A rack or a panel. */
  readonly id: string;
}

export function RelocationScreen({ operation, id }: RelocationScreenProps): ReactElement {
  const path = useInventorySnapshot<PanelPath | RackPath | undefined>(
    (inventory) => getPanelPath(inventory, id) ?? getRackPath(inventory, id),
  );
  if (!path) return <NotFoundScreen />;
  const record = 'panel' in path ? path.panel : path.rack;
  return <RelocationForm operation={operation} record={record} roomId={path.room.id} />;
}
