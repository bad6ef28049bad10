import { findPresetColour } from './cableColours';
import type { MAX_TEXT_LENGTHS } from './limits';
import type { InventoryRecord } from './records';

export type TextKind = keyof typeof MAX_TEXT_LENGTHS;

/** Every field that holds user text, in any table. */
export const TEXT_FIELD_KINDS: Readonly<Record<string, TextKind | undefined>> = {
  name: 'name',
  label: 'name',
  notes: 'note',
  comment: 'note',
  building: 'text',
  room: 'text',
  rack: 'text',
  panel: 'text',
  port: 'text',
  cableId: 'text',
  cableType: 'text',
  strandPair: 'text',
  device: 'text',
  devicePort: 'text',
  service: 'text',
  externalLabel: 'text',
  colour: 'text',
};

/** Lengths are stored to the micrometre, which SQLite's JSON output and CSV both keep exactly. */
const LENGTH_STEPS_PER_METRE = 1e6;

function normalizeValue(field: string, value: unknown): unknown {
  if (field === 'lengthM' && typeof value === 'number') {
    return Math.round(value * LENGTH_STEPS_PER_METRE) / LENGTH_STEPS_PER_METRE;
  }
  if (typeof value !== 'string' || !TEXT_FIELD_KINDS[field]) return value;
  const text = value.trim();
  if (text === '' && field !== 'name') return undefined;
  return field === 'colour' ? (findPresetColour(text) ?? text) : text;
}

/** Returns `record` as it is stored: text trimmed, and empty optional fields absent. */
export function normalizeRecord<Stored extends InventoryRecord>(record: Stored): Stored {
  const normalizedRecord: Record<string, unknown> = {};
  for (const field in record) {
    const value = normalizeValue(field, record[field]);
    if (value !== undefined) normalizedRecord[field] = value;
  }
  return normalizedRecord as unknown as Stored;
}

/** Returns the fields whose values differ between two normalized records. */
export function listChangedFields<Stored extends InventoryRecord>(
  before: Stored,
  after: Stored,
): (keyof Stored & string)[] {
  const changedFields: (keyof Stored & string)[] = [];
  for (const field in after) if (before[field] !== after[field]) changedFields.push(field);
  for (const field in before) if (!(field in after)) changedFields.push(field);
  return changedFields;
}

/** Returns whether two normalized records differ in `updatedAt` at most. */
export function hasSameContent<Stored extends InventoryRecord>(
  before: Stored,
  after: Stored,
): boolean {
  return listChangedFields(before, after).every((field) => field === 'updatedAt');
}
