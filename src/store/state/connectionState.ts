import { createStore } from 'zustand/vanilla';
import { InventoryStore, type StoreDependencies } from './InventoryStore';

interface ConnectionState {
  /** True while the store is opening or open. */
  readonly isActive: boolean;
  readonly store?: InventoryStore;
  readonly error?: Error;
}

/**
 * The one store of this JavaScript runtime. Android mounts the root component again when it
 * recreates the activity, as after a change of text size. A second `openDatabaseAsync` would then
 * share the first one's connection, which expo-sqlite closes when the first is garbage-collected.
 */
export const connectionState = createStore<ConnectionState>(() => ({ isActive: false }));

/** Opens the store unless it is opening or open. A failure is published as `error`. */
export async function openStore(dependencies: StoreDependencies): Promise<void> {
  if (connectionState.getState().isActive) return;
  connectionState.setState({ isActive: true, error: undefined });
  try {
    const store = await InventoryStore.open(dependencies);
    connectionState.setState({ store });
    await store.loadCompletion;
  } catch (error) {
    connectionState.setState({ isActive: false, store: undefined, error: error as Error });
  }
}
