import type { Inventory } from '../../model/inventory';
import { formatPortName, getPortPath } from '../../model/paths';
import { getFarPortId, type PatchCable } from '../../model/records';
import { createFarHop, formatHopName } from '../../queries/trace/hops';
import type { PortLink } from '../../queries/trace/listPortLinks';
import type { Occupant } from './fillStep';

/** Returns one occupant for all of `values`, or none if they are all empty. */
export function describeValues(
  portId: string,
  values: readonly (string | undefined)[],
): Occupant[] {
  const text = Array.from(new Set(values)).filter(Boolean).join(' · ');
  return text ? [{ portId, kind: 'value', text }] : [];
}

export function describeLink(inventory: Inventory, link: PortLink): Occupant {
  return { portId: link.portId, kind: 'link', text: formatHopName(createFarHop(inventory, link)) };
}

export function describeCable(inventory: Inventory, portId: string, cable: PatchCable): Occupant {
  const farPath = getPortPath(inventory, getFarPortId(cable, portId));
  return {
    portId,
    kind: cable.status === 'planned' ? 'plannedCable' : 'link',
    text: farPath ? formatPortName(farPath) : (cable.externalLabel ?? ''),
  };
}
