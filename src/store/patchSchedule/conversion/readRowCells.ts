import type { CsvRow } from '../../csv/parseCsv';
import { unescapeText } from '../../csv/textEscape';
import { findEmptyMarker } from '../cells/emptyMarkers';
import { normalizePortCell } from '../cells/portNames';
import { PORT_FIELDS, type ScheduleField, TEXT_FIELDS } from '../mapping/scheduleFields';
import { REMOVAL_REMARK_WORDS } from '../vocabulary/cellWords';
import { createWordLookup, getWordKey } from '../vocabulary/wordIndex';
import { formatNote, type RowValues, type ScheduleRequest } from './scheduleRequest';

/** In these fields a word such as "spare" is information, and no empty marker. */
const FREE_TEXT_FIELDS = new Set<ScheduleField>(['comment', 'unmapped', 'service', 'status']);
/** These do not decide whether a cable exists or where it ends. Struck through, they are empty. */
const DETAIL_FIELDS = new Set<ScheduleField>([
  ...TEXT_FIELDS,
  'cableType',
  'patchCableType',
  'length',
  'colour',
  'service',
]);

const findRemarkKind = createWordLookup({ removal: REMOVAL_REMARK_WORDS });

export interface RowCells {
  /** An empty marker is an empty string, which unlike an absent value is not filled down. */
  readonly values: RowValues;
  /** The unmapped cells, each as `Header: value`. */
  readonly notes: string[];
  /** The fields of `values` that are struck through without a replacement. */
  readonly struckFields: ScheduleField[];
  filledCount: number;
  firstText: string;
}

function isEmptyCell(text: string, field: ScheduleField): boolean {
  // A panel X or a rack NA is a name.
  const isCode =
    text.length <= 2 && /^[A-Z]+$/.test(text) && /building|room|rack|panel/i.test(field);
  const marker = isCode ? undefined : findEmptyMarker(text);
  return marker === 'noValue' || (marker === 'noConnection' && !FREE_TEXT_FIELDS.has(field));
}

function isRemovalRemark(text: string): boolean {
  const [firstWord = ''] = text.split(/[\s\d]/);
  return /^[(（]\D*[)）]$/.test(text) || findRemarkKind(getWordKey(firstWord)) !== undefined;
}

/** Sorts the cells of one row by their mapped fields. */
export function readRowCells({ table, mapping }: ScheduleRequest, row: CsvRow): RowCells {
  const result: RowCells = {
    values: {},
    notes: [],
    struckFields: [],
    filledCount: 0,
    firstText: '',
  };
  table.columns.forEach(({ cellIndex, header }, index) => {
    const field = mapping.fields[index] ?? 'unmapped';
    const text = unescapeText(row.cells[cellIndex]?.trim() ?? '');
    if (text === '') return;
    const isMapped = field !== 'unmapped' && field !== 'ignored';
    if (isEmptyCell(text, field)) {
      if (isMapped) result.values[field] = '';
      return;
    }
    result.filledCount++;
    result.firstText ||= text;
    const strikethrough = row.strikethroughs?.[cellIndex];
    if (strikethrough && DETAIL_FIELDS.has(field)) {
      if (strikethrough === 'full') return;
    } else if (strikethrough === 'full' || (strikethrough && isRemovalRemark(text))) {
      result.struckFields.push(field);
    }
    if (isMapped)
      result.values[field] = PORT_FIELDS.includes(field) ? normalizePortCell(text) : text;
    else if (field === 'unmapped') result.notes.push(formatNote(header, text));
  });
  return result;
}
