import type { LineError } from '../csv/lineErrors';

/** Components translate a code as `schedule.errors.<code>`. */
export type ScheduleErrorCode =
  | 'noPanel'
  | 'otherHeader'
  | 'missingPort'
  | 'missingName'
  | 'unreadablePort'
  | 'dateCell'
  | 'formulaError'
  | 'rangeMismatch'
  | 'panelMismatch'
  | 'positionMismatch'
  | 'ambiguousName'
  | 'rackFull'
  | 'plannedTrunk'
  | 'storedCable'
  | 'sharedRearPort'
  | 'thirdPanel'
  | 'absentCable'
  | 'portsAcrossColumns'
  | 'noUsableRow'
  | 'tooManyPorts'
  | 'tooManyColumns'
  | 'damagedWorkbook'
  | 'protectedWorkbook'
  | 'workbookTooLarge'
  | 'tooManyCells';

export interface ScheduleError extends Omit<LineError, 'error'> {
  readonly code: ScheduleErrorCode;
  /** The limit that was exceeded. */
  readonly limit?: number;
}

/** Why a row, or without `line` the whole file, cannot be imported. */
export type Rejection = ScheduleError | LineError;

/** Thrown while one row is converted; `collectRejection` adds the line. */
export class RejectedRowError extends Error {
  constructor(readonly rejection: Rejection) {
    super(`row is rejected with ${'code' in rejection ? rejection.code : rejection.error.code}`);
    this.name = 'RejectedRowError';
  }
}

/** The first rejection of each line. */
export type RejectionsByLine = Map<number, Rejection>;

/** Runs `convertRow` unless `line` is already rejected, and records its `RejectedRowError`. */
export function collectRejection(
  rejections: RejectionsByLine,
  line: number,
  convertRow: () => void,
): void {
  if (rejections.has(line)) return;
  try {
    convertRow();
  } catch (error) {
    if (!(error instanceof RejectedRowError)) throw error;
    rejections.set(line, { ...error.rejection, line });
  }
}
