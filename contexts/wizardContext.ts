import { createContext } from 'react';

import type { Project } from '@/domain/types';
import type { DraftStore } from '@/stores/draftStore';

export interface Wizard {
  draftStore: DraftStore;
  /** The project being edited, as it was when the wizard opened. */
  project: Project | undefined;
  /** Leaves the wizard for the result of the project that was just saved. */
  showResult: (projectId: string) => void;
}

export const WizardContext = createContext<Wizard | null>(null);
