import { createFakeBilling } from './fakeBilling';

const NOW = '2026-03-10T12:00:00.000Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

test('responds without a timer by default and stamps the current time', async () => {
  const entitlement = await createFakeBilling().getEntitlement();
  expect(entitlement).toMatchObject({ tier: 'free', lastVerifiedAt: NOW });
});

test('responds only after the delay', async () => {
  const onResolve = jest.fn();
  createFakeBilling({ delayMs: 500 }).getEntitlement().then(onResolve);
  await jest.advanceTimersByTimeAsync(499);
  expect(onResolve).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResolve).toHaveBeenCalled();
});

test('restores the pass with its project', async () => {
  const billing = createFakeBilling();
  await billing.buyPass('kitchen');
  expect(await billing.restore()).toMatchObject({ tier: 'pass', passProjectId: 'kitchen' });
});

test('ends a subscription after one month', async () => {
  const billing = createFakeBilling();
  await billing.subscribeTrade();
  jest.setSystemTime(new Date('2026-04-09T12:00:00Z'));
  expect((await billing.getEntitlement()).tier).toBe('trade');
  jest.setSystemTime(new Date('2026-04-11T12:00:00Z'));
  expect((await billing.getEntitlement()).tier).toBe('free');
});

test.each([null, '2026-04-01T00:00:00.000Z'])(
  'lapses a subscription with expiry %s to the pass',
  async (tradeExpiresAt) => {
    const entitlement = { tier: 'trade', hasPass: true, tradeExpiresAt };
    const billing = createFakeBilling({ entitlement });
    expect((await billing.getEntitlement()).tier).toBe('trade');
    billing.lapseSubscription();
    expect(await billing.restore()).toMatchObject({ tier: 'pass', hadTradeSubscription: true });
  },
);

test.each([
  ['offline', ['getEntitlement', 'getPrices', 'restore', 'buyPass', 'subscribeTrade']],
  ['refused', ['restore', 'buyPass', 'subscribeTrade']],
  ['cancelled', ['buyPass', 'subscribeTrade']],
  ['pending', ['buyPass', 'subscribeTrade']],
])('failure %s rejects %j', async (code, expectedMethods) => {
  const billing = createFakeBilling();
  billing.setFailure(code);
  const rejections = [];
  for (const method of ['getEntitlement', 'getPrices', 'restore', 'buyPass', 'subscribeTrade']) {
    await billing[method](null).catch((error) => rejections.push([method, error.code]));
  }
  expect(rejections).toEqual(expectedMethods.map((method) => [method, code]));
});

test.each(['buyPass', 'subscribeTrade'])('rejects a second %s and counts both', async (method) => {
  const billing = createFakeBilling();
  await billing[method](null);
  await expect(billing[method](null)).rejects.toMatchObject({ code: 'alreadyOwned' });
  expect(billing.getState().purchaseCount).toBe(2);
});

test('reports a completed pending purchase to listeners', async () => {
  const billing = createFakeBilling();
  const listener = jest.fn();
  billing.addEntitlementListener(listener);
  billing.setFailure('pending');
  await billing.buyPass('kitchen').catch(() => {});
  expect(billing.getState().hasPendingPurchase).toBe(true);
  billing.completePendingPurchase();
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ tier: 'pass' }));
  expect(billing.getState().hasPendingPurchase).toBe(false);
});

test('reports replaced fields until the listener unsubscribes', () => {
  const billing = createFakeBilling();
  const listener = jest.fn();
  const unsubscribe = billing.addEntitlementListener(listener);
  billing.setEntitlement({ hasPass: true });
  unsubscribe();
  billing.setEntitlement({ hasPass: false });
  expect(listener.mock.calls).toEqual([[expect.objectContaining({ tier: 'pass' })]]);
});
