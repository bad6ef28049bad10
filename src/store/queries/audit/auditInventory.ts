import type { Inventory } from '../../model/inventory';
import { listChildren } from '../../model/lookups';
import { listPanelPaths } from '../../model/paths';
import { getPortId, type Panel, ROOT_ID } from '../../model/records';
import type { Task } from '../../model/task';
import { listPortLinks } from '../trace/listPortLinks';
import { checkPort } from './checkPort';
import { DuplicateDevicePortFinder } from './DuplicateDevicePortFinder';
import type { Finding } from './findings';
import { LoopFinder } from './LoopFinder';

/** Sorts one level at a time, so that no step sorts every panel. */
function* listPanelsInReadingOrder(inventory: Inventory): Task<Panel[]> {
  const panels: Panel[] = [];
  for (const building of listChildren(inventory, 'buildings', ROOT_ID)) {
    for (const room of listChildren(inventory, 'rooms', building.id)) {
      for (const rack of listChildren(inventory, 'racks', room.id)) {
        for (const { panel } of listPanelPaths(inventory, rack.id)) panels.push(panel);
        yield;
      }
    }
  }
  return panels;
}

/** Checks every port against the rules in docs/tracing.md, in time linear in the record count. */
export function* auditInventory(inventory: Inventory): Task<Finding[]> {
  const panels = yield* listPanelsInReadingOrder(inventory);
  const portFindings: Finding[] = [];
  const loopFinder = new LoopFinder(inventory);
  const duplicateFinder = new DuplicateDevicePortFinder(inventory, panels);
  for (const [panelIndex, panel] of panels.entries()) {
    for (let number = 1; number <= panel.portCount; number++) {
      const portId = getPortId(panel.id, number);
      const links = listPortLinks(inventory, portId);
      if (links.length === 0) continue;
      portFindings.push(...checkPort(inventory, panel, portId, links));
      loopFinder.addPort(portId, links);
      duplicateFinder.addPort(panel, portId, links);
    }
    yield panelIndex / panels.length;
  }
  return portFindings.concat(
    yield* loopFinder.listFindings(),
    yield* duplicateFinder.listFindings(),
  );
}
