import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import type { Finding } from '../../store/queries/audit/findings';
import { getAuditFindings, subscribeToAudit } from '../../store/state/backgroundAudit';
import { useInventoryStore } from '../../store/state/hooks';

/** Returns undefined until the audit completes. It runs only while the screen has the focus. */
export function useAuditFindings(): readonly Finding[] | undefined {
  const store = useInventoryStore();
  const isFocused = useIsFocused();
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) =>
      isFocused ? subscribeToAudit(store, onChange) : store.state.subscribe(onChange),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribeWhileFocused, () => getAuditFindings(store));
}
