import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../store/services/useServices';
import { connectionState, openStore } from '../../store/state/connectionState';
import { InventoryStoreContext } from '../../store/state/hooks';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';

/** Renders `children` once the store is open, or the reason why the database cannot be used. */
export function StoreProvider({ children }: { readonly children: ReactNode }): ReactElement | null {
  const services = useServices();
  const { store, error } = useStore(connectionState);

  useEffect(() => {
    if (store || error) hideSplashScreen();
  }, [store, error]);

  if (error) return <DatabaseErrorScreen error={error} onRetry={() => openStore(services)} />;
  if (!store) return null;
  return <InventoryStoreContext value={store}>{children}</InventoryStoreContext>;
}
