import type { Href } from 'expo-router';
import type { PanelPath, PortPath } from '../../store/model/paths';
import type { HierarchyTable, TerminationSide } from '../../store/model/records';

/** The root stack's route for a room. It has no swipe-back, which would compete with panning. */
export const ROOM_ROUTE_NAME = 'canvas/[roomId]';

export function getRoomsHref(buildingId: string): Href {
  return `/buildings/${buildingId}`;
}

export function getRacksHref(roomId: string): Href {
  return `/rooms/${roomId}`;
}

/** With `rackId`, the canvas opens focused on that rack. */
export function getCanvasHref(roomId: string, rackId?: string): Href {
  return { pathname: '/canvas/[roomId]', params: { roomId, rackId } };
}

/** With `rackId`, that rack's panels are listed first. */
export function getPanelListHref(roomId: string, rackId?: string): Href {
  return { pathname: '/canvas/[roomId]/panels', params: { roomId, rackId } };
}

export function getPanelHref({ room, panel }: PanelPath): Href {
  return `/canvas/${room.id}/panel/${panel.id}`;
}

export function getPortHref({ room, port }: Pick<PortPath, 'room' | 'port'>): Href {
  return `/canvas/${room.id}/port/${port.id}`;
}

export function getTraceHref({ room, port }: Pick<PortPath, 'room' | 'port'>): Href {
  return `/canvas/${room.id}/trace/${port.id}`;
}

/** `id` edits that record. Otherwise the form adds one under `parentId`, a panel at `ruPosition`. */
export type EditorParameters = { id?: string; parentId?: string; ruPosition?: string };

export function getEditorHref(table: HierarchyTable, params: EditorParameters): Href {
  return { pathname: `/edit/${table}`, params };
}

export function getPortLabelFormHref(portId: string): Href {
  return { pathname: '/edit/port-label', params: { portId } };
}

export function getTerminationFormHref(portId: string, side: TerminationSide): Href {
  return { pathname: '/edit/termination', params: { portId, side } };
}

/**
 * The form is seen from `portId`. `patchCableId` edits that cable, and without it the form adds
 * one. The intent `plan` preselects the planned status; `planMove` plans a new far end for
 * `patchCableId` and leaves that cable as it is.
 */
export type PatchFormParameters = {
  portId: string;
  patchCableId?: string;
  intent?: 'plan' | 'planMove';
};

export function getPatchFormHref(params: PatchFormParameters): Href {
  return { pathname: '/edit/patch', params };
}

/** Plans to exchange the far ends of the cable in `portId` and another cable. */
export function getSwapFormHref(portId: string): Href {
  return { pathname: '/edit/swap', params: { portId } };
}

export function getFillHref(panelId: string): Href {
  return { pathname: '/fill', params: { panelId } };
}

/** `id` is a rack or a panel. */
export function getRelocationHref(operation: 'move' | 'duplicate', id: string): Href {
  return { pathname: `/edit/${operation}`, params: { id } };
}

/** `recordId` is the building, room, rack or panel to print. */
export function getPrintHref(document: 'report' | 'labels', recordId: string): Href {
  return { pathname: `/print/${document}`, params: { recordId } };
}
