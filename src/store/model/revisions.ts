import type { ChangeSet } from './changeSet';
import type { Inventory } from './inventory';
import { listPortEntries } from './portIndex';
import { HIERARCHY_TABLES, ROOT_ID } from './records';

/** An object whose identity is a cache key: it is replaced when the records it covers change. */
export type Revision = object;

/** Covers all buildings, rooms, racks and panels of a fully loaded `inventory`. */
export function getHierarchyRevision(inventory: Inventory): Revision {
  return inventory.revisionById.get(ROOT_ID) ?? inventory.buildings;
}

/** Covers the ports of `panelId`, with their terminations and patch cables, once they are loaded. */
export function getPanelRevision(inventory: Inventory, panelId: string): Revision {
  return listPortEntries(inventory, panelId);
}

/** Replaces the hierarchy's `Revision` in `draft` if `changeSet` affects it. Loading needs none. */
export function updateHierarchyRevision(draft: Inventory, changeSet: ChangeSet): void {
  if (HIERARCHY_TABLES.some((table) => changeSet[table].length > 0)) {
    draft.revisionById.set(ROOT_ID, {});
  }
}
