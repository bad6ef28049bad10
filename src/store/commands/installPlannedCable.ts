import type { ChangeSetBuilder } from '../model/ChangeSetBuilder';
import type { Inventory } from '../model/inventory';
import { getPresentCable } from '../model/lookups';
import { listCablePortIds, type PatchCable } from '../model/records';

/** Returns the present cables that must be unplugged before `plannedCable` can be installed. */
export function listDisplacedCables(inventory: Inventory, plannedCable: PatchCable): PatchCable[] {
  const cables = listCablePortIds(plannedCable).map((id) => getPresentCable(inventory, id));
  return Array.from(new Set(cables)).filter((cable) => cable !== undefined);
}

/** Marks `plannedCable` as installed and removes the cables that it displaces. */
export function installPlannedCable(builder: ChangeSetBuilder, plannedCable: PatchCable): void {
  for (const { id } of listDisplacedCables(builder.inventory, plannedCable)) {
    builder.remove('patchCables', id);
  }
  builder.save('patchCables', { ...plannedCable, status: 'installed' });
}
