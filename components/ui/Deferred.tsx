import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * Renders its children in a later, interruptible render, so that what is around them shows first.
 * Unlike `useDeferredValue`, it also works inside content that was itself deferred.
 */
export function Deferred({ children }: { children: ReactNode }) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => startTransition(() => setIsReady(true)), []);
  return isReady ? children : null;
}
