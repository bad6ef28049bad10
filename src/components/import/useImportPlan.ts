import { useEffect, useMemo, useState } from 'react';
import type { ImportSource } from '../../store/csv/importSource';
import { type ImportOptions, type ImportPlan, planImport } from '../../store/csv/planImport';
import { useInventoryState, useInventoryStore } from '../../store/state/hooks';
import { i18n } from '../i18n/i18n';
import {
  type RunningOperation,
  useCancellableOperation,
} from '../progress/useCancellableOperation';

interface ImportPlanState {
  /** The last finished plan of `source`. It stays while the next one is made. */
  readonly importPlan?: ImportPlan;
  /** Whether `importPlan` is for the current options and inventory. */
  readonly isCurrent: boolean;
  readonly isCancelled: boolean;
  readonly operation?: RunningOperation;
  /** Plans again after the user cancelled. */
  readonly restartPlanning: () => void;
}

/** Plans the import of `source`, and again whenever `options` or the stored records change. */
export function useImportPlan(source: ImportSource, options: ImportOptions): ImportPlanState {
  const store = useInventoryStore();
  const inventory = useInventoryState((state) => state.inventory);
  const { operation, runOperation, cancelOperation } = useCancellableOperation();
  const [attemptCount, setAttemptCount] = useState(0);
  const { mode, keepsNewerRecords, removesMissingCables } = options;
  const request = useMemo(
    () => ({ source, mode, keepsNewerRecords, removesMissingCables, inventory, attemptCount }),
    [source, mode, keepsNewerRecords, removesMissingCables, inventory, attemptCount],
  );
  const [result, setResult] = useState<{ request: typeof request; importPlan: ImportPlan }>();
  const [settledRequest, setSettledRequest] = useState<typeof request>();

  useEffect(() => {
    void runOperation(i18n.t('csvImport.checking'), async (taskOptions) => {
      const importPlan = await store.runExclusiveTask(
        (base) => planImport(base, store.context, request.source, request),
        taskOptions,
      );
      setResult({ request, importPlan });
    }).then(() => setSettledRequest(request));
    return cancelOperation;
  }, [store, request, runOperation, cancelOperation]);

  const isCurrent = result?.request === request;
  const isCancelled = !isCurrent && settledRequest === request;
  return {
    importPlan: result?.request.source === source && !isCancelled ? result.importPlan : undefined,
    isCurrent,
    isCancelled,
    operation,
    restartPlanning: () => setAttemptCount(attemptCount + 1),
  };
}
