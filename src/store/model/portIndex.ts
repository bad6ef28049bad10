import type { Inventory } from './inventory';
import { parsePortId, type PatchCable, type Port, type Termination } from './records';

/** An element of `portEntriesByPanelId`. Only the layer that owns its array may change it. */
export interface MutablePortEntry {
  port: Port;
  source: Termination | undefined;
  destination: Termination | undefined;
  /** The cable that is physically plugged into the port. */
  presentCable: PatchCable | undefined;
  /** The `planned` cable that reserves the port. */
  plannedCable: PatchCable | undefined;
  /** The terminations of other ports whose far-end text resolves to the port. Never empty. */
  inboundTerminations: Set<Termination> | undefined;
}

/** A port with every record that is attached to it. */
export type PortEntry = Readonly<MutablePortEntry>;

const NO_ENTRIES: readonly PortEntry[] = [];

/** Returns the entries of `panelId` in number order. The array is replaced when one changes. */
export function listPortEntries(inventory: Inventory, panelId: string): readonly PortEntry[] {
  return inventory.portEntriesByPanelId.get(panelId) ?? NO_ENTRIES;
}

export function getPortEntry(inventory: Inventory, portId: string): PortEntry | undefined {
  const { panelId, number } = parsePortId(portId);
  return inventory.portEntriesByPanelId.get(panelId)?.[number - 1];
}

export function getCableField({ status }: PatchCable): 'presentCable' | 'plannedCable' {
  return status === 'planned' ? 'plannedCable' : 'presentCable';
}

function copyEntry(entry: PortEntry): MutablePortEntry {
  const { inboundTerminations } = entry;
  return { ...entry, inboundTerminations: inboundTerminations && new Set(inboundTerminations) };
}

/** The first write of `draft` to a panel copies its entries from the base. */
function getWritableEntries(draft: Inventory, panelId: string): MutablePortEntry[] {
  let entries = draft.portEntriesByPanelId.getOwn(panelId);
  if (!entries) {
    entries = listPortEntries(draft, panelId).map(copyEntry);
    draft.portEntriesByPanelId.set(panelId, entries);
  }
  return entries;
}

/** Returns undefined for a port that `draft` lacks, which only an invalid record can refer to. */
export function getWritableEntry(draft: Inventory, portId: string): MutablePortEntry | undefined {
  const { panelId, number } = parsePortId(portId);
  const index = draft.portEntriesByPanelId;
  const entries =
    index.getOwn(panelId) ?? (index.get(panelId) && getWritableEntries(draft, panelId));
  return entries?.[number - 1];
}

/** Adds or replaces `port`, and keeps the records that are attached to it. */
export function putPortEntry(draft: Inventory, port: Port): void {
  const entries = getWritableEntries(draft, port.panelId);
  const entry = (entries[port.number - 1] ??= {
    port,
    source: undefined,
    destination: undefined,
    presentCable: undefined,
    plannedCable: undefined,
    inboundTerminations: undefined,
  });
  entry.port = port;
}

/** A panel's ports are numbered without gaps, so removing one removes all that follow it. */
export function removePortEntry(draft: Inventory, { panelId, number }: Port): void {
  if (number === 1) draft.portEntriesByPanelId.set(panelId, undefined);
  else if (number <= listPortEntries(draft, panelId).length) {
    getWritableEntries(draft, panelId).length = number - 1;
  }
}

export function indexInboundTermination(
  draft: Inventory,
  farPortId: string,
  termination: Termination,
  isAdded: boolean,
): void {
  const entry = farPortId === termination.portId ? undefined : getWritableEntry(draft, farPortId);
  if (!entry) return;
  const terminations = entry.inboundTerminations ?? new Set();
  if (isAdded) terminations.add(termination);
  else terminations.delete(termination);
  entry.inboundTerminations = terminations.size > 0 ? terminations : undefined;
}
