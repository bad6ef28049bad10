import type { Inventory } from '../../model/inventory';
import { type CircuitEnds, getTraceEnds } from './getCircuitEnds';
import { isSameLink, listPortLinks } from './listPortLinks';
import { type Trace, traceCircuit } from './traceCircuit';

/** A shorter circuit, such as a switch, a panel and an outlet, is cheaper to trace than to cache. */
const MIN_CACHED_HOP_COUNT = 4;

/**
 * Returns the ports from which a trace has the same ends as `trace`, in the same order.
 *
 * The ends depend on the start port if a link is left unused (a branch, loop, conflict or the hop
 * limit), or if a port-to-port link also names a device. Their order depends on the direction of the
 * start port's first link, since that breaks a tie between source and destination.
 */
function listEquivalentPortIds(inventory: Inventory, { hops, links, startIndex }: Trace): string[] {
  if (links.some((link) => link?.farPortId && link.terminations.some(({ device }) => device))) {
    return [];
  }
  const isForwardByPortId = new Map<string, boolean>();
  for (const [index, { portId }] of hops.entries()) {
    if (!portId) continue;
    const [firstLink, ...otherLinks] = listPortLinks(inventory, portId);
    const isEnd = index === 0 || index === hops.length - 1;
    if (!firstLink || otherLinks.length > (isEnd ? 0 : 1)) return [];
    isForwardByPortId.set(portId, isSameLink(firstLink, links[index]));
  }
  const isStartForward = isForwardByPortId.get(hops[startIndex]?.portId ?? '');
  return Array.from(isForwardByPortId.keys()).filter(
    (portId) => isForwardByPortId.get(portId) === isStartForward,
  );
}

/** `getCircuitEnds` for many ports. It traces a long, unbranched circuit at most twice. */
export class CircuitEndsCache {
  private readonly endsByPortId = new Map<string, CircuitEnds>();

  constructor(private readonly inventory: Inventory) {}

  getEnds(portId: string): CircuitEnds | undefined {
    const cachedEnds = this.endsByPortId.get(portId);
    if (cachedEnds) return cachedEnds;
    const trace = traceCircuit(this.inventory, portId);
    const ends = getTraceEnds(trace);
    if (!ends || trace.hops.length < MIN_CACHED_HOP_COUNT) return ends;
    for (const id of listEquivalentPortIds(this.inventory, trace)) this.endsByPortId.set(id, ends);
    return ends;
  }
}
