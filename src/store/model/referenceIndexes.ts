import type { ChangeSet, RecordChange } from './changeSet';
import { countRecords, type Inventory } from './inventory';
import { addToGroup, removeFromGroup } from './LayeredMap';
import { listPanelsWithin } from './lookups';
import { getPanelPath } from './paths';
import {
  getResolvedPortId,
  indexResolution,
  listEntryTerminations,
  listPortEntries,
} from './portIndex';
import { getParentId, HIERARCHY_TABLES, type HierarchyRecord, type Termination } from './records';
import { getReferenceKey, listMatchingPortIds, listPanelReferenceKeys } from './resolveTermination';
import { forEachInBatches, type Task } from './task';

/** Returns the panels that `changeSet` adds or removes, or whose path it changes. */
function* findRelocatedPanelIds(draft: Inventory, changeSet: ChangeSet): Task<Set<string>> {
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
  return panelIds;
}

function hasBuildingNameChanged(base: Inventory, draft: Inventory, panelId: string): boolean {
  const before = getPanelPath(base, panelId);
  const after = before && getPanelPath(draft, panelId);
  return !!after && before.building.name !== after.building.name;
}

function reindexTermination(
  base: Inventory,
  draft: Inventory,
  { id, before, after }: RecordChange<Termination>,
): void {
  const oldKey = before && getReferenceKey(base, before);
  const newKey = after && getReferenceKey(draft, after);
  if (oldKey !== newKey) {
    if (oldKey) removeFromGroup(draft.terminationIdsByReferenceKey, oldKey, id);
    if (newKey) addToGroup(draft.terminationIdsByReferenceKey, newKey, id);
  }

  const matches = after && newKey ? listMatchingPortIds(draft, after, 2, newKey) : [];
  const oldPortId = before && getResolvedPortId(base, before);
  const newPortId = matches.length === 1 ? matches[0] : undefined;
  if (before === after && oldPortId === newPortId) return;
  if (before && oldPortId) indexResolution(draft, before, oldPortId, false);
  if (after && newPortId) indexResolution(draft, after, newPortId, true);
}

function reindexPanel(base: Inventory, draft: Inventory, panelId: string): void {
  for (const key of listPanelReferenceKeys(base, panelId)) {
    removeFromGroup(draft.panelIdsByReferenceKey, key, panelId);
  }
  for (const key of listPanelReferenceKeys(draft, panelId)) {
    addToGroup(draft.panelIdsByReferenceKey, key, panelId);
  }
}

/** Returns the terminations of `base` whose match can depend on the path or ports of `panelIds`. */
function* findDependentTerminationIds(
  base: Inventory,
  draft: Inventory,
  panelIds: Iterable<string>,
): Task<Set<string>> {
  const terminationIds = new Set<string>();
  if (countRecords(base, 'terminations') === 0) return terminationIds;
  const keys = new Set<string>();
  for (const panelId of panelIds) {
    for (const inventory of [base, draft]) {
      for (const key of listPanelReferenceKeys(inventory, panelId)) keys.add(key);
    }
    // Text without a building searches the building of the port that records it.
    if (hasBuildingNameChanged(base, draft, panelId)) {
      const terminations = listPortEntries(base, panelId).flatMap(listEntryTerminations);
      for (const { id } of terminations) terminationIds.add(id);
    }
    yield;
  }
  yield* forEachInBatches(keys, (key) =>
    base.terminationIdsByReferenceKey.get(key)?.forEach((id) => terminationIds.add(id)),
  );
  return terminationIds;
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
  const panelIds = yield* findRelocatedPanelIds(draft, changeSet);
  yield* forEachInBatches(panelIds, (panelId) => reindexPanel(base, draft, panelId));
  yield* forEachInBatches(changeSet.ports, ({ before, after = before }) => {
    if (after) panelIds.add(after.panelId);
  });

  yield* forEachInBatches(changeSet.terminations, (change) => {
    if (change.before?.panel || change.after?.panel) reindexTermination(base, draft, change);
  });
  yield* forEachInBatches(yield* findDependentTerminationIds(base, draft, panelIds), (id) => {
    const before = base.terminations.get(id);
    const after = draft.terminations.get(id);
    if (before === after) reindexTermination(base, draft, { id, before, after });
  });
}
