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

export interface RecordBatch {
  readonly records: InventoryRecord[];
  /** The `afterId` of the next batch, or undefined at the end of the table. */
  readonly nextAfterId?: string;
}

/** Reads up to `ROWS_PER_BATCH` records whose IDs sort after `afterId`. */
export async function readRecordBatch(
  driver: SqlDriver,
  table: TableName,
  afterId: string,
): Promise<RecordBatch> {
  const columns: readonly string[] = TABLE_COLUMNS[table];
  const [result] = await driver.queryRows<{ rowsJson: string; lastId: string }>(
    `SELECT json_group_array(json_array(${columns.join()})) AS rowsJson, max(id) AS lastId
     FROM (SELECT * FROM ${table} WHERE id > ? ORDER BY id LIMIT ${ROWS_PER_BATCH})`,
    [afterId],
  );
  const rows = JSON.parse(result?.rowsJson ?? '[]') as unknown[][];
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    columns.forEach((column, index) => {
      if (row[index] !== null) record[column] = row[index];
    });
    return record as unknown as InventoryRecord;
  });
  return { records, nextAfterId: rows.length === ROWS_PER_BATCH ? result?.lastId : undefined };
}
