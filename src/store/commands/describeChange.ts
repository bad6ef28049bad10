import type { ChangeSetBuilder } from '../model/ChangeSetBuilder';
import type { ChangeAction, ChangeDescription } from '../model/history';
import { formatPortTitle, formatRecordPath } from '../model/paths';
import { getParentId, type HierarchyRecord } from '../model/records';

export function describeRecordChange(
  builder: ChangeSetBuilder,
  action: ChangeAction,
  record: HierarchyRecord,
): ChangeDescription {
  const location = formatRecordPath(builder.inventory, getParentId(record));
  return { action, subject: record.name, location: location || undefined };
}

/** Rejects the command with `recordMissing` if the port no longer exists. */
export function describePortChange(
  builder: ChangeSetBuilder,
  action: ChangeAction,
  portId: string,
): ChangeDescription {
  const port = builder.getRequired('ports', portId);
  const panel = builder.getRequired('panels', port.panelId);
  const subject = formatPortTitle({ panel, port });
  return { ...describeRecordChange(builder, action, panel), subject };
}
