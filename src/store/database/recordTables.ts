import { normalizeName } from '../model/names';
import {
  FAR_END_FIELDS,
  type InventoryRecord,
  type RecordTypes,
  type TableName,
} from '../model/records';
import { splitIntoChunks } from '../model/splitIntoChunks';
import type { SqlDriver } from './SqlDriver';

/** Rows cross the driver as one JSON text for each batch, which is far faster than one call a row. */
const ROWS_PER_BATCH = 2000;

const NAMED_COLUMNS = ['id', 'name', 'createdAt', 'updatedAt'] as const;
const CABLE_COLUMNS = ['id', 'cableId', 'cableType', 'service', 'comment', 'updatedAt'] as const;

const TABLE_COLUMNS: { [Table in TableName]: readonly (keyof RecordTypes[Table] & string)[] } = {
  buildings: [...NAMED_COLUMNS, 'notes'],
  rooms: [...NAMED_COLUMNS, 'buildingId', 'notes'],
  racks: [...NAMED_COLUMNS, 'roomId', 'heightRU'],
  panels: [
    ...NAMED_COLUMNS,
    'rackId',
    'type',
    'role',
    'portCount',
    'ruPosition',
    'ruSize',
    'notes',
  ],
  ports: ['id', 'panelId', 'number', 'label'],
  terminations: [
    ...CABLE_COLUMNS,
    ...FAR_END_FIELDS,
    'portId',
    'side',
    'strandPair',
    'device',
    'devicePort',
  ],
  patchCables: [
    ...CABLE_COLUMNS,
    'fromPortId',
    'toPortId',
    'externalLabel',
    'status',
    'lengthM',
    'colour',
  ],
};

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return splitIntoChunks(items, ROWS_PER_BATCH);
}

export async function insertRecords(
  driver: SqlDriver,
  table: TableName,
  records: readonly InventoryRecord[],
): Promise<void> {
  const fields: readonly string[] = TABLE_COLUMNS[table];
  const columns = fields.includes('name') ? [...fields, 'nameKey'] : fields;
  const rows = records.map((record) => {
    const row = fields.map((field) => record[field as keyof InventoryRecord]);
    if ('name' in record) row.push(normalizeName(record.name));
    return row;
  });
  const values = columns.map((_, index) => `value ->> ${index}`);
  await driver.runStatement(
    `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export async function deleteRecords(
  driver: SqlDriver,
  table: TableName,
  records: readonly InventoryRecord[],
): Promise<void> {
  await driver.runStatement(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(records.map(({ id }) => id)),
  ]);
}

export interface RowBatch {
  /** An array with the column values of each row. */
  readonly rowsJson: string;
  /** The `afterId` of the next batch, or null at the end of the table. */
  readonly nextAfterId: string | null;
}

/** Returns the SQL for the `RowBatch` of the rows that meet `condition`, after a bound ID. */
export function buildBatchQuery(table: TableName, condition: string = 'TRUE'): string {
  return `SELECT json_group_array(json_array(${TABLE_COLUMNS[table].join()})) AS rowsJson,
      iif(count(*) = ${ROWS_PER_BATCH}, max(id), NULL) AS nextAfterId
    FROM (SELECT * FROM ${table} WHERE id > ? AND ${condition} ORDER BY id LIMIT ${ROWS_PER_BATCH})`;
}

/** Reads the rows after `afterId`, except ports without a label, which follow from their panel. */
export async function readRowBatch(
  driver: SqlDriver,
  table: TableName,
  afterId: string,
): Promise<RowBatch> {
  const sql = buildBatchQuery(table, table === 'ports' ? 'label NOT NULL' : undefined);
  const [batch] = await driver.queryRows<RowBatch>(sql, [afterId]);
  if (!batch) throw new Error(`the aggregate query on table ${table} returned no row`);
  return batch;
}

export function parseRowBatch(table: TableName, { rowsJson }: RowBatch): InventoryRecord[] {
  const columns: readonly string[] = TABLE_COLUMNS[table];
  return (JSON.parse(rowsJson) as unknown[][]).map((row) => {
    const record: Record<string, unknown> = {};
    for (let index = 0; index < row.length; index++) {
      if (row[index] !== null) record[columns[index] as string] = row[index];
    }
    return record as unknown as InventoryRecord;
  });
}
