import type { LayeredMap } from './LayeredMap';
import {
  getPortId,
  type Panel,
  parsePortId,
  type PatchCable,
  type Port,
  type Termination,
} from './records';

/** An element of `portEntriesByPanelId`. Only the layer that owns its array may change it. */
interface MutablePortEntry {
  port: Port;
  source: Termination | undefined;
  destination: Termination | undefined;
  /** The one port that the far-end text on each side matches. It can be this port. */
  sourceFarPortId: string | undefined;
  destinationFarPortId: string | undefined;
  /** The cable that is physically plugged into the port. */
  presentCable: PatchCable | undefined;
  /** The `planned` cable that reserves the port. */
  plannedCable: PatchCable | undefined;
  /** The terminations of other ports whose far-end text resolves to the port. Never empty. */
  inboundTerminations: Set<Termination> | undefined;
}

/** A port with every record that is attached to it. */
export type PortEntry = Readonly<MutablePortEntry>;

/** The part of the `Inventory` that stores ports and terminations, and indexes cables by port. */
export interface PortIndex {
  /** Port N is at index N - 1, so that reading a whole panel takes one lookup. */
  readonly portEntriesByPanelId: LayeredMap<MutablePortEntry[]>;
}

export const FAR_PORT_FIELDS = {
  source: 'sourceFarPortId',
  destination: 'destinationFarPortId',
} as const;

const NO_ENTRIES: readonly PortEntry[] = [];

/** Returns the entries of `panelId` in number order. The array is replaced when one changes. */
export function listPortEntries(inventory: PortIndex, panelId: string): readonly PortEntry[] {
  return inventory.portEntriesByPanelId.get(panelId) ?? NO_ENTRIES;
}

export function getPortEntry(inventory: PortIndex, portId: string): PortEntry | undefined {
  const { panelId, number } = parsePortId(portId);
  return inventory.portEntriesByPanelId.get(panelId)?.[number - 1];
}

/** Returns the terminations recorded on the port of `entry`, source first. */
export function listEntryTerminations(entry: PortEntry | undefined): Termination[] {
  return [entry?.source, entry?.destination].filter((termination) => termination !== undefined);
}

/** Returns the port to which the stored termination on `side` of `portId` resolves. */
export function getResolvedPortId(
  inventory: PortIndex,
  { portId, side }: Pick<Termination, 'portId' | 'side'>,
): string | undefined {
  return getPortEntry(inventory, portId)?.[FAR_PORT_FIELDS[side]];
}

export function getCableField({ status }: PatchCable): 'presentCable' | 'plannedCable' {
  return status === 'planned' ? 'plannedCable' : 'presentCable';
}

function createEntry(port: Port): MutablePortEntry {
  return {
    port,
    source: undefined,
    destination: undefined,
    sourceFarPortId: undefined,
    destinationFarPortId: undefined,
    presentCable: undefined,
    plannedCable: undefined,
    inboundTerminations: undefined,
  };
}

function copyEntry(entry: PortEntry): MutablePortEntry {
  const { inboundTerminations } = entry;
  return { ...entry, inboundTerminations: inboundTerminations && new Set(inboundTerminations) };
}

/** The first write of `draft` to a panel copies its entries from the base. */
function getWritableEntries(draft: PortIndex, panelId: string): MutablePortEntry[] {
  let entries = draft.portEntriesByPanelId.getOwn(panelId);
  if (!entries) {
    entries = listPortEntries(draft, panelId).map(copyEntry);
    draft.portEntriesByPanelId.set(panelId, entries);
  }
  return entries;
}

/** Returns undefined for a port that `draft` lacks, which only an invalid record can refer to. */
export function getWritableEntry(draft: PortIndex, portId: string): MutablePortEntry | undefined {
  const { panelId, number } = parsePortId(portId);
  const index = draft.portEntriesByPanelId;
  const entries =
    index.getOwn(panelId) ?? (index.get(panelId) && getWritableEntries(draft, panelId));
  return entries?.[number - 1];
}

/** Gives `panel`, which has no entries yet, its ports without labels. */
export function addUnlabelledPorts(draft: PortIndex, { id: panelId, portCount }: Panel): void {
  const entries: MutablePortEntry[] = [];
  for (let number = 1; number <= portCount; number++) {
    entries.push(createEntry({ id: getPortId(panelId, number), panelId, number }));
  }
  if (portCount > 0) draft.portEntriesByPanelId.set(panelId, entries);
}

/** Adds or replaces `port`, and keeps the records that are attached to it. */
export function putPortEntry(draft: PortIndex, port: Port): void {
  const entries = getWritableEntries(draft, port.panelId);
  const entry = entries[port.number - 1];
  if (entry) entry.port = port;
  else entries[port.number - 1] = createEntry(port);
}

/** A panel's ports are numbered without gaps, so removing one removes all that follow it. */
export function removePortEntry(draft: PortIndex, { panelId, number }: Port): void {
  if (number === 1) draft.portEntriesByPanelId.set(panelId, undefined);
  else if (number <= listPortEntries(draft, panelId).length) {
    getWritableEntries(draft, panelId).length = number - 1;
  }
}

/** Records at both ends that `termination` resolves, or no longer resolves, to `farPortId`. */
export function indexResolution(
  draft: PortIndex,
  termination: Termination,
  farPortId: string,
  isAdded: boolean,
): void {
  const { portId, side } = termination;
  const entry = getWritableEntry(draft, portId);
  if (entry) entry[FAR_PORT_FIELDS[side]] = isAdded ? farPortId : undefined;

  const farEntry = farPortId === portId ? undefined : getWritableEntry(draft, farPortId);
  if (!farEntry) return;
  const terminations = farEntry.inboundTerminations ?? new Set();
  if (isAdded) terminations.add(termination);
  else terminations.delete(termination);
  farEntry.inboundTerminations = terminations.size > 0 ? terminations : undefined;
}
