import type { Inventory } from '../model/inventory';
import { listPanelsWithin } from '../model/lookups';

export interface PortUsage {
  readonly portCount: number;
  /** Ports with a physically present cable; a planned cable does not count. */
  readonly patchedCount: number;
  readonly freeCount: number;
}

/** Counts the ports in the building, room, rack or panel `recordId`. */
export function getPortUsage(inventory: Inventory, recordId: string): PortUsage {
  let portCount = 0;
  let patchedCount = 0;
  for (const panel of listPanelsWithin(inventory, recordId)) {
    portCount += panel.portCount;
    patchedCount += inventory.patchedCountByPanelId.get(panel.id) ?? 0;
  }
  return { portCount, patchedCount, freeCount: portCount - patchedCount };
}
