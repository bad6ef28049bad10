import { useCallback, useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { TaskCancelledError, type TaskOptions } from '../../store/model/task';

export interface RunningOperation {
  /** What the user is waiting for, such as "Importing…". */
  readonly label: string;
  /** From 0 to 1. It is a store so that progress renders the bar alone. */
  readonly progress: StoreApi<number>;
  readonly controller: AbortController;
}

interface CancellableOperation {
  /** Pass it to `OperationProgress`. */
  readonly operation?: RunningOperation;
  /**
   * Calls `performWork` with the options for `runExclusiveTask`, `commitPlan` or `runTaskInSlices`.
   * It resolves with undefined after a cancellation, and at once while another call is running, so
   * a double tap does the work once.
   */
  readonly runOperation: <Result>(
    label: string,
    performWork: (options: TaskOptions) => Promise<Result>,
  ) => Promise<Result | undefined>;
  readonly cancelOperation: () => void;
}

/** Runs one long operation at a time. Unmounting cancels it, unless `continuesAfterUnmount`. */
export function useCancellableOperation({
  continuesAfterUnmount = false,
} = {}): CancellableOperation {
  const [operation, setOperation] = useState<RunningOperation>();
  const controllerRef = useRef<AbortController>(undefined);

  const runOperation = useCallback<CancellableOperation['runOperation']>(
    async (label, performWork) => {
      if (controllerRef.current?.signal.aborted === false) return undefined;
      const controller = new AbortController();
      const progress = createStore(() => 0);
      controllerRef.current = controller;
      setOperation({ label, progress, controller });
      try {
        return await performWork({ signal: controller.signal, onProgress: progress.setState });
      } catch (error) {
        if (!(error instanceof TaskCancelledError)) throw error;
        return undefined;
      } finally {
        if (controllerRef.current === controller) {
          controllerRef.current = undefined;
          setOperation(undefined);
        }
      }
    },
    [],
  );

  const cancelOperation = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(
    () => (continuesAfterUnmount ? undefined : cancelOperation),
    [cancelOperation, continuesAfterUnmount],
  );
  return { operation, runOperation, cancelOperation };
}
