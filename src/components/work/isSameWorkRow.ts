import { shallow } from 'zustand/shallow';
import type { WorkRow, WorkStep } from '../../store/queries/work/workList';

function isSameStep(left: WorkStep, right: WorkStep | undefined): boolean {
  return (
    left.action === right?.action &&
    shallow(left.cable, right.cable) &&
    shallow(left.path, right.path) &&
    shallow(left.farPath, right.farPath)
  );
}

function areSameSteps(left: readonly WorkStep[], right: readonly WorkStep[]): boolean {
  return (
    left.length === right.length && left.every((step, index) => isSameStep(step, right[index]))
  );
}

/** Each commit derives new rows, so they are compared by their records. `id` and `path` are a step's. */
export function isSameWorkRow(left: WorkRow, right: WorkRow): boolean {
  return (
    left.kind === right.kind &&
    areSameSteps(left.unplugSteps, right.unplugSteps) &&
    areSameSteps(left.plugSteps, right.plugSteps)
  );
}
