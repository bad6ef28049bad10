import type { RecordCounts } from '../../model/changeSet';
import { isIntegerInRange, PORT_COUNT_RANGES } from '../../model/limits';
import { forEachWithProgress } from '../../model/progress';
import { mapTables } from '../../model/records';
import type { Task } from '../../model/task';
import {
  COLUMNS_BY_RECORD_TYPE,
  type CsvColumn,
  PATH_COLUMNS,
  RECORD_TYPES,
  type RecordType,
  TABLES_BY_RECORD_TYPE,
} from '../columns';
import type { ImportRow } from '../importSource';
import { createKeywordSet } from '../keywords';
import type { ImportContext } from './ImportContext';
import { PATH_LEVELS } from './PathResolver';

const RECORD_KEYWORDS = createKeywordSet(RECORD_TYPES);

/** The filled cells of one column in the rows of a record type that does not use it. */
export interface UnusedCells {
  readonly recordType: RecordType;
  readonly column: CsvColumn;
  readonly firstLine: number;
  cellCount: number;
}

export interface RowGroups {
  readonly rowsByType: Record<RecordType, ImportRow[]>;
  readonly fileCounts: RecordCounts;
  readonly unusedCells: UnusedCells[];
}

function countUnusedCells(
  { line, cells }: ImportRow,
  recordType: RecordType,
  unusedCells: Map<string, UnusedCells>,
): void {
  const usedColumns = COLUMNS_BY_RECORD_TYPE[recordType];
  let column: CsvColumn;
  for (column in cells) {
    if (usedColumns.has(column) || !cells[column]) continue;
    const key = `${recordType} ${column}`;
    const entry = unusedCells.get(key) ?? { recordType, column, firstLine: line, cellCount: 0 };
    entry.cellCount++;
    unusedCells.set(key, entry);
  }
}

/** A row of an unknown type stands for the deepest record that its path names. */
function registerUnknownRow({ paths }: ImportContext, row: ImportRow): void {
  const level = PATH_LEVELS.filter((index) => row.cells[PATH_COLUMNS[index]]).at(-1);
  if (level !== undefined && !row.cells.port) paths.registerInvalidRow(row, level);
}

/** Groups `rows` by record type, each group in line order, and counts the records that they hold. */
export function* groupRows(context: ImportContext, rows: readonly ImportRow[]): Task<RowGroups> {
  const { reader } = context;
  const rowsByType: RowGroups['rowsByType'] = {
    building: [],
    room: [],
    rack: [],
    panel: [],
    termination: [],
    patch: [],
  };
  const fileCounts = mapTables(() => 0);
  const unusedCells = new Map<string, UnusedCells>();
  yield* forEachWithProgress(rows, (row) => {
    const recordType = reader.readKeyword(row, 'record', RECORD_KEYWORDS);
    if (!recordType) return registerUnknownRow(context, row);
    rowsByType[recordType].push(row);
    fileCounts[TABLES_BY_RECORD_TYPE[recordType]]++;
    countUnusedCells(row, recordType, unusedCells);
    if (recordType !== 'panel') return;
    const portCount = reader.readNumber(row, 'portCount');
    if (isIntegerInRange(portCount, PORT_COUNT_RANGES.equipment)) fileCounts.ports += portCount;
  });
  return { rowsByType, fileCounts, unusedCells: Array.from(unusedCells.values()) };
}
