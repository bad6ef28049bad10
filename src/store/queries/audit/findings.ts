import type { Termination, TerminationSide } from '../../model/records';

type FindingDetails =
  | { readonly rule: 'conflictingLinks'; readonly side: TerminationSide }
  | {
      readonly rule: 'unresolvedTermination';
      readonly termination: Termination;
      readonly status: 'unmatched' | 'ambiguous';
    }
  | { readonly rule: 'loop' }
  | { readonly rule: 'duplicateDevicePort'; readonly devicePortName: string }
  | { readonly rule: 'mediaMismatch' };

export type Finding = FindingDetails & {
  /** The port that the finding opens. */
  readonly portId: string;
  /**
   * The far ports of `conflictingLinks` and `mediaMismatch`, the other ports of a `loop`, or one
   * other circuit's port for `duplicateDevicePort`.
   */
  readonly otherPortIds: readonly string[];
};

export type AuditRule = Finding['rule'];
