import type { ChangeSetBuilder } from '../model/ChangeSetBuilder';
import { getPlannedCable } from '../model/lookups';
import { listCablePortIds, type PatchCable } from '../model/records';
import { findPlannedMoves, type PlannedMove } from '../queries/work/plannedMoves';
import { PHYSICAL_FIELDS, resolveMovedCable } from '../queries/work/workItems';

const CIRCUIT_FIELDS = ['service', 'comment'] as const;

function updatePlannedMove(builder: ChangeSetBuilder, move: PlannedMove, cable: PatchCable): void {
  const { plannedCable, installedCable } = move;
  const sharedEntries = [
    ...CIRCUIT_FIELDS,
    ...(resolveMovedCable(move).isReused ? PHYSICAL_FIELDS : []),
  ]
    .filter((field) => plannedCable[field] === installedCable[field])
    .map((field) => [field, cable[field]]);
  builder.save('patchCables', { ...plannedCable, ...Object.fromEntries(sharedEntries) });
}

/**
 * Saves a cable, and applies the edit to each detail that its planned move shares with it.
 * Completing the move would otherwise restore the values from the time of planning.
 */
export function saveCableAndPlans(
  builder: ChangeSetBuilder,
  fields: Omit<PatchCable, 'updatedAt'>,
): PatchCable {
  const { inventory } = builder;
  const cable = builder.save('patchCables', fields);
  for (const portId of listCablePortIds(cable)) {
    const plan = getPlannedCable(inventory, portId);
    const move = plan && findPlannedMoves(inventory, [plan]).get(plan.id);
    if (move?.installedCable.id === cable.id) updatePlannedMove(builder, move, cable);
  }
  return cable;
}
