import type { ChangeSetBuilder, RecordFields } from '../model/ChangeSetBuilder';
import type { ChangeAction, ChangeDescription } from '../model/history';
import { getRecord } from '../model/inventory';
import { listCablePortIds, type PatchCable } from '../model/records';
import { describePortChange } from './describeChange';
import { saveCableAndPlans } from './saveCableAndPlans';

/** Without `id`, the input describes a new cable. */
export type PatchCableInput = Omit<RecordFields<'patchCables'>, 'id'> & { readonly id?: string };

function getSaveAction(before: PatchCable | undefined, after: PatchCable): ChangeAction {
  if (!before) return after.status === 'planned' ? 'planPatchCable' : 'addPatchCable';
  const oldPortIds = listCablePortIds(before);
  const isMoved = listCablePortIds(after).some((portId) => !oldPortIds.includes(portId));
  return isMoved ? 'movePatchCable' : 'editPatchCable';
}

export function savePatchCable(
  builder: ChangeSetBuilder,
  input: PatchCableInput,
): ChangeDescription {
  const stored = input.id === undefined ? undefined : builder.getRequired('patchCables', input.id);
  const cable = saveCableAndPlans(builder, { ...input, id: stored?.id ?? builder.generateId() });
  return describePortChange(builder, getSaveAction(stored, cable), cable.fromPortId);
}

/**
 * Saves a cable that `input` describes from its end in `viewedPortId`, so `input.fromPortId` is
 * that end or its replacement. A stored cable between two ports keeps its direction.
 */
export function savePatchCableFromPort(
  builder: ChangeSetBuilder,
  viewedPortId: string,
  input: PatchCableInput,
): ChangeDescription {
  const { id, fromPortId, toPortId } = input;
  const isReversed = getRecord(builder.inventory, 'patchCables', id)?.toPortId === viewedPortId;
  return savePatchCable(
    builder,
    isReversed && toPortId ? { ...input, fromPortId: toPortId, toPortId: fromPortId } : input,
  );
}

/** Plans a new far end for the cable `input.id`, which stays as it is until the work is done. */
export function planCableMove(
  builder: ChangeSetBuilder,
  input: PatchCableInput & { readonly id: string },
): ChangeDescription {
  builder.getRequired('patchCables', input.id);
  const description = savePatchCable(builder, { ...input, id: undefined, status: 'planned' });
  return { ...description, action: 'planMove' };
}

export function deletePatchCable(builder: ChangeSetBuilder, id: string): ChangeDescription {
  const { fromPortId } = builder.getRequired('patchCables', id);
  builder.remove('patchCables', id);
  return describePortChange(builder, 'deletePatchCable', fromPortId);
}
