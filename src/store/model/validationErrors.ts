import type { TableName } from './records';

/** A broken rule as a code with parameters. Components translate it as `validation.<code>`. */
export type ValidationError =
  | { readonly code: 'required' | 'multipleLines' | 'invalidCharacter' }
  | { readonly code: 'recordMissing' | 'recordChanged' }
  | { readonly code: 'textTooLong'; readonly maxLength: number }
  | { readonly code: 'duplicateName'; readonly name: string }
  | { readonly code: 'integerOutOfRange'; readonly min: number; readonly max: number }
  | { readonly code: 'lengthOutOfRange'; readonly min: number; readonly max: number }
  | { readonly code: 'panelOutsideRack'; readonly heightRU: number }
  | {
      readonly code: 'panelOverlap';
      readonly panelName: string;
      readonly firstRU: number;
      readonly lastRU: number;
    }
  | { readonly code: 'rackTooShort'; readonly panelNames: readonly string[] }
  | { readonly code: 'portsInUse'; readonly portNumbers: readonly number[] }
  | { readonly code: 'portOutOfRange'; readonly portNumber: number; readonly portCount: number }
  | {
      readonly code: 'rangePastPanelEnd';
      readonly panelName: string;
      readonly portCount: number;
      readonly lastPort: number;
    }
  | { readonly code: 'rangesOverlap' | 'oddPortCount' | 'notCountable' }
  | { readonly code: 'tooManyPorts'; readonly maxPortCount: number }
  | { readonly code: 'farEndMissing' | 'farEndConflict' | 'selfPatch' }
  | { readonly code: 'portAlreadyPatched' | 'portAlreadyReserved'; readonly portTitle: string };

export interface RuleViolation {
  readonly table: TableName;
  readonly recordId: string;
  /** The field of the record that breaks the rule. */
  readonly field: string;
  readonly error: ValidationError;
  /** The unchanged or earlier-changed record that holds the name, RU or port in question. */
  readonly conflictingRecordId?: string;
}

/** Thrown by a command that cannot build its changes; `planCommand` returns its violation. */
export class RejectedCommandError extends Error {
  constructor(readonly violation: RuleViolation) {
    const { table, recordId, field, error } = violation;
    super(`${table} record ${recordId} violates ${error.code} in field ${field}`);
    this.name = 'RejectedCommandError';
  }
}
