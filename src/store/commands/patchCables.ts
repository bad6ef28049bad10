import type { ChangeSetBuilder, RecordFields } from '../model/ChangeSetBuilder';
import type { ChangeAction, ChangeDescription } from '../model/history';
import { listCablePortIds, type PatchCable } from '../model/records';
import { describePortChange } from './describeChange';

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
  const cable = builder.save('patchCables', { ...input, id: stored?.id ?? builder.generateId() });
  return describePortChange(builder, getSaveAction(stored, cable), cable.fromPortId);
}

export function deletePatchCable(builder: ChangeSetBuilder, id: string): ChangeDescription {
  const { fromPortId } = builder.getRequired('patchCables', id);
  builder.remove('patchCables', id);
  return describePortChange(builder, 'deletePatchCable', fromPortId);
}
