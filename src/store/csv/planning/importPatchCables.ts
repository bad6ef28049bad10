import { retainMovedCableDetails } from '../../commands/workItems';
import type { Inventory } from '../../model/inventory';
import { getPresentCable } from '../../model/lookups';
import { forEachWithProgress, scaleProgress } from '../../model/progress';
import { listCablePortIds, parsePortId, type PatchCable } from '../../model/records';
import { forEachInBatches, type Task } from '../../model/task';
import type { ImportRow } from '../importSource';
import { CableMatcher } from './CableMatcher';
import type { ImportContext } from './ImportContext';
import { hasSameEnds, type PatchRow, readCableFields, readPatchRows } from './readPatchRows';

interface ImportedCables {
  /** The cables in the file; two rows for the ends of one cable count once. */
  readonly cableCount: number;
  /** Stored cables that the file lacks, although it has complete exported rows for their panels. */
  readonly missingCables: readonly PatchCable[];
}

/** For a planned row whose cable is already plugged in, returns when that cable was last edited. */
function getCompletionTime(inventory: Inventory, patchRow: PatchRow): number | undefined {
  if (patchRow.status !== 'planned') return undefined;
  const cable = getPresentCable(inventory, patchRow.fromPortId);
  return cable && hasSameEnds(cable, patchRow) ? cable.updatedAt : undefined;
}

function writeCable(
  { builder, reader, writer }: ImportContext,
  matcher: CableMatcher,
  patchRow: PatchRow,
): void {
  const stored = matcher.cablesByRow.get(patchRow);
  const id = stored?.id ?? builder.generateId();
  const fields = readCableFields(reader, patchRow, id, stored && matcher.getInitialValues(stored));
  const displacedCables = matcher.displacedCablesByRow.get(patchRow);
  const dependentUpdatedAt = stored
    ? displacedCables && Math.max(...displacedCables.map(({ updatedAt }) => updatedAt))
    : getCompletionTime(builder.inventory, patchRow);
  if (writer.writeRecord('patchCables', patchRow.row, stored, fields, dependentUpdatedAt)) {
    displacedCables?.forEach((cable) => builder.remove('patchCables', cable.id));
  }
}

/** Both ends must be on exported panels: a building's export omits the cables that leave it. */
function* listMissingCables(
  { builder, writer }: ImportContext,
  matcher: CableMatcher,
): Task<PatchCable[]> {
  const isOnExportedPanel = (portId: string): boolean =>
    !!writer.rowsByRecordId.get(parsePortId(portId).panelId)?.cells.updatedAt;
  const missingCables: PatchCable[] = [];
  yield* forEachInBatches(builder.inventory.patchCables.listValues(), (cable) => {
    if (matcher.isMatched(cable.id)) return;
    if (listCablePortIds(cable).every(isOnExportedPanel)) missingCables.push(cable);
  });
  return missingCables;
}

/** Call this after `importHierarchy`. */
export function* importPatchCables(
  context: ImportContext,
  rows: readonly ImportRow[],
): Task<ImportedCables> {
  const patchRows = yield* scaleProgress(readPatchRows(context, rows), 0, 0.5);
  const matcher = new CableMatcher(context.builder.inventory);
  yield* matcher.matchRows(patchRows);
  const writeTask = forEachWithProgress(patchRows, (row) => writeCable(context, matcher, row));
  yield* scaleProgress(writeTask, 0.5, 1);
  yield* forEachInBatches(matcher.pendingCablesById, ([id, pendingCable]) => {
    if (!matcher.isMatched(id)) retainMovedCableDetails(context.builder, pendingCable);
  });
  return {
    cableCount: patchRows.length,
    missingCables: yield* listMissingCables(context, matcher),
  };
}
