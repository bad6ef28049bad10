import type { Href } from 'expo-router';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Server from 'lucide-react-native/icons/server';
import { CHILD_TABLES, getParentId, type HierarchyRecord } from '../../store/model/records';
import { getCanvasHref, getRacksHref, getRoomsHref } from '../navigation/routes';

export const LOCATION_ICONS = { buildings: BuildingComplex, rooms: DoorClosed, racks: Server };

/** The hierarchy levels that are browsed as lists. */
export type LocationTable = keyof typeof LOCATION_ICONS;

/** Returns the screen that lists the records of `table` under `parentId`. */
export function getListHref(table: LocationTable, parentId: string): Href {
  if (table === 'buildings') return '/';
  return table === 'rooms' ? getRoomsHref(parentId) : getRacksHref(parentId);
}

/** Returns the screen that shows what `record` contains. */
export function getContentsHref(table: LocationTable, record: HierarchyRecord): Href {
  return table === 'racks'
    ? getCanvasHref(getParentId(record), record.id)
    : getListHref(CHILD_TABLES[table], record.id);
}
