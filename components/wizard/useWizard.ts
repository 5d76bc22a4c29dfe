import { useStore } from 'zustand';

import { WizardContext } from '@/contexts/wizardContext';
import { getSizeRule, validateNumber } from '@/domain/validation';
import { useServices } from '@/hooks/useApp';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Draft } from '@/stores/draftStore';

export function useWizard() {
  return useRequiredContext(WizardContext, 'WizardContext');
}

/** Subscribes to one field, so that typing does not re-render the steps beneath. */
export function useDraftField<Field extends keyof Draft>(field: Field): Draft[Field] {
  return useStore(useWizard().draftStore, (draft) => draft[field]);
}

export function useSizeResult() {
  const { decimalSeparator } = useServices().locale;
  const rule = getSizeRule(useDraftField('unit'));
  return validateNumber(useDraftField('sizeText'), decimalSeparator, rule);
}
