import type { ChangeSetBuilder } from '../model/ChangeSetBuilder';
import type { Inventory } from '../model/inventory';
import { listRedirections } from '../model/listRedirections';
import { getFullFarEndText, getPortPath } from '../model/paths';
import type { Termination } from '../model/records';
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
  yield* forEachInBatches(yield* listRedirections(base, draft), (redirection) => {
    const { termination, oldPortId, newPortId } = redirection;
    const path =
      getPortPath(draft, oldPortId) ?? (newPortId ? getPortPath(base, oldPortId) : undefined);
    if (!path || shouldPreserveLink?.(draft, termination) === false) return;
    builder.put('terminations', { ...termination, ...getFullFarEndText(path) });
    rewriteCount++;
  });
  return rewriteCount;
}
