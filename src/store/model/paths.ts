import { getRecord, type Inventory } from './inventory';
import { compareByName } from './names';
import { listPanelsInReadingOrder } from './readingOrder';
import {
  type Building,
  type FarEndText,
  getParentId,
  type HierarchyRecord,
  type Panel,
  type Port,
  type Rack,
  type Room,
} from './records';
import { runTask } from './task';

export interface RoomPath {
  readonly building: Building;
  readonly room: Room;
}

export interface RackPath extends RoomPath {
  readonly rack: Rack;
}

export interface PanelPath extends RackPath {
  readonly panel: Panel;
}

export interface PortPath extends PanelPath {
  readonly port: Port;
}

type OptionalId = string | undefined;

function getRoomPath(inventory: Inventory, roomId: OptionalId): RoomPath | undefined {
  const room = getRecord(inventory, 'rooms', roomId);
  const building = getRecord(inventory, 'buildings', room?.buildingId);
  return room && building && { building, room };
}

export function getRackPath(inventory: Inventory, rackId: OptionalId): RackPath | undefined {
  const rack = getRecord(inventory, 'racks', rackId);
  const path = getRoomPath(inventory, rack?.roomId);
  return rack && path && { building: path.building, room: path.room, rack };
}

export function getPanelPath(inventory: Inventory, panelId: OptionalId): PanelPath | undefined {
  const panel = getRecord(inventory, 'panels', panelId);
  const path = getRackPath(inventory, panel?.rackId);
  return panel && path && Object.assign(path, { panel });
}

export function getPortPath(inventory: Inventory, portId: OptionalId): PortPath | undefined {
  const port = getRecord(inventory, 'ports', portId);
  const path = getPanelPath(inventory, port?.panelId);
  return port && path && Object.assign(path, { port });
}

/** Returns the building, room, rack or panel `recordId` after its ancestors, building first. */
export function listPathRecords(inventory: Inventory, recordId: string): HierarchyRecord[] {
  const { buildings, rooms, racks, panels } = inventory;
  const record =
    panels.get(recordId) ?? racks.get(recordId) ?? rooms.get(recordId) ?? buildings.get(recordId);
  return record ? [...listPathRecords(inventory, getParentId(record)), record] : [];
}

/**
 * Returns the panels within `recordId` (`ROOT_ID` for all) in reading order: buildings, rooms and
 * racks by name, and each rack from the top down.
 */
export function listPanelPaths(inventory: Inventory, recordId: string): PanelPath[] {
  const panels = runTask(listPanelsInReadingOrder(inventory, recordId));
  return panels.flatMap(({ id }) => getPanelPath(inventory, id) ?? []);
}

export function comparePanelPaths(left: PanelPath, right: PanelPath): number {
  return (
    compareByName(left.building, right.building) ||
    compareByName(left.room, right.room) ||
    compareByName(left.rack, right.rack) ||
    right.panel.ruPosition - left.panel.ruPosition
  );
}

export const PATH_SEPARATOR = ' › ';

/** Formats the path of a building, room, rack or panel, as in `Head Office › Closet 2F › R1`. */
export function formatRecordPath(inventory: Inventory, recordId: string): string {
  return listPathRecords(inventory, recordId)
    .map(({ name }) => name)
    .join(PATH_SEPARATOR);
}

/** Formats a port as `<panel>-<number>`. */
export function formatPortTitle({ panel, port }: Pick<PortPath, 'panel' | 'port'>): string {
  return `${panel.name}-${port.number}`;
}

/** Formats a port as technicians say it: `SW-1 Gi1/0/3` on labelled equipment, else `PP-A-3`. */
export function formatPortName(path: Pick<PortPath, 'panel' | 'port'>): string {
  const { panel, port } = path;
  return panel.role === 'equipment' && port.label
    ? `${panel.name} ${port.label}`
    : formatPortTitle(path);
}

/** Returns far-end text that resolves to the port at `path` from anywhere. */
export function getFullFarEndText(path: PortPath): Required<FarEndText> {
  return {
    building: path.building.name,
    room: path.room.name,
    rack: path.rack.name,
    panel: path.panel.name,
    port: String(path.port.number),
  };
}
