import type { ChangeSetBuilder, RecordFields } from '../model/ChangeSetBuilder';
import type { ChangeDescription } from '../model/history';
import { listPorts, listUnsortedChildren } from '../model/lookups';
import type { Panel, Rack } from '../model/records';
import { describeRecordChange } from './describeChange';
import { putPortLabel } from './ports';

/** `id` is the existing record; the other fields describe it, or its copy, at the destination. */
type PanelRelocation = Pick<Panel, 'id' | 'name' | 'rackId' | 'ruPosition'>;
type RackRelocation = Pick<Rack, 'id' | 'name' | 'roomId'>;

export function movePanel(builder: ChangeSetBuilder, input: PanelRelocation): ChangeDescription {
  const panel = builder.save('panels', { ...builder.getRequired('panels', input.id), ...input });
  return describeRecordChange(builder, 'movePanel', panel);
}

export function moveRack(builder: ChangeSetBuilder, input: RackRelocation): ChangeDescription {
  const rack = builder.save('racks', { ...builder.getRequired('racks', input.id), ...input });
  return describeRecordChange(builder, 'moveRack', rack);
}

/** Adds a panel with `fields` and the port labels of the panel `fields.id`. */
function copyPanel(builder: ChangeSetBuilder, fields: RecordFields<'panels'>): Panel {
  const copy = builder.save('panels', { ...fields, id: builder.generateId() });
  for (const { number, label } of listPorts(builder.inventory, fields.id)) {
    if (label) putPortLabel(builder, copy.id, number, label);
  }
  return copy;
}

/** Copies a panel and its port labels, without terminations or patch cables. */
export function duplicatePanel(
  builder: ChangeSetBuilder,
  input: PanelRelocation,
): ChangeDescription {
  const copy = copyPanel(builder, { ...builder.getRequired('panels', input.id), ...input });
  return describeRecordChange(builder, 'duplicatePanel', copy);
}

/** Copies a rack and each of its panels as `duplicatePanel` does. */
export function duplicateRack(builder: ChangeSetBuilder, input: RackRelocation): ChangeDescription {
  const rack = builder.getRequired('racks', input.id);
  const copy = builder.save('racks', { ...rack, ...input, id: builder.generateId() });
  for (const panel of listUnsortedChildren(builder.inventory, 'panels', rack.id)) {
    copyPanel(builder, { ...panel, rackId: copy.id });
  }
  return describeRecordChange(builder, 'duplicateRack', copy);
}
