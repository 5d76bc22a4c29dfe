import type { ReactNode } from 'react';

import { useIsFirstRender } from '@/hooks/useIsFirstRender';

/** Renders content that starts below the fold just after the screen's first frame. */
export function Deferred({ children }: { children: ReactNode }) {
  return useIsFirstRender() ? null : children;
}
