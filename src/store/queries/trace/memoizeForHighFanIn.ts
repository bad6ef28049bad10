import type { Inventory } from '../../model/inventory';
import type { PortEntry } from '../../model/portIndex';

const MIN_CACHED_INBOUND_COUNT = 16;

type PortQuery<Result> = (inventory: Inventory, entry: PortEntry) => Result;

/**
 * A value filled down a spreadsheet column can make thousands of terminations name one port. Each
 * of their traces reaches that port, so `query` runs for it once for each `Inventory`.
 */
export function memoizeForHighFanIn<Result>(query: PortQuery<Result>): PortQuery<Result> {
  const cachesByInventory = new WeakMap<Inventory, Map<PortEntry, Result>>();
  return (inventory, entry) => {
    const inboundCount = entry.inboundTerminations?.size ?? 0;
    if (inboundCount < MIN_CACHED_INBOUND_COUNT) return query(inventory, entry);
    const cache = cachesByInventory.get(inventory) ?? new Map<PortEntry, Result>();
    const result = cache.get(entry) ?? query(inventory, entry);
    cachesByInventory.set(inventory, cache.set(entry, result));
    return result;
  };
}
