import type { CsvRow } from '../../csv/parseCsv';
import { forEachWithProgress } from '../../csv/progress';
import { unescapeText } from '../../csv/textEscape';
import { foldAccents } from '../../model/names';
import type { Task } from '../../model/task';
import { findEmptyMarker } from '../cells/emptyMarkers';
import { parseHeading } from '../cells/parseHeading';
import { normalizePortCell } from '../cells/portNames';
import { classifyHeader } from '../mapping/classifyHeader';
import { listSampleCells } from '../mapping/columnProfiles';
import {
  LOCATION_LEVELS,
  PORT_FIELDS,
  type ScheduleField,
  type ScheduleTarget,
  TARGET_LEVELS,
} from '../mapping/scheduleFields';
import {
  createRepeatedHeaderTest,
  isPortHeaderRow,
  listFilledCells,
  type ScheduleColumn,
} from '../mapping/scheduleTable';
import type { RejectionsByLine } from '../scheduleErrors';
import { TOTAL_ROW_PATTERN } from '../vocabulary/cellWords';
import { FillDownState } from './FillDownState';
import { formatNote, type RowValues, type ScheduleRequest } from './scheduleRequest';

export interface ScheduleRow {
  readonly line: number;
  /** The non-empty mapped cells, with those left empty below their first row filled in. */
  readonly values: RowValues;
  /** The unmapped cells, each as `Header: value`. */
  readonly notes: readonly string[];
  /** The names from the user and from section headings, for levels that `values` lacks. */
  readonly target: ScheduleTarget;
}

/** In these fields a word such as "spare" is information, and no empty marker. */
const PROSE_FIELDS = new Set<ScheduleField>(['comment', 'unmapped', 'service', 'status']);

function getTextShape(text: string): string {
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
class RowReader {
  readonly rows: ScheduleRow[] = [];
  private target: ScheduleTarget;
  private readonly fillDown: FillDownState;
  private readonly isRepeatedHeader: (row: CsvRow) => boolean;
  private readonly portShapes: ReadonlySet<string>;
  private readonly hasPanelColumn: boolean;
  private readonly thirdPortColumn?: ScheduleColumn;
  /** A row with one cell that is a section's name if the port numbers start again below it. */
  private pendingTitle?: { line: number; text: string; values: RowValues };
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
    this.isRepeatedHeader = createRepeatedHeaderTest(request.table);
    const portCells = listSampleCells(request.table)[fields.indexOf('port')];
    this.portShapes = new Set(portCells?.filter((cell) => /\d/.test(cell)).map(getTextShape));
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
    const { values, notes, filledCount, firstText } = this.readCells(row);
    if (filledCount === 0) return;
    const isTitle = filledCount === 1 && !this.isPortText(values.port);
    if (
      (isTitle || /[:：]/.test(firstText)) &&
      this.applyHeading(parseHeading(listFilledCells(row)))
    ) {
      return;
    }
    if (this.otherHeaderLine) {
      const { line } = row;
      this.rejections.set(line, {
        line,
        code: 'otherHeader',
        conflictingLine: this.otherHeaderLine,
      });
    } else if (firstText !== values.outlet && TOTAL_ROW_PATTERN.test(foldAccents(firstText))) {
      this.rejectRow(row.line, firstText);
    } else if (isTitle) {
      this.rejectPendingTitle();
      this.pendingTitle = { line: row.line, text: firstText, values };
    } else {
      this.startSection(values);
      this.fillDown.fillValues(values);
      this.rows.push({ line: row.line, values, notes, target: this.target });
      this.rejectThirdPanel(row);
    }
  }

  rejectPendingTitle(): void {
    if (this.pendingTitle) this.rejectRow(this.pendingTitle.line, this.pendingTitle.text);
    this.pendingTitle = undefined;
  }

  private rejectRow(line: number, value: string): void {
    this.rejections.set(line, { line, value, code: 'noPanel' });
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
        this.portShapes.has(getTextShape(text)))
    );
  }

  /** An empty marker becomes an empty string, which unlike an absent value is not filled down. */
  private readCells({ cells }: CsvRow): Pick<ScheduleRow, 'values' | 'notes'> & {
    filledCount: number;
    firstText: string;
  } {
    const result = {
      values: {} as RowValues,
      notes: [] as string[],
      filledCount: 0,
      firstText: '',
    };
    this.request.table.columns.forEach((column, index) => {
      const field = this.request.mapping.fields[index] ?? 'unmapped';
      const text = unescapeText(cells[column.cellIndex]?.trim() ?? '');
      if (text === '') return;
      // A panel X or a rack NA is a name.
      const isCode =
        text.length <= 2 && /^[A-Z]+$/.test(text) && /building|room|rack|panel/i.test(field);
      const marker = isCode ? undefined : findEmptyMarker(text);
      const isEmpty = marker === 'noValue' || (marker && !PROSE_FIELDS.has(field));
      if (!isEmpty) {
        result.filledCount++;
        result.firstText ||= text;
      }
      if (field === 'ignored') return;
      if (field !== 'unmapped') {
        result.values[field] = isEmpty
          ? ''
          : PORT_FIELDS.includes(field)
            ? normalizePortCell(text)
            : text;
      } else if (!isEmpty) {
        result.notes.push(formatNote(column.header, text));
      }
    });
    return result;
  }

  /** Returns false if `names` is empty. */
  private applyHeading(names: ScheduleTarget): boolean {
    // A room alone groups outlets; the rack's room comes with a rack or a panel.
    if (!names.rack && !names.panel && !names.switch) return false;
    this.rejectPendingTitle();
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
      const level = LOCATION_LEVELS.find((other) => title?.values[other] && !values[other]);
      if (title && level) {
        this.fillDown.setValue(level, title.text);
        this.pendingTitle = undefined;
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
        this.pendingTitle = undefined;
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
): Task<ScheduleRow[]> {
  const reader = new RowReader(request, rejections);
  yield* forEachWithProgress(request.table.rows, (row) => reader.readRow(row));
  reader.rejectPendingTitle();
  return reader.rows;
}
