import { createContext, type ReactNode } from 'react';

/** Opens `sheet`, which renders a `Sheet`, above the screen and any open sheet. */
export const OpenSheetContext = createContext<((sheet: ReactNode) => void) | null>(null);

export interface CurrentSheet {
  closeSheet: () => void;
  isClosing: boolean;
  /** No other open sheet covers this one. */
  isTopmost: boolean;
  /** The height of the window above the keyboard. */
  availableHeight: number;
}

export const CurrentSheetContext = createContext<CurrentSheet | null>(null);
