import { useDeferredValue } from 'react';

/** True for the render that opens a screen, which can leave out what is below the fold. */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
