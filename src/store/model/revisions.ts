import type { ChangeSet } from './changeSet';
import type { Inventory } from './inventory';
import { HIERARCHY_TABLES, listCablePortIds, parsePortId, ROOT_ID } from './records';
import { forEachInBatches, type Task } from './task';

/** An object whose identity is a cache key: it is replaced when the records it covers change. */
export type Revision = object;

/** Covers all buildings, rooms, racks and panels of a fully loaded `inventory`. */
export function getHierarchyRevision(inventory: Inventory): Revision {
  return inventory.revisionById.get(ROOT_ID) ?? inventory.buildings;
}

/** Covers the ports of `panelId`, with their terminations and patch cables, once they are loaded. */
export function getPanelRevision(inventory: Inventory, panelId: string): Revision {
  return inventory.revisionById.get(panelId) ?? inventory.panels.get(panelId) ?? {};
}

/** Replaces each `Revision` of `draft` that covers a record in `changeSet`. Loading needs none. */
export function* updateRevisions(draft: Inventory, changeSet: ChangeSet): Task {
  if (HIERARCHY_TABLES.some((table) => changeSet[table].length > 0)) {
    draft.revisionById.set(ROOT_ID, {});
  }

  const panelIds = new Set<string>();
  const addPanelOfPort = (portId: string): unknown => panelIds.add(parsePortId(portId).panelId);
  yield* forEachInBatches(changeSet.ports, ({ before, after = before }) => {
    if (after) panelIds.add(after.panelId);
  });
  yield* forEachInBatches(changeSet.terminations, ({ before, after = before }) => {
    if (after) addPanelOfPort(after.portId);
  });
  yield* forEachInBatches(changeSet.patchCables, ({ before, after }) => {
    if (before) listCablePortIds(before).forEach(addPanelOfPort);
    if (after) listCablePortIds(after).forEach(addPanelOfPort);
  });
  yield* forEachInBatches(panelIds, (panelId) =>
    draft.revisionById.set(panelId, draft.panels.get(panelId) && {}),
  );
}
