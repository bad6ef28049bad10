import { FAR_END_FIELDS, getLastRU, HIERARCHY_TABLES, parsePortId } from '../../model/records';
import type { RuleViolation, ValidationError } from '../../model/validationErrors';
import { type CsvColumn, FAR_END_COLUMNS, PATH_COLUMNS } from '../columns';
import type { LineError } from '../lineErrors';
import type { ImportContext } from './ImportContext';

/** The fields that a file spells differently, keyed by `<table>.<field>`. */
const COLUMNS_BY_FIELD = new Map<string, CsvColumn | undefined>([
  ['ports.label', 'portLabels'],
  ...HIERARCHY_TABLES.map((table, level) => [`${table}.name`, PATH_COLUMNS[level]] as const),
  ...FAR_END_FIELDS.map(
    (field, level) => [`terminations.${field}`, FAR_END_COLUMNS[level]] as const,
  ),
]);

/** The messages for these fields and codes name the port or panel themselves. */
const PORT_FIELDS = new Set(['portId', 'fromPortId', 'toPortId']);
const SELF_DESCRIBING_CODES = new Set<ValidationError['code']>(['panelOverlap', 'tooManyPorts']);

/** Returns the conflict `error` of the record `recordId` as the other record would report it. */
function reverseConflict(
  { builder }: ImportContext,
  { recordId, error }: RuleViolation,
): ValidationError {
  if (error.code !== 'panelOverlap') return error;
  const panel = builder.getRequired('panels', recordId);
  return { ...error, panelName: panel.name, firstRU: panel.ruPosition, lastRU: getLastRU(panel) };
}

/** Returns `violation` with the line, column and value that caused it. */
export function locateViolation(context: ImportContext, violation: RuleViolation): LineError {
  const { builder, writer } = context;
  const { table, recordId, field, conflictingRecordId } = violation;
  const row = writer.getAppliedRow(table === 'ports' ? parsePortId(recordId).panelId : recordId);
  const line = row?.line;
  const conflictingLine = writer.getAppliedRow(conflictingRecordId)?.line;
  // The rules report the changed record of two, but a file's error belongs on the later line.
  if (line !== undefined && conflictingLine !== undefined && conflictingLine > line) {
    const error = {
      code: 'ruleViolation',
      violation: reverseConflict(context, violation),
    } as const;
    return { line: conflictingLine, error, conflictingLine: line };
  }

  const error = { code: 'ruleViolation', violation: violation.error } as const;
  if (PORT_FIELDS.has(field) || SELF_DESCRIBING_CODES.has(violation.error.code)) {
    return { line, error, conflictingLine };
  }
  const column = COLUMNS_BY_FIELD.get(`${table}.${field}`) ?? (field as CsvColumn);
  const cellText = table === 'ports' ? undefined : row?.cells[column];
  const fieldValue: unknown = Reflect.get(builder.getRequired(table, recordId), field);
  const isMissing = !cellText && (fieldValue === '' || Number.isNaN(fieldValue));
  return isMissing
    ? { line, column, error: { code: 'missingValue' } }
    : { line, column, value: cellText || String(fieldValue), error, conflictingLine };
}
