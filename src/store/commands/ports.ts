import type { ChangeSetBuilder } from '../model/ChangeSetBuilder';
import type { ChangeDescription } from '../model/history';
import { getPortId } from '../model/records';
import { describePortChange } from './describeChange';

/** Sets or clears a label. `number` must be within the final `portCount` of `panelId`. */
export function putPortLabel(
  builder: ChangeSetBuilder,
  panelId: string,
  number: number,
  label: string | undefined,
): void {
  builder.put('ports', { id: getPortId(panelId, number), panelId, number, label });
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
