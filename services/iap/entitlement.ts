import type { Purchase } from 'expo-iap';

import type { Entitlement } from '@/domain/types';

import { PASS_PRODUCT_ID, TRADE_PRODUCT_ID } from './products';

/** A refunded App Store transaction keeps the state `purchased`; Google Play omits a refund. */
function isRevoked(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number';
}

/** Returns the end of access in epoch milliseconds, or `null` on Android, which reports none. */
function getExpiryTime(purchase: Purchase): number | null {
  if (!('expirationDateIOS' in purchase) || !purchase.expirationDateIOS) return null;
  const gracePeriodEndTime = purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
  return Math.max(purchase.expirationDateIOS, gracePeriodEndTime);
}

export function deriveEntitlement(purchases: Purchase[], now: Date): Entitlement {
  const paidPurchases = purchases.filter(({ purchaseState }) => purchaseState === 'purchased');
  const validPurchases = paidPurchases.filter((purchase) => !isRevoked(purchase));
  const hasPass = validPurchases.some(({ productId }) => productId === PASS_PRODUCT_ID);
  const tradeExpiryTimes = validPurchases
    .filter(({ productId }) => productId === TRADE_PRODUCT_ID)
    .map(getExpiryTime);
  // Google Play lists a subscription only while it is active.
  const isTradeActive = tradeExpiryTimes.some((time) => time === null || time > now.getTime());
  const reportedExpiryTimes = tradeExpiryTimes.filter((time) => time !== null);
  const tierWithoutTrade = hasPass ? 'pass' : 'free';

  return {
    tier: isTradeActive ? 'trade' : tierWithoutTrade,
    hasPass,
    hadTradeSubscription: paidPurchases.some(({ productId }) => productId === TRADE_PRODUCT_ID),
    passProjectId: null,
    tradeExpiresAt:
      reportedExpiryTimes.length > 0
        ? new Date(Math.max(...reportedExpiryTimes)).toISOString()
        : null,
    lastVerifiedAt: now.toISOString(),
  };
}
