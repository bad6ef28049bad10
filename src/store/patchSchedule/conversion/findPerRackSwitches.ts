import { appendToList } from '../../model/appendToList';
import { getPresentCable, listPorts } from '../../model/lookups';
import { normalizeName } from '../../model/names';
import { getPortPath } from '../../model/paths';
import { getFarPortId } from '../../model/records';
import { forEachInBatches, type Task } from '../../model/task';
import { createPortNameParser } from '../cells/portNames';
import type { NamedPort } from './circuit';
import { type LocationNode, type LocationTree, RACK_DEPTH } from './LocationTree';

/** A switch port, and the panel that a row patches it to. */
export interface SwitchUse {
  readonly switchPort: NamedPort;
  readonly panelNode: LocationNode;
}

type PortUse = [rackName: string, portName: string];

function listStoredUses(tree: LocationTree, { switchPort, panelNode }: SwitchUse): PortUse[] {
  const { inventory } = tree;
  const [building, room] = panelNode.path;
  return tree
    .listMatches([building?.name, room?.name, undefined, switchPort.panel])
    .flatMap(({ storedId }) => listPorts(inventory, storedId ?? ''))
    .flatMap(({ id, label, number }): PortUse[] => {
      const cable = getPresentCable(inventory, id);
      const farPath = cable && getPortPath(inventory, getFarPortId(cable, id));
      return farPath ? [[farPath.rack.name, label ?? String(number)]] : [];
    });
}

/** Whether at least half of the ports outside the busiest rack are also used from another rack. */
function hasRepeatedPorts(switchName: string, uses: readonly PortUse[]): boolean {
  const parsePortName = createPortNameParser(switchName);
  const keysByRack = new Map<string, string[]>();
  for (const [rack, portName] of uses) appendToList(keysByRack, rack, parsePortName(portName).key);
  const keyLists = Array.from(keysByRack.values());
  const counts = keyLists.map((keys) => new Set(keys).size);
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  const repeatCount = totalCount - new Set(keyLists.flat()).size;
  return (
    repeatCount > 0 &&
    repeatCount * 2 >= totalCount - counts.reduce((left, right) => Math.max(left, right))
  );
}

/**
 * One name used from several racks of a room is one switch, unless the racks use the same ports
 * of it. Returns the uses for which each rack has its own switch of that name.
 */
export function* findPerRackSwitches(
  tree: LocationTree,
  uses: readonly SwitchUse[],
): Task<Set<SwitchUse>> {
  const usesBySwitch = new Map<string, SwitchUse[]>();
  yield* forEachInBatches(uses, (use) => {
    const [building, room] = use.panelNode.path;
    const key = `${building?.name}\0${room?.name}\0${normalizeName(use.switchPort.panel)}`;
    if (!use.switchPort.rack) appendToList(usesBySwitch, key, use);
  });
  const perRackUses = new Set<SwitchUse>();
  for (const switchUses of usesBySwitch.values()) {
    const [firstUse] = switchUses;
    if (!firstUse) continue;
    const portUses = switchUses
      .map((use): PortUse => [use.panelNode.path[RACK_DEPTH]?.name ?? '', use.switchPort.portName])
      .concat(listStoredUses(tree, firstUse));
    const spansRacks = portUses.some(([rack]) => rack !== portUses[0]?.[0]);
    if (spansRacks && hasRepeatedPorts(firstUse.switchPort.panel, portUses)) {
      switchUses.forEach((use) => perRackUses.add(use));
    }
    yield;
  }
  return perRackUses;
}
