import type { ChangeSet, RecordChange } from './changeSet';
import { getRecord, type Inventory } from './inventory';
import { hasSameContent, listChangedFields, normalizeRecord } from './normalizeRecord';
import { mapTables, type RecordTypes, type TableName } from './records';
import { RejectedCommandError } from './validationErrors';

export interface CommandContext {
  readonly generateId: () => string;
  /** Returns milliseconds since the Unix epoch. */
  readonly getCurrentTime: () => number;
}

export type RecordFields<Table extends TableName> = Omit<
  RecordTypes[Table],
  'createdAt' | 'updatedAt'
>;

type PendingChanges = { [Table in TableName]: Map<string, RecordChange<RecordTypes[Table]>> };

/** Collects edits to `inventory` without applying or validating them; `planChanges` does both. */
export class ChangeSetBuilder {
  readonly generateId: () => string;
  /** The timestamp of every record that `save` changes. */
  readonly currentTime: number;
  private readonly changes = mapTables(() => new Map()) as PendingChanges;

  constructor(
    /** The committed state, which excludes this builder's edits. */
    readonly inventory: Inventory,
    context: CommandContext,
  ) {
    this.generateId = context.generateId;
    this.currentTime = context.getCurrentTime();
  }

  /** Returns the record with this builder's edits applied. */
  get<Table extends TableName>(table: Table, id: string): RecordTypes[Table] | undefined {
    const change = this.changes[table].get(id);
    return change ? change.after : getRecord(this.inventory, table, id);
  }

  /** Like `get`, but rejects the command with `recordMissing` if the record does not exist. */
  getRequired<Table extends TableName>(table: Table, id: string): RecordTypes[Table] {
    const record = this.get(table, id);
    if (record) return record;
    const error = { code: 'recordMissing' } as const;
    throw new RejectedCommandError({ table, recordId: id, field: 'id', error });
  }

  /** Adds or replaces a record, keeping the timestamps given. Returns the normalized record. */
  put<Table extends TableName>(table: Table, record: RecordTypes[Table]): RecordTypes[Table] {
    const after = normalizeRecord(record);
    this.setRecord(table, record.id, after);
    return after;
  }

  /** Adds or replaces a record, and sets its timestamps if any other field changes. */
  save<Table extends Exclude<TableName, 'ports'>>(
    table: Table,
    fields: RecordFields<Table> & { readonly id: string },
  ): RecordTypes[Table] {
    const before = getRecord(this.inventory, table, fields.id);
    const createdAt = before && 'createdAt' in before ? before.createdAt : this.currentTime;
    const timestamps = {
      createdAt: 'name' in fields ? createdAt : undefined,
      updatedAt: this.currentTime,
    };
    const after = this.put(table, { ...fields, ...timestamps } as unknown as RecordTypes[Table]);
    return before && hasSameContent(before, after) ? this.put(table, before) : after;
  }

  /** Removes a record. `planChanges` removes everything that depends on it. */
  remove(table: TableName, id: string): void {
    this.setRecord(table, id, undefined);
  }

  /** Returns the changes to `table` in the order of their first edit. */
  listChanges<Table extends TableName>(table: Table): RecordChange<RecordTypes[Table]>[] {
    return Array.from(this.changes[table].values());
  }

  build(): ChangeSet {
    return mapTables((table) => this.listChanges(table)) as ChangeSet;
  }

  private setRecord<Table extends TableName>(
    table: Table,
    id: string,
    after: RecordTypes[Table] | undefined,
  ): void {
    const before = getRecord(this.inventory, table, id);
    const isUnchanged =
      before && after ? listChangedFields(before, after).length === 0 : before === after;
    if (isUnchanged) this.changes[table].delete(id);
    else this.changes[table].set(id, { id, before, after });
  }
}
