import { createContext, useContext, useMemo, useState, useSyncExternalStore } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Inventory, Revision } from '../model/inventory';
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

/** Holds true in a screen that cannot be seen, whose queries then keep their results. */
export const QueryPauseContext = createContext(createStore(() => false));

interface QueryObserver<Result> {
  readonly subscribe: (listener: () => void) => () => void;
  readonly getResult: () => Result;
}

/**
 * Runs `query` once for each `Inventory`, and keeps a result that is shallowly unchanged. A paused
 * query still runs after a change to the hierarchy, so that no result names a deleted port.
 */
function createQueryObserver<Result>(
  store: InventoryStore,
  pauseState: StoreApi<boolean>,
  query: (inventory: Inventory) => Result,
): QueryObserver<Result> {
  let latest: { inventory: Inventory; revision: Revision; result: Result } | undefined;
  return {
    subscribe(listener) {
      const unsubscribers = [store.state.subscribe(listener), pauseState.subscribe(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    getResult() {
      const { inventory } = store;
      if (inventory === latest?.inventory) return latest.result;
      const revision = inventory.hierarchyRevision;
      if (revision === latest?.revision && pauseState.getState()) return latest.result;
      const result = query(inventory);
      latest = {
        inventory,
        revision,
        result: latest && shallow(latest.result, result) ? latest.result : result,
      };
      return latest.result;
    },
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
  const store = useInventoryStore();
  const pauseState = useContext(QueryPauseContext);
  const { subscribe, getResult } = useMemo(
    () => createQueryObserver(store, pauseState, (inventory) => query(inventory, ...parameters)),
    // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- each call site passes a fixed number of parameters
    [store, pauseState, query, ...parameters],
  );
  return useSyncExternalStore(subscribe, getResult);
}

/** Runs `query` once, at mount. A form uses it to keep its input if its record is then deleted. */
export function useInventorySnapshot<Result>(query: (inventory: Inventory) => Result): Result {
  const store = useInventoryStore();
  return useState(() => query(store.inventory))[0];
}
