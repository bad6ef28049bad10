import type { ChangeSetBuilder } from '../model/ChangeSetBuilder';
import { hasValidPortCount } from '../model/fieldRules';
import { countRecords } from '../model/inventory';
import { MAX_INVENTORY_PORT_COUNT } from '../model/limits';
import { listPortEntries, type PortEntry } from '../model/portIndex';
import {
  CHILD_TABLES,
  getParentId,
  getPortId,
  listCablePortIds,
  LOCATION_TABLES,
} from '../model/records';
import { forEachInBatches, type Task } from '../model/task';
import type { RuleViolation } from '../model/validationErrors';

function removePortWithLinks(builder: ChangeSetBuilder, entry: PortEntry): void {
  const { port, source, destination, presentCable, plannedCable } = entry;
  builder.remove('ports', port.id);
  if (source) builder.remove('terminations', source.id);
  if (destination) builder.remove('terminations', destination.id);
  for (const storedCable of [presentCable, plannedCable]) {
    const cable = storedCable && builder.get('patchCables', storedCable.id);
    if (cable && listCablePortIds(cable).includes(port.id)) builder.remove('patchCables', cable.id);
  }
}

/** Removes every record that depends on a removed building, room, rack or panel. */
export function* cascadeDeletions(builder: ChangeSetBuilder): Task {
  for (const table of LOCATION_TABLES) {
    const childTable = CHILD_TABLES[table];
    yield* forEachInBatches(builder.listChanges(table), ({ id, after }) => {
      if (after) return;
      builder.inventory.childIdsByParentId.get(id)?.forEach((childId) => {
        const child = builder.get(childTable, childId);
        if (child && getParentId(child) === id) builder.remove(childTable, childId);
      });
    });
  }
  for (const { id, after } of builder.listChanges('panels')) {
    if (after) continue;
    for (const entry of listPortEntries(builder.inventory, id)) removePortWithLinks(builder, entry);
    yield;
  }
}

/** Reports the panel that takes the inventory past its port limit, before ports are allocated. */
export function validatePortLimit(builder: ChangeSetBuilder): RuleViolation | undefined {
  const changes = builder.listChanges('panels');
  let portCount = countRecords(builder.inventory, 'ports');
  for (const { before } of changes) portCount -= before?.portCount ?? 0;
  for (const { id, after } of changes) {
    if (after && hasValidPortCount(after)) portCount += after.portCount;
    if (portCount > MAX_INVENTORY_PORT_COUNT) {
      const error = { code: 'tooManyPorts', maxPortCount: MAX_INVENTORY_PORT_COUNT } as const;
      return { table: 'panels', recordId: id, field: 'portCount', error };
    }
  }
  return undefined;
}

/** Adds and removes ports so that each written panel has the ports 1 to `portCount`. */
export function* synchronizePorts(builder: ChangeSetBuilder): Task {
  for (const { id: panelId, before, after } of builder.listChanges('panels')) {
    if (!after || !hasValidPortCount(after)) continue;
    const oldPortCount = before?.portCount ?? 0;
    for (let number = oldPortCount + 1; number <= after.portCount; number++) {
      const id = getPortId(panelId, number);
      if (!builder.get('ports', id)) builder.put('ports', { id, panelId, number });
    }
    for (let number = after.portCount + 1; number <= oldPortCount; number++) {
      builder.remove('ports', getPortId(panelId, number));
    }
    yield;
  }
}
