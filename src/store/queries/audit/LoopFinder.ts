import type { Inventory } from '../../model/inventory';
import type { Task } from '../../model/task';
import type { PortLink } from '../trace/listPortLinks';
import { type Trace, traceCircuit } from '../trace/traceCircuit';
import { findLoopTargetPortId } from '../trace/unusedLinks';
import type { Finding } from './findings';

/** Returns the ports from the end hop `hopIndex` back to the port where its loop closes. */
function listLoopPortIds(inventory: Inventory, trace: Trace, hopIndex: number): string[] {
  const targetPortId = findLoopTargetPortId(inventory, trace, hopIndex);
  const targetIndex = trace.hops.findIndex(({ portId }) => portId === targetPortId);
  const loopHops =
    targetIndex < 0
      ? trace.hops
      : trace.hops.slice(Math.min(hopIndex, targetIndex), Math.max(hopIndex, targetIndex) + 1);
  return loopHops.flatMap(({ portId }) => portId ?? []);
}

/** Returns the ports of the loop at each end of `trace` that stops with `loop`. */
function listLoops(inventory: Inventory, trace: Trace): string[][] {
  return [0, trace.hops.length - 1]
    .filter((_hopIndex, endIndex) => trace.stopReasons[endIndex] === 'loop')
    .map((hopIndex) => listLoopPortIds(inventory, trace, hopIndex));
}

/**
 * A trace can stop with `loop` only in a connected component that has a cycle. A union-find over
 * all links identifies those components, so that no other port has to be traced.
 */
export class LoopFinder {
  private readonly linkedPortIds: string[] = [];
  private readonly parentIdByPortId = new Map<string, string>();
  private readonly cyclicRootIds = new Set<string>();

  constructor(private readonly inventory: Inventory) {}

  addPort(portId: string, links: readonly PortLink[]): void {
    this.linkedPortIds.push(portId);
    for (const { farPortId } of links) {
      // Both ends list a link, and it must be added once.
      if (farPortId && farPortId < portId) this.joinComponents(portId, farPortId);
    }
  }

  /** Reports each loop once. Loops that share a port count as one. */
  *listFindings(): Task<Finding[]> {
    const findings: Finding[] = [];
    if (this.cyclicRootIds.size === 0) return findings;
    const reportedPortIds = new Set<string>();
    for (const startPortId of this.linkedPortIds) {
      yield;
      if (!this.cyclicRootIds.has(this.findRootId(startPortId))) continue;
      for (const portIds of listLoops(this.inventory, traceCircuit(this.inventory, startPortId))) {
        const portId = portIds.includes(startPortId) ? startPortId : portIds[0];
        if (portId && !portIds.some((id) => reportedPortIds.has(id))) {
          const otherPortIds = portIds.filter((id) => id !== portId);
          findings.push({ rule: 'loop', portId, otherPortIds });
        }
        for (const id of portIds) reportedPortIds.add(id);
      }
    }
    return findings;
  }

  private joinComponents(portId: string, farPortId: string): void {
    const rootId = this.findRootId(portId);
    const farRootId = this.findRootId(farPortId);
    if (rootId === farRootId || this.cyclicRootIds.has(rootId)) this.cyclicRootIds.add(farRootId);
    if (rootId !== farRootId) this.parentIdByPortId.set(rootId, farRootId);
  }

  /** Uses path splitting: each port on the way is pointed at its grandparent. */
  private findRootId(portId: string): string {
    for (let id = portId; ;) {
      const parentId = this.parentIdByPortId.get(id);
      if (!parentId) return id;
      this.parentIdByPortId.set(id, this.parentIdByPortId.get(parentId) ?? parentId);
      id = parentId;
    }
  }
}
