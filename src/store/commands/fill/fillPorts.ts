import type { ChangeSetBuilder } from '../../model/ChangeSetBuilder';
import type { ChangeAction, ChangeDescription } from '../../model/history';
import type { Inventory } from '../../model/inventory';
import { getPortId } from '../../model/records';
import { describePortChange } from '../describeChange';
import { listClearSteps } from './clearSteps';
import type { FillInput, FillMode } from './fillInput';
import type { FillStep } from './fillStep';
import { listCableIdSteps, listPortLabelSteps } from './identifierSteps';
import { listPatchCableSteps } from './patchCableSteps';
import { disconnectTerminations } from './terminationEdits';
import { listOutletSteps, listTrunkSteps } from './terminationSteps';

const MODE_ACTIONS: Record<FillMode, ChangeAction> = {
  outlets: 'fillOutlets',
  patchCables: 'fillPatchCables',
  trunk: 'fillTrunk',
  cableIds: 'fillCableIds',
  portLabels: 'fillPortLabels',
  clear: 'clearPorts',
};

/** Returns one step for each port of the range. Throws `RejectedCommandError` for invalid input. */
export function listFillSteps(inventory: Inventory, input: FillInput): FillStep[] {
  switch (input.mode) {
    case 'outlets':
      return listOutletSteps(inventory, input);
    case 'patchCables':
      return listPatchCableSteps(inventory, input);
    case 'trunk':
      return listTrunkSteps(inventory, input);
    case 'cableIds':
      return listCableIdSteps(inventory, input);
    case 'portLabels':
      return listPortLabelSteps(inventory, input);
    case 'clear':
      return listClearSteps(inventory, input);
  }
}

export function isStepApplied(step: FillStep, input: FillInput): boolean {
  const mayReplace = input.mode === 'clear' || !!input.shouldOverwrite;
  return !!step.writeRecords && (mayReplace || step.occupants.length === 0);
}

export function fillPorts(builder: ChangeSetBuilder, input: FillInput): ChangeDescription {
  const steps = listFillSteps(builder.inventory, input).filter((step) =>
    isStepApplied(step, input),
  );
  // All old links go first: with an offset, one step's old far port is another step's new one.
  for (const link of steps.flatMap((step) => step.removedLinks ?? [])) {
    disconnectTerminations(builder, link);
  }
  for (const step of steps) step.writeRecords?.(builder);

  const { panelId, firstPort, lastPort } = input;
  const isPlanned = input.mode === 'patchCables' && input.status === 'planned';
  const action = isPlanned ? 'planPatchCable' : MODE_ACTIONS[input.mode];
  const description = describePortChange(builder, action, getPortId(panelId, firstPort));
  const subject = `${builder.getRequired('panels', panelId).name} ${firstPort}–${lastPort}`;
  return firstPort === lastPort ? description : { ...description, subject };
}
