import { CurrentSheetContext, OpenSheetContext } from '@/contexts/sheetContext';

import { useRequiredContext } from './useRequiredContext';

export function useOpenSheet() {
  return useRequiredContext(OpenSheetContext, 'OpenSheetContext');
}

export function useCurrentSheet() {
  return useRequiredContext(CurrentSheetContext, 'CurrentSheetContext');
}
