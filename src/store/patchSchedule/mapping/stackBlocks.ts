import type { CsvRow } from '../../csv/parseCsv';
import { forEachInBatches, type Task } from '../../model/task';
import { classifyHeader, type HeaderSubject } from './classifyHeader';
import { listFilledCells, MAX_COLUMN_COUNT } from './headerRows';

const PER_PORT_SUBJECTS: readonly (HeaderSubject | undefined)[] = ['outlet', 'comment', 'service'];

/** Returns the offset between blocks of equal columns that stand side by side, if there are any. */
function findBlockWidth(headers: readonly string[]): number | undefined {
  const start = headers.findIndex(Boolean);
  const width = headers.indexOf(headers[start] ?? '', start + 1) - start;
  if (start < 0 || width < 2) return undefined;
  const block = headers.slice(start, start + width);
  const filledCount = headers.filter(Boolean).length;
  const isPeriodic =
    filledCount % block.filter(Boolean).length === 0 &&
    headers.every((header, index) => !header || header === block[(index - start) % width]);
  // `Panel, Port, Panel, Port` names the two ends of a cable instead.
  const subjects = block.map((header) => classifyHeader(header).subject);
  const isList =
    subjects.some((subject) => PER_PORT_SUBJECTS.includes(subject)) ||
    (subjects[0] === 'port' && !subjects.includes('panel'));
  return isPeriodic && isList ? width : undefined;
}

/** Moves blocks that stand side by side below each other. */
export function* stackBlocks(
  headers: readonly string[],
  rows: readonly CsvRow[],
): Task<[headers: readonly string[], rows: readonly CsvRow[]]> {
  const width = headers.length > MAX_COLUMN_COUNT ? undefined : findBlockWidth(headers);
  if (!width) return [headers, rows];
  const firstEnd = headers.findIndex(Boolean) + width;
  const stackedRows: CsvRow[] = [];
  for (let end = firstEnd; end - width < headers.length; end += width) {
    const start = end === firstEnd ? 0 : end - width;
    const moveBlock = <Item>(items: readonly Item[], emptyItem: Item): Item[] =>
      Array<Item>(firstEnd - (end - start))
        .fill(emptyItem)
        .concat(items.slice(start, end));
    yield* forEachInBatches(rows, ({ line, cells, strikethroughs }) => {
      const row = {
        line,
        cells: moveBlock(cells, ''),
        strikethroughs: strikethroughs && moveBlock(strikethroughs, undefined),
      };
      if (listFilledCells(row).length > 0) stackedRows.push(row);
    });
  }
  return [headers.slice(0, firstEnd), stackedRows];
}
