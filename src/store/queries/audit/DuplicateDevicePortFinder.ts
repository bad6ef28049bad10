import type { Inventory } from '../../model/inventory';
import { normalizeName } from '../../model/names';
import { getPanelPath, getPortPath } from '../../model/paths';
import { getPortId, type Panel } from '../../model/records';
import type { Task } from '../../model/task';
import { createDeviceHop, createPortHop, formatHopName, type TraceHop } from '../trace/hops';
import { listFarPortIds, listPortLinks, type PortLink } from '../trace/listPortLinks';
import { type Trace, traceCircuit } from '../trace/traceCircuit';
import { isPatchPanelOfType } from './checkPort';
import type { Finding } from './findings';

/** Equipment mixes media, so its type counts only in a circuit without a patch panel. */
function isCopperCircuit({ hops }: Trace): boolean {
  const panels = hops.flatMap(({ path }) => path?.panel ?? []);
  if (panels.some((panel) => isPatchPanelOfType(panel, 'fibre'))) return false;
  return (
    panels.some((panel) => isPatchPanelOfType(panel, 'copper')) ||
    panels.every(({ type }) => type === 'copper')
  );
}

function getRecordingPortId({ portId, termination }: TraceHop): string {
  return termination?.portId ?? portId ?? '';
}

function createFinding(portId: string, deviceHop: TraceHop, otherPortId: string): Finding {
  const devicePortName = formatHopName(deviceHop);
  return { rule: 'duplicateDevicePort', portId, devicePortName, otherPortIds: [otherPortId] };
}

/** Groups ports by the device port that they name, and traces only the groups of two or more. */
export class DuplicateDevicePortFinder {
  private readonly equipment: readonly Panel[];
  private readonly buildingKeysByEquipmentKey = new Map<string, Set<string>>();
  private readonly deviceKeys = new Set<string>();
  private readonly portIdsByKey = new Map<string, string[]>();
  /** The equipment ports that have a patch cable and another link. */
  private readonly sharedPortIds: string[] = [];

  constructor(
    private readonly inventory: Inventory,
    panels: readonly Panel[],
  ) {
    this.equipment = panels.filter(({ role }) => role === 'equipment');
    for (const { id, name } of this.equipment) {
      const equipmentKey = normalizeName(name);
      const buildingKeys = this.buildingKeysByEquipmentKey.get(equipmentKey) ?? new Set();
      buildingKeys.add(normalizeName(getPanelPath(inventory, id)?.building.name ?? ''));
      this.buildingKeysByEquipmentKey.set(equipmentKey, buildingKeys);
    }
  }

  addPort(panel: Panel, portId: string, links: readonly PortLink[]): void {
    if (panel.role === 'equipment' && links[0]?.cable && links.length > 1) {
      this.sharedPortIds.push(portId);
    }
    for (const { terminations } of links) {
      for (const termination of terminations) {
        const { device, devicePort } = termination;
        if (!devicePort || !device || termination.portId !== portId) continue;
        const key = this.getDevicePortKey(createDeviceHop(termination));
        const portIds = this.portIdsByKey.get(key) ?? [];
        portIds.push(portId);
        this.portIdsByKey.set(key, portIds);
        this.deviceKeys.add(normalizeName(device));
      }
    }
  }

  /**
   * Reports each termination that ends a circuit on the same device port as another circuit. Two
   * pieces of equipment with one name are different devices, so their ports are never reported.
   */
  *listFindings(): Task<Finding[]> {
    for (const panel of this.equipment) {
      this.addEquipmentPorts(panel);
      yield;
    }
    const findings: Finding[] = [];
    for (const [key, portIds] of this.portIdsByKey) {
      const endHops = portIds.length > 1 ? yield* this.listCircuitEndHops(key, portIds) : [];
      for (const [index, hop] of endHops.entries()) {
        const otherHop = endHops[index === 0 ? 1 : 0];
        if (!hop.termination || !otherHop) continue;
        findings.push(createFinding(hop.termination.portId, hop, getRecordingPortId(otherHop)));
      }
      yield;
    }
    return findings.concat(yield* this.listSharedPortFindings());
  }

  /** A device name is local to a building that has equipment of that name, and otherwise global. */
  private getDevicePortKey(hop: TraceHop): string {
    const deviceKey = normalizeName(hop.title);
    const globalKey = `${deviceKey}\0${normalizeName(hop.devicePort ?? '')}`;
    const buildingKeys = this.buildingKeysByEquipmentKey.get(deviceKey);
    if (!buildingKeys) return globalKey;
    const path = getPortPath(this.inventory, getRecordingPortId(hop));
    const buildingKey = normalizeName(hop.termination?.building ?? path?.building.name ?? '');
    return buildingKeys.has(buildingKey) ? `${globalKey}\0${buildingKey}` : globalKey;
  }

  private addEquipmentPorts(panel: Panel): void {
    if (!this.deviceKeys.has(normalizeName(panel.name))) return;
    for (let number = 1; number <= panel.portCount; number++) {
      const portId = getPortId(panel.id, number);
      const path = getPortPath(this.inventory, portId);
      if (path) this.portIdsByKey.get(this.getDevicePortKey(createPortHop(path)))?.push(portId);
    }
  }

  /** Returns the end hop of each separate copper circuit through `portIds` that ends on `key`. */
  private *listCircuitEndHops(key: string, portIds: readonly string[]): Task<TraceHop[]> {
    const endHops: TraceHop[] = [];
    const countedPortIds = new Set<string>();
    for (const portId of portIds) {
      yield;
      const trace = traceCircuit(this.inventory, portId);
      const hops = trace.hops.filter((hop) => hop.devicePort && this.getDevicePortKey(hop) === key);
      // If a circuit reaches equipment that its termination also names, the equipment is the end.
      const endHop = hops.find(({ path }) => path) ?? hops[0];
      if (!endHop || trace.hops.length === 1 || !isCopperCircuit(trace)) continue;
      const circuitPortIds = trace.hops.flatMap((hop) => hop.portId ?? []);
      if (!circuitPortIds.some((id) => countedPortIds.has(id))) endHops.push(endHop);
      for (const id of circuitPortIds) countedPortIds.add(id);
    }
    return endHops;
  }

  /** Reports each copper circuit that ends on an equipment port patched to another circuit. */
  private *listSharedPortFindings(): Task<Finding[]> {
    const findings: Finding[] = [];
    for (const portId of this.sharedPortIds) {
      yield;
      if (!isCopperCircuit(traceCircuit(this.inventory, portId))) continue;
      const [cableLink, ...otherLinks] = listPortLinks(this.inventory, portId);
      for (const farPortId of listFarPortIds(otherLinks)) {
        yield;
        const trace = traceCircuit(this.inventory, farPortId);
        const endHop = trace.hops.find((hop) => hop.portId === portId);
        const isSameCircuit = trace.hops.some(
          (hop) => hop.portId && hop.portId === cableLink?.farPortId,
        );
        if (endHop && !isSameCircuit && isCopperCircuit(trace)) {
          findings.push(createFinding(farPortId, endHop, portId));
        }
      }
    }
    return findings;
  }
}
