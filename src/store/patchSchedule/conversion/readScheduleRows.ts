import { HIERARCHY_RECORD_TYPES } from '../../csv/columns';
import type { LineError } from '../../csv/lineErrors';
import type { CsvRow } from '../../csv/parseCsv';
import { foldAccents } from '../../model/names';
import { forEachWithProgress } from '../../model/progress';
import type { Task } from '../../model/task';
import { findEmptyMarker } from '../cells/emptyMarkers';
import { parseHeading } from '../cells/parseHeading';
import { classifyHeader } from '../mapping/classifyHeader';
import { listSampleCells } from '../mapping/columnProfiles';
import {
  createRepeatedHeaderPredicate,
  isPortHeaderRow,
  listFilledCells,
} from '../mapping/headerRows';
import { type ScheduleTarget, TARGET_LEVELS } from '../mapping/scheduleFields';
import type { ScheduleColumn } from '../mapping/scheduleTable';
import type { RejectionsByLine } from '../scheduleErrors';
import { TOTAL_ROW_PATTERN } from '../vocabulary/cellWords';
import { FillDownState } from './FillDownState';
import { readRowCells, type RowCells } from './readRowCells';
import { getFieldHeader, type RowValues, type ScheduleRequest } from './scheduleRequest';

export interface ScheduleRow {
  readonly line: number;
  /** The non-empty mapped cells, with those left empty below their first row filled in. */
  readonly values: RowValues;
  /** The unmapped cells, each as `Header: value`. */
  readonly notes: readonly string[];
  /** The names from the user and from section headings, for levels that `values` lacks. */
  readonly target: ScheduleTarget;
}

interface ScheduleRows {
  readonly rows: ScheduleRow[];
  /** Unlike a rejection, one of these leaves the side-by-side blocks of its line importable. */
  readonly struckRows: LineError[];
}

function getTextPattern(text: string): string {
  return text.replace(/\d+/g, '0').replace(/[a-z]/gi, 'a');
}

/** A row has two ends. Returns the port column of a further panel, which its path would bypass. */
function findThirdPortColumn({ table, mapping }: ScheduleRequest): ScheduleColumn | undefined {
  if (!mapping.fields.includes('far.port')) return undefined;
  const subjects = table.columns.map(({ header }, index) =>
    mapping.fields[index] === 'unmapped' ? classifyHeader(header).subject : undefined,
  );
  return table.columns.find(
    (_column, index) =>
      subjects[index] === 'panelPort' ||
      (subjects[index] === 'port' && subjects[index - 1] === 'panel'),
  );
}

/** Reads rows in order, and keeps what headings and earlier rows say about the rows below them. */
class ScheduleRowReader {
  readonly rows: ScheduleRow[] = [];
  readonly struckRows: LineError[] = [];
  private target: ScheduleTarget;
  private readonly fillDown: FillDownState;
  private readonly isRepeatedHeader: (row: CsvRow) => boolean;
  private readonly portPatterns: ReadonlySet<string>;
  private readonly hasPanelColumn: boolean;
  private readonly thirdPortColumn?: ScheduleColumn;
  /** A row with one cell that is a section's name if the port numbers start again below it. */
  private pendingTitle?: { row: CsvRow; text: string; values: RowValues };
  /** The line of the current section's heading, if that is struck through. */
  private struckHeadingLine?: number;
  private sectionStart?: 'named' | 'unnamed';
  /** The line of a header whose columns differ from the mapped ones. */
  private otherHeaderLine?: number;
  private sectionCount = 1;
  private previousPortNumber = Infinity;

  constructor(
    private readonly request: ScheduleRequest,
    private readonly rejections: RejectionsByLine,
  ) {
    const { fields } = request.mapping;
    this.target = request.target;
    this.fillDown = new FillDownState(request);
    this.isRepeatedHeader = createRepeatedHeaderPredicate(request.table.headerRows);
    const portCells = listSampleCells(request.table)[fields.indexOf('port')];
    this.portPatterns = new Set(portCells?.filter((cell) => /\d/.test(cell)).map(getTextPattern));
    this.hasPanelColumn = fields.includes('panel') || fields.includes('panelOrDevice');
    this.thirdPortColumn = findThirdPortColumn(request);
  }

  readRow(row: CsvRow): void {
    if (this.isRepeatedHeader(row)) {
      this.sectionStart ??= 'unnamed';
      this.otherHeaderLine = undefined;
      return;
    }
    if (isPortHeaderRow(row)) this.otherHeaderLine = row.line;
    const cells = readRowCells(this.request, row);
    const { values, notes, filledCount, firstText } = cells;
    if (filledCount === 0) return;
    const isTitle = filledCount === 1 && !this.isPortText(values.port);
    if ((isTitle || /[:：]/.test(firstText)) && this.applyHeading(row)) return;
    const { line } = row;
    if (this.otherHeaderLine) {
      this.rejections.set(line, {
        line,
        code: 'otherHeader',
        conflictingLine: this.otherHeaderLine,
      });
    } else if (firstText !== values.outlet && TOTAL_ROW_PATTERN.test(foldAccents(firstText))) {
      this.rejectRow(line, firstText);
    } else if (isTitle) {
      this.rejectPendingTitle();
      this.pendingTitle = { row, text: firstText, values };
    } else {
      this.startSection(values);
      this.fillDown.fillCells(cells);
      if (this.skipStruckRow(line, cells)) return;
      this.rows.push({ line, values, notes, target: this.target });
      this.rejectThirdPanel(row);
    }
  }

  rejectPendingTitle(): void {
    if (this.pendingTitle) this.rejectRow(this.pendingTitle.row.line, this.pendingTitle.text);
    this.pendingTitle = undefined;
  }

  private rejectRow(line: number, value: string): void {
    this.rejections.set(line, { line, value, code: 'noPanel' });
  }

  /** Adds the row to `struckRows` and returns true if it or its heading is struck through. */
  private skipStruckRow(line: number, { values, struckFields }: RowCells): boolean {
    const field = struckFields.includes('port') ? 'port' : struckFields[0];
    if (!field && !this.struckHeadingLine) return false;
    const location = field
      ? { column: getFieldHeader(this.request, field), value: values[field] }
      : { conflictingLine: this.struckHeadingLine };
    this.struckRows.push({ line, ...location, error: { code: 'struckThrough' } });
    return true;
  }

  private rejectThirdPanel({ line, cells }: CsvRow): void {
    if (!this.thirdPortColumn) return;
    const { cellIndex, header } = this.thirdPortColumn;
    const value = cells[cellIndex]?.trim() ?? '';
    if (findEmptyMarker(value)) return;
    this.rejections.set(line, { line, code: 'thirdPanel', column: header, value });
  }

  private isPortText(text: string | undefined): boolean {
    return (
      !!text &&
      (/^[^a-z]*\d$/i.test(text.replace(/[^ -~–]/g, 'a')) ||
        this.portPatterns.has(getTextPattern(text)))
    );
  }

  private setHeading(row: CsvRow | undefined): void {
    this.struckHeadingLine = row?.strikethroughs?.includes('full') ? row.line : undefined;
    this.pendingTitle = undefined;
  }

  /** Returns false if `row` names no rack, panel or switch. */
  private applyHeading(row: CsvRow): boolean {
    const names = parseHeading(listFilledCells(row));
    // A room alone groups outlets; the rack's room comes with a rack or a panel.
    if (!names.rack && !names.panel && !names.switch) return false;
    this.rejectPendingTitle();
    this.setHeading(row);
    this.target = { ...this.target, ...names };
    for (const level of TARGET_LEVELS)
      if (names[level]) this.fillDown.setValue(level, names[level]);
    this.sectionStart = 'named';
    return true;
  }

  /** Where port numbers start again below a title or a repeated header, another panel begins. */
  private startSection(values: RowValues): void {
    const portNumber = parseInt(values.port ?? '', 10);
    const title = this.pendingTitle;
    if ((title || this.sectionStart) && portNumber <= this.previousPortNumber) {
      const level = HIERARCHY_RECORD_TYPES.find((other) => title?.values[other] && !values[other]);
      if (title && level) {
        this.fillDown.setValue(level, title.text);
        this.setHeading(title.row);
      } else if (
        !this.hasPanelColumn &&
        this.sectionStart !== 'named' &&
        (title || this.rows.length > 0)
      ) {
        const baseName = this.request.target.panel ?? this.request.defaultNames.panel;
        this.target = {
          ...this.target,
          panel: title?.text ?? `${baseName} (${++this.sectionCount})`,
        };
        this.setHeading(title?.row);
      }
    }
    this.rejectPendingTitle();
    this.sectionStart = undefined;
    if (portNumber >= 0) this.previousPortNumber = portNumber;
  }
}

/** Returns the data rows of `request.table`. Footers and unknown titles go to `rejections`. */
export function* readScheduleRows(
  request: ScheduleRequest,
  rejections: RejectionsByLine,
): Task<ScheduleRows> {
  const reader = new ScheduleRowReader(request, rejections);
  yield* forEachWithProgress(request.table.rows, (row) => reader.readRow(row));
  reader.rejectPendingTitle();
  return { rows: reader.rows, struckRows: reader.struckRows };
}
