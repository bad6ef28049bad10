import type { Inventory } from '../../model/inventory';
import { getPlannedCable, getPresentCable, getTermination } from '../../model/lookups';
import type { Port } from '../../model/records';

/** The searchable fields of ports, terminations and patch cables. */
const PORT_FIELD_NAMES = [
  'label',
  'device',
  'devicePort',
  'externalLabel',
  'cableId',
  'service',
  'comment',
] as const;

export type PortFieldName = (typeof PORT_FIELD_NAMES)[number];
type PortRecord = Readonly<Partial<Record<PortFieldName, string>>>;

/** Returns `port` and the records on it. A patch cable is on both of its ports. */
function listPortRecords(inventory: Inventory, port: Port): PortRecord[] {
  return [
    port,
    getTermination(inventory, port.id, 'destination'),
    getTermination(inventory, port.id, 'source'),
    getPresentCable(inventory, port.id),
    getPlannedCable(inventory, port.id),
  ].filter((record) => record !== undefined);
}

interface PortField {
  readonly name: PortFieldName;
  readonly value: string;
}

/** Returns the searchable text of `port`, with each value once. */
export function listPortFields(inventory: Inventory, port: Port): PortField[] {
  const fields: PortField[] = [];
  for (const record of listPortRecords(inventory, port)) {
    PORT_FIELD_NAMES.forEach((name) => {
      const value = record[name];
      if (value && !fields.some((field) => field.value === value)) fields.push({ name, value });
    });
  }
  return fields;
}
