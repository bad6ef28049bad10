import {
  HEIGHT_RU_RANGE,
  isIntegerInRange,
  LENGTH_M_RANGE,
  MAX_TEXT_LENGTHS,
  type NumberRange,
  PORT_COUNT_RANGES,
  RU_SIZE_RANGES,
} from './limits';
import { TEXT_FIELD_KINDS, type TextKind } from './normalizeRecord';
import type { InventoryRecord, Panel, PatchCable } from './records';
import type { ValidationError } from './validationErrors';

type ReportFieldError = (field: string, error: ValidationError | undefined) => void;

/** SQLite cuts text at NUL, and UTF-8 cannot encode an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;
const LINE_BREAK = /[\n\r\u2028\u2029]/;

/** Checks trimmed `text` against the rules for its kind. */
export function validateText(text: string, kind: TextKind): ValidationError | undefined {
  const maxLength = MAX_TEXT_LENGTHS[kind];
  if (text === '') return { code: 'required' };
  // A code point is one or two code units.
  if (
    text.length > maxLength &&
    (text.length > 2 * maxLength || Array.from(text).length > maxLength)
  ) {
    return { code: 'textTooLong', maxLength };
  }
  if (UNSTORABLE_CHARACTER.test(text)) return { code: 'invalidCharacter' };
  return kind === 'name' && LINE_BREAK.test(text) ? { code: 'multipleLines' } : undefined;
}

export function validateInteger(value: number, range: NumberRange): ValidationError | undefined {
  return isIntegerInRange(value, range) ? undefined : { code: 'integerOutOfRange', ...range };
}

export function hasValidPortCount(panel: Panel): boolean {
  return isIntegerInRange(panel.portCount, PORT_COUNT_RANGES[panel.role]);
}

export function hasValidPlacement(panel: Panel): boolean {
  return (
    isIntegerInRange(panel.ruPosition, HEIGHT_RU_RANGE) &&
    isIntegerInRange(panel.ruSize, RU_SIZE_RANGES[panel.role])
  );
}

function validateFarEnd(cable: PatchCable): ValidationError | undefined {
  const { fromPortId, toPortId, externalLabel } = cable;
  if (toPortId === undefined) {
    return externalLabel === undefined ? { code: 'farEndMissing' } : undefined;
  }
  if (externalLabel !== undefined) return { code: 'farEndConflict' };
  return toPortId === fromPortId ? { code: 'selfPatch' } : undefined;
}

function validateLength(lengthM: number | undefined): ValidationError | undefined {
  const { min, max } = LENGTH_M_RANGE;
  const isValid = lengthM === undefined || (lengthM >= min && lengthM <= max);
  return isValid ? undefined : { code: 'lengthOutOfRange', min, max };
}

/** Applies the rules that depend on `record` alone. */
export function validateFields(record: InventoryRecord, reportError: ReportFieldError): void {
  const values = record as unknown as Record<string, unknown>;
  for (const field in values) {
    const kind = TEXT_FIELD_KINDS[field];
    if (kind) reportError(field, validateText(values[field] as string, kind));
  }
  if ('heightRU' in record) {
    reportError('heightRU', validateInteger(record.heightRU, HEIGHT_RU_RANGE));
  } else if ('portCount' in record) {
    reportError('portCount', validateInteger(record.portCount, PORT_COUNT_RANGES[record.role]));
    reportError('ruPosition', validateInteger(record.ruPosition, HEIGHT_RU_RANGE));
    reportError('ruSize', validateInteger(record.ruSize, RU_SIZE_RANGES[record.role]));
  } else if ('fromPortId' in record) {
    reportError('toPortId', validateFarEnd(record));
    reportError('lengthM', validateLength(record.lengthM));
  }
}
