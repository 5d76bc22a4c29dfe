import { ErrorCode } from 'expo-iap';

import { BillingError, type BillingErrorCode } from '@/services/billing';

const BILLING_ERROR_CODES = new Map<unknown, BillingErrorCode>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.NetworkError, 'offline'],
  [ErrorCode.ServiceTimeout, 'offline'],
]);

/** Accepts rejections and error events; the latter are plain objects, not `Error` instances. */
export function toBillingError(cause: unknown): BillingError {
  if (cause instanceof BillingError) return cause;
  const code = typeof cause === 'object' && cause !== null && 'code' in cause ? cause.code : null;
  return new BillingError(BILLING_ERROR_CODES.get(code) ?? 'refused', { cause });
}
