import { createContext, useContext, useMemo, useState } from 'react';
import { useStore } from 'zustand';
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

/**
 * Returns `query(inventory, ...parameters)`, computed again after each commit. `query` must be a
 * module-level function, and `parameters` are compared by identity.
 */
export function useInventoryQuery<Parameters extends unknown[], Result>(
  query: (inventory: Inventory, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const inventory = useInventoryState((state) => state.inventory);
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- each call site passes a fixed number of parameters
  return useMemo(() => query(inventory, ...parameters), [inventory, query, ...parameters]);
}

/** Runs `query` once, at mount. A form uses it to keep its input if its record is then deleted. */
export function useInventorySnapshot<Result>(query: (inventory: Inventory) => Result): Result {
  const store = useInventoryStore();
  return useState(() => query(store.inventory))[0];
}
