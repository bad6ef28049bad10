import type { ChangeSet, RecordChange } from './changeSet';
import type { ChangeSetBuilder } from './ChangeSetBuilder';
import { hasValidPortCount, validateFields } from './fieldRules';
import { getRecord, type Inventory } from './inventory';
import { getNameKey, listPortCables, listTerminations } from './lookups';
import { formatPortTitle, getPortPath } from './paths';
import { getCableField, getPortEntry } from './portIndex';
import {
  getParentId,
  getPortId,
  type HierarchyRecord,
  type HierarchyTable,
  type InventoryRecord,
  type Panel,
  PARENT_TABLES,
  parsePortId,
  type PatchCable,
  TABLE_NAMES,
} from './records';
import { validatePlacements } from './placementRules';
import { forEachInBatches, type Task } from './task';
import type { RuleViolation, ValidationError } from './validationErrors';

type ReportError = (
  field: string,
  error: ValidationError | undefined,
  conflictingRecordId?: string,
) => void;

function validateHierarchy(
  draft: Inventory,
  table: HierarchyTable,
  record: HierarchyRecord,
  reportError: ReportError,
): void {
  const parentId = getParentId(record);
  if (table !== 'buildings' && !getRecord(draft, PARENT_TABLES[table], parentId)) {
    reportError('id', { code: 'recordMissing' });
  }
  const holderId = draft.childIdByNameKey.get(getNameKey(parentId, record.name));
  const holder = getRecord(draft, table, holderId);
  if (holder && holder.id !== record.id) {
    reportError('name', { code: 'duplicateName', name: holder.name }, holder.id);
  }
}

function validatePortExists(draft: Inventory, portId: string): ValidationError | undefined {
  if (draft.ports.get(portId)) return undefined;
  const { panelId, number } = parsePortId(portId);
  const panel = draft.panels.get(panelId);
  if (!panel) return { code: 'recordMissing' };
  // An invalid portCount is reported on the panel alone.
  if (!hasValidPortCount(panel)) return undefined;
  return { code: 'portOutOfRange', portNumber: number, portCount: panel.portCount };
}

function validateCableEnds(draft: Inventory, cable: PatchCable, reportError: ReportError): void {
  for (const field of ['fromPortId', 'toPortId'] as const) {
    const portId = cable[field];
    if (portId === undefined) continue;
    reportError(field, validatePortExists(draft, portId));
    const holderId = getPortEntry(draft, portId)?.[getCableField(cable)]?.id;
    const path = holderId && holderId !== cable.id && getPortPath(draft, portId);
    if (!path) continue;
    const code = cable.status === 'planned' ? 'portAlreadyReserved' : 'portAlreadyPatched';
    reportError(field, { code, portTitle: formatPortTitle(path) }, holderId);
  }
}

/** A changed termination or cable on a removed port is reported on that record instead. */
function hasUnchangedLink(builder: ChangeSetBuilder, portId: string): boolean {
  const { inventory } = builder;
  return (
    listTerminations(inventory, portId).some(
      (link) => builder.get('terminations', link.id) === link,
    ) ||
    listPortCables(inventory, portId).some((link) => builder.get('patchCables', link.id) === link)
  );
}

function validateRemovedPorts(
  builder: ChangeSetBuilder,
  before: Panel,
  after: Panel,
): ValidationError | undefined {
  if (!hasValidPortCount(after)) return undefined;
  const portNumbers: number[] = [];
  for (let number = after.portCount + 1; number <= before.portCount; number++) {
    if (hasUnchangedLink(builder, getPortId(after.id, number))) portNumbers.push(number);
  }
  return portNumbers.length > 0 ? { code: 'portsInUse', portNumbers } : undefined;
}

/**
 * Applies every rule to the records in `changeSet`, the result of `builder`. `draft` is the final
 * state, so a change set may swap names, positions or cables. Of two changed records that conflict,
 * the later one is reported.
 */
export function* validateChangeSet(
  builder: ChangeSetBuilder,
  draft: Inventory,
  changeSet: ChangeSet,
): Task<RuleViolation[]> {
  const violations: RuleViolation[] = [];
  for (const table of TABLE_NAMES) {
    yield* forEachInBatches<RecordChange<InventoryRecord>>(changeSet[table], (change) => {
      const { id: recordId, before, after } = change;
      if (!after) return;
      const reportError: ReportError = (field, error, conflictingRecordId) => {
        if (error) violations.push({ table, recordId, field, error, conflictingRecordId });
      };
      validateFields(after, reportError);
      if ('name' in after) validateHierarchy(draft, table as HierarchyTable, after, reportError);
      if ('portCount' in after && before) {
        reportError('portCount', validateRemovedPorts(builder, before as Panel, after));
      }
      if ('side' in after) reportError('portId', validatePortExists(draft, after.portId));
      if ('fromPortId' in after) validateCableEnds(draft, after, reportError);
    });
  }
  yield* validatePlacements(draft, changeSet, violations);
  return violations;
}
