import { parseHeading } from '../cells/parseHeading';
import type { ScheduleTarget } from './scheduleFields';
import { listFilledCells, type ScheduleTable } from './scheduleTable';

/** Returns the names that the rows above the header give, as in `Rack: R2`. */
export function suggestTarget({ titleRows }: ScheduleTable): ScheduleTarget {
  return Object.assign({}, ...titleRows.map((row) => parseHeading(listFilledCells(row))));
}
