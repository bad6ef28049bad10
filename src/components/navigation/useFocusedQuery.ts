import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { Inventory } from '../../store/model/inventory';
import { useInventoryState, useInventoryStore } from '../../store/state/hooks';

/**
 * Like `useInventoryQuery`, but keeps its last result while another screen is on top, so that a
 * costly query adds nothing to that screen's commits.
 */
export function useFocusedQuery<Result>(query: (inventory: Inventory) => Result): Result {
  const store = useInventoryStore();
  const isFocused = useIsFocused();
  const inventory = useInventoryState((state) => (isFocused ? state.inventory : undefined));
  const [snapshot, setSnapshot] = useState(() => ({
    inventory: store.inventory,
    result: query(store.inventory),
  }));
  if (inventory && snapshot.inventory !== inventory) {
    setSnapshot({ inventory, result: query(inventory) });
  }
  return snapshot.result;
}
