import type { Inventory } from '../model/inventory';
import { getPlannedCable, getPresentCable, getTermination, listPorts } from '../model/lookups';
import type { PatchCable, Port } from '../model/records';
import { listPortLinks } from './trace/listPortLinks';

/** Every field is a primitive or a stored record, so a shallow comparison detects a change. */
export interface PortSummary {
  readonly port: Port;
  /** The text that best identifies the port: its label, or else what it serves. */
  readonly caption: string | undefined;
  /** A link that only its far end records counts for its side too. */
  readonly hasSource: boolean;
  readonly hasDestination: boolean;
  readonly presentCable: PatchCable | undefined;
  readonly isReserved: boolean;
}

function summarizePort(inventory: Inventory, port: Port): PortSummary {
  const source = getTermination(inventory, port.id, 'source');
  const destination = getTermination(inventory, port.id, 'destination');
  const presentCable = getPresentCable(inventory, port.id);
  const linkedSides = listPortLinks(inventory, port.id).flatMap(({ sides }) => sides);
  return {
    port,
    caption:
      port.label ??
      destination?.device ??
      source?.device ??
      presentCable?.externalLabel ??
      presentCable?.service ??
      destination?.service ??
      source?.service ??
      destination?.cableId ??
      source?.cableId,
    hasSource: !!source || linkedSides.includes('source'),
    hasDestination: !!destination || linkedSides.includes('destination'),
    presentCable,
    isReserved: !!getPlannedCable(inventory, port.id),
  };
}

export function listPortSummaries(inventory: Inventory, panelId: string): PortSummary[] {
  return listPorts(inventory, panelId).map((port) => summarizePort(inventory, port));
}
