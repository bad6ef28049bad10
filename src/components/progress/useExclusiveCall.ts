import { useRef, useState } from 'react';

interface ExclusiveCall {
  readonly isBusy: boolean;
  /** Calls `performAction`, unless an earlier call is still pending. */
  readonly callExclusively: (performAction: () => Promise<void>) => Promise<void>;
}

/** Makes a double tap act once. The file picker and the share sheet reject a second call. */
export function useExclusiveCall(): ExclusiveCall {
  const [isBusy, setIsBusy] = useState(false);
  // The second tap of a double tap can arrive before the state has rendered.
  const isBusyRef = useRef(false);

  async function callExclusively(performAction: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      await performAction();
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }
  return { isBusy, callExclusively };
}
