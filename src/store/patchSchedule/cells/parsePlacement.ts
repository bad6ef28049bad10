import { HEIGHT_RU_RANGE, isIntegerInRange, RU_SIZE_RANGES } from '../../model/limits';
import { normalizeName } from '../../model/names';
import type { RuPlacement } from '../../model/records';

/** Reads `40`, `U40`, `HE 40` or `U39–40`. Returns undefined for other text. */
export function parsePlacement(text: string): RuPlacement | undefined {
  const [, first, last = first] =
    /^[a-z]{0,4}[ -]?(\d+)(?:\.0+)?(?: ?[-–~/] ?[a-z]{0,2}(\d+))? ?[a-z]{0,2}$/.exec(
      normalizeName(text),
    ) ?? [];
  const bounds = [Number(first), Number(last)];
  const ruPosition = Math.min(...bounds);
  const ruSize = Math.max(...bounds) - ruPosition + 1;
  if (!bounds.every((bound) => isIntegerInRange(bound, HEIGHT_RU_RANGE))) return undefined;
  if (!isIntegerInRange(ruSize, RU_SIZE_RANGES.patchPanel)) return undefined;
  return { ruPosition, ruSize };
}
