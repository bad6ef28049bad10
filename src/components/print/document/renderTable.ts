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
  readonly widthPercent: number;
  readonly getParagraphs: (item: Item) => readonly Paragraph[];
}

export interface Table<Item> {
  readonly title: string;
  readonly subtitle: string;
  readonly columns: readonly TableColumn<Item>[];
  readonly items: readonly Item[];
  /** Whether the table shares its first page with a document header. */
  readonly followsHeader?: boolean;
}

const FONT_SIZE_MM = 2.5;
const LINE_HEIGHT_MM = 3.175;
const CELL_PADDING_X_MM = 1;
const CELL_PADDING_Y_MM = 0.53;
const BORDER_WIDTH_MM = 0.265;
/** Allowances for a table's title and column headers, and for a document header. */
const TABLE_HEADING_HEIGHT_MM = 30;
const DOCUMENT_HEADER_HEIGHT_MM = 30;

export const TABLE_STYLES = markup`
.table { padding-bottom: 4mm; break-inside: avoid; }
.table:last-child { padding-bottom: 0; }
table { width: 100%; margin-top: 1mm; border-spacing: 0; table-layout: fixed; }
tr { break-inside: avoid; }
th, td {
  padding: ${CELL_PADDING_Y_MM}mm ${CELL_PADDING_X_MM}mm;
  border-bottom: ${BORDER_WIDTH_MM}mm solid ${PRINT_COLORS.border};
  font-size: ${FONT_SIZE_MM}mm;
  line-height: ${LINE_HEIGHT_MM}mm;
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
  widthPercent: number,
  getText: (item: Item) => string,
): TableColumn<Item> {
  return { title, widthPercent, getParagraphs: (item) => [{ text: getText(item) }] };
}

function renderParagraph({ text, style, colour }: Paragraph): Markup | undefined {
  if (!text) return undefined;
  const preset = findPresetColour(colour);
  const dot =
    preset && markup`<span class="dot" style="background:${CABLE_COLORS[preset]}"></span>`;
  return markup`<p>${dot}${style ? markup`<${style}>${text}</${style}>` : text}</p>`;
}

function countCellLines(paragraphs: readonly Paragraph[], columnWidthMm: number): number {
  const maxWidthEm = (columnWidthMm - 2 * CELL_PADDING_X_MM) / FONT_SIZE_MM;
  let lineCount = 0;
  for (const { text, style, colour } of paragraphs) {
    const font = style === 'strong' ? 'semibold' : 'regular';
    if (text) lineCount += wrapText(colour ? `● ${text}` : text, font, maxWidthEm).length;
  }
  return lineCount;
}

function renderRow<Item>(
  { page }: PrintContext,
  columns: readonly TableColumn<Item>[],
  item: Item,
): { readonly row: Markup; readonly heightMm: number } {
  let lineCount = 1;
  const cells = columns.map(({ getParagraphs, widthPercent }) => {
    const paragraphs = getParagraphs(item);
    const columnWidthMm = (page.contentWidthMm * widthPercent) / 100;
    lineCount = Math.max(lineCount, countCellLines(paragraphs, columnWidthMm));
    return markup`<td>${paragraphs.map(renderParagraph)}</td>`;
  });
  const heightMm = lineCount * LINE_HEIGHT_MM + 2 * CELL_PADDING_Y_MM + BORDER_WIDTH_MM;
  return { row: markup`\n<tr>${cells}</tr>`, heightMm };
}

function renderTablePart<Item>(
  { t }: PrintContext,
  { title, subtitle, columns }: Table<Item>,
  rows: readonly Markup[],
  isContinued: boolean,
): Markup {
  const headers = columns.map(
    (column) => markup`<th style="width:${column.widthPercent}%">${column.title}</th>`,
  );
  return markup`
<div class="table"><h2>${title}${isContinued && markup` <small>${t('print.continued')}</small>`}</h2>
<p><small>${subtitle}</small></p>
<table><thead><tr>${headers}</tr></thead><tbody>${rows}</tbody></table></div>`;
}

/**
 * WebKit neither repeats `thead` nor keeps a row on one page, but it does keep a block whole. So a
 * table is emitted as blocks whose estimated height fits a page, each with its own headers.
 */
export function* renderTable<Item>(context: PrintContext, table: Table<Item>): Task<Markup[]> {
  const maxHeightMm = context.page.contentHeightMm - TABLE_HEADING_HEIGHT_MM;
  let rows: Markup[] = [];
  const parts = [rows];
  let usedHeightMm = table.followsHeader ? DOCUMENT_HEADER_HEIGHT_MM : 0;
  yield* forEachInBatches(table.items, (item) => {
    const { row, heightMm } = renderRow(context, table.columns, item);
    if (rows.length > 0 && usedHeightMm + heightMm > maxHeightMm) {
      rows = [];
      parts.push(rows);
      usedHeightMm = 0;
    }
    rows.push(row);
    usedHeightMm += heightMm;
  });
  return parts.map((partRows, index) => renderTablePart(context, table, partRows, index > 0));
}
