import { validateText } from '../../model/fieldRules';
import { MAX_TEXT_LENGTHS } from '../../model/limits';
import { foldAccents } from '../../model/names';
import {
  DEFAULT_NOTATION,
  detectNotation,
  expandRange,
  type RangeNotation,
} from '../cells/expandRange';
import { isFibreText } from '../cells/portKinds';
import { MODULE_FIELDS, PORT_FIELDS, type ScheduleField } from '../mapping/scheduleFields';
import { RejectedRowError, type ScheduleErrorCode } from '../scheduleErrors';
import { DATE_PATTERN, PORT_DATE_PATTERN } from '../vocabulary/cellWords';
import type { ScheduleRow } from './readScheduleRows';
import { getFieldHeader, type RowValues, type ScheduleRequest, takeValue } from './scheduleRequest';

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
const FORMULA_ERROR = /^#[A-ZÄ¡¿/0]+[!?]$|^#N\/?[ADV]$/;

export function rejectCell(
  request: ScheduleRequest,
  code: ScheduleErrorCode,
  field: ScheduleField,
  value?: string,
): never {
  throw new RejectedRowError({ code, column: getFieldHeader(request, field), value });
}

/** Applies the model's text rule early, so that a long name rejects its rows and not its panel. */
export function requireValidText(text: string, kind: 'name' | 'text'): string {
  const violation = validateText(text, kind);
  if (!violation) return text;
  throw new RejectedRowError({ value: text, error: { code: 'ruleViolation', violation } });
}

/** Rejects identifiers that a spreadsheet has replaced with a date or an error value. */
function validateCells(request: ScheduleRequest, values: RowValues): void {
  for (const field of request.mapping.fields) {
    const value = values[field];
    if (!value || value.length < 3 || field === 'comment') continue;
    if (value[0] === '#' && FORMULA_ERROR.test(value)) {
      rejectCell(request, 'formulaError', field, value);
    }
    const isPort = PORT_FIELDS.includes(field);
    if (value.length > MAX_TEXT_LENGTHS.text) requireValidText(value, 'text');
    if (!isPort && !/outlet|panel|rack/.test(field)) continue;
    if (
      (/^\d/.test(value) && DATE_PATTERN.test(foldAccents(value))) ||
      (isPort && PORT_DATE_PATTERN.test(value))
    ) {
      rejectCell(request, 'dateCell', field, value);
    }
  }
}

/** Whether a fibre row joins two panel ports to the one port of a transceiver. */
function isDuplexPair(values: RowValues, lists: readonly [ScheduleField, string[]][]): boolean {
  const hasFibre = FIBRE_HINT_FIELDS.some((field) => isFibreText(values[field] ?? ''));
  return (
    hasFibre && lists.every(([field, names]) => names.length <= (field.endsWith('port') ? 2 : 1))
  );
}

/** Returns a function that gives the values of each port that a row's ranges and lists name. */
export function createRowExpander(
  request: ScheduleRequest,
  rows: readonly ScheduleRow[],
): (values: RowValues) => RowValues[] {
  const sampleRows = rows.slice(0, NOTATION_SAMPLE_ROW_COUNT);
  const portColumns = PORT_FIELDS.filter((field) => request.mapping.fields.includes(field)).map(
    (field): [ScheduleField, RangeNotation] => [
      field,
      detectNotation(sampleRows.flatMap(({ values }) => values[field] || [])),
    ],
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
      const names = value ? expandRange(requireValidText(value, 'text'), DEFAULT_NOTATION) : [];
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
      values[portField] = `${takeValue(values, moduleField)}/${values[portField]}`;
    }
  });
  return values;
}
