export const PANEL_TYPES = ['copper', 'fibre'] as const;
export const PANEL_ROLES = ['patchPanel', 'equipment'] as const;
export const TERMINATION_SIDES = ['source', 'destination'] as const;
export const PATCH_STATUSES = ['installed', 'plannedRemoval', 'planned'] as const;

export type PanelType = (typeof PANEL_TYPES)[number];
export type PanelRole = (typeof PANEL_ROLES)[number];
export type TerminationSide = (typeof TERMINATION_SIDES)[number];
export type PatchStatus = (typeof PATCH_STATUSES)[number];

interface NamedRecord {
  readonly id: string;
  readonly name: string;
  readonly createdAt: number;
  readonly updatedAt: number;
}

export interface Building extends NamedRecord {
  readonly notes?: string;
}

export interface Room extends NamedRecord {
  readonly buildingId: string;
  readonly notes?: string;
}

export interface Rack extends NamedRecord {
  readonly roomId: string;
  readonly heightRU: number;
}

export interface RuPlacement {
  /** The lowest occupied RU; RU 1 is at the bottom of the rack. */
  readonly ruPosition: number;
  readonly ruSize: number;
}

export interface Panel extends NamedRecord, RuPlacement {
  readonly rackId: string;
  readonly type: PanelType;
  readonly role: PanelRole;
  readonly portCount: number;
  readonly notes?: string;
}

export interface Port {
  readonly id: string;
  readonly panelId: string;
  readonly number: number;
  readonly label?: string;
}

/** Free text that names the port at the other end of a termination's cable. */
export interface FarEndText {
  readonly building?: string;
  readonly room?: string;
  readonly rack?: string;
  readonly panel?: string;
  readonly port?: string;
}

export const FAR_END_FIELDS = ['building', 'room', 'rack', 'panel', 'port'] as const;

export interface Termination extends FarEndText {
  readonly id: string;
  readonly portId: string;
  readonly side: TerminationSide;
  readonly cableId?: string;
  readonly cableType?: string;
  readonly strandPair?: string;
  readonly device?: string;
  readonly devicePort?: string;
  readonly service?: string;
  readonly comment?: string;
  readonly updatedAt: number;
}

export interface PatchCable {
  readonly id: string;
  readonly fromPortId: string;
  readonly toPortId?: string;
  readonly externalLabel?: string;
  /** `installed` and `plannedRemoval` are physically present; `planned` only reserves its ports. */
  readonly status: PatchStatus;
  readonly cableId?: string;
  readonly cableType?: string;
  readonly lengthM?: number;
  readonly colour?: string;
  readonly service?: string;
  readonly comment?: string;
  readonly updatedAt: number;
}

export interface RecordTypes {
  buildings: Building;
  rooms: Room;
  racks: Rack;
  panels: Panel;
  ports: Port;
  terminations: Termination;
  patchCables: PatchCable;
}

export const LOCATION_TABLES = ['buildings', 'rooms', 'racks'] as const;
export const RACK_CONTENT_TABLES = ['panels', 'ports', 'terminations', 'patchCables'] as const;
export const HIERARCHY_TABLES = [...LOCATION_TABLES, 'panels'] as const;
/** All tables, each after the tables that it refers to. */
export const TABLE_NAMES = [...LOCATION_TABLES, ...RACK_CONTENT_TABLES] as const;

export type TableName = keyof RecordTypes;
export type HierarchyTable = (typeof HIERARCHY_TABLES)[number];
export type HierarchyRecord = RecordTypes[HierarchyTable];
export type InventoryRecord = RecordTypes[TableName];

/** The parent ID of every building. */
export const ROOT_ID = 'root';

export const CHILD_TABLES = { buildings: 'rooms', rooms: 'racks', racks: 'panels' } as const;
export const PARENT_TABLES = { rooms: 'buildings', racks: 'rooms', panels: 'racks' } as const;

export function getParentId(record: HierarchyRecord): string {
  if ('rackId' in record) return record.rackId;
  if ('roomId' in record) return record.roomId;
  return 'buildingId' in record ? record.buildingId : ROOT_ID;
}

/** Port and termination IDs derive from their owner, so neither needs a lookup index. */
export function getPortId(panelId: string, portNumber: number): string {
  return `${panelId}_${portNumber}`;
}

export function parsePortId(portId: string): Pick<Port, 'panelId' | 'number'> {
  const separatorIndex = portId.lastIndexOf('_');
  return {
    panelId: portId.slice(0, separatorIndex),
    number: Number(portId.slice(separatorIndex + 1)),
  };
}

export function getTerminationId(portId: string, side: TerminationSide): string {
  return side === 'source' ? `${portId}s` : `${portId}d`;
}

export function parseTerminationId(id: string): Pick<Termination, 'portId' | 'side'> {
  return { portId: id.slice(0, -1), side: id.endsWith('s') ? 'source' : 'destination' };
}

export function getOppositeSide(side: TerminationSide): TerminationSide {
  return side === 'source' ? 'destination' : 'source';
}

/** Equipment mixes media, so only a patch panel is categorised by its type. */
export function getPanelCategory({
  role,
  type,
}: Pick<Panel, 'role' | 'type'>): PanelType | 'equipment' {
  return role === 'equipment' ? role : type;
}

export function getLastRU({ ruPosition, ruSize }: RuPlacement): number {
  return ruPosition + ruSize - 1;
}

export function listCablePortIds(cable: Pick<PatchCable, 'fromPortId' | 'toPortId'>): string[] {
  return cable.toPortId === undefined ? [cable.fromPortId] : [cable.fromPortId, cable.toPortId];
}

/** Returns the end of `cable` opposite `portId`, or undefined for an external label. */
export function getFarPortId(cable: PatchCable, portId: string): string | undefined {
  return cable.fromPortId === portId ? cable.toPortId : cable.fromPortId;
}

/** Builds an object that has one value for each table. */
export function mapTables<Value>(
  createValue: (table: TableName) => Value,
): Record<TableName, Value> {
  const entries = TABLE_NAMES.map((table) => [table, createValue(table)]);
  return Object.fromEntries(entries) as Record<TableName, Value>;
}
