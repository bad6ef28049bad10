import type { Inventory } from '../model/inventory';
import {
  BACKGROUND_TIME_SLICE_MS,
  runTaskInSlices,
  TaskCancelledError,
  yieldToEventLoop,
} from '../model/task';
import { auditInventory } from '../queries/audit/auditInventory';
import type { Finding } from '../queries/audit/findings';
import type { InventoryStore } from './InventoryStore';

const findingsByInventory = new WeakMap<Inventory, readonly Finding[]>();

/** Returns the findings for the committed inventory, or undefined if it has not been audited. */
export function getAuditFindings(store: InventoryStore): readonly Finding[] | undefined {
  return findingsByInventory.get(store.inventory);
}

async function runAudit(store: InventoryStore, signal: AbortSignal): Promise<void> {
  // The commit or navigation that requested the audit renders first.
  await yieldToEventLoop();
  await store.waitUntilIdle();
  const { inventory, isLoaded } = store.state.getState();
  if (!isLoaded || findingsByInventory.has(inventory)) return;
  try {
    const findings = await runTaskInSlices(auditInventory(inventory), {
      signal,
      timeSliceMs: BACKGROUND_TIME_SLICE_MS,
      waitUntilRunnable: () => store.waitUntilIdle(),
    });
    findingsByInventory.set(inventory, findings);
  } catch (error) {
    if (!(error instanceof TaskCancelledError)) throw error;
  }
}

/**
 * Keeps `getAuditFindings(store)` current until the returned function is called. The audit runs
 * outside the write queue and pauses while the queue is busy. A commit abandons and restarts it,
 * because an older `Inventory` must not be read after a commit.
 */
export function subscribeToAudit(store: InventoryStore, onChange: () => void): () => void {
  let controller: AbortController | undefined;
  function restartAudit(): void {
    controller?.abort();
    controller = new AbortController();
    const { signal } = controller;
    void runAudit(store, signal).then(() => signal.aborted || onChange());
  }
  const unsubscribeFromStore = store.state.subscribe((state, previousState) => {
    if (state.inventory === previousState.inventory) return;
    restartAudit();
    onChange();
  });
  restartAudit();
  return () => {
    controller?.abort();
    unsubscribeFromStore();
  };
}
