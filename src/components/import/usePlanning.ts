import { useEffect, useMemo, useState } from 'react';
import type { CommandContext } from '../../store/model/ChangeSetBuilder';
import type { Inventory } from '../../store/model/inventory';
import type { Task } from '../../store/model/task';
import { useInventoryState, useInventoryStore } from '../../store/state/hooks';
import { i18n } from '../i18n/i18n';
import {
  type RunningOperation,
  useCancellableOperation,
} from '../progress/useCancellableOperation';

export interface PlanningState {
  /** Whether the last plan is for the current request and inventory. */
  readonly isCurrent: boolean;
  readonly isCancelled: boolean;
  readonly operation?: RunningOperation;
  /** Plans again after the user cancelled. */
  readonly restartPlanning: () => void;
}

/**
 * Runs `createPlan`, and again whenever `request` or the stored records change. `finished` is the
 * last plan with its request; it stays while the next one is made.
 */
export function usePlanning<Request, Plan>(
  createPlan: (inventory: Inventory, context: CommandContext, request: Request) => Task<Plan>,
  request: Request,
): PlanningState & { readonly finished?: { readonly request: Request; readonly plan: Plan } } {
  const store = useInventoryStore();
  const inventory = useInventoryState((state) => state.inventory);
  const { operation, runOperation, cancelOperation } = useCancellableOperation();
  const [attemptCount, setAttemptCount] = useState(0);
  const attempt = useMemo(
    () => ({ request, inventory, attemptCount }),
    [request, inventory, attemptCount],
  );
  const [result, setResult] = useState<{ attempt: typeof attempt; request: Request; plan: Plan }>();
  const [settledAttempt, setSettledAttempt] = useState<typeof attempt>();

  useEffect(() => {
    void runOperation(i18n.t('csvImport.checking'), async (taskOptions) => {
      const plan = await store.runExclusiveTask(
        (base) => createPlan(base, store.context, attempt.request),
        taskOptions,
      );
      setResult({ attempt, request: attempt.request, plan });
    }).then(() => setSettledAttempt(attempt));
    return cancelOperation;
  }, [store, createPlan, attempt, runOperation, cancelOperation]);

  const isCurrent = result?.attempt === attempt;
  const isCancelled = !isCurrent && settledAttempt === attempt;
  return {
    finished: isCancelled ? undefined : result,
    isCurrent,
    isCancelled,
    operation,
    restartPlanning: () => setAttemptCount(attemptCount + 1),
  };
}
