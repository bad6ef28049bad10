import type { ChangeSetBuilder, RecordFields } from '../model/ChangeSetBuilder';
import type { ChangeDescription } from '../model/history';
import { getTerminationId, type Termination, type TerminationSide } from '../model/records';
import { describePortChange } from './describeChange';

export type TerminationInput = Omit<RecordFields<'terminations'>, 'id'>;

/** Adds or replaces the termination on `input.side` of `input.portId`. */
export function putTermination(builder: ChangeSetBuilder, input: TerminationInput): Termination {
  return builder.save('terminations', { ...input, id: getTerminationId(input.portId, input.side) });
}

export function saveTermination(
  builder: ChangeSetBuilder,
  input: TerminationInput,
): ChangeDescription {
  const { id } = putTermination(builder, input);
  const action = builder.inventory.terminations.get(id) ? 'editTermination' : 'addTermination';
  return describePortChange(builder, action, input.portId);
}

export function deleteTermination(
  builder: ChangeSetBuilder,
  portId: string,
  side: TerminationSide,
): ChangeDescription {
  builder.remove('terminations', getTerminationId(portId, side));
  return describePortChange(builder, 'deleteTermination', portId);
}
