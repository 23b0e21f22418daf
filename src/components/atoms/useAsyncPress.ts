import { useRef, useState } from 'react';

/** Tracks the promise that `onPress` may return, and ignores presses until it settles. */
export function useAsyncPress(onPress: () => unknown, isExternallyBusy: boolean) {
  const [isPending, setIsPending] = useState(false);
  // State alone would let through a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isExternallyBusy || isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending: isPending || isExternallyBusy, handlePress };
}
