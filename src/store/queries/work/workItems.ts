import type { Inventory } from '../../model/inventory';
import type { PatchCable } from '../../model/records';
import { findPlannedMoves, findSwaps, type PlannedMove } from './plannedMoves';

export type WorkItemKind = 'install' | 'move' | 'swap' | 'removal';

/** One `planned` or `plannedRemoval` cable of a work item. */
export interface PendingCable {
  /** For a planned cable, the record with the details that it will be installed with. */
  readonly cable: PatchCable;
  readonly move?: PlannedMove;
  /** Whether `move.installedCable` itself is plugged in again, so that no new cable is needed. */
  readonly isReused: boolean;
}

/** The work that one transaction completes. It is derived from cable statuses and not stored. */
export interface WorkItem {
  readonly kind: WorkItemKind;
  /** Only a swap has more than one. */
  readonly pendingCables: readonly PendingCable[];
}

export const PHYSICAL_FIELDS = ['cableType', 'lengthM', 'colour', 'cableId'] as const;

export function resolveMovedCable(move: PlannedMove): PendingCable {
  const { plannedCable, installedCable } = move;
  const isReused = PHYSICAL_FIELDS.every(
    (field) => plannedCable[field] === undefined || plannedCable[field] === installedCable[field],
  );
  // A plan cannot have cleared a detail that was recorded after it, so the cable keeps that detail.
  const keepsDetails = isReused && installedCable.updatedAt >= plannedCable.updatedAt;
  const cable = keepsDetails
    ? { ...installedCable, toPortId: undefined, externalLabel: undefined, ...plannedCable }
    : plannedCable;
  return { cable, move, isReused };
}

function createSingleItem(cable: PatchCable, move: PlannedMove | undefined): WorkItem {
  if (move && move.oldEndKey !== move.newEndKey) {
    return { kind: 'move', pendingCables: [resolveMovedCable(move)] };
  }
  const kind = cable.status === 'planned' ? 'install' : 'removal';
  return { kind, pendingCables: [{ cable, isReused: false }] };
}

/** Returns all work items in no set order. The time is linear in the number of pending cables. */
export function listWorkItems(inventory: Inventory): WorkItem[] {
  const cables = inventory.pendingCables.listValues();
  const plannedCables = cables.filter(({ status }) => status === 'planned');
  const moves = findPlannedMoves(inventory, plannedCables);
  const swaps = findSwaps(Array.from(moves.values()));
  const swappedCables = new Set(swaps.flat().map(({ plannedCable }) => plannedCable));
  return cables
    .filter((cable) => !swappedCables.has(cable))
    .map((cable) => createSingleItem(cable, moves.get(cable.id)))
    .concat(swaps.map((swap) => ({ kind: 'swap', pendingCables: swap.map(resolveMovedCable) })));
}
