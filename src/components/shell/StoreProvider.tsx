import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useServices } from '../../store/services/useServices';
import { InventoryStoreContext } from '../../store/state/hooks';
import { InventoryStore } from '../../store/state/InventoryStore';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';

type OpenResult = { readonly store: InventoryStore } | { readonly error: Error };

/** Opens the database, and renders `children` or the reason why it cannot be used. */
export function StoreProvider({ children }: { readonly children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [result, setResult] = useState<OpenResult>();
  const isOpening = result === undefined;

  useEffect(() => {
    if (!isOpening) return hideSplashScreen();
    InventoryStore.open(services)
      .then((store) => {
        setResult({ store });
        return store.loadCompletion;
      })
      .catch((error: Error) => setResult({ error }));
  }, [isOpening, services]);

  if (!result) return null;
  if ('error' in result)
    return <DatabaseErrorScreen error={result.error} onRetry={() => setResult(undefined)} />;
  return <InventoryStoreContext value={result.store}>{children}</InventoryStoreContext>;
}
