import type { Inventory } from '../../model/inventory';
import { formatPortName, formatPortTitle, getPortPath, type PortPath } from '../../model/paths';
import type { FarEndText, Termination } from '../../model/records';
import type { LinkKind, PortLink } from './listPortLinks';

export interface TraceHop {
  /** A port on equipment is a `device` hop that has `portId`. */
  readonly kind: LinkKind;
  readonly title: string;
  readonly portId?: string;
  readonly path?: PortPath;
  /** On equipment, the label of the port or else its number. */
  readonly devicePort?: string;
  /** The record whose text names a `device` or `text` hop. */
  readonly termination?: Termination;
}

export function createPortHop(path: PortPath): TraceHop {
  const { panel, port } = path;
  if (panel.role !== 'equipment') {
    return { kind: 'port', title: formatPortTitle(path), portId: port.id, path };
  }
  const devicePort = port.label ?? String(port.number);
  return { kind: 'device', title: panel.name, portId: port.id, path, devicePort };
}

export function createDeviceHop(termination: Termination): TraceHop {
  const { device = '', devicePort } = termination;
  return { kind: 'device', title: device, devicePort, termination };
}

/** Formats far-end text like a port title. Text with neither `panel` nor `port` gives `rack`. */
export function formatFarEndTitle({ rack = '', panel, port }: FarEndText): string {
  return panel && port ? `${panel}-${port}` : (panel ?? port ?? rack);
}

/** Returns the hop at the far end of `link`. */
export function createFarHop(inventory: Inventory, link: PortLink): TraceHop {
  const path = getPortPath(inventory, link.farPortId);
  if (path) return createPortHop(path);
  const termination = link.terminations[0];
  if (!termination) return { kind: 'external', title: link.cable?.externalLabel ?? '' };
  return link.kind === 'device'
    ? createDeviceHop(termination)
    : { kind: 'text', title: formatFarEndTitle(termination), termination };
}

/** Formats a hop on one line with its device port, as in `SW-1 Gi1/0/3`. */
export function formatHopName({ path, title, devicePort }: TraceHop): string {
  if (path) return formatPortName(path);
  return devicePort ? `${title} ${devicePort}` : title;
}
