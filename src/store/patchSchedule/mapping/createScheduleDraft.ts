import type { CsvTable } from '../../csv/parseCsv';
import type { Task } from '../../model/task';
import { parseHeading } from '../cells/parseHeading';
import { splitPortReference } from '../cells/portNames';
import { listSampleCells } from './columnProfiles';
import { listFilledCells, suggestHeaderIndex } from './headerRows';
import { findRememberedHeaderIndex, findRememberedMapping } from './rememberedMappings';
import {
  type RememberedMapping,
  type ScheduleMapping,
  type ScheduleTarget,
  TARGET_LEVELS,
  type TargetLevel,
} from './scheduleFields';
import { buildScheduleTable, type ScheduleTable } from './scheduleTable';
import { suggestMapping } from './suggestMapping';

/** A sheet and the choices for it that the user can change. */
export interface ScheduleDraft {
  readonly headerIndex: number;
  readonly table: ScheduleTable;
  readonly mapping: ScheduleMapping;
  readonly isRemembered: boolean;
  /** At first, the names that the rows above the header give, as in `Rack: R2`. */
  readonly target: ScheduleTarget;
}

/** Makes each choice as it was last made for the same headers, or else as suggested. */
export function* createScheduleDraft(
  sheet: CsvTable,
  remembered: readonly RememberedMapping[] = [],
  headerIndex: number = findRememberedHeaderIndex(remembered, sheet.rows) ??
    suggestHeaderIndex(sheet.rows),
): Task<ScheduleDraft> {
  const table = yield* buildScheduleTable(sheet, headerIndex);
  const rememberedMapping = findRememberedMapping(remembered, table);
  const titleNames = table.titleRows.map((row) => parseHeading(listFilledCells(row)));
  return {
    headerIndex,
    table,
    mapping: rememberedMapping ?? suggestMapping(table),
    isRemembered: rememberedMapping !== undefined,
    target: Object.assign({}, ...titleNames),
  };
}

/** Returns the levels that the file has no column for, or that already have a name in `target`. */
export function listTargetLevels({
  table,
  mapping: { fields },
  target,
}: ScheduleDraft): TargetLevel[] {
  const portCells = listSampleCells(table)[fields.indexOf('port')]?.filter(Boolean) ?? [];
  const hasPanelNames =
    fields.includes('panelOrDevice') ||
    portCells.every((cell) => splitPortReference(cell).ownerName);
  return TARGET_LEVELS.filter((level) => {
    if (level in target) return true;
    if (fields.includes(level)) return false;
    return level === 'switch' ? fields.includes('switchPort') : level !== 'panel' || !hasPanelNames;
  });
}

/** Names the panel of a sheet that names none, so that two such sheets do not become one panel. */
export function suggestPanelName(draft: ScheduleDraft, sheetName: string): ScheduleDraft {
  return listTargetLevels(draft).includes('panel')
    ? { ...draft, target: { panel: sheetName, ...draft.target } }
    : draft;
}
