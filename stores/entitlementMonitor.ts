import { AppState } from 'react-native';

import { findNextDeadline } from '@/domain/entitlement';
import type { Billing } from '@/services/billing';

import type { EntitlementStore } from './entitlementStore';

/**
 * Re-evaluates access now, on return to the foreground, when a deadline passes and when the app
 * store reports a purchase. Returns the function that stops it.
 */
export function startEntitlementMonitor(store: EntitlementStore, billing: Billing): () => void {
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribeFromStore = store.subscribe(({ entitlement, now }) => {
    clearTimeout(deadlineTimer);
    const deadline = findNextDeadline(entitlement, now);
    if (deadline !== null) deadlineTimer = setTimeout(store.refresh, deadline - Date.now());
  });
  const unsubscribeFromBilling = billing.addEntitlementListener(store.applyResponse);
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') void store.refresh();
  });
  void store.refresh();

  return () => {
    clearTimeout(deadlineTimer);
    unsubscribeFromStore();
    unsubscribeFromBilling();
    appStateSubscription.remove();
  };
}
