import type { Inventory } from '../../model/inventory';
import { parsePortId, type Port } from '../../model/records';
import { forEachInBatches, type Task } from '../../model/task';
import { listFarPortIds, listPortLinks, type PortLink } from '../trace/listPortLinks';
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

interface ComponentNode {
  readonly portId: string;
  parent: ComponentNode | undefined;
  /** A port on a cycle of the component, if it has one. Valid on a root node only. */
  cyclePortId: string | undefined;
}

/** Uses path splitting: each node on the way is pointed at its grandparent. */
function findRoot(startNode: ComponentNode): ComponentNode {
  let node = startNode;
  for (let { parent } = node; parent; parent = node.parent) {
    node.parent = parent.parent ?? parent;
    node = parent;
  }
  return node;
}

function joinComponents(node: ComponentNode, farNode: ComponentNode): void {
  const root = findRoot(node);
  const farRoot = findRoot(farNode);
  farRoot.cyclePortId ??= root === farRoot ? node.portId : root.cyclePortId;
  if (root !== farRoot) root.parent = farRoot;
}

/**
 * A trace can stop with `loop` only in a connected component that has a cycle. A union-find over
 * the ports that are linked to other ports twice or more identifies those components, so that no
 * port outside them has to be traced.
 */
export class LoopFinder {
  /** Each array is indexed by port number. */
  private readonly nodesByPanelId = new Map<string, ComponentNode[]>();
  private hasCycle = false;

  constructor(private readonly inventory: Inventory) {}

  addPort({ id, panelId, number }: Port, links: readonly PortLink[]): void {
    const farPortIds = listFarPortIds(links);
    if (farPortIds.length < 2) return;
    const node: ComponentNode = { portId: id, parent: undefined, cyclePortId: undefined };
    for (const farPortId of farPortIds) {
      const farNode = this.getNode(farPortId);
      if (farNode) joinComponents(node, farNode);
    }
    const nodes = this.nodesByPanelId.get(panelId) ?? [];
    nodes[number] = node;
    this.nodesByPanelId.set(panelId, nodes);
    if (findRoot(node).cyclePortId) this.hasCycle = true;
  }

  /** Reports each loop once. Loops that share a port count as one. */
  *listFindings(): Task<Finding[]> {
    if (!this.hasCycle) return [];
    const findings: Finding[] = [];
    const reportedPortIds = new Set<string>();
    for (const startPortId of yield* this.listStartPortIds()) {
      for (const portIds of listLoops(this.inventory, this.traceFromPort(startPortId))) {
        const portId = portIds.includes(startPortId) ? startPortId : portIds[0];
        if (portId && !portIds.some((id) => reportedPortIds.has(id))) {
          const otherPortIds = portIds.filter((id) => id !== portId);
          findings.push({ rule: 'loop', portId, otherPortIds });
        }
        for (const id of portIds) reportedPortIds.add(id);
      }
      yield;
    }
    return findings;
  }

  private getNode(portId: string): ComponentNode | undefined {
    const { panelId, number } = parsePortId(portId);
    return this.nodesByPanelId.get(panelId)?.[number];
  }

  /** One trace in each component has no hop limit, so that a ring of any length is found. */
  private traceFromPort(portId: string): Trace {
    const node = this.getNode(portId);
    const isUnlimited = node && findRoot(node).cyclePortId === portId;
    return traceCircuit(this.inventory, portId, isUnlimited ? Infinity : undefined);
  }

  /** Returns every port of the components that have a cycle, including their leaves. */
  private *listStartPortIds(): Task<Set<string>> {
    const portIds = new Set<string>();
    yield* forEachInBatches(Array.from(this.nodesByPanelId.values()).flat(), (node) => {
      if (!findRoot(node).cyclePortId) return;
      const { portId } = node;
      portIds.add(portId);
      for (const id of listFarPortIds(listPortLinks(this.inventory, portId))) portIds.add(id);
    });
    return portIds;
  }
}
