import type { ChangeSet, RecordChange } from './changeSet';
import { createDraft, type Inventory, MAPPED_TABLES } from './inventory';
import { addToCount, addToGroup, type LayeredMap, removeFromGroup } from './LayeredMap';
import { getNameKey, listPorts } from './lookups';
import { normalizeName } from './names';
import { getCableField, getWritableEntry, putPortEntry, removePortEntry } from './portIndex';
import {
  getParentId,
  HIERARCHY_TABLES,
  type HierarchyRecord,
  type InventoryRecord,
  listCablePortIds,
  parsePortId,
  type PatchCable,
  TABLE_NAMES,
  type Termination,
} from './records';
import { updateReferenceIndexes } from './referenceIndexes';
import { forEachInBatches, type Task } from './task';

/*
 * A name or a port stays with the first record that claims it, which is how validation detects the
 * second.
 */

function indexHierarchyRecord(target: Inventory, record: HierarchyRecord, isAdded: boolean): void {
  const parentId = getParentId(record);
  const nameKey = getNameKey(parentId, record.name);
  if (isAdded) {
    addToGroup(target.childIdsByParentId, parentId, record.id);
    if (!target.childIdByNameKey.get(nameKey)) target.childIdByNameKey.set(nameKey, record.id);
  } else {
    removeFromGroup(target.childIdsByParentId, parentId, record.id);
    target.childIdByNameKey.set(nameKey, undefined);
  }
}

function indexTermination(target: Inventory, termination: Termination, isAdded: boolean): void {
  const entry = getWritableEntry(target, termination.portId);
  if (entry) entry[termination.side] = isAdded ? termination : undefined;
}

function indexPatchCable(target: Inventory, cable: PatchCable, isAdded: boolean): void {
  if (cable.status !== 'installed') target.pendingCables.set(cable.id, isAdded ? cable : undefined);
  const field = getCableField(cable);
  for (const portId of listCablePortIds(cable)) {
    const entry = getWritableEntry(target, portId);
    if (entry) entry[field] = isAdded ? (entry[field] ?? cable) : undefined;
    if (cable.status === 'planned') continue;
    const panelId = entry?.port.panelId ?? parsePortId(portId).panelId;
    addToCount(target.patchedCountByPanelId, panelId, isAdded ? 1 : -1);
  }
}

function countNetAdditions(changes: readonly RecordChange<InventoryRecord>[]): number {
  let count = 0;
  for (const { before, after } of changes) count += (after ? 1 : 0) - (before ? 1 : 0);
  return count;
}

/** Removes all old index entries before adding any new one, so that records can swap keys. */
function* reindexRecords<Stored>(
  target: Inventory,
  changes: readonly RecordChange<Stored>[],
  indexRecord: (target: Inventory, record: Stored, isAdded: boolean) => void,
): Task {
  yield* forEachInBatches(changes, ({ before }) => before && indexRecord(target, before, false));
  yield* forEachInBatches(changes, ({ after }) => after && indexRecord(target, after, true));
}

function* reindexPortLabels(target: Inventory, changeSet: ChangeSet): Task {
  const panelIds = new Set<string>();
  yield* forEachInBatches(changeSet.ports, ({ id, before, after }) => {
    if (before?.label !== after?.label) panelIds.add(parsePortId(id).panelId);
  });
  for (const panelId of panelIds) {
    const labelKeys = listPorts(target, panelId).map(({ label }) => normalizeName(label ?? ''));
    while (labelKeys.at(-1) === '') labelKeys.pop();
    target.labelKeysByPanelId.set(panelId, labelKeys.length > 0 ? labelKeys : undefined);
    yield;
  }
}

/** Applies `changeSet`, whose `before` records are in `base`, to the tables and indexes of `draft`. */
export function* applyChangeSet(
  base: Inventory,
  changeSet: ChangeSet,
  draft: Inventory = createDraft(base),
): Task<Inventory> {
  for (const table of TABLE_NAMES) {
    addToCount(draft.recordCountByTable, table, countNetAdditions(changeSet[table]));
  }
  for (const table of MAPPED_TABLES) {
    const records: LayeredMap<InventoryRecord> = draft[table];
    yield* forEachInBatches<RecordChange<InventoryRecord>>(changeSet[table], ({ id, after }) =>
      records.set(id, after),
    );
  }
  for (const table of HIERARCHY_TABLES) {
    yield* reindexRecords<HierarchyRecord>(draft, changeSet[table], indexHierarchyRecord);
  }
  yield* forEachInBatches(changeSet.ports, ({ before, after }) =>
    after ? putPortEntry(draft, after) : before && removePortEntry(draft, before),
  );
  yield* reindexRecords(draft, changeSet.terminations, indexTermination);
  yield* reindexRecords(draft, changeSet.patchCables, indexPatchCable);
  yield* reindexPortLabels(draft, changeSet);
  yield* updateReferenceIndexes(base, draft, changeSet);
  return draft;
}
