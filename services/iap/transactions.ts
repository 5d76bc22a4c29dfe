import {
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import { createPurchaseRequest, isKnownProductId, type ProductId } from './products';

export function fetchPurchases(): Promise<Purchase[]> {
  // The iOS filter for active items compares only the expiry date, so it would drop a
  // subscription in its grace period.
  return getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
}

export function isCompletedPurchase({ productId, purchaseState }: Purchase): boolean {
  return purchaseState === 'purchased' && isKnownProductId(productId);
}

/** Shows the payment sheet. Resolves with the store's purchase, which may still be pending. */
export async function runPurchaseFlow(productId: ProductId): Promise<Purchase> {
  const request = await createPurchaseRequest(productId);
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      function handlePurchase(purchase: Purchase | null): void {
        if (purchase?.productId === productId) resolve(purchase);
      }
      subscriptions.push(
        purchaseUpdatedListener(handlePurchase),
        purchaseErrorListener((error) => {
          // iOS also emits errors of unrelated calls on this channel.
          if (error.productId === productId) reject(error);
        }),
      );
      // iOS emits a transaction only once, so buying an owned product shows only in the result.
      requestPurchase(request).then((result) => [result].flat().forEach(handlePurchase), reject);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

/** Never rejects. Google refunds a purchase that is still unfinished after three days. */
export async function finishPurchase(purchase: Purchase): Promise<void> {
  try {
    await finishTransaction({ purchase, isConsumable: false });
  } catch {
    // The store still reports the purchase as unfinished, so the next check retries.
  }
}

function isUnacknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && !purchase.isAcknowledgedAndroid;
}

/** Never rejects. Covers an app that was killed after payment, and a failed `finishPurchase`. */
export async function finishUnfinishedPurchases(listedPurchases: Purchase[]): Promise<void> {
  const unfinishedPurchases: Purchase[] =
    Platform.OS === 'ios'
      ? await getPendingTransactionsIOS().catch(() => [])
      : listedPurchases.filter(isUnacknowledged);
  await Promise.all(unfinishedPurchases.filter(isCompletedPurchase).map(finishPurchase));
}
