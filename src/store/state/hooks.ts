import { createContext, useContext, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Inventory } from '../model/inventory';
import type { InventoryState, InventoryStore } from './InventoryStore';

export const InventoryStoreContext = createContext<InventoryStore | undefined>(undefined);

export function useInventoryStore(): InventoryStore {
  const store = useContext(InventoryStoreContext);
  if (!store) throw new Error('useInventoryStore requires an InventoryStoreContext provider');
  return store;
}

/** Subscribes to a part of the state. `selectValue` must not create an object or an array. */
export function useInventoryState<Value>(selectValue: (state: InventoryState) => Value): Value {
  return useStore(useInventoryStore().state, selectValue);
}

/** Runs `query` once for each `Inventory`, and keeps a result that is shallowly unchanged. */
function createQuerySelector<Result>(
  query: (inventory: Inventory) => Result,
): (state: InventoryState) => Result {
  let latest: { inventory: Inventory; result: Result } | undefined;
  return ({ inventory }) => {
    if (inventory !== latest?.inventory) {
      const result = query(inventory);
      latest = {
        inventory,
        result: latest && shallow(latest.result, result) ? latest.result : result,
      };
    }
    return latest.result;
  };
}

/**
 * Returns `query(inventory, ...parameters)`, and renders again when a commit changes it. `query`
 * must be a module-level function, and `parameters` are compared by identity.
 */
export function useInventoryQuery<Parameters extends unknown[], Result>(
  query: (inventory: Inventory, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const selectResult = useMemo(
    () => createQuerySelector((inventory) => query(inventory, ...parameters)),
    // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- each call site passes a fixed number of parameters
    [query, ...parameters],
  );
  return useInventoryState(selectResult);
}

/** Runs `query` once, at mount. A form uses it to keep its input if its record is then deleted. */
export function useInventorySnapshot<Result>(query: (inventory: Inventory) => Result): Result {
  const store = useInventoryStore();
  return useState(() => query(store.inventory))[0];
}
