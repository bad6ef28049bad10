import { mapTables, type RecordTypes, TABLE_NAMES, type TableName } from './records';

/** An addition has no `before`; a deletion has no `after`. */
export interface RecordChange<Stored> {
  readonly id: string;
  readonly before?: Stored;
  readonly after?: Stored;
}

export type ChangeSet = {
  readonly [Table in TableName]: readonly RecordChange<RecordTypes[Table]>[];
};

export type RecordCounts = Record<TableName, number>;

/** Records to put and record IDs to remove, in one table. */
export interface TablePatch {
  readonly table: TableName;
  readonly items: readonly (RecordTypes[TableName] | string)[];
}

export const EMPTY_CHANGE_SET: ChangeSet = mapTables(() => []);

export function countChanges(changeSet: ChangeSet): number {
  return TABLE_NAMES.reduce((sum, table) => sum + changeSet[table].length, 0);
}

export function countDeletions(changeSet: ChangeSet): RecordCounts {
  return mapTables((table) => changeSet[table].filter(({ after }) => !after).length);
}

/**
 * Returns the patches that undo `changeSet`. They omit the values that it wrote, which the
 * inventory holds when the patches are applied.
 */
export function invertChangeSet(changeSet: ChangeSet): TablePatch[] {
  return TABLE_NAMES.map((table) => ({
    table,
    items: changeSet[table].map(({ id, before }) => before ?? id),
  }));
}
