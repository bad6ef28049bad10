import type { Plan } from '../../commands/planCommand';
import { forEachInBatches, type Task } from '../../model/task';
import type { ImportSource } from '../importSource';
import type { LineError } from '../lineErrors';
import type { ImportContext } from './ImportContext';
import { locateViolation } from './locateViolation';

/** Only a placeholder breaks these rules, and the error that caused it is already listed. */
const PLACEHOLDER_CODES = new Set(['recordMissing', 'duplicateName']);

/** Groups by line and sorts the line numbers natively, which avoids one long comparison sort. */
function* sortByLine(errors: readonly LineError[]): Task<LineError[]> {
  const errorsByLine = new Map<number, LineError[]>();
  yield* forEachInBatches(errors, (error) => {
    const lineErrors = errorsByLine.get(error.line ?? 0);
    if (lineErrors) lineErrors.push(error);
    else errorsByLine.set(error.line ?? 0, [error]);
  });
  const sortedErrors: LineError[] = [];
  yield* forEachInBatches(Uint32Array.from(errorsByLine.keys()).sort(), (line) => {
    errorsByLine.get(line)?.forEach((error) => sortedErrors.push(error));
  });
  return sortedErrors;
}

/** Returns the errors of reading, of the rows and of the rules, in line order. */
export function* listErrors(
  context: ImportContext,
  source: ImportSource,
  plan: Plan,
): Task<LineError[]> {
  const errors = (source.errors ?? []).concat(context.reader.errors);
  yield* forEachInBatches(plan.status === 'invalid' ? plan.violations : [], (violation) => {
    if (!PLACEHOLDER_CODES.has(violation.error.code))
      errors.push(locateViolation(context, violation));
  });
  if (source.rows.length === 0 && errors.length === 0) return [{ error: { code: 'noDataRows' } }];
  return yield* sortByLine(errors);
}
