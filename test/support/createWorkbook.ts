import { strToU8, zipSync } from 'fflate';
import { getColumnLetters } from '../../src/store/patchSchedule/mapping/scheduleTable';

const NUMBER_FORMATS = ['0.00', '000', '"D-"00', '0.0\\ "ft"'] as const;

type TextRun = string | { struck: string };

export type WorkbookCell =
  | string
  | number
  | Date
  | { formula: string; value: string | number }
  | { error: string }
  /** In a struck-through font. `runs` follow `struck` in fonts of their own. */
  | { struck: string | number; runs?: readonly TextRun[] }
  | { runs: readonly TextRun[]; isInline?: boolean }
  | { format: (typeof NUMBER_FORMATS)[number]; value: number };

interface WorkbookSheet {
  name: string;
  state?: 'visible' | 'hidden';
  rows: readonly (readonly WorkbookCell[])[];
  /** As in `A2:A5`. */
  mergedRanges?: readonly string[];
}

const SCHEMA = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `xmlns="${SCHEMA}/spreadsheetml/2006/main"`;
const RELATIONSHIPS = `${SCHEMA}/officeDocument/2006/relationships`;
const UNIX_EPOCH_SERIAL = 25569;
const STRUCK_STYLE_INDEX = 6;

function formatRuns(runs: readonly TextRun[] = []) {
  const tags = runs.map((run) =>
    typeof run === 'string'
      ? `<r><rPr><strike val="false"/></rPr><t xml:space="preserve">${run}</t></r>`
      : `<r><rPr><strike/><sz val="11"/></rPr><t>${run.struck}</t></r>`,
  );
  return tags.join('');
}

/** Returns the XML files of an .xlsx workbook, by archive path. */
export function createWorkbookEntries(sheets: readonly WorkbookSheet[]) {
  const sharedStrings: string[] = [];
  const addSharedString = (xml: string) => sharedStrings.push(`<si>${xml}</si>`) - 1;
  const formatCell = (cell: WorkbookCell, address: string) => {
    if (cell === '') return '';
    if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
    if (typeof cell === 'string') {
      const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
      return `<c r="${address}" t="s"><v>${addSharedString(`<t>${text}</t>`)}</v></c>`;
    }
    if (cell instanceof Date) {
      return `<c r="${address}" s="1"><v>${cell.getTime() / 86_400_000 + UNIX_EPOCH_SERIAL}</v></c>`;
    }
    if ('error' in cell) return `<c r="${address}" t="e"><v>${cell.error}</v></c>`;
    if ('struck' in cell) {
      const tag = `c r="${address}" s="${STRUCK_STYLE_INDEX}"`;
      if (typeof cell.struck === 'number') return `<${tag}><v>${cell.struck}</v></c>`;
      const index = addSharedString(`<r><t>${cell.struck}</t></r>${formatRuns(cell.runs)}`);
      return `<${tag} t="s"><v>${index}</v></c>`;
    }
    if ('runs' in cell) {
      return cell.isInline
        ? `<c r="${address}" t="inlineStr"><is>${formatRuns(cell.runs)}</is></c>`
        : `<c r="${address}" t="s"><v>${addSharedString(formatRuns(cell.runs))}</v></c>`;
    }
    if ('format' in cell) {
      const styleIndex = NUMBER_FORMATS.indexOf(cell.format) + 2;
      return `<c r="${address}" s="${styleIndex}" t="n"><v>${cell.value}</v></c>`;
    }
    const type = typeof cell.value === 'string' ? 'str' : 'n';
    return `<c r="${address}" t="${type}"><f>${cell.formula}</f><v>${cell.value}</v></c>`;
  };
  const formatSheet = ({ rows, mergedRanges = [] }: WorkbookSheet) => {
    const rowTags = rows.map((cells, rowIndex) => {
      const tags = cells.map((cell, index) =>
        formatCell(cell, getColumnLetters(index) + (rowIndex + 1)),
      );
      return `<row r="${rowIndex + 1}">${tags.join('')}</row>`;
    });
    const mergeTags = mergedRanges.map((range) => `<mergeCell ref="${range}"/>`).join('');
    return `<worksheet ${MAIN_NAMESPACE}><sheetData>${rowTags.join('')}</sheetData>${mergeTags && `<mergeCells>${mergeTags}</mergeCells>`}</worksheet>`;
  };
  // 0.00 is built in as format 2, and custom formats start at 164.
  const formatTags = NUMBER_FORMATS.slice(1).map(
    (code, index) =>
      `<numFmt numFmtId="${164 + index}" formatCode="${code.replaceAll('"', '&quot;')}"/>`,
  );
  const styleTags = [0, 14, 2, 164, 165, 166].map((id) => `<xf numFmtId="${id}"/>`);
  styleTags[STRUCK_STYLE_INDEX] = '<xf numFmtId="0" fontId="1"/>';
  const parts = [
    ...sheets.map(
      (sheet, index) =>
        ['worksheet', `worksheets/sheet${index + 1}.xml`, formatSheet(sheet)] as const,
    ),
    [
      'sharedStrings',
      'sharedStrings.xml',
      `<sst ${MAIN_NAMESPACE}>${sharedStrings.join('')}</sst>`,
    ],
    [
      'styles',
      'styles.xml',
      `<styleSheet ${MAIN_NAMESPACE}><numFmts>${formatTags.join('')}</numFmts><fonts><font/><font><strike/></font></fonts><cellXfs>${styleTags.join('')}</cellXfs></styleSheet>`,
    ],
  ] as const;
  const sheetTags = sheets.map(
    ({ name, state = 'visible' }, index) =>
      `<sheet name="${name}" state="${state}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationshipTags = parts.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return {
    ...Object.fromEntries(parts.map(([, target, xml]) => [`xl/${target}`, xml])),
    'xl/workbook.xml': `<workbook ${MAIN_NAMESPACE} xmlns:r="${RELATIONSHIPS}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${SCHEMA}/package/2006/relationships">${relationshipTags.join('')}</Relationships>`,
  } as Record<string, string>;
}

export function zipEntries(entries: Record<string, string>) {
  return zipSync(
    Object.fromEntries(Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)])),
  );
}

export function createWorkbook(...sheets: WorkbookSheet[]) {
  return zipEntries(createWorkbookEntries(sheets));
}
