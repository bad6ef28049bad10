import type { TFunction } from 'i18next';
import {
  CABLE_FIELDS,
  END_FIELDS,
  FIELDS_BY_SIDE,
  OUTLET_FIELDS,
  type ScheduleField,
  TEXT_FIELDS,
} from '../../store/patchSchedule/mapping/scheduleFields';
import { ChipGroup } from '../ui/Chip';
import { type DialogText, showDialog } from '../ui/Dialog';
import { Field } from '../ui/Field';

type NearField = Exclude<ScheduleField, `far.${string}`>;

const FIELD_GROUPS = [
  ['near', END_FIELDS],
  ['outlet', OUTLET_FIELDS],
  ['cable', CABLE_FIELDS],
  ['text', TEXT_FIELDS],
  ['far', END_FIELDS.map((field) => FIELDS_BY_SIDE.far[field])],
] as const;

const LABEL_KEYS = {
  building: 'common.fields.building',
  room: 'schedule.fields.room',
  rack: 'common.fields.rack',
  ruPosition: 'common.fields.ruPosition',
  panel: 'common.fields.panel',
  panelOrDevice: 'schedule.fields.panelOrDevice',
  module: 'schedule.fields.module',
  port: 'schedule.fields.port',
  portKind: 'schedule.fields.portKind',
  switch: 'schedule.fields.switch',
  switchModule: 'schedule.fields.switchModule',
  switchPort: 'schedule.fields.switchPort',
  switchRack: 'schedule.fields.switchRack',
  switchRuPosition: 'schedule.fields.switchRuPosition',
  outlet: 'schedule.fields.outlet',
  device: 'common.fields.device',
  devicePort: 'common.fields.devicePort',
  cableId: 'common.fields.cableId',
  cableType: 'common.fields.cableType',
  strandPair: 'common.fields.strandPair',
  patchCableId: 'schedule.fields.patchCableId',
  patchCableType: 'schedule.fields.patchCableType',
  length: 'common.fields.lengthM',
  lengthUnit: 'schedule.fields.lengthUnit',
  colour: 'common.fields.colour',
  service: 'common.fields.service',
  status: 'common.fields.status',
  comment: 'common.fields.comment',
  unmapped: 'schedule.fields.unmapped',
  ignored: 'schedule.fields.ignored',
} as const satisfies Record<NearField, string>;

function formatFieldName(t: TFunction, field: ScheduleField): string {
  return t(LABEL_KEYS[field.replace('far.', '') as NearField]);
}

export function formatField(t: TFunction, field: ScheduleField): string {
  const name = formatFieldName(t, field);
  return field.startsWith('far.') ? t('schedule.farField', { name }) : name;
}

/** Shows every field in groups, with `value` selected. Resolves with undefined on Cancel. */
export function selectField(
  t: TFunction,
  text: DialogText,
  value: ScheduleField,
): Promise<ScheduleField | undefined> {
  return showDialog<ScheduleField>(text, (closeDialog) => (
    <>
      {FIELD_GROUPS.map(([group, fields]) => (
        <Field key={group} label={t(`schedule.fieldGroups.${group}`)}>
          <ChipGroup<ScheduleField>
            label={t(`schedule.fieldGroups.${group}`)}
            options={fields.map((field) => ({ value: field, label: formatFieldName(t, field) }))}
            value={value}
            onChange={closeDialog}
          />
        </Field>
      ))}
    </>
  ));
}
