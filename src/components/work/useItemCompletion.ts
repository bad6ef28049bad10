import { completeWorkItem } from '../../store/commands/workItems';
import { useServices } from '../../store/services/useServices';
import { useInventoryStore } from '../../store/state/hooks';
import { submitCommand } from '../changes/changeFeedback';
import { useExclusiveCall } from '../progress/useExclusiveCall';
import { waitForDoubleTapInterval } from '../ui/doubleTap';

export interface ItemCompletion {
  readonly isLocked: boolean;
  readonly completeItem: (itemId: string) => Promise<void>;
}

/**
 * Completing an item moves the next row under the finger. The whole list is therefore locked from
 * a tap until `DOUBLE_TAP_INTERVAL_MS` after its commit.
 */
export function useItemCompletion(): ItemCompletion {
  const store = useInventoryStore();
  const { triggerHaptic } = useServices();
  const { isBusy, callExclusively } = useExclusiveCall();

  async function completeItem(itemId: string): Promise<void> {
    if (await submitCommand(store, (builder) => completeWorkItem(builder, itemId))) triggerHaptic();
    await waitForDoubleTapInterval();
  }

  return {
    isLocked: isBusy,
    completeItem: (itemId) => callExclusively(() => completeItem(itemId)),
  };
}
