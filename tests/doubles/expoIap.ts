import { Platform } from 'react-native';

/*
 * A double of expo-iap's native module, so that the library's own JavaScript runs in tests. It
 * follows the Swift and Kotlin of expo-iap 5.8.1 and of the OpenIAP libraries that it pins
 * (Apple 3.6.0, Google 3.6.1), and models the store of the current Jest preset.
 */

export const PASS_ID = 'quoin.project_pass';
export const TRADE_ID = 'quoin.trade_monthly';
export const DAY_MS = 24 * 60 * 60 * 1000;

const isIos = Platform.OS === 'ios';
const BASE_PLAN_TOKEN = 'base-plan-token';
const OFFERS = [
  { id: 'trial', basePlanIdAndroid: 'monthly', offerTokenAndroid: 'trial-token' },
  { id: 'monthly', basePlanIdAndroid: 'monthly', offerTokenAndroid: BASE_PLAN_TOKEN },
];
const PRODUCTS = [
  { id: PASS_ID, type: 'in-app', displayPrice: '9,99 €' },
  { id: TRADE_ID, type: 'subs', displayPrice: '14,99 €', subscriptionOffers: isIos ? [] : OFFERS },
].map((product) => ({ ...product, platform: Platform.OS }));

// Ids are unique across tests, because the library drops iOS events with an id it has seen.
let transactionCount = 0;

/** Native calls carry the error's fields as JSON in the message. */
function createNativeError(code, productId) {
  const message = `OPENIAP_ERROR_JSON:${JSON.stringify({ code, productId })}`;
  return Object.assign(new Error(message), { code });
}

function createPurchase(productId, fields) {
  const id = String((transactionCount += 1));
  const expiryFields = productId === TRADE_ID && { expirationDateIOS: Date.now() + 30 * DAY_MS };
  return {
    id,
    productId,
    transactionId: id,
    purchaseToken: `token-${id}`,
    purchaseState: 'purchased',
    transactionDate: Date.now(),
    quantity: 1,
    isAutoRenewing: productId === TRADE_ID,
    ...(isIos ? { store: 'apple', ...expiryFields } : { store: 'google' }),
    ...fields,
  };
}

function createStoreDouble() {
  const listeners = { 'purchase-updated': new Set(), 'purchase-error': new Set() };
  const finishedIds = new Set();
  let purchases = [];

  const isActive = (purchase) =>
    !purchase.revocationDateIOS && (purchase.expirationDateIOS ?? Infinity) > Date.now();
  const serializePurchase = (purchase) =>
    isIos ? { ...purchase } : { ...purchase, isAcknowledgedAndroid: finishedIds.has(purchase.id) };

  function assertConnected() {
    // iOS connects on demand.
    if (!isIos && !store.isConnected) throw createNativeError('service-error');
  }

  function failPurchase(code, productId) {
    store.emitEvent('purchase-error', { code, productId });
    throw createNativeError(code, productId);
  }

  const nativeModule = {
    addListener: jest.fn((eventName, listener) => {
      listeners[eventName].add(listener);
      return { remove: () => listeners[eventName].delete(listener) };
    }),
    initConnection: jest.fn(async () => (store.isConnected = true)),
    fetchProducts: jest.fn(async (...args) => {
      assertConnected();
      const [type, skus] = isIos ? [args[0].type, args[0].skus] : args;
      return PRODUCTS.filter((product) => product.type === type && skus.includes(product.id));
    }),
    getAvailableItems: jest.fn(async (_options, onlyIncludeActiveItemsIOS) => {
      assertConnected();
      if (store.isListStale) return [];
      return (onlyIncludeActiveItemsIOS ? purchases.filter(isActive) : purchases).map(
        serializePurchase,
      );
    }),
    requestPurchase: jest.fn(async (args) => {
      assertConnected();
      const productId = isIos ? args.request.apple.sku : args.skus[0];
      if (!isIos && args.type === 'subs' && !args.subscriptionOffers[0]?.offerToken) {
        failPurchase('sku-offer-mismatch', productId);
      }
      const outcome = await store.paymentOutcome;
      // Both stores answer a repeat purchase with the existing one.
      let purchase = purchases.find((owned) => owned.productId === productId && isActive(owned));
      const isRepeat = purchase !== undefined;
      if (outcome === 'pending' && isIos) failPurchase('deferred-payment', productId);
      if (outcome !== 'pending' && outcome !== 'purchased') failPurchase(outcome, productId);
      purchase ??= store.addPurchase(productId, { purchaseState: outcome });
      const payload = serializePurchase(purchase);
      if (!isIos) {
        store.emitEvent('purchase-updated', payload);
        return [payload];
      }
      // iOS emits from a separate task, and not again for a transaction that it has emitted.
      if (!isRepeat) setTimeout(() => store.emitEvent('purchase-updated', payload));
      return payload;
    }),
    ...(isIos
      ? {
          finishTransaction: jest.fn(async ({ id }) => finishedIds.add(id)),
          getPendingTransactionsIOS: jest.fn(async () =>
            purchases.filter(({ id }) => !finishedIds.has(id)),
          ),
          syncIOS: jest.fn(async () => true),
        }
      : {
          acknowledgePurchaseAndroid: jest.fn(async (token) =>
            finishedIds.add(purchases.find(({ purchaseToken }) => purchaseToken === token).id),
          ),
          deepLinkToSubscriptionsAndroid: jest.fn(async () => {}),
        }),
  };

  const store = {
    nativeModule,
    finishMock: nativeModule.finishTransaction ?? nativeModule.acknowledgePurchaseAndroid,
    basePlanToken: BASE_PLAN_TOKEN,
    isConnected: false,
    isListStale: false,
    /** `purchased`, `pending` or an expo-iap error code; a promise keeps the payment sheet open. */
    paymentOutcome: 'purchased',
    emitEvent(eventName, payload) {
      if (store.isConnected) [...listeners[eventName]].forEach((listener) => listener(payload));
    },
    /** Adds an unfinished purchase without an event. */
    addPurchase(productId, fields) {
      const purchase = createPurchase(productId, fields);
      purchases.push(purchase);
      return purchase;
    },
    /** Completes a purchase outside the payment sheet: an approval, a renewal or a promo code. */
    completePurchase(productId) {
      purchases = purchases.filter(
        (purchase) => purchase.productId !== productId || purchase.purchaseState !== 'pending',
      );
      store.emitEvent('purchase-updated', serializePurchase(store.addPurchase(productId)));
    },
    /** Neither store emits an event for a refund. */
    refundProduct(productId) {
      purchases = purchases.flatMap((purchase) => {
        if (purchase.productId !== productId) return [purchase];
        return isIos ? [{ ...purchase, revocationDateIOS: Date.now() }] : [];
      });
    },
    getFinishedProductIds: () =>
      purchases.filter(({ id }) => finishedIds.has(id)).map(({ productId }) => productId),
  };
  return store;
}

let currentStore;

/** Registers a new store as the `ExpoIap` native module and returns its controls. */
export function installStoreDouble() {
  currentStore = createStoreDouble();
  // The library caches the native module, so its methods delegate to the current test's store.
  globalThis.expo.modules.ExpoIap ??= Object.fromEntries(
    Object.keys(currentStore.nativeModule).map((name) => [
      name,
      (...args) => currentStore.nativeModule[name](...args),
    ]),
  );
  return currentStore;
}
