import { getNetworkStateAsync } from 'expo-network';
import { Linking, Platform } from 'react-native';

import { DAY_MS, installStoreDouble, PASS_ID, TRADE_ID } from '@/tests/doubles/expoIap';

import { BillingError } from './billing';
import { createIapBilling } from './iapBilling';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const NOW = Date.parse('2026-03-10T12:00:00Z');
const formatDayOffset = (dayCount) => new Date(NOW + dayCount * DAY_MS).toISOString();
const flushEvents = () => jest.advanceTimersByTimeAsync(1);

let store;
let billing;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: true });
  store = installStoreDouble();
  billing = createIapBilling();
});
afterEach(() => jest.useRealTimers());

async function expectErrorCode(promise, code) {
  await expect(promise).rejects.toBeInstanceOf(BillingError);
  await expect(promise).rejects.toMatchObject({ code });
}

async function addListener() {
  const listener = jest.fn();
  billing.addEntitlementListener(listener);
  await flushEvents();
  return listener;
}

/** Starts `buyPass` and leaves the payment sheet open until `closeSheet(outcome)`. */
async function openPaymentSheet() {
  let closeSheet;
  store.paymentOutcome = new Promise((resolve) => (closeSheet = resolve));
  const result = billing.buyPass('kitchen');
  await flushEvents();
  return { result, closeSheet };
}

describe('connection', () => {
  test('creation makes no native call', () => {
    Object.values(store.nativeModule).forEach((method) => expect(method).not.toHaveBeenCalled());
  });

  test.each([
    'getEntitlement',
    'buyPass',
    'subscribeTrade',
    'restore',
    'getPrices',
    'openSubscriptionSettings',
  ])('%s rejects offline although the store would response', async (method) => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: false, isInternetReachable: false });
    await expectErrorCode(billing[method](null), 'offline');
  });

  test('a network without internet access is offline', async () => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });
    await expectErrorCode(billing.getEntitlement(), 'offline');
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('init-connection'))],
    ['resolves with false', async () => false],
  ])('the next call retries when initConnection %s', async (_name, initConnection) => {
    store.nativeModule.initConnection.mockImplementationOnce(initConnection);
    await expectErrorCode(billing.getEntitlement(), 'refused');
    expect((await billing.getEntitlement()).tier).toBe('free');
  });

  test('the next call reconnects after the store disconnects', async () => {
    await billing.getEntitlement();
    store.isConnected = false;
    expect((await billing.getEntitlement()).tier).toBe('free');
  });
});

describe('getEntitlement', () => {
  test('is free and verified without purchases', async () => {
    expect(await billing.getEntitlement()).toEqual({
      tier: 'free',
      hasPass: false,
      hadTradeSubscription: false,
      passProjectId: null,
      tradeExpiresAt: null,
      lastVerifiedAt: formatDayOffset(0),
    });
  });

  test('reports both products of one owner', async () => {
    store.addPurchase(PASS_ID);
    store.addPurchase(TRADE_ID);
    expect(await billing.getEntitlement()).toMatchObject({ tier: 'trade', hasPass: true });
  });

  test('rejects instead of responseing free when the query fails', async () => {
    store.nativeModule.getAvailableItems.mockRejectedValueOnce(new Error('service-error'));
    await expectErrorCode(billing.getEntitlement(), 'refused');
  });

  test.each([PASS_ID, TRADE_ID])('drops a refunded %s', async (productId) => {
    store.addPurchase(productId);
    await billing.getEntitlement();
    store.refundProduct(productId);
    expect(await billing.getEntitlement()).toMatchObject({ tier: 'free', tradeExpiresAt: null });
  });

  test('finishes a purchase that is unfinished at launch', async () => {
    store.addPurchase(PASS_ID);
    await billing.getEntitlement();
    await flushEvents();
    expect(store.getFinishedProductIds()).toEqual([PASS_ID]);
  });

  test('does not finish a purchase twice', async () => {
    await billing.buyPass(null);
    await flushEvents();
    await billing.getEntitlement();
    await flushEvents();
    expect(store.finishMock).toHaveBeenCalledTimes(1);
  });

  test('neither grants nor finishes an unknown product', async () => {
    store.addPurchase('quoin.unknown');
    expect((await billing.getEntitlement()).tier).toBe('free');
    await flushEvents();
    expect(store.finishMock).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  test('only the response of buyPass names the project', async () => {
    const entitlement = await billing.buyPass('kitchen');
    expect(entitlement).toMatchObject({ tier: 'pass', hasPass: true, passProjectId: 'kitchen' });
    expect((await billing.getEntitlement()).passProjectId).toBeNull();
  });

  test('subscribing keeps an owned pass in the response', async () => {
    store.addPurchase(PASS_ID);
    expect(await billing.subscribeTrade()).toMatchObject({ tier: 'trade', hasPass: true });
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['already-owned', 'alreadyOwned'],
    ['network-error', 'offline'],
    ['billing-unavailable', 'refused'],
    ['pending', 'pending'],
  ])('outcome %s rejects with %s', async (outcome, code) => {
    store.paymentOutcome = outcome;
    await expectErrorCode(billing.buyPass('kitchen'), code);
  });

  test('a pending payment is neither granted nor finished', async () => {
    store.paymentOutcome = 'pending';
    await billing.buyPass('kitchen').catch(() => {});
    expect((await billing.getEntitlement()).tier).toBe('free');
    await flushEvents();
    expect(store.finishMock).not.toHaveBeenCalled();
  });

  test('resolves when the store responds with the pass already owned', async () => {
    store.addPurchase(PASS_ID);
    expect(await billing.buyPass('loft')).toMatchObject({ hasPass: true, passProjectId: 'loft' });
  });

  test('waits for the event when requestPurchase resolves without a purchase', async () => {
    store.nativeModule.requestPurchase.mockResolvedValueOnce([]);
    const { result } = await openPaymentSheet();
    store.completePurchase(PASS_ID);
    expect((await result).hasPass).toBe(true);
  });

  test('rejects on an error event when requestPurchase resolves without a purchase', async () => {
    store.nativeModule.requestPurchase.mockResolvedValueOnce([]);
    const { result } = await openPaymentSheet();
    store.emitEvent('purchase-error', { code: 'user-cancelled', productId: PASS_ID });
    await expectErrorCode(result, 'cancelled');
  });

  test('ignores an unrelated error event', async () => {
    const { result, closeSheet } = await openPaymentSheet();
    store.emitEvent('purchase-error', { code: 'query-product' });
    closeSheet('purchased');
    expect((await result).hasPass).toBe(true);
  });

  test('is granted after a slow payment sheet and a lost connection', async () => {
    const { result, closeSheet } = await openPaymentSheet();
    await jest.advanceTimersByTimeAsync(10 * 60 * 1000);
    getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    closeSheet('purchased');
    expect(await result).toMatchObject({ hasPass: true, passProjectId: 'kitchen' });
  });

  test('is granted while the finish is still running', async () => {
    store.finishMock.mockReturnValueOnce(new Promise(() => {}));
    expect((await billing.buyPass(null)).hasPass).toBe(true);
  });

  test('a failed finish is retried by the next check', async () => {
    store.finishMock.mockRejectedValueOnce(new Error('service-error'));
    expect((await billing.buyPass(null)).hasPass).toBe(true);
    await flushEvents();
    expect(store.getFinishedProductIds()).toEqual([]);
    await billing.getEntitlement();
    await flushEvents();
    expect(store.getFinishedProductIds()).toEqual([PASS_ID]);
  });

  test('stays in the responses while the list is stale', async () => {
    store.isListStale = true;
    expect((await billing.subscribeTrade()).tier).toBe('trade');
    expect((await billing.getEntitlement()).tier).toBe('trade');
  });

  test('is dropped after a refund in the same app run', async () => {
    await billing.buyPass(null);
    store.refundProduct(PASS_ID);
    await jest.advanceTimersByTimeAsync(5 * 60 * 1000);
    expect((await billing.getEntitlement()).hasPass).toBe(false);
  });
});

describe('listeners', () => {
  test('an approved pending payment is reported and finished', async () => {
    const listener = await addListener();
    store.paymentOutcome = 'pending';
    await billing.buyPass('kitchen').catch(() => {});
    store.completePurchase(PASS_ID);
    await flushEvents();
    expect(listener.mock.calls).toEqual([
      [expect.objectContaining({ tier: 'pass', passProjectId: null })],
    ]);
    expect(store.getFinishedProductIds()).toEqual([PASS_ID]);
  });

  test('a purchase is reported before any call, even if the list is stale', async () => {
    const listener = await addListener();
    store.isListStale = true;
    store.completePurchase(TRADE_ID);
    await flushEvents();
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ tier: 'trade' }));
  });

  test('another product is reported while the payment sheet is open', async () => {
    const listener = await addListener();
    await openPaymentSheet();
    store.completePurchase(TRADE_ID);
    await flushEvents();
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ tier: 'trade' }));
  });

  test('a purchase that a call returns is not reported again', async () => {
    const listener = await addListener();
    await billing.buyPass('kitchen');
    await flushEvents();
    expect(listener).not.toHaveBeenCalled();
  });

  test('no partial entitlement is reported when the query fails', async () => {
    const listener = await addListener();
    store.nativeModule.getAvailableItems.mockRejectedValueOnce(new Error('service-error'));
    store.completePurchase(TRADE_ID);
    await flushEvents();
    expect(listener).not.toHaveBeenCalled();
  });

  test('an unsubscribed listener is not called', async () => {
    const listener = jest.fn();
    billing.addEntitlementListener(listener)();
    await flushEvents();
    store.completePurchase(PASS_ID);
    await flushEvents();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('getPrices', () => {
  test('returns the localized prices', async () => {
    expect(await billing.getPrices()).toEqual({ pass: '9,99 €', trade: '14,99 €' });
  });

  test('rejects when the store lacks a product', async () => {
    store.nativeModule.fetchProducts.mockResolvedValueOnce([]);
    await expectErrorCode(billing.getPrices(), 'refused');
  });
});

if (Platform.OS === 'ios') {
  describe('App Store', () => {
    test('the latest renewal sets the expiry', async () => {
      store.addPurchase(TRADE_ID, { expirationDateIOS: NOW + 20 * DAY_MS });
      store.addPurchase(TRADE_ID, { expirationDateIOS: NOW - 10 * DAY_MS });
      const expected = { tier: 'trade', tradeExpiresAt: formatDayOffset(20) };
      expect(await billing.getEntitlement()).toMatchObject(expected);
    });

    test('an expired subscription is lapsed', async () => {
      store.addPurchase(TRADE_ID, { expirationDateIOS: NOW - DAY_MS });
      const expected = { tier: 'free', hadTradeSubscription: true };
      expect(await billing.getEntitlement()).toMatchObject(expected);
    });

    test('a subscription is active until its grace period ends', async () => {
      store.addPurchase(TRADE_ID, {
        expirationDateIOS: NOW - DAY_MS,
        renewalInfoIOS: { willAutoRenew: true, gracePeriodExpirationDate: NOW + 15 * DAY_MS },
      });
      const expected = { tier: 'trade', tradeExpiresAt: formatDayOffset(15) };
      expect(await billing.getEntitlement()).toMatchObject(expected);
    });

    test('restore includes what the sync finds', async () => {
      store.nativeModule.syncIOS.mockImplementationOnce(async () => {
        store.addPurchase(PASS_ID);
        return true;
      });
      expect((await billing.restore()).tier).toBe('pass');
    });

    test('restore rejects when the sync fails', async () => {
      store.nativeModule.syncIOS.mockRejectedValueOnce(new Error('service-error'));
      await expectErrorCode(billing.restore(), 'refused');
    });

    test('opens the subscription settings', async () => {
      await billing.openSubscriptionSettings();
      expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
    });
  });
} else {
  describe('Google Play', () => {
    test('a listed subscription is active without an expiry', async () => {
      store.addPurchase(TRADE_ID);
      expect(await billing.getEntitlement()).toMatchObject({ tier: 'trade', tradeExpiresAt: null });
    });

    test('subscribes with the offer token of the base plan', async () => {
      await billing.subscribeTrade();
      expect(store.nativeModule.requestPurchase.mock.calls[0][0].subscriptionOffers).toEqual([
        { sku: TRADE_ID, offerToken: store.basePlanToken },
      ]);
    });

    test('restore includes an owned pass', async () => {
      store.addPurchase(PASS_ID);
      expect((await billing.restore()).tier).toBe('pass');
    });

    test('opens the settings of the trade subscription', async () => {
      await billing.openSubscriptionSettings();
      expect(store.nativeModule.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith(
        expect.objectContaining({ skuAndroid: TRADE_ID }),
      );
    });
  });
}
