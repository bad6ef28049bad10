import { getRecords, type Inventory } from './inventory';
import { listChildren, listRackPanels } from './lookups';
import type { Building, HierarchyTable, Panel, Rack, RecordTypes, Room } from './records';
import { flatMapInBatches, type Task } from './task';

interface Locations {
  readonly buildings: Building[];
  readonly rooms: Room[];
  readonly racks: Rack[];
}

/**
 * Returns the location `recordId` (`ROOT_ID` for all) and those within it, each level in natural
 * path order. It sorts the children of one parent at a time, so that no step sorts a whole level.
 */
export function* listLocations(inventory: Inventory, recordId: string): Task<Locations> {
  function* listLevel<Table extends HierarchyTable>(
    table: Table,
    parents: readonly { id: string }[],
  ): Task<RecordTypes[Table][]> {
    const children = yield* flatMapInBatches(parents, ({ id }) =>
      listChildren(inventory, table, id),
    );
    return getRecords(inventory, table, [recordId]).concat(children);
  }
  const buildings = yield* listLevel('buildings', [{ id: recordId }]);
  const rooms = yield* listLevel('rooms', buildings);
  return { buildings, rooms, racks: yield* listLevel('racks', rooms) };
}

/** Returns the panel `recordId` or those within it: by `listLocations`, each rack from the top. */
export function* listPanelsInReadingOrder(inventory: Inventory, recordId: string): Task<Panel[]> {
  const { racks } = yield* listLocations(inventory, recordId);
  const panels = yield* flatMapInBatches(racks, ({ id }) => listRackPanels(inventory, id));
  return getRecords(inventory, 'panels', [recordId]).concat(panels);
}
