import type { Inventory } from '../model/inventory';
import { listChildren } from '../model/lookups';
import { listPortEntries } from '../model/portIndex';
import { forEachWithProgress, scaleProgress } from '../model/progress';
import { listLocations } from '../model/readingOrder';
import {
  getFarPortId,
  type HierarchyRecord,
  parsePortId,
  type PatchCable,
  ROOT_ID,
} from '../model/records';
import { flatMapInBatches, forEachInBatches, type Task } from '../model/task';
import { HIERARCHY_RECORD_TYPES, type HierarchyRecordType } from './columns';
import { MAX_FILE_BYTE_COUNT } from './decodeFile';
import { type ExportedFile, ExportWriter } from './ExportWriter';
import { RowSerializer } from './RowSerializer';

const PANEL_BATCH_SIZE = 4;

/** The complete file. */
interface InventoryExport extends ExportedFile {
  /** The same rows as files that import accepts; empty unless the complete file is too large. */
  readonly parts: readonly ExportedFile[];
  /** The patch cables left out because one end is in another building. */
  readonly omittedCableCount: number;
}

type Hierarchy = Record<HierarchyRecordType, readonly HierarchyRecord[]>;

interface ExportedCables {
  readonly present: PatchCable[];
  readonly planned: PatchCable[];
  omittedCount: number;
}

/** Returns each level in natural path order. */
function* listHierarchy(inventory: Inventory, recordId: string): Task<Hierarchy> {
  const { buildings, rooms, racks } = yield* listLocations(inventory, recordId);
  const panels = yield* flatMapInBatches(racks, ({ id }) => listChildren(inventory, 'panels', id));
  return { building: buildings, room: rooms, rack: racks, panel: panels };
}

/** Adds `cable`, found in `portId`, once. `panelIds` limits the export to one building. */
function collectCable(
  cables: ExportedCables,
  cable: PatchCable,
  portId: string,
  panelIds: ReadonlySet<string> | undefined,
): void {
  const farPortId = panelIds && getFarPortId(cable, portId);
  if (farPortId && !panelIds?.has(parsePortId(farPortId).panelId)) cables.omittedCount++;
  else if (cable.fromPortId === portId)
    cables[cable.status === 'planned' ? 'planned' : 'present'].push(cable);
}

/**
 * Exports everything, or the building `buildingId`. Each row refers only to earlier rows, and
 * planned cables come last, so that merging the parts in order completes no plan.
 */
export function* exportInventory(inventory: Inventory, buildingId?: string): Task<InventoryExport> {
  const serializer = new RowSerializer(inventory);
  const writer = new ExportWriter();
  const hierarchy = yield* listHierarchy(inventory, buildingId ?? ROOT_ID);
  for (const recordType of HIERARCHY_RECORD_TYPES) {
    yield* forEachInBatches(
      hierarchy[recordType],
      (record) => writer.writeRow(serializer.serializeHierarchyRecord(recordType, record)),
      PANEL_BATCH_SIZE,
    );
  }

  const panelIds = buildingId ? new Set(hierarchy.panel.map(({ id }) => id)) : undefined;
  const cables: ExportedCables = { present: [], planned: [], omittedCount: 0 };
  const visitPanel = (panel: HierarchyRecord): void => {
    for (const entry of listPortEntries(inventory, panel.id)) {
      const { port, source, destination, presentCable, plannedCable } = entry;
      if (source) writer.writeRow(serializer.serializeTermination(source));
      if (destination) writer.writeRow(serializer.serializeTermination(destination));
      if (presentCable) collectCable(cables, presentCable, port.id, panelIds);
      if (plannedCable) collectCable(cables, plannedCable, port.id, panelIds);
    }
  };
  yield* scaleProgress(
    forEachWithProgress(hierarchy.panel, visitPanel, PANEL_BATCH_SIZE),
    0.1,
    0.7,
  );
  const cableTask = forEachWithProgress(cables.present.concat(cables.planned), (cable) =>
    writer.writeRow(serializer.serializePatchCable(cable)),
  );
  yield* scaleProgress(cableTask, 0.7, 1);

  const [file] = writer.buildFiles(Infinity);
  const parts = file.byteCount > MAX_FILE_BYTE_COUNT ? writer.buildFiles(MAX_FILE_BYTE_COUNT) : [];
  return { ...file, parts, omittedCableCount: cables.omittedCount };
}
