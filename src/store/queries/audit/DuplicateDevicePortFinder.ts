import type { Inventory } from '../../model/inventory';
import { normalizeName } from '../../model/names';
import { getPortPath } from '../../model/paths';
import { getPortId, type Panel } from '../../model/records';
import type { Task } from '../../model/task';
import { createDeviceHop, createPortHop, type TraceHop } from '../trace/hops';
import type { PortLink } from '../trace/listPortLinks';
import { type Trace, traceCircuit } from '../trace/traceCircuit';
import { isPatchPanelOfType } from './checkPort';
import type { Finding } from './findings';

function getDevicePortKey({ title, devicePort = '' }: TraceHop): string {
  return `${normalizeName(title)}\0${normalizeName(devicePort)}`;
}

/** Equipment mixes media, so its type counts only in a circuit without a patch panel. */
function isCopperCircuit({ hops }: Trace): boolean {
  const panels = hops.flatMap(({ path }) => path?.panel ?? []);
  if (panels.some((panel) => isPatchPanelOfType(panel, 'fibre'))) return false;
  return (
    panels.some((panel) => isPatchPanelOfType(panel, 'copper')) ||
    panels.every(({ type }) => type === 'copper')
  );
}

/** If a circuit reaches equipment that its termination also names, the equipment is the end. */
function findEndHop({ hops }: Trace, key: string): TraceHop | undefined {
  const endHops = hops.filter((hop) => hop.devicePort && getDevicePortKey(hop) === key);
  return endHops.find(({ path }) => path) ?? endHops[0];
}

function getRecordingPortId({ portId, termination }: TraceHop): string {
  return termination?.portId ?? portId ?? '';
}

/** Groups ports by the device port that they name, and traces only the groups of two or more. */
export class DuplicateDevicePortFinder {
  private readonly portIdsByKey = new Map<string, string[]>();
  private readonly deviceNameKeys = new Set<string>();

  constructor(private readonly inventory: Inventory) {}

  addPort(portId: string, links: readonly PortLink[]): void {
    for (const { terminations } of links) {
      for (const termination of terminations) {
        const { device, devicePort } = termination;
        if (!devicePort || !device || termination.portId !== portId) continue;
        const key = getDevicePortKey(createDeviceHop(termination));
        const portIds = this.portIdsByKey.get(key) ?? [];
        portIds.push(portId);
        this.portIdsByKey.set(key, portIds);
        this.deviceNameKeys.add(normalizeName(device));
      }
    }
  }

  /**
   * Reports each termination that ends a circuit on the same device port as another circuit. Two
   * pieces of equipment with one name are different devices, so their ports are never reported.
   */
  *listFindings(panels: readonly Panel[]): Task<Finding[]> {
    for (const panel of panels) {
      if (panel.role === 'equipment') this.addEquipmentPorts(panel);
      yield;
    }
    const findings: Finding[] = [];
    for (const [key, portIds] of this.portIdsByKey) {
      const endHops = portIds.length > 1 ? yield* this.listCircuitEndHops(key, portIds) : [];
      for (const [index, { termination }] of endHops.entries()) {
        const otherHop = endHops[index === 0 ? 1 : 0];
        if (!termination || !otherHop) continue;
        findings.push({
          rule: 'duplicateDevicePort',
          portId: termination.portId,
          termination,
          otherPortIds: [getRecordingPortId(otherHop)],
        });
      }
      yield;
    }
    return findings;
  }

  private addEquipmentPorts(panel: Panel): void {
    if (!this.deviceNameKeys.has(normalizeName(panel.name))) return;
    for (let number = 1; number <= panel.portCount; number++) {
      const path = getPortPath(this.inventory, getPortId(panel.id, number));
      if (path) this.portIdsByKey.get(getDevicePortKey(createPortHop(path)))?.push(path.port.id);
    }
  }

  /** Returns the end hop of each separate copper circuit through `portIds` that ends on `key`. */
  private *listCircuitEndHops(key: string, portIds: readonly string[]): Task<TraceHop[]> {
    const endHops: TraceHop[] = [];
    const countedPortIds = new Set<string>();
    for (const portId of portIds) {
      yield;
      const trace = traceCircuit(this.inventory, portId);
      const endHop = findEndHop(trace, key);
      if (!endHop || trace.hops.length === 1 || !isCopperCircuit(trace)) continue;
      const circuitPortIds = trace.hops.flatMap((hop) => hop.portId ?? []);
      if (!circuitPortIds.some((id) => countedPortIds.has(id))) endHops.push(endHop);
      for (const id of circuitPortIds) countedPortIds.add(id);
    }
    return endHops;
  }
}
