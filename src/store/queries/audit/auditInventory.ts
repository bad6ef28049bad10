import type { Inventory } from '../../model/inventory';
import { listPortEntries } from '../../model/portIndex';
import { listPanelsInReadingOrder } from '../../model/readingOrder';
import { ROOT_ID } from '../../model/records';
import type { Task } from '../../model/task';
import { listEntryLinks } from '../trace/listPortLinks';
import { checkPort } from './checkPort';
import { DuplicateDevicePortFinder } from './DuplicateDevicePortFinder';
import type { Finding } from './findings';
import { LoopFinder } from './LoopFinder';

/** Checks every port against the rules in docs/tracing.md, in time linear in the record count. */
export function* auditInventory(inventory: Inventory): Task<Finding[]> {
  const panels = yield* listPanelsInReadingOrder(inventory, ROOT_ID);
  const portFindings: Finding[] = [];
  const loopFinder = new LoopFinder(inventory);
  const duplicateFinder = new DuplicateDevicePortFinder(inventory, panels);
  for (const [panelIndex, panel] of panels.entries()) {
    for (const entry of listPortEntries(inventory, panel.id)) {
      const links = listEntryLinks(inventory, entry);
      if (links.length === 0) continue;
      const portId = entry.port.id;
      portFindings.push(...checkPort(inventory, panel, portId, links));
      loopFinder.addPort(entry.port, links);
      duplicateFinder.addPort(panel, portId, links);
    }
    yield panelIndex / panels.length;
  }
  return portFindings.concat(
    yield* loopFinder.listFindings(),
    yield* duplicateFinder.listFindings(),
  );
}
