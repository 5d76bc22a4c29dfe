import dayjs from 'dayjs';

import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import type { Entitlement } from '@/domain/types';
import { type Billing, BillingError, type Prices } from '@/services/billing';

export type FakeBillingFailure = 'offline' | 'cancelled' | 'refused' | 'pending';

export interface FakeBillingOptions {
  entitlement?: Partial<Entitlement>;
  delayMs?: number;
}

export interface FakeBillingState {
  delayMs: number;
  failure: FakeBillingFailure | null;
  entitlement: Entitlement;
  hasPendingPurchase: boolean;
  /** Counts `buyPass` and `subscribeTrade` calls, rejected ones too, so a double tap shows. */
  purchaseCount: number;
}

export interface FakeBilling extends Billing {
  setDelay(delayMs: number): void;
  /** `offline` fails every call, `refused` purchases and `restore`, the others only purchases. */
  setFailure(code: FakeBillingFailure | null): void;
  /**
   * Replaces the given fields and notifies listeners. Responses derive `tier` from `hasPass` and
   * `tradeExpiresAt`; the given `tier` counts only as `trade` with a null expiry, as on Android.
   */
  setEntitlement(fields: Partial<Entitlement>): void;
  /** Ends the subscription and notifies listeners. */
  lapseSubscription(): void;
  /** Grants the purchase that was rejected with `pending`, if any, and notifies listeners. */
  completePendingPurchase(): void;
  getState(): FakeBillingState;
}

type Order = { product: 'pass'; projectId: string | null } | { product: 'trade' };

const SAMPLE_PRICES: Prices = { pass: '£9.99', trade: '£14.99' };

function isTradeActive({ tier, tradeExpiresAt }: Entitlement): boolean {
  return tradeExpiresAt === null ? tier === 'trade' : dayjs().isBefore(tradeExpiresAt);
}

function hasEverSubscribed(stored: Entitlement): boolean {
  return stored.hadTradeSubscription || stored.tier === 'trade' || stored.tradeExpiresAt !== null;
}

function deriveEntitlement(stored: Entitlement): Entitlement {
  const tierWithoutTrade = stored.hasPass ? 'pass' : 'free';
  return {
    ...stored,
    tier: isTradeActive(stored) ? 'trade' : tierWithoutTrade,
    hadTradeSubscription: hasEverSubscribed(stored),
    lastVerifiedAt: dayjs().toISOString(),
  };
}

function getGrantedFields(order: Order): Partial<Entitlement> {
  return order.product === 'pass'
    ? { hasPass: true, passProjectId: order.projectId }
    : { hadTradeSubscription: true, tradeExpiresAt: dayjs().add(1, 'month').toISOString() };
}

/** An in-memory app store for development and tests. */
export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let stored: Entitlement = { ...FREE_ENTITLEMENT, ...options.entitlement };
  let delayMs = options.delayMs ?? 0;
  let failure: FakeBillingFailure | null = null;
  let pendingOrder: Order | null = null;
  let purchaseCount = 0;

  async function simulateRequest(): Promise<void> {
    // Without a timer at 0 ms, calls also resolve under Jest's fake timers.
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (failure === 'offline') throw new BillingError('offline');
  }

  function setEntitlement(fields: Partial<Entitlement>): void {
    stored = { ...stored, ...fields };
    listeners.forEach((listener) => listener(deriveEntitlement(stored)));
  }

  async function placeOrder(order: Order): Promise<Entitlement> {
    purchaseCount += 1;
    await simulateRequest();
    const isOwned = order.product === 'pass' ? stored.hasPass : isTradeActive(stored);
    if (isOwned) throw new BillingError('alreadyOwned');
    if (failure === 'pending') pendingOrder = order;
    if (failure !== null) throw new BillingError(failure);
    if (pendingOrder?.product === order.product) pendingOrder = null;
    stored = { ...stored, ...getGrantedFields(order) };
    return deriveEntitlement(stored);
  }

  return {
    async getEntitlement() {
      await simulateRequest();
      return deriveEntitlement(stored);
    },
    buyPass: (projectId) => placeOrder({ product: 'pass', projectId }),
    subscribeTrade: () => placeOrder({ product: 'trade' }),
    async restore() {
      await simulateRequest();
      if (failure === 'refused') throw new BillingError('refused');
      return deriveEntitlement(stored);
    },
    async getPrices() {
      await simulateRequest();
      return SAMPLE_PRICES;
    },
    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    openSubscriptionSettings: simulateRequest,
    setDelay(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    setFailure(code) {
      failure = code;
    },
    setEntitlement,
    lapseSubscription() {
      const reportsNoExpiry = stored.tier === 'trade' && stored.tradeExpiresAt === null;
      setEntitlement({
        tier: stored.hasPass ? 'pass' : 'free',
        hadTradeSubscription: true,
        tradeExpiresAt: reportsNoExpiry ? null : dayjs().subtract(1, 'second').toISOString(),
      });
    },
    completePendingPurchase() {
      if (pendingOrder === null) return;
      const grantedFields = getGrantedFields(pendingOrder);
      pendingOrder = null;
      setEntitlement(grantedFields);
    },
    getState: () => ({
      delayMs,
      failure,
      entitlement: deriveEntitlement(stored),
      hasPendingPurchase: pendingOrder !== null,
      purchaseCount,
    }),
  };
}
