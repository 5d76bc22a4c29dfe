import type { Purchase } from 'expo-iap';

/** Limits how long a completed purchase outranks the store's list, so that a refund shows. */
const COMPLETED_PURCHASE_TTL_MS = 5 * 60 * 1000;

/**
 * Holds the store's latest list of purchases and adds those that just completed. The list can lag
 * behind a payment, and closing the payment sheet triggers a foreground check at that moment.
 */
export function createPurchaseCache() {
  const completedById = new Map<string, { purchase: Purchase; expiryTime: number }>();
  let listedPurchases: Purchase[] = [];

  function isListedAsPurchased({ id }: Purchase): boolean {
    return listedPurchases.some(
      (listed) => listed.id === id && listed.purchaseState === 'purchased',
    );
  }

  return {
    setListedPurchases(purchases: Purchase[]): void {
      listedPurchases = purchases;
    },
    addCompletedPurchase(purchase: Purchase): void {
      const expiryTime = Date.now() + COMPLETED_PURCHASE_TTL_MS;
      completedById.set(purchase.id, { purchase, expiryTime });
    },
    hasCompletedPurchase({ id }: Purchase): boolean {
      return completedById.has(id);
    },
    getPurchases(): Purchase[] {
      const unlistedPurchases = [...completedById.values()]
        .filter(
          ({ purchase, expiryTime }) => expiryTime > Date.now() && !isListedAsPurchased(purchase),
        )
        .map(({ purchase }) => purchase);
      return [...listedPurchases, ...unlistedPurchases];
    },
  };
}
