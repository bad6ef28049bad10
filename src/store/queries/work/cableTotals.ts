import { compareCodeUnits, getNaturalSortKey, normalizeName } from '../../model/names';
import type { PatchCable } from '../../model/records';
import type { WorkItem } from './workItems';

export interface CableTotal extends Pick<PatchCable, 'cableType' | 'lengthM' | 'colour'> {
  readonly id: string;
  readonly cableCount: number;
}

function compareText(left = '', right = ''): number {
  return left === right ? 0 : compareCodeUnits(getNaturalSortKey(left), getNaturalSortKey(right));
}

function compareTotals(left: CableTotal, right: CableTotal): number {
  return (
    compareText(left.cableType, right.cableType) ||
    (left.lengthM ?? 0) - (right.lengthM ?? 0) ||
    compareText(left.colour, right.colour)
  );
}

/** Counts the new cables that `items` need. A cable that is only moved is already at the rack. */
export function listCableTotals(items: readonly WorkItem[]): CableTotal[] {
  const totals = new Map<string, CableTotal>();
  for (const { cable, isReused } of items.flatMap(({ pendingCables }) => pendingCables)) {
    if (cable.status !== 'planned' || isReused) continue;
    const { cableType, lengthM, colour } = cable;
    const id = [normalizeName(cableType ?? ''), lengthM, normalizeName(colour ?? '')].join('\0');
    const total = totals.get(id) ?? { id, cableType, lengthM, colour, cableCount: 0 };
    totals.set(id, { ...total, cableCount: total.cableCount + 1 });
  }
  return Array.from(totals.values()).sort(compareTotals);
}
