import type { Inventory } from '../../model/inventory';
import { getFullFarEndText, getPortPath } from '../../model/paths';
import { getOppositeSide, type TerminationSide } from '../../model/records';
import {
  getCountedCableId,
  getCountedValue,
  listPortPairs,
  listRangePortIds,
  requireInteger,
} from './expandRange';
import type { OutletFill, TrunkFill } from './fillInput';
import { combineSteps, type FillStep } from './fillStep';
import { createTerminationStep } from './terminationEdits';

const MAX_FIRST_STRAND = 9999;

/** An outlet is the `device` of a destination termination. */
export function listOutletSteps(inventory: Inventory, input: OutletFill): FillStep[] {
  const { cableType, service } = input;
  return listRangePortIds(inventory, input).map((portId, index) =>
    createTerminationStep(inventory, {
      portId,
      side: 'destination',
      farEnd: { device: getCountedValue(input, index) },
      details: { cableId: getCountedCableId(input, index), cableType, service },
    }),
  );
}

function formatStrands({ firstStrand, strandsPerPort }: TrunkFill, index: number): string {
  const strand = firstStrand + index * strandsPerPort;
  return strandsPerPort === 1 ? String(strand) : `${strand}/${strand + 1}`;
}

/** Each step records one strand or pair at both ends, or is skipped at both. */
export function listTrunkSteps(inventory: Inventory, input: TrunkFill): FillStep[] {
  const pairs = listPortPairs(inventory, input);
  requireInteger(input, 'firstStrand', 1, MAX_FIRST_STRAND);
  const { cableId, cableType } = input;
  return pairs.map((pair, index) => {
    const details = { cableId, cableType, strandPair: formatStrands(input, index) };
    function createEndStep(portId: string, side: TerminationSide, farPortId: string): FillStep {
      const farPath = getPortPath(inventory, farPortId);
      const farEnd = farPath ? getFullFarEndText(farPath) : {};
      return createTerminationStep(inventory, { portId, side, farEnd, farPortId, details });
    }
    return combineSteps(pair.portId, [
      createEndStep(pair.portId, input.side, pair.farPortId),
      createEndStep(pair.farPortId, getOppositeSide(input.side), pair.portId),
    ]);
  });
}
