import type { ChangeSetBuilder, RecordFields } from '../../model/ChangeSetBuilder';
import { listChangedFields, normalizeRecord } from '../../model/normalizeRecord';
import type { InventoryRecord, RecordTypes, TableName } from '../../model/records';
import type { ImportRow } from '../importSource';
import type { RowReader } from './RowReader';

type RowTable = Exclude<TableName, 'ports'>;

/** Returns the fields other than timestamps that differ between two normalized records. */
export function listEditedFields(before: InventoryRecord, after: InventoryRecord): string[] {
  const changedFields: string[] = listChangedFields(before, after);
  return changedFields.filter((field) => field !== 'createdAt' && field !== 'updatedAt');
}

/** Writes the record of each row with the row's timestamps, and counts the outcomes. */
export class RecordWriter {
  readonly rowsByRecordId = new Map<string, ImportRow>();
  /** The records whose row is older than the stored data that it would change. */
  readonly newerRecordIds = new Set<string>();
  readonly outcomeCounts = { added: 0, changed: 0, unchanged: 0 };

  constructor(
    private readonly builder: ChangeSetBuilder,
    private readonly reader: RowReader,
    private readonly keepsNewerRecords: boolean,
  ) {}

  /** Reports `row` and returns true if an earlier row wrote the record `id`. */
  reportIfDuplicate(row: ImportRow, id: string | undefined): boolean {
    const earlierRow = id === undefined ? undefined : this.rowsByRecordId.get(id);
    if (earlierRow) this.reader.reportDuplicate(row, earlierRow);
    return earlierRow !== undefined;
  }

  /** Returns the row that describes the final state of the record `id`. */
  getAppliedRow(id: string | undefined): ImportRow | undefined {
    return id === undefined || this.isIgnored(id) ? undefined : this.rowsByRecordId.get(id);
  }

  /**
   * Adds `fields`, or replaces `stored` with them, and returns whether it wrote. If the row also
   * changes or contradicts other stored data, `dependentUpdatedAt` is when that data was last edited.
   */
  writeRecord<Table extends RowTable>(
    table: Table,
    row: ImportRow,
    stored: RecordTypes[Table] | undefined,
    fields: RecordFields<Table> & { readonly id: string },
    dependentUpdatedAt?: number,
  ): boolean {
    const { builder, reader } = this;
    const rowUpdatedAt = reader.readTimestamp(row, 'updatedAt');
    // `fields` is extended in place, since a copy for each row is measurable without a JIT.
    const timestamps = fields as { createdAt?: number; updatedAt?: number };
    if ('name' in fields) {
      const fallback = stored && 'createdAt' in stored ? stored.createdAt : rowUpdatedAt;
      timestamps.createdAt =
        reader.readTimestamp(row, 'createdAt') ?? fallback ?? builder.currentTime;
    }
    timestamps.updatedAt = rowUpdatedAt ?? builder.currentTime;
    const record = fields as unknown as RecordTypes[Table];
    this.rowsByRecordId.set(record.id, row);

    const isChanged =
      !stored ||
      dependentUpdatedAt !== undefined ||
      listEditedFields(stored, normalizeRecord(record)).length > 0;
    const storedUpdatedAt = Math.max(
      stored?.updatedAt ?? -Infinity,
      dependentUpdatedAt ?? -Infinity,
    );
    if (isChanged && storedUpdatedAt > (rowUpdatedAt ?? Infinity))
      this.newerRecordIds.add(record.id);
    if (!isChanged || this.isIgnored(record.id)) {
      this.outcomeCounts.unchanged++;
      return false;
    }
    builder.put(table, record);
    this.outcomeCounts[stored ? 'changed' : 'added']++;
    return true;
  }

  private isIgnored(id: string): boolean {
    return this.keepsNewerRecords && this.newerRecordIds.has(id);
  }
}
