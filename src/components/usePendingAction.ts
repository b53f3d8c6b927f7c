import { useRef, useState } from 'react';

/** Wraps `action` so that it cannot start again while its promise is pending. */
export function usePendingAction(
  action: () => unknown,
): [runAction: () => void, isPending: boolean] {
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second press through before the next render.
  const isPendingRef = useRef(false);

  function setPending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(): void {
    if (isPendingRef.current) {
      return;
    }
    const result = action();
    if (result instanceof Promise) {
      setPending(true);
      void result.finally(() => setPending(false));
    }
  }

  return [runAction, isPending];
}
