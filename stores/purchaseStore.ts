import { createStore } from 'zustand/vanilla';

import type { Entitlement } from '@/domain/types';
import { BillingError, type Billing, type BillingErrorCode } from '@/services/billing';
import { runWithTimeout, TimeoutError } from '@/services/timeout';

import type { EntitlementStore } from './entitlementStore';

export const BILLING_TIMEOUT_MS = 15_000;

export type PurchaseAction = 'pass' | 'trade' | 'restore';
export type PurchaseOutcome = BillingErrorCode | 'success' | 'nothingToRestore' | 'busy';

interface PurchaseState {
  busyAction: PurchaseAction | null;
}

export function createPurchaseStore(billing: Billing, entitlementStore: EntitlementStore) {
  const store = createStore<PurchaseState>(() => ({ busyAction: null }));

  async function applyBillingResult(request: Promise<Entitlement>): Promise<PurchaseOutcome> {
    try {
      const response = await request;
      await entitlementStore.applyResponse(response);
      return response.tier === 'free' ? 'nothingToRestore' : 'success';
    } catch (error) {
      const code = error instanceof BillingError ? error.code : 'refused';
      if (code === 'alreadyOwned') await entitlementStore.refresh();
      return code;
    }
  }

  /** The timeout frees the button; `task` runs on, so a late purchase is still granted. */
  async function runAction(
    action: PurchaseAction,
    task: () => Promise<PurchaseOutcome>,
  ): Promise<PurchaseOutcome> {
    if (store.getState().busyAction) return 'busy';
    store.setState({ busyAction: action });
    try {
      return await runWithTimeout(task(), BILLING_TIMEOUT_MS);
    } catch (error) {
      if (error instanceof TimeoutError) return 'offline';
      throw error;
    } finally {
      store.setState({ busyAction: null });
    }
  }

  async function requestPass(projectId: string | null): Promise<PurchaseOutcome> {
    const previousProjectId = entitlementStore.getState().pendingPassProjectId;
    await entitlementStore.setPendingPassProject(projectId);
    const outcome = await applyBillingResult(billing.buyPass(projectId));
    // A connection can drop after payment, so `offline` yields only to an earlier purchase.
    const yieldsToEarlierPurchase = outcome === 'offline' && previousProjectId !== null;
    if (outcome === 'cancelled' || outcome === 'refused' || yieldsToEarlierPurchase) {
      // A stale id only decides where a later pass starts, so a failed write hides no outcome.
      await entitlementStore.setPendingPassProject(previousProjectId).catch(() => undefined);
    }
    return outcome;
  }

  return {
    ...store,
    buyPass: (projectId: string | null) => runAction('pass', () => requestPass(projectId)),
    subscribeTrade: () => runAction('trade', () => applyBillingResult(billing.subscribeTrade())),
    restore: () => runAction('restore', () => applyBillingResult(billing.restore())),
  };
}
