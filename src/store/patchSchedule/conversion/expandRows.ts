import { appendToList } from '../../model/appendToList';
import {
  DEFAULT_NOTATION,
  detectNotation,
  expandRange,
  type RangeNotation,
  splitNamePair,
} from '../cells/expandRange';
import { isFibreText } from '../cells/portKinds';
import { isPanelName } from '../cells/portNames';
import {
  FIELDS_BY_SIDE,
  MODULE_FIELDS,
  PORT_FIELDS,
  type ScheduleField,
} from '../mapping/scheduleFields';
import { rejectCell, requireValidText, validateCells } from './cellRules';
import type { ScheduleRow } from './readScheduleRows';
import { type RowValues, type ScheduleRequest, takeValue } from './scheduleRequest';

/** These are paired with a range of ports if they list as many names, and otherwise repeated. */
const PAIRED_FIELDS = [
  'outlet',
  'device',
  'devicePort',
  'cableId',
  'patchCableId',
  'strandPair',
] as const;
const FIBRE_HINT_FIELDS = [
  'panel',
  'panelOrDevice',
  'far.panel',
  'far.panelOrDevice',
  'cableType',
  'patchCableType',
] as const;
const NOTATION_SAMPLE_ROW_COUNT = 2000;

function isFibreRow(values: RowValues): boolean {
  return FIBRE_HINT_FIELDS.some((field) => isFibreText(values[field] ?? ''));
}

function detectColumnNotation(rows: readonly ScheduleRow[], field: ScheduleField): RangeNotation {
  const fields = FIELDS_BY_SIDE[field.startsWith('far.') ? 'far' : 'near'];
  const valuesByOwner = new Map<string, string[]>();
  let hasFibrePanel = false;
  for (const { values, target } of rows.slice(0, NOTATION_SAMPLE_ROW_COUNT)) {
    const value = values[field];
    if (!value) continue;
    const panelName = values[fields.panel] || values[fields.panelOrDevice] || target.panel;
    const ownerName = field === fields.port ? panelName : values[fields.switch] || target.switch;
    const ownerKey = [values[fields.room], values[fields.rack] || target.rack, ownerName].join(
      '\0',
    );
    appendToList(valuesByOwner, ownerKey, value);
    hasFibrePanel ||= value.includes('/') && isPanelName(ownerName ?? '') && isFibreRow(values);
  }
  return detectNotation(Array.from(valuesByOwner.values()), hasFibrePanel);
}

/** Whether a fibre row joins two panel ports to the one port of a transceiver. */
function isDuplexPair(values: RowValues, lists: readonly [ScheduleField, string[]][]): boolean {
  return (
    isFibreRow(values) &&
    lists.every(([field, names]) => names.length <= (field.endsWith('port') ? 2 : 1))
  );
}

/** Returns a function that gives the values of each port that a row's ranges and lists name. */
export function createRowExpander(
  request: ScheduleRequest,
  rows: readonly ScheduleRow[],
): (values: RowValues) => RowValues[] {
  const portColumns = PORT_FIELDS.filter((field) => request.mapping.fields.includes(field)).map(
    (field): [ScheduleField, RangeNotation] => [field, detectColumnNotation(rows, field)],
  );
  return (values) => {
    validateCells(request, values);
    const lists: [ScheduleField, string[]][] = [];
    for (const [field, notation] of portColumns) {
      const value = values[field];
      if (value) lists.push([field, expandRange(value, notation)]);
    }
    if (lists.every(([, names]) => names.length === 1)) return [values];

    if (isDuplexPair(values, lists)) {
      for (const [, names] of lists) if (names.length === 1) names.push(...names);
    }
    const portCount = lists[0]?.[1].length ?? 0;
    for (const field of PAIRED_FIELDS) {
      const value = values[field];
      if (!value) continue;
      const names =
        splitNamePair(value) ?? expandRange(requireValidText(value, 'text'), DEFAULT_NOTATION);
      if (
        names.length === portCount ||
        (field === 'outlet' && names.length > 1 && names.every((name) => /\d/.test(name)))
      ) {
        lists.push([field, names]);
      }
    }
    const [unpairedField] = lists.find(([, names]) => names.length !== portCount) ?? [];
    if (unpairedField) rejectCell(request, 'rangeMismatch', unpairedField, values[unpairedField]);
    return Array.from({ length: portCount }, (_value, index) => ({
      ...values,
      ...Object.fromEntries(lists.map(([field, names]) => [field, names[index]])),
    }));
  };
}

/** Makes port 7 of slot 2 the port `2/7`, so that it differs from port 7 of every other slot. */
export function prefixModules(values: RowValues): RowValues {
  MODULE_FIELDS.forEach((moduleField, portField) => {
    if (values[moduleField] && /^\d+$/.test(values[portField] ?? '')) {
      const moduleName = takeValue(values, moduleField) ?? '';
      // On `ODF2`, `2/7` would mean port 7 of the panel itself.
      const separator = portField.endsWith('port') && /^\d+$/.test(moduleName) ? ':' : '/';
      values[portField] = moduleName + separator + values[portField];
    }
  });
  return values;
}
