import type { ChangeSetBuilder } from '../model/ChangeSetBuilder';
import type { Inventory } from '../model/inventory';
import { getFullFarEndText, getPortPath } from '../model/paths';
import { FAR_END_FIELDS, type Termination } from '../model/records';
import { forEachInBatches, type Task } from '../model/task';

/** Returns false for a termination whose far-end text was stated for the final state `draft`. */
export type LinkFilter = (draft: Inventory, termination: Termination) => boolean;

/**
 * Rewrites to a full path each termination that keeps its far-end text but would stop resolving
 * to its port in `draft`. This one rule covers renames, moves, relabelling and new duplicate
 * names. Text that names a deleted port stays, unless it would resolve to a different port.
 * Returns the number of rewritten terminations.
 */
export function* preserveLinks(
  builder: ChangeSetBuilder,
  draft: Inventory,
  shouldPreserveLink?: LinkFilter,
): Task<number> {
  const base = builder.inventory;
  let rewriteCount = 0;
  yield* forEachInBatches(draft.farPortIdByTerminationId.listOwnKeys(), (id) => {
    const before = base.terminations.get(id);
    const after = draft.terminations.get(id);
    if (!before || !after) return;
    if (FAR_END_FIELDS.some((field) => before[field] !== after[field])) return;

    const oldPortId = base.farPortIdByTerminationId.get(id);
    const isRedirected = draft.farPortIdByTerminationId.get(id) !== undefined;
    const path =
      getPortPath(draft, oldPortId) ?? (isRedirected ? getPortPath(base, oldPortId) : undefined);
    if (!path || shouldPreserveLink?.(draft, after) === false) return;
    builder.put('terminations', { ...after, ...getFullFarEndText(path) });
    rewriteCount++;
  });
  return rewriteCount;
}
