import { AppState } from 'react-native';

import { buildEntitlement, buildProjects } from '@/tests/support/builders';
import { createFakeServices } from '@/tests/support/fakeServices';
import { getProjectAccess } from '@/tests/support/launchStores';

import { createStores } from './createStores';
import { startEntitlementMonitor } from './entitlementMonitor';

const HOUR_MS = 3_600_000;
const WEEK_MS = 7 * 24 * HOUR_MS;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const buildExpiringTrade = () =>
  buildEntitlement('trade', { tradeExpiresAt: new Date(Date.now() + HOUR_MS).toISOString() });

/** Starts the monitor during hydration, as the app does. */
async function startMonitor(entitlement, configureBilling = () => undefined) {
  const appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const services = createFakeServices({ entitlement, projects: buildProjects(1) });
  const { billing } = services;
  configureBilling(billing);
  const stores = createStores(services);
  const stopMonitor = startEntitlementMonitor(stores.entitlementStore, billing);
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...stores,
    billing,
    stopMonitor,
    getTier: () => getProjectAccess(stores).tier,
    async changeAppState(status) {
      appStateListeners.forEach((listener) => listener(status));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

const setOffline = (billing) => billing.setFailure('offline');

describe('at launch', () => {
  it('checks with the app store', async () => {
    const { getTier } = await startMonitor(undefined, (billing) =>
      billing.setEntitlement({ hasPass: true }),
    );
    expect(getTier()).toBe('pass');
  });

  it('uses the cache without waiting for the app store', async () => {
    const { getTier } = await startMonitor(buildEntitlement('trade'), (billing) =>
      billing.setDelay(60_000),
    );
    expect(getTier()).toBe('trade');
  });
});

describe('at a deadline', () => {
  it('ends an offline cache after exactly seven days', async () => {
    const { getTier } = await startMonitor(buildEntitlement('pass'), setOffline);
    await jest.advanceTimersByTimeAsync(WEEK_MS - 1);
    expect(getTier()).toBe('pass');
    await jest.advanceTimersByTimeAsync(1);
    expect(getTier()).toBe('free');
  });

  it('renews the cache when online', async () => {
    const { getTier } = await startMonitor(buildEntitlement('pass'));
    await jest.advanceTimersByTimeAsync(3 * WEEK_MS);
    expect(getTier()).toBe('pass');
  });

  it('ends a subscription that expires offline', async () => {
    const { getTier } = await startMonitor(buildExpiringTrade(), setOffline);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(getTier()).toBe('free');
  });

  it('sets no further timer when nothing is left to expire', async () => {
    await startMonitor(buildExpiringTrade(), setOffline);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('on return to the foreground', () => {
  it('applies a deadline that passed while timers were suspended', async () => {
    const { getTier, changeAppState } = await startMonitor(buildEntitlement('pass'), setOffline);
    jest.setSystemTime(Date.now() + WEEK_MS);
    await changeAppState('active');
    expect(getTier()).toBe('free');
  });

  it('confirms an expired cache once online', async () => {
    const monitor = await startMonitor(buildEntitlement('pass'), setOffline);
    await jest.advanceTimersByTimeAsync(WEEK_MS);
    monitor.billing.setFailure(null);
    await monitor.changeAppState('active');
    expect(monitor.getTier()).toBe('pass');
  });
});

describe('on an event from the app store', () => {
  it('grants an approved purchase on its project', async () => {
    const monitor = await startMonitor(undefined, (billing) => billing.setFailure('pending'));
    await monitor.purchaseStore.buyPass('project-1');
    monitor.billing.completePendingPurchase();
    await jest.advanceTimersByTimeAsync(0);
    expect(getProjectAccess(monitor, 'project-1').isActiveProject).toBe(true);
  });
});

describe('after it stops', () => {
  it('ignores deadlines, the foreground and the app store', async () => {
    const monitor = await startMonitor(buildEntitlement('pass'));
    const state = monitor.entitlementStore.getState();
    monitor.stopMonitor();
    monitor.billing.setEntitlement({ hasPass: false });
    await monitor.changeAppState('active');
    await jest.advanceTimersByTimeAsync(WEEK_MS);
    expect(monitor.entitlementStore.getState()).toBe(state);
  });
});
