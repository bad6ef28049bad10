import { validateText } from '../../model/fieldRules';
import { MAX_TEXT_LENGTHS } from '../../model/limits';
import { foldAccents } from '../../model/names';
import { PORT_FIELDS, type ScheduleField } from '../mapping/scheduleFields';
import { RejectedRowError, type ScheduleErrorCode } from '../scheduleErrors';
import { DATE_PATTERN, PORT_DATE_PATTERN } from '../vocabulary/cellWords';
import { getFieldHeader, type RowValues, type ScheduleRequest } from './scheduleRequest';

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
export function validateCells(request: ScheduleRequest, values: RowValues): void {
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
