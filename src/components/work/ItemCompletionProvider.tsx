import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { completeWorkItem } from '../../store/commands/workItems';
import { useServices } from '../../store/services/useServices';
import { useInventoryStore } from '../../store/state/hooks';
import { submitCommand } from '../changes/changeFeedback';
import { useExclusiveCall } from '../progress/useExclusiveCall';
import { waitForDoubleTapInterval } from '../ui/doubleTap';

interface ItemCompletion {
  readonly isLocked: boolean;
  readonly completeItem: (itemId: string) => Promise<void>;
}

const ItemCompletionContext = createContext<ItemCompletion | undefined>(undefined);

/**
 * Completing an item moves the next row under the finger. The whole list is therefore locked from
 * a tap until `DOUBLE_TAP_INTERVAL_MS` after its commit. The lock is a context, so that it renders
 * only the controls again.
 */
export function ItemCompletionProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  const store = useInventoryStore();
  const { triggerHaptic } = useServices();
  const { isBusy, callExclusively } = useExclusiveCall();

  function completeItem(itemId: string): Promise<void> {
    return callExclusively(async () => {
      const isSaved = await submitCommand(store, (builder) => completeWorkItem(builder, itemId));
      if (isSaved) triggerHaptic();
      await waitForDoubleTapInterval();
    });
  }

  return (
    <ItemCompletionContext value={{ isLocked: isBusy, completeItem }}>
      {children}
    </ItemCompletionContext>
  );
}

export function useItemCompletion(): ItemCompletion {
  const completion = useContext(ItemCompletionContext);
  if (!completion) throw new Error('useItemCompletion requires an ItemCompletionProvider');
  return completion;
}
