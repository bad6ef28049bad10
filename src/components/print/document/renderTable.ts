import { findPresetColour } from '../../../store/model/cableColours';
import { forEachInBatches, type Task } from '../../../store/model/task';
import { CABLE_COLORS } from '../../ui/palette';
import { markup, type Markup } from './markup';
import { PRINT_COLORS, type PrintContext } from './renderDocument';
import { wrapText } from './wrapText';

export interface Paragraph {
  readonly text: string | undefined;
  readonly style?: 'strong' | 'small';
  /** A cable colour, shown as a dot before the text if it is a preset. */
  readonly colour?: string;
}

export interface TableColumn<Item> {
  readonly title: string;
  readonly relativeWidth: number;
  readonly getParagraphs: (item: Item) => readonly Paragraph[];
}

export interface Table<Item> {
  readonly title: string;
  readonly subtitle: string;
  readonly columns: readonly TableColumn<Item>[];
  readonly items: readonly Item[];
  readonly fontSizeMm?: number;
  /** Whether the table shares its first page with a document header. */
  readonly followsHeader?: boolean;
}

const DEFAULT_FONT_SIZE_MM = 2.5;
const LINE_HEIGHT_EM = 1.27;
const CELL_PADDING_X_EM = 0.4;
const CELL_PADDING_Y_EM = 0.212;
const BORDER_WIDTH_MM = 0.265;
const TITLE_FONT_SIZE_MM = 3.5;
const TITLE_LINE_HEIGHT_MM = 4.5;
/** The allowances for two lines of column headers, and for a document header with long names. */
const COLUMN_HEADER_HEIGHT_MM = 10;
const DOCUMENT_HEADER_HEIGHT_MM = 30;

export const TABLE_STYLES = markup`
.table { line-height: ${LINE_HEIGHT_EM}; break-inside: avoid; }
.table + .table { margin-top: 5mm; }
.table h2 { font-size: ${TITLE_FONT_SIZE_MM}mm; line-height: ${TITLE_LINE_HEIGHT_MM}mm; }
table { width: 100%; margin-top: 1mm; border-spacing: 0; table-layout: fixed; }
tr { break-inside: avoid; }
th, td {
  padding: ${CELL_PADDING_Y_EM}em ${CELL_PADDING_X_EM}em;
  border-bottom: ${BORDER_WIDTH_MM}mm solid ${PRINT_COLORS.border};
  text-align: left;
  vertical-align: top;
}
th { background: ${PRINT_COLORS.background}; border-color: ${PRINT_COLORS.controlBorder}; }
.dot {
  display: inline-block;
  width: 2mm;
  height: 2mm;
  margin-right: 1mm;
  border: 1px solid ${PRINT_COLORS.controlBorder};
  border-radius: 50%;
}`;

export function createTextColumn<Item>(
  title: string,
  relativeWidth: number,
  getText: (item: Item) => string,
): TableColumn<Item> {
  return { title, relativeWidth, getParagraphs: (item) => [{ text: getText(item) }] };
}

function renderParagraph({ text, style, colour }: Paragraph): Markup | undefined {
  if (!text) return undefined;
  const preset = findPresetColour(colour);
  const dot =
    preset && markup`<span class="dot" style="background:${CABLE_COLORS[preset]}"></span>`;
  return markup`<p>${dot}${style ? markup`<${style}>${text}</${style}>` : text}</p>`;
}

function getWidthFraction<Item>(
  column: TableColumn<Item>,
  columns: readonly TableColumn<Item>[],
): number {
  return column.relativeWidth / columns.reduce((sum, { relativeWidth }) => sum + relativeWidth, 0);
}

function estimateCellHeight(
  paragraphs: readonly Paragraph[],
  widthMm: number,
  fontSizeMm = DEFAULT_FONT_SIZE_MM,
): number {
  const maxWidthEm = widthMm / fontSizeMm - 2 * CELL_PADDING_X_EM;
  let lineCount = 0;
  for (const { text, style, colour } of paragraphs) {
    const font = style === 'strong' ? 'semibold' : 'regular';
    if (text) lineCount += wrapText(colour ? `● ${text}` : text, font, maxWidthEm).length;
  }
  return (lineCount * LINE_HEIGHT_EM + 2 * CELL_PADDING_Y_EM) * fontSizeMm + BORDER_WIDTH_MM;
}

function estimateHeadingHeight<Item>(
  { title, subtitle, fontSizeMm }: Table<Item>,
  widthMm: number,
): number {
  return (
    wrapText(title, 'semibold', widthMm / TITLE_FONT_SIZE_MM).length * TITLE_LINE_HEIGHT_MM +
    estimateCellHeight([{ text: subtitle }], widthMm, fontSizeMm) +
    COLUMN_HEADER_HEIGHT_MM
  );
}

function renderRow<Item>(
  { columns, fontSizeMm }: Table<Item>,
  item: Item,
  widthMm: number,
): { readonly row: Markup; readonly heightMm: number } {
  let heightMm = 0;
  const cells = columns.map((column) => {
    const paragraphs = column.getParagraphs(item);
    const columnWidthMm = widthMm * getWidthFraction(column, columns);
    heightMm = Math.max(heightMm, estimateCellHeight(paragraphs, columnWidthMm, fontSizeMm));
    return markup`<td>${paragraphs.map(renderParagraph)}</td>`;
  });
  return { row: markup`\n<tr>${cells}</tr>`, heightMm };
}

function renderTablePart<Item>(
  { title, subtitle, columns, fontSizeMm = DEFAULT_FONT_SIZE_MM }: Table<Item>,
  rows: readonly Markup[],
): Markup {
  const headers = columns.map(
    (column) =>
      markup`<th style="width:${100 * getWidthFraction(column, columns)}%">${column.title}</th>`,
  );
  return markup`
<div class="table" style="font-size:${fontSizeMm}mm"><h2>${title}</h2>
<p><small>${subtitle}</small></p>
<table><thead><tr>${headers}</tr></thead><tbody>${rows}</tbody></table></div>`;
}

/**
 * WebKit cannot be relied on to repeat `thead` or to keep a row on one page, but it keeps a block
 * whole. So a table is emitted as blocks whose estimated height fits a page, each with headers.
 */
export function* renderTable<Item>({ t, page }: PrintContext, table: Table<Item>): Task<Markup[]> {
  const continuation = { ...table, title: t('print.continued', { title: table.title }) };
  const maxHeightMm =
    page.contentHeightMm - estimateHeadingHeight(continuation, page.contentWidthMm);
  let rows: Markup[] = [];
  const parts = [rows];
  let usedHeightMm = table.followsHeader ? DOCUMENT_HEADER_HEIGHT_MM : 0;
  yield* forEachInBatches(table.items, (item) => {
    const { row, heightMm } = renderRow(table, item, page.contentWidthMm);
    if (rows.length > 0 && usedHeightMm + heightMm > maxHeightMm) {
      rows = [];
      parts.push(rows);
      usedHeightMm = 0;
    }
    rows.push(row);
    usedHeightMm += heightMm;
  });
  return parts.map((partRows, index) =>
    renderTablePart(index > 0 ? continuation : table, partRows),
  );
}
