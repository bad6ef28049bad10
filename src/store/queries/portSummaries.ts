import type { Inventory } from '../model/inventory';
import { listPortEntries, type PortEntry } from '../model/portIndex';
import type { PatchCable, Port } from '../model/records';
import { listEntryLinks } from './trace/listPortLinks';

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

function summarizePort(inventory: Inventory, entry: PortEntry): PortSummary {
  const { port, source, destination, presentCable, plannedCable } = entry;
  const linkedSides = listEntryLinks(inventory, entry).flatMap(({ sides }) => sides);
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
    isReserved: !!plannedCable,
  };
}

export function listPortSummaries(inventory: Inventory, panelId: string): PortSummary[] {
  return listPortEntries(inventory, panelId).map((entry) => summarizePort(inventory, entry));
}
