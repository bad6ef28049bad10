import type { ChangeSetBuilder } from '../../model/ChangeSetBuilder';
import type { PortLink } from '../../queries/trace/listPortLinks';

/** Something that is already recorded where a step writes. */
export interface Occupant {
  readonly portId: string;
  /** A field's `value`, or a `link` or `plannedCable` that is named by its far end. */
  readonly kind: 'value' | 'link' | 'plannedCable';
  readonly text: string;
  /** A planned and a present cable can share a port, so neither replaces the other. */
  readonly survivesOverwrite?: boolean;
}

/** What a fill does to one port of its range, worked out from the committed inventory. */
export interface FillStep {
  readonly portId: string;
  readonly occupants: readonly Occupant[];
  /** The links whose terminations must stop describing them, at both ends. */
  readonly removedLinks?: readonly PortLink[];
  /** Absent when the port has nothing to act on. */
  readonly writeRecords?: (builder: ChangeSetBuilder) => void;
}

/** Returns one step that does all of `steps`, or is skipped as a whole. */
export function combineSteps(portId: string, steps: readonly FillStep[]): FillStep {
  if (steps.length === 0) return { portId, occupants: [] };
  return {
    portId,
    occupants: steps.flatMap((step) => step.occupants),
    removedLinks: steps.flatMap((step) => step.removedLinks ?? []),
    writeRecords: (builder) => steps.forEach((step) => step.writeRecords?.(builder)),
  };
}
