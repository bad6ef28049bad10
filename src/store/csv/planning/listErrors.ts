import type { Plan } from '../../commands/planCommand';
import { forEachInBatches, type Task } from '../../model/task';
import type { ImportSource } from '../importSource';
import { type LineError, sortByLine } from '../lineErrors';
import type { ImportContext } from './ImportContext';
import { locateViolation } from './locateViolation';

/** Only a placeholder breaks these rules, and the error that caused it is already listed. */
const PLACEHOLDER_CODES = new Set(['recordMissing', 'duplicateName']);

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
