import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  initConnection,
  type Purchase,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';

import type { Entitlement } from '@/domain/types';

import { type Billing, BillingError } from './billing';
import { deriveEntitlement } from './iap/entitlement';
import { toBillingError } from './iap/errors';
import { fetchPrices, PASS_PRODUCT_ID, type ProductId, TRADE_PRODUCT_ID } from './iap/products';
import { createPurchaseCache } from './iap/purchaseCache';
import {
  fetchPurchases,
  finishPurchase,
  finishUnfinishedPurchases,
  isCompletedPurchase,
  runPurchaseFlow,
} from './iap/transactions';

/** Both stores respond from a local cache while offline, which must not count as verification. */
async function assertOnline(): Promise<void> {
  const { isConnected, isInternetReachable } = await getNetworkStateAsync();
  if (isConnected === false || isInternetReachable === false) throw new BillingError('offline');
}

/**
 * Billing through the App Store and Google Play. Expo Go lacks the native module, so only the
 * production entry imports this file. Creation makes no native call.
 */
export function createIapBilling(): Billing {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  const purchaseCache = createPurchaseCache();
  const productIdsInCheckout = new Set<string>();
  let purchaseSubscription: { remove(): void } | undefined;

  /**
   * Runs before every call: `initConnection` returns at once when connected, and otherwise
   * recovers from a failed attempt or a dropped Google Play service.
   */
  async function connectToStore(): Promise<void> {
    // Subscribed first, because connecting emits the purchases that were queued.
    purchaseSubscription ??= purchaseUpdatedListener(handlePurchaseUpdate);
    if (!(await initConnection())) throw new Error('initConnection resolved with false');
  }

  async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      await assertOnline();
      await connectToStore();
      return await operation();
    } catch (error) {
      throw toBillingError(error);
    }
  }

  async function refreshPurchases(): Promise<void> {
    const purchases = await fetchPurchases();
    purchaseCache.setListedPurchases(purchases);
    void finishUnfinishedPurchases(purchases);
  }

  function getEntitlement(): Promise<Entitlement> {
    return callStore(async () => {
      await refreshPurchases();
      return deriveEntitlement(purchaseCache.getPurchases(), new Date());
    });
  }

  function grantPurchase(purchase: Purchase): void {
    purchaseCache.addCompletedPurchase(purchase);
    // Not awaited, so a slow or failed finish cannot withhold what was paid for.
    void finishPurchase(purchase);
  }

  function handlePurchaseUpdate(purchase: Purchase): void {
    if (!isCompletedPurchase(purchase)) return;
    // `buyProduct` reports its own purchase, whose event can arrive before or after its result.
    if (productIdsInCheckout.has(purchase.productId)) return;
    if (purchaseCache.hasCompletedPurchase(purchase)) return;
    grantPurchase(purchase);
    getEntitlement().then(
      (entitlement) => listeners.forEach((listener) => listener(entitlement)),
      // A partial response would revoke the other product. The next check reports the purchase.
      () => {},
    );
  }

  function buyProduct(productId: ProductId): Promise<Entitlement> {
    return callStore(async () => {
      // Queried before payment, so that no step after payment can fail.
      await refreshPurchases();
      productIdsInCheckout.add(productId);
      try {
        const purchase = await runPurchaseFlow(productId);
        if (!isCompletedPurchase(purchase)) {
          throw new BillingError(purchase.purchaseState === 'pending' ? 'pending' : 'refused');
        }
        grantPurchase(purchase);
        return deriveEntitlement(purchaseCache.getPurchases(), new Date());
      } finally {
        productIdsInCheckout.delete(productId);
      }
    });
  }

  return {
    getEntitlement,
    async buyPass(projectId) {
      return { ...(await buyProduct(PASS_PRODUCT_ID)), passProjectId: projectId };
    },
    subscribeTrade: () => buyProduct(TRADE_PRODUCT_ID),
    async restore() {
      await callStore(restorePurchases);
      return getEntitlement();
    },
    getPrices: () => callStore(fetchPrices),
    addEntitlementListener(listener) {
      listeners.add(listener);
      // The stores emit only while connected. The next call retries a failure and reports it.
      connectToStore().catch(() => {});
      return () => {
        listeners.delete(listener);
      };
    },
    openSubscriptionSettings: () =>
      callStore(() =>
        deepLinkToSubscriptions({
          skuAndroid: TRADE_PRODUCT_ID,
          packageNameAndroid: Constants.expoConfig?.android?.package,
        }),
      ),
  };
}
