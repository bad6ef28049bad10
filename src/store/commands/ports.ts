import type { ChangeSetBuilder } from '../model/ChangeSetBuilder';
import type { ChangeDescription } from '../model/history';
import { getPortId } from '../model/records';
import { describePortChange } from './describeChange';

/**
 * Sets or clears a label. `number` must be within the final `portCount` of `panelId`. A port has no
 * timestamp, so the panel's `updatedAt` tells a Merge that the label is newer than a file.
 */
export function putPortLabel(
  builder: ChangeSetBuilder,
  panelId: string,
  number: number,
  label: string | undefined,
): void {
  const id = getPortId(panelId, number);
  const oldLabel = builder.get('ports', id)?.label;
  if (builder.put('ports', { id, panelId, number, label }).label === oldLabel) return;
  const panel = builder.getRequired('panels', panelId);
  builder.put('panels', { ...panel, updatedAt: builder.currentTime });
}

export function savePortLabel(
  builder: ChangeSetBuilder,
  portId: string,
  label: string,
): ChangeDescription {
  const port = builder.getRequired('ports', portId);
  putPortLabel(builder, port.panelId, port.number, label);
  return describePortChange(builder, 'editPortLabel', portId);
}
