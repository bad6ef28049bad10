import { i18n } from '../../src/components/i18n/i18n';
import { formatLineError } from '../../src/components/import/formatLineError';
import { CSV_COLUMNS } from '../../src/store/csv/columns';
import { exportInventory } from '../../src/store/csv/exportInventory';
import type { ImportCells } from '../../src/store/csv/importSource';
import { type ImportOptions, type ImportPlan, planImport } from '../../src/store/csv/planImport';
import { readImportBytes } from '../../src/store/csv/readImportSource';
import { serializeCsvRow } from '../../src/store/csv/serializeCsv';
import { type Inventory, mergeDraft } from '../../src/store/model/inventory';
import { runTask } from '../../src/store/model/task';
import { createTestContext, START_TIME, TestSite } from './TestSite';

const RACK_PATH = { building: 'HQ', room: 'Room', rack: 'R1' };

/** Lines 2 to 4 of a file: the building, room and rack that `TestSite` uses. */
export const RACK_ROWS: ImportCells[] = [
  { record: 'building', building: 'HQ' },
  { record: 'room', building: 'HQ', room: 'Room' },
  { record: 'rack', ...RACK_PATH },
];

export function createPanelRow(
  panel: string,
  ruPosition: number,
  cells: ImportCells = {},
): ImportCells {
  const size = { portCount: '24', ruPosition: String(ruPosition), ruSize: '1' };
  return { record: 'panel', ...RACK_PATH, panel, type: 'copper', ...size, ...cells };
}

/** Lines 2 to 6 of a file: `RACK_ROWS` and the panels A and B. */
export const PANEL_ROWS = [...RACK_ROWS, createPanelRow('A', 42), createPanelRow('B', 41)];

/** Ports are written as `<panel>-<number>`. */
export function createPatchRow(
  fromTitle: string,
  toTitle?: string,
  cells: ImportCells = {},
): ImportCells {
  const [panel, port] = fromTitle.split('-');
  const [toPanel, toPort] = toTitle?.split('-') ?? [];
  return { record: 'patch', ...RACK_PATH, panel, port, toPanel, toPort, ...cells };
}

export function createTerminationRow(title: string, cells: ImportCells = {}): ImportCells {
  return createPatchRow(title, undefined, { record: 'termination', side: 'destination', ...cells });
}

/** Returns a file that has only the columns that `rows` use. */
export function createCsv(...rows: ImportCells[]): string {
  const columns = CSV_COLUMNS.filter((column) => rows.some((row) => row[column] !== undefined));
  return [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ''))]
    .map((cells) => `${serializeCsvRow(cells, ',')}\n`)
    .join('');
}

export function readSource(text: string) {
  return runTask(readImportBytes(new TextEncoder().encode(text)));
}

export function exportText(inventory: Inventory, buildingId?: string): string {
  return runTask(exportInventory(inventory, buildingId)).chunks.join('');
}

export function formatErrors({ errors }: ImportPlan): string[] {
  return errors.map((error) => formatLineError(i18n.t, error));
}

/** A `TestSite` that imports and exports CSV text. Its clock moves only with `advanceClock`. */
export class CsvSite extends TestSite {
  constructor(private readonly clock = { time: START_TIME }) {
    super({ ...createTestContext(), getCurrentTime: () => clock.time });
  }

  advanceClock(): this {
    this.clock.time += 60_000;
    return this;
  }

  planImport(text: string, options: Partial<ImportOptions> = {}) {
    return runTask(
      planImport(this.inventory, this.context, readSource(text), { mode: 'merge', ...options }),
    );
  }

  listImportErrors(text: string, options?: Partial<ImportOptions>) {
    return formatErrors(this.planImport(text, options));
  }

  importText(text: string, options?: Partial<ImportOptions>): this {
    const importPlan = this.planImport(text, options);
    if (!importPlan.plan)
      throw new Error(`text has errors: ${formatErrors(importPlan).join('; ')}`);
    this.inventory = mergeDraft(importPlan.plan.draft);
    return this;
  }

  importRows(...rows: ImportCells[]): this {
    return this.importText(createCsv(...rows));
  }

  exportText(buildingId?: string): string {
    return exportText(this.inventory, buildingId);
  }

  /** Returns the filled cells of the exported rows of one record type. */
  exportRows(recordType: string): ImportCells[] {
    const rows = readSource(this.exportText()).rows.map(({ cells }) => cells);
    return rows.filter(({ record }) => record === recordType);
  }
}
