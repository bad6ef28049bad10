import type { Inventory } from '../model/inventory';
import { getTermination } from '../model/lookups';
import { getPortPath, type PortPath } from '../model/paths';
import { getResolvedPortId } from '../model/portIndex';
import type { Termination, TerminationSide } from '../model/records';
import { type Resolution, resolveTermination } from '../model/resolveTermination';
import { filterPortLinksBySide, listPortLinks, type PortLink } from './trace/listPortLinks';

/** Everything that is recorded about one side of a port, at the port or at a far end. */
interface PortSide {
  readonly termination: Termination | undefined;
  readonly resolutionStatus: Resolution['status'] | undefined;
  /** The other port to which `termination` resolves. */
  readonly farPath: PortPath | undefined;
  readonly inboundLinks: readonly PortLink[];
  readonly hasConflict: boolean;
}

export function getPortSide(inventory: Inventory, portId: string, side: TerminationSide): PortSide {
  const termination = getTermination(inventory, portId, side);
  const farPortId = getResolvedPortId(inventory, { portId, side });
  const links = filterPortLinksBySide(listPortLinks(inventory, portId), side);
  return {
    termination,
    resolutionStatus: termination && resolveTermination(inventory, termination).status,
    farPath: farPortId === portId ? undefined : getPortPath(inventory, farPortId),
    inboundLinks: links.filter(({ isInbound }) => isInbound),
    hasConflict: links.length > 1,
  };
}
