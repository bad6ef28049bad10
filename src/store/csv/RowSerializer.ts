import type { Inventory } from '../model/inventory';
import { listPorts } from '../model/lookups';
import { listPathRecords } from '../model/paths';
import {
  FAR_END_FIELDS,
  type HierarchyRecord,
  parsePortId,
  type PatchCable,
  type Port,
  type Termination,
} from '../model/records';
import {
  CSV_COLUMNS,
  type CsvColumn,
  type HierarchyRecordType,
  PATCH_TEXT_COLUMNS,
  PORT_LABEL_DELIMITER,
  type RecordType,
  TERMINATION_TEXT_COLUMNS,
} from './columns';
import { serializeCsvCell, serializeCsvRow } from './serializeCsv';
import { escapeText } from './textEscape';

const COLUMN_INDEXES = Object.fromEntries(
  CSV_COLUMNS.map((column, index) => [column, index]),
) as Record<CsvColumn, number>;
const EMPTY_CELLS = CSV_COLUMNS.map(() => '');
const PANEL_VALUE_COLUMNS = ['type', 'portCount', 'ruPosition', 'ruSize', 'role'] as const;
const THREE_DECIMALS = /\.\d{3}$/;

function serializeText(text: string | undefined): string {
  return text === undefined ? '' : serializeCsvCell(escapeText(text), ',');
}

/** Three decimals are padded to four, since a German spreadsheet reads `1.524` as 1524. */
function serializeLength(lengthM: number | undefined): string {
  const text = String(lengthM ?? '');
  return THREE_DECIMALS.test(text) ? `${text}0` : text;
}

function serializePortLabels(ports: readonly Port[]): string {
  const labels = ports.map(({ label }) => label ?? '');
  while (labels.at(-1) === '') labels.pop();
  return serializeText(serializeCsvRow(labels, PORT_LABEL_DELIMITER));
}

function writeTextCells<Column extends CsvColumn>(
  cells: string[],
  columns: readonly Column[],
  record: Partial<Record<Column, string>>,
): void {
  for (const column of columns) {
    const text = record[column];
    if (text !== undefined) cells[COLUMN_INDEXES[column]] = serializeText(text);
  }
}

/** Serializes the records of one inventory as rows without line ends. */
export class RowSerializer {
  private readonly pathCellsById = new Map<string, string[]>();
  private lastTimestamp = NaN;
  private lastTimestampText = '';

  constructor(private readonly inventory: Inventory) {}

  serializeHierarchyRecord(recordType: HierarchyRecordType, record: HierarchyRecord): string {
    const cells = this.createCells(recordType, record.updatedAt);
    this.writePath(cells, COLUMN_INDEXES.building, record.id);
    cells[COLUMN_INDEXES.createdAt] = this.serializeTimestamp(record.createdAt);
    if ('heightRU' in record) cells[COLUMN_INDEXES.heightRU] = String(record.heightRU);
    else cells[COLUMN_INDEXES.notes] = serializeText(record.notes);
    if ('portCount' in record) {
      for (const column of PANEL_VALUE_COLUMNS)
        cells[COLUMN_INDEXES[column]] = String(record[column]);
      cells[COLUMN_INDEXES.portLabels] = serializePortLabels(listPorts(this.inventory, record.id));
    }
    return cells.join(',');
  }

  serializeTermination(termination: Termination): string {
    const cells = this.createCells('termination', termination.updatedAt);
    this.writePortPath(cells, COLUMN_INDEXES.building, termination.portId);
    cells[COLUMN_INDEXES.side] = termination.side;
    writeTextCells(cells, TERMINATION_TEXT_COLUMNS, termination);
    let index = COLUMN_INDEXES.toBuilding;
    for (const field of FAR_END_FIELDS) cells[index++] = serializeText(termination[field]);
    return cells.join(',');
  }

  serializePatchCable(cable: PatchCable): string {
    const cells = this.createCells('patch', cable.updatedAt);
    this.writePortPath(cells, COLUMN_INDEXES.building, cable.fromPortId);
    if (cable.toPortId) this.writePortPath(cells, COLUMN_INDEXES.toBuilding, cable.toPortId);
    else cells[COLUMN_INDEXES.externalLabel] = serializeText(cable.externalLabel);
    cells[COLUMN_INDEXES.lengthM] = serializeLength(cable.lengthM);
    cells[COLUMN_INDEXES.status] = cable.status;
    writeTextCells(cells, PATCH_TEXT_COLUMNS, cable);
    return cells.join(',');
  }

  private createCells(recordType: RecordType, updatedAt: number): string[] {
    const cells = EMPTY_CELLS.slice();
    cells[COLUMN_INDEXES.record] = recordType;
    cells[COLUMN_INDEXES.updatedAt] = this.serializeTimestamp(updatedAt);
    return cells;
  }

  /** Writes the names down to `recordId` from `startIndex`, and returns the index after them. */
  private writePath(cells: string[], startIndex: number, recordId: string): number {
    let pathCells = this.pathCellsById.get(recordId);
    if (!pathCells) {
      pathCells = listPathRecords(this.inventory, recordId).map(({ name }) => serializeText(name));
      this.pathCellsById.set(recordId, pathCells);
    }
    let index = startIndex;
    for (const cell of pathCells) cells[index++] = cell;
    return index;
  }

  private writePortPath(cells: string[], startIndex: number, portId: string): void {
    const { panelId, number } = parsePortId(portId);
    cells[this.writePath(cells, startIndex, panelId)] = String(number);
  }

  /** Neighbouring records were often saved together, so the last result is kept. */
  private serializeTimestamp(timestamp: number): string {
    if (timestamp !== this.lastTimestamp) {
      this.lastTimestamp = timestamp;
      this.lastTimestampText = new Date(timestamp).toISOString();
    }
    return this.lastTimestampText;
  }
}
