import type { PatchCable, Termination, TerminationSide } from '../../model/records';

export const FILL_MODES = [
  'outlets',
  'patchCables',
  'trunk',
  'cableIds',
  'portLabels',
  'clear',
] as const;
export const CABLE_ID_TARGETS = ['source', 'destination', 'patchCable'] as const;
export const CLEAR_TARGETS = [...CABLE_ID_TARGETS, 'plannedCable', 'label'] as const;

export type FillMode = (typeof FILL_MODES)[number];
export type CableIdTarget = (typeof CABLE_ID_TARGETS)[number];
export type ClearTarget = (typeof CLEAR_TARGETS)[number];

/** The ports `firstPort` to `lastPort` of a panel, inclusive. */
export interface PortRange {
  readonly panelId: string;
  readonly firstPort: number;
  readonly lastPort: number;
}

/** The value for `firstPort`. A skipped port uses up its value, so later ports do not shift. */
export interface CountedRange extends PortRange {
  readonly firstValue: string;
  /** See `offsetIdentifier`. */
  readonly socketCount?: number;
}

/** A range that is joined, port by port, to an equally long range of `farPanelId`. */
export interface PairedRange extends PortRange {
  readonly farPanelId: string | undefined;
  readonly farFirstPort: number;
  /** Exchanges the two ports of each pair: 1 to 2 and 2 to 1. */
  readonly isCrossed?: boolean;
}

export interface OutletFill extends CountedRange, Pick<Termination, 'cableType' | 'service'> {
  readonly mode: 'outlets';
  readonly firstCableId?: string;
}

export interface CableIdFill extends CountedRange {
  readonly mode: 'cableIds';
  readonly target: CableIdTarget;
}

export interface PortLabelFill extends CountedRange {
  readonly mode: 'portLabels';
}

export interface TrunkFill extends PairedRange, Pick<Termination, 'cableId' | 'cableType'> {
  readonly mode: 'trunk';
  /** The side of the terminations on `panelId`. Those on `farPanelId` take the opposite side. */
  readonly side: TerminationSide;
  readonly firstStrand: number;
  readonly strandsPerPort: 1 | 2;
}

export interface PatchCableFill
  extends PairedRange, Pick<PatchCable, 'cableType' | 'lengthM' | 'colour' | 'service'> {
  readonly mode: 'patchCables';
  readonly status: 'installed' | 'planned';
  readonly firstCableId?: string;
}

export interface ClearFill extends PortRange {
  readonly mode: 'clear';
  readonly clearTargets: readonly ClearTarget[];
}

export type FillInput = (
  OutletFill | CableIdFill | PortLabelFill | TrunkFill | PatchCableFill | ClearFill
) & {
  /** Without it, an occupied port is skipped. `clear` ignores it. */
  readonly shouldOverwrite?: boolean;
};
