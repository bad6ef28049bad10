import type { ChangeSet, RecordChange } from './changeSet';
import type { Inventory } from './inventory';
import { addToGroup, removeFromGroup } from './LayeredMap';
import { listPanelsWithin, listPorts, listTerminations } from './lookups';
import { getPanelPath } from './paths';
import { indexInboundTermination } from './portIndex';
import { getParentId, HIERARCHY_TABLES, type HierarchyRecord } from './records';
import { getReferenceKey, listMatchingPortIds, listPanelReferenceKeys } from './resolveTermination';
import { forEachInBatches, type Task } from './task';

/** Returns the panels whose path or ports differ after `changeSet`. */
function* findAffectedPanelIds(draft: Inventory, changeSet: ChangeSet): Task<Set<string>> {
  const panelIds = new Set<string>();
  for (const table of HIERARCHY_TABLES) {
    yield* forEachInBatches<RecordChange<HierarchyRecord>>(changeSet[table], (change) => {
      const { id, before, after } = change;
      if (!before || !after) {
        if (table === 'panels') panelIds.add(id);
      } else if (before.name !== after.name || getParentId(before) !== getParentId(after)) {
        for (const panel of listPanelsWithin(draft, id)) panelIds.add(panel.id);
      }
    });
  }
  yield* forEachInBatches(changeSet.ports, ({ before, after = before }) => {
    if (after) panelIds.add(after.panelId);
  });
  return panelIds;
}

function hasBuildingNameChanged(base: Inventory, draft: Inventory, panelId: string): boolean {
  const before = getPanelPath(base, panelId);
  const after = getPanelPath(draft, panelId);
  return !!before && !!after && before.building.name !== after.building.name;
}

function reindexTermination(base: Inventory, draft: Inventory, id: string): void {
  const before = base.terminations.get(id);
  const after = draft.terminations.get(id);
  const oldKey = before && getReferenceKey(base, before);
  const newKey = after && getReferenceKey(draft, after);
  if (oldKey !== newKey) {
    if (oldKey) removeFromGroup(draft.terminationIdsByReferenceKey, oldKey, id);
    if (newKey) addToGroup(draft.terminationIdsByReferenceKey, newKey, id);
  }

  const matches = after && newKey ? listMatchingPortIds(draft, after, 2, newKey) : [];
  const oldPortId = base.farPortIdByTerminationId.get(id);
  const newPortId = matches.length === 1 ? matches[0] : undefined;
  if (oldPortId !== newPortId) draft.farPortIdByTerminationId.set(id, newPortId);
  else if (before === after) return;
  if (before && oldPortId) indexInboundTermination(draft, oldPortId, before, false);
  if (after && newPortId) indexInboundTermination(draft, newPortId, after, true);
}

/**
 * Resolves again each termination whose match can differ after `changeSet`. The tables and the
 * other indexes of `draft` must already be up to date.
 */
export function* updateReferenceIndexes(
  base: Inventory,
  draft: Inventory,
  changeSet: ChangeSet,
): Task {
  const terminationIds = new Set<string>();
  const affectedKeys = new Set<string>();
  yield* forEachInBatches(changeSet.terminations, ({ id, before, after }) => {
    if (before?.panel || after?.panel) terminationIds.add(id);
  });

  for (const panelId of yield* findAffectedPanelIds(draft, changeSet)) {
    for (const key of listPanelReferenceKeys(base, panelId)) {
      removeFromGroup(draft.panelIdsByReferenceKey, key, panelId);
      affectedKeys.add(key);
    }
    for (const key of listPanelReferenceKeys(draft, panelId)) {
      addToGroup(draft.panelIdsByReferenceKey, key, panelId);
      affectedKeys.add(key);
    }
    // Text without a building searches the building of the port that records it.
    if (hasBuildingNameChanged(base, draft, panelId)) {
      for (const port of listPorts(draft, panelId)) {
        for (const { id } of listTerminations(draft, port.id)) terminationIds.add(id);
      }
    }
    yield;
  }

  yield* forEachInBatches(affectedKeys, (key) =>
    base.terminationIdsByReferenceKey.get(key)?.forEach((id) => terminationIds.add(id)),
  );
  yield* forEachInBatches(terminationIds, (id) => reindexTermination(base, draft, id));
}
