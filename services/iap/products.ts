import { fetchProducts, type ProductOrSubscription, type RequestPurchaseProps } from 'expo-iap';

import type { Prices } from '@/services/billing';

export const PASS_PRODUCT_ID = 'quoin.project_pass';
export const TRADE_PRODUCT_ID = 'quoin.trade_monthly';

export type ProductId = typeof PASS_PRODUCT_ID | typeof TRADE_PRODUCT_ID;

export function isKnownProductId(productId: string): productId is ProductId {
  return productId === PASS_PRODUCT_ID || productId === TRADE_PRODUCT_ID;
}

async function fetchProduct(productId: ProductId): Promise<ProductOrSubscription> {
  const type = productId === TRADE_PRODUCT_ID ? 'subs' : 'in-app';
  const product = (await fetchProducts({ skus: [productId], type }))?.[0];
  // Google Play can list an unavailable product with an empty price instead of omitting it.
  if (!product?.displayPrice) throw new Error(`The store does not sell product "${productId}"`);
  return product;
}

export async function fetchPrices(): Promise<Prices> {
  const [pass, trade] = await Promise.all([
    fetchProduct(PASS_PRODUCT_ID),
    fetchProduct(TRADE_PRODUCT_ID),
  ]);
  return { pass: pass.displayPrice, trade: trade.displayPrice };
}

/** Selects the base plan, because `displayPrice` is its price and not a promotional offer's. */
function getBasePlanOfferToken(product: ProductOrSubscription): string {
  const basePlan = product.subscriptionOffers?.find(
    (offer) => offer.id === offer.basePlanIdAndroid,
  );
  if (!basePlan?.offerTokenAndroid) {
    throw new Error(`Product "${product.id}" has no base plan with an offer token`);
  }
  return basePlan.offerTokenAndroid;
}

export async function createPurchaseRequest(sku: ProductId): Promise<RequestPurchaseProps> {
  const product = await fetchProduct(sku);
  if (sku === PASS_PRODUCT_ID) {
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  }
  if (product.platform === 'ios') return { type: 'subs', request: { apple: { sku } } };
  const subscriptionOffers = [{ sku, offerToken: getBasePlanOfferToken(product) }];
  return { type: 'subs', request: { google: { skus: [sku], subscriptionOffers } } };
}
