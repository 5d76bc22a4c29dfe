import type { Entitlement } from '@/domain/types';

export type BillingErrorCode = 'offline' | 'cancelled' | 'refused' | 'pending' | 'alreadyOwned';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing call ended with code "${code}"`, options);
    this.code = code;
  }
}

/** Prices as the app store formats them for the user's storefront. */
export interface Prices {
  pass: string;
  trade: string;
}

/**
 * The app stores' billing. Every method rejects with a `BillingError`. An entitlement is the
 * store's complete response at that moment; `mergeEntitlement` combines it with the cache.
 */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  buyPass(projectId: string | null): Promise<Entitlement>;
  subscribeTrade(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getPrices(): Promise<Prices>;
  /** Reports purchases that complete outside a call. Returns the unsubscribe function. */
  addEntitlementListener(listener: (entitlement: Entitlement) => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}
