import type { Inventory } from '../../model/inventory';
import { formatHopName, type TraceHop } from './hops';
import { type Trace, traceCircuit } from './traceCircuit';
import type { StopReason } from './walkCircuit';

export interface CircuitEnd {
  /** The queried port itself, when nothing is connected on this side of it. */
  readonly hop: TraceHop;
  readonly stopReason: StopReason;
}

export interface CircuitEnds {
  readonly source: CircuitEnd;
  readonly destination: CircuitEnd;
}

/** Returns both ends of a trace, or undefined if it has no second hop. */
export function getTraceEnds({ hops, stopReasons }: Trace): CircuitEnds | undefined {
  const firstHop = hops[0];
  const lastHop = hops.at(-1);
  if (!firstHop || !lastHop || firstHop === lastHop) return undefined;
  return {
    source: { hop: firstHop, stopReason: stopReasons[0] },
    destination: { hop: lastHop, stopReason: stopReasons[1] },
  };
}

/** A mounted row can outlive its port by one render, so a deleted port has no ends either. */
export function getCircuitEnds(inventory: Inventory, portId: string): CircuitEnds | undefined {
  return inventory.ports.get(portId) && getTraceEnds(traceCircuit(inventory, portId));
}

/** Formats one end, as in `SW-1 Gi1/0/3`. An end beyond the hop limit is an ellipsis. */
export function formatCircuitEnd({ hop, stopReason }: CircuitEnd): string {
  return stopReason === 'hopLimit' ? '…' : formatHopName(hop);
}

/** Formats both ends, as in `SW-1 Gi1/0/3 → 2.14-A`. Without `ends`, the result is empty. */
export function formatCircuitEnds(ends: CircuitEnds | undefined): string {
  return ends ? `${formatCircuitEnd(ends.source)} → ${formatCircuitEnd(ends.destination)}` : '';
}
