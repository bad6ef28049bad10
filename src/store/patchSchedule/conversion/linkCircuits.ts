import type { TerminationSide } from '../../model/records';
import { forEachInBatches, type Task } from '../../model/task';
import { isSwitchInterfaceName, isSwitchName } from '../cells/portNames';
import type { ScheduleMapping } from '../mapping/scheduleFields';
import { collectRejection, type RejectionsByLine } from '../scheduleErrors';
import type { Circuit, CircuitEnd, NamedPort } from './circuit';
import { findPerRackSwitches, type SwitchUse } from './findPerRackSwitches';
import { type LocationNode, RACK_DEPTH, ROOM_DEPTH } from './LocationTree';
import type { PanelRegistry, SchedulePort } from './PanelRegistry';

export interface PatchLink {
  readonly port: SchedulePort;
  /** Text is an external label. */
  farEnd: SchedulePort | string;
}

/** The cables of one circuit, between the registry's ports. */
export interface LinkedCircuit {
  readonly circuit: Circuit;
  readonly firstPort: SchedulePort;
  /** The second end, if it is on a patch panel. */
  secondPort?: SchedulePort;
  readonly patches: PatchLink[];
  /** From the switch's end to the outlet's end. */
  trunk?: readonly [SchedulePort, SchedulePort];
  /** The port whose fixed cable runs to the row's outlet or device. */
  outletPort: SchedulePort;
  /** The second end, if it is a device at the end of a fixed cable. */
  fixedDevice?: { readonly port: NamedPort; readonly side: TerminationSide };
}

function isOnSwitch({ panel, portName }: NamedPort): boolean {
  return isSwitchInterfaceName(portName) || isSwitchName(panel);
}

/** Restricts a far end that names no rack to the room of `anchor`. */
function restrictToRoom(port: NamedPort, anchor: LocationNode): NamedPort {
  if (port.rack || port.room) return port;
  const [building, room] = anchor.path;
  const isSameBuilding = !port.building || port.building === building?.name;
  return isSameBuilding ? { ...port, building: building?.name, room: room?.name } : port;
}

/** Returns the room of the first stored rack or panel that the file names; new racks join it. */
function* findAnchorRoom(
  { tree }: PanelRegistry,
  circuits: readonly Circuit[],
): Task<LocationNode | undefined> {
  let previousPort: NamedPort | undefined;
  for (const { first } of tree.storedPanels.length > 0 ? circuits : []) {
    const { building, room, rack, panel } = first.port;
    if (rack === previousPort?.rack && panel === previousPort?.panel) continue;
    previousPort = first.port;
    const matches = tree.listMatches([building, room, rack, panel]);
    const anchorRoom = matches.length === 1 && matches[0]?.path[ROOM_DEPTH];
    if (anchorRoom) return anchorRoom;
    yield;
  }
  return undefined;
}

/** Decides, for each circuit, which cables are patch cables and which are fixed. */
class CircuitLinker {
  readonly switchUses: (SwitchUse & { line: number; patch: PatchLink })[] = [];
  private readonly switchedPorts = new Set<SchedulePort>();
  private readonly portsWithEquipment = new Set<SchedulePort>();
  private readonly portsWithFixedDevice = new Set<SchedulePort>();

  constructor(private readonly mapping: ScheduleMapping) {}

  /** Call this for every circuit before the other methods. */
  indexEquipment({ circuit: { first, second }, firstPort, secondPort }: LinkedCircuit): void {
    const device = !secondPort && first.port.kind !== 'rear' ? second?.port : undefined;
    if (first.switchPort || (device && isOnSwitch(device))) this.switchedPorts.add(firstPort);
    if (secondPort && second?.switchPort) this.switchedPorts.add(secondPort);
    if (device?.portName) this.portsWithEquipment.add(firstPort);
  }

  linkEquipment(linked: LinkedCircuit): void {
    const { circuit, firstPort, secondPort } = linked;
    const { first, second } = circuit;
    this.addPatch(linked, firstPort, first.switchPort);
    if (secondPort) return this.addPatch(linked, secondPort, second?.switchPort);
    if (!second) return;
    const { panel: name, portName } = second.port;
    const isSwitch = isOnSwitch(second.port);
    // A port has one patch cable, so a device on a port that has a switch is behind the panel.
    const isFixed = first.port.kind
      ? first.port.kind === 'rear'
      : !isSwitch && (!portName || this.switchedPorts.has(firstPort));
    if (!isFixed) return this.addPatch(linked, firstPort, portName ? second.port : name);
    linked.fixedDevice = { port: second.port, side: isSwitch ? 'source' : 'destination' };
    if (!isSwitch) this.portsWithFixedDevice.add(firstPort);
  }

  linkPanels(linked: LinkedCircuit): void {
    const { circuit, firstPort, secondPort } = linked;
    if (!secondPort) return;
    if (this.isOutletAtSecondEnd(circuit)) linked.outletPort = secondPort;
    if (!this.isTrunk(circuit, [firstPort, secondPort])) {
      linked.patches.unshift({ port: firstPort, farEnd: secondPort });
      return;
    }
    const hasOutlet = !!(circuit.values.outlet || circuit.values.device);
    const isReversed = hasOutlet
      ? linked.outletPort === firstPort
      : this.portsWithFixedDevice.has(firstPort) ||
        (this.switchedPorts.has(secondPort) && !this.switchedPorts.has(firstPort));
    linked.trunk = isReversed ? [secondPort, firstPort] : [firstPort, secondPort];
  }

  private addPatch(
    linked: LinkedCircuit,
    port: SchedulePort,
    farEnd: CircuitEnd['switchPort'],
  ): void {
    if (!farEnd) return;
    const patch = { port, farEnd: typeof farEnd === 'string' ? farEnd : farEnd.panel };
    linked.patches.push(patch);
    if (typeof farEnd === 'string') return;
    const { line } = linked.circuit.row;
    this.switchUses.push({ switchPort: farEnd, panelNode: port.panel.node, line, patch });
  }

  /** The outlet is at the end without a switch; failing that, at the end whose columns are nearer. */
  private isOutletAtSecondEnd({ first, second, values }: Circuit): boolean {
    if (first.switchPort || second?.switchPort) return !!first.switchPort;
    const { fields } = this.mapping;
    const outletIndex = fields.indexOf(values.outlet ? 'outlet' : 'device');
    const nearIndex = fields.indexOf('port');
    const farIndex = fields.indexOf('far.port');
    return nearIndex < farIndex ? outletIndex > farIndex : outletIndex < farIndex;
  }

  private isTrunk({ first, second, values }: Circuit, ports: readonly SchedulePort[]): boolean {
    const kinds = [first.port.kind, second?.port.kind];
    if (kinds.some(Boolean)) return kinds.includes('rear');
    if (this.mapping.linkKind !== 'automatic') return this.mapping.linkKind === 'trunk';
    const [firstRoom, secondRoom] = ports.map(({ panel }) => panel.node.path[ROOM_DEPTH]);
    return (
      !!values.strandPair ||
      firstRoom !== secondRoom ||
      ports.some((port) => this.switchedPorts.has(port) || this.portsWithEquipment.has(port))
    );
  }
}

/** Locates every port of `circuits` in `registry`: patch panels first, and then equipment. */
export function* linkCircuits(
  registry: PanelRegistry,
  mapping: ScheduleMapping,
  circuits: readonly Circuit[],
  rejections: RejectionsByLine,
): Task<LinkedCircuit[]> {
  const linkedCircuits: LinkedCircuit[] = [];
  const anchorRoom = yield* findAnchorRoom(registry, circuits);
  yield* forEachInBatches(circuits, (circuit) =>
    collectRejection(rejections, circuit.row.line, () => {
      const firstPort = registry.getPort(circuit.first.port, circuit.row.line, anchorRoom);
      linkedCircuits.push({ circuit, firstPort, outletPort: firstPort, patches: [] });
    }),
  );

  const linker = new CircuitLinker(mapping);
  yield* forEachInBatches(linkedCircuits, (linked) => {
    const { second, row } = linked.circuit;
    if (second?.port.role === 'patchPanel') {
      const anchor = linked.firstPort.panel.node;
      // A new rack's cables do not lead to an equally named panel that is stored elsewhere.
      const port = anchor.path[RACK_DEPTH]?.storedId
        ? second.port
        : restrictToRoom(second.port, anchor);
      collectRejection(rejections, row.line, () => {
        linked.secondPort = registry.getPort(port, row.line, anchor);
      });
    }
    linker.indexEquipment(linked);
  });
  yield* forEachInBatches(linkedCircuits, (linked) => linker.linkEquipment(linked));
  yield* forEachInBatches(linkedCircuits, (linked) => linker.linkPanels(linked));

  const linesBySwitchPort = new Map<SchedulePort, number>();
  const perRackUses = yield* findPerRackSwitches(registry.tree, linker.switchUses);
  yield* forEachInBatches(linker.switchUses, (use) =>
    collectRejection(rejections, use.line, () => {
      const port = restrictToRoom(use.switchPort, use.panelNode);
      const rack = perRackUses.has(use) ? use.panelNode.path[RACK_DEPTH]?.name : port.rack;
      const switchPort = registry.getPort({ ...port, rack }, use.line, use.panelNode);
      // A port holds one cable, so the second strand of a duplex pair ends at a label for it.
      const isSecondStrand = linesBySwitchPort.get(switchPort) === use.line;
      use.patch.farEnd = isSecondStrand ? `${port.panel} ${port.portName}` : switchPort;
      linesBySwitchPort.set(switchPort, use.line);
    }),
  );
  return linkedCircuits;
}
