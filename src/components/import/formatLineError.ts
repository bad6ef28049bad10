import type { TFunction } from 'i18next';
import type { ImportError, LineError } from '../../store/csv/lineErrors';
import { formatList, formatValidationError } from '../i18n/formatters';

const MAX_VALUE_LENGTH = 64;

/** Returns `value` on one line, cut to a length that suits a message. */
export function abbreviateValue(value: string): string {
  // A code point is at most two code units.
  const characters = Array.from(value.slice(0, 2 * MAX_VALUE_LENGTH + 1));
  const suffix = characters.length > MAX_VALUE_LENGTH ? '…' : '';
  return (
    characters
      .slice(0, MAX_VALUE_LENGTH)
      .join('')
      .replace(/[\s\0]+/g, ' ') + suffix
  );
}

function formatImportError(t: TFunction, error: ImportError): string {
  if (error.code === 'ruleViolation') return formatValidationError(t, error.violation);
  const allowedValues = 'allowedValues' in error ? formatList(t, error.allowedValues) : undefined;
  return t(`csvImport.errors.${error.code}`, { replace: { ...error, allowedValues } });
}

/** Prefixes `text` with the line and cell of `location`. */
export function formatLineMessage(
  t: TFunction,
  location: Omit<LineError, 'error'>,
  text: string,
): string {
  const { line, column, value, conflictingLine } = location;
  const quotedValue = value && t('csvImport.quotedValue', { value: abbreviateValue(value) });
  const cell = [column, quotedValue].filter(Boolean).join(' ');
  const message = [line && t('csvImport.line', { line }), cell, text]
    .filter(Boolean)
    .join(t('csvImport.errorSeparator'));
  const hasOtherLine = conflictingLine !== undefined && conflictingLine !== line;
  return hasOtherLine
    ? message + t('csvImport.conflictingLine', { line: conflictingLine })
    : message;
}

/** Formats an error as `Line 4: portCount "0": Use a whole number from 1 to 144`. */
export function formatLineError(t: TFunction, lineError: LineError): string {
  return formatLineMessage(t, lineError, formatImportError(t, lineError.error));
}
