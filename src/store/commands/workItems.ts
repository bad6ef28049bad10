import type { ChangeSetBuilder } from '../model/ChangeSetBuilder';
import type { ChangeDescription } from '../model/history';
import { getPresentCable } from '../model/lookups';
import { getFarPortId, type PatchCable } from '../model/records';
import { listDisplacedCables } from '../queries/work/plannedMoves';
import { listWorkItems, type PendingCable, type WorkItem } from '../queries/work/workItems';
import { describePortChange } from './describeChange';

/** Returns the cables of the work item that contains `patchCableId`; none if it is installed. */
function listItemCables(items: readonly WorkItem[], patchCableId: string): PatchCable[] {
  const item = items.find(({ pendingCables }) =>
    pendingCables.some(({ cable }) => cable.id === patchCableId),
  );
  return item?.pendingCables.map(({ cable }) => cable) ?? [];
}

/** Rejects the command with `recordMissing` if no cable is plugged into `portId`. */
function getRequiredCable(builder: ChangeSetBuilder, portId: string): PatchCable {
  return builder.getRequired('patchCables', getPresentCable(builder.inventory, portId)?.id ?? '');
}

/** Marks the cable in `portId` for removal. It stays physically present until completed. */
export function planRemoval(builder: ChangeSetBuilder, portId: string): ChangeDescription {
  builder.save('patchCables', { ...getRequiredCable(builder, portId), status: 'plannedRemoval' });
  return describePortChange(builder, 'planRemoval', portId);
}

function planMoveToFarEnd(builder: ChangeSetBuilder, portId: string, otherPortId: string): void {
  const otherCable = getRequiredCable(builder, otherPortId);
  builder.save('patchCables', {
    ...getRequiredCable(builder, portId),
    id: builder.generateId(),
    status: 'planned',
    fromPortId: portId,
    toPortId: getFarPortId(otherCable, otherPortId),
    externalLabel: otherCable.externalLabel,
  });
}

/** Plans to exchange the far ends of the cables in two ports. Each cable keeps its details. */
export function planSwap(
  builder: ChangeSetBuilder,
  portId: string,
  otherPortId: string,
): ChangeDescription {
  planMoveToFarEnd(builder, portId, otherPortId);
  planMoveToFarEnd(builder, otherPortId, portId);
  return describePortChange(builder, 'planSwap', portId);
}

function installPlannedCable(builder: ChangeSetBuilder, plannedCable: PatchCable): void {
  for (const { id } of listDisplacedCables(builder.inventory, plannedCable)) {
    builder.remove('patchCables', id);
  }
  builder.save('patchCables', { ...plannedCable, status: 'installed' });
}

/** If `builder` removes the cable that a remaining plan moves, copies its details to that plan. */
export function retainMovedCableDetails(
  builder: ChangeSetBuilder,
  { cable, move }: PendingCable,
): void {
  const isDisplaced = move && !builder.get('patchCables', move.installedCable.id);
  const isPlanned = builder.get('patchCables', cable.id)?.status === 'planned';
  if (isDisplaced && isPlanned) builder.save('patchCables', cable);
}

/** Completes the whole work item that contains `patchCableId`. */
export function completeWorkItem(
  builder: ChangeSetBuilder,
  patchCableId: string,
): ChangeDescription {
  const { fromPortId } = builder.getRequired('patchCables', patchCableId);
  const items = listWorkItems(builder.inventory);
  for (const cable of listItemCables(items, patchCableId)) {
    if (cable.status === 'planned') installPlannedCable(builder, cable);
    else builder.remove('patchCables', cable.id);
  }
  for (const pendingCable of items.flatMap(({ pendingCables }) => pendingCables)) {
    retainMovedCableDetails(builder, pendingCable);
  }
  return describePortChange(builder, 'completeWorkItem', fromPortId);
}

/** Cancels the whole work item that contains `patchCableId`. No present cable is removed. */
export function cancelWorkItem(builder: ChangeSetBuilder, patchCableId: string): ChangeDescription {
  const { fromPortId } = builder.getRequired('patchCables', patchCableId);
  for (const cable of listItemCables(listWorkItems(builder.inventory), patchCableId)) {
    if (cable.status === 'planned') builder.remove('patchCables', cable.id);
    else builder.save('patchCables', { ...cable, status: 'installed' });
  }
  return describePortChange(builder, 'cancelWorkItem', fromPortId);
}
