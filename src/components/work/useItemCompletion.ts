import { useRef, useState } from 'react';
import { completeWorkItem } from '../../store/commands/workItems';
import { useServices } from '../../store/services/useServices';
import { useInventoryStore } from '../../store/state/hooks';
import { submitCommand } from '../changes/changeFeedback';

const DOUBLE_TAP_INTERVAL_MS = 500;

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
  const [isLocked, setIsLocked] = useState(false);
  // A second tap can arrive before the render that disables the buttons.
  const isLockedRef = useRef(false);

  function setLock(value: boolean): void {
    isLockedRef.current = value;
    setIsLocked(value);
  }

  async function completeItem(itemId: string): Promise<void> {
    if (isLockedRef.current) return;
    setLock(true);
    if (await submitCommand(store, (builder) => completeWorkItem(builder, itemId))) triggerHaptic();
    setTimeout(() => setLock(false), DOUBLE_TAP_INTERVAL_MS);
  }

  return { isLocked, completeItem };
}
