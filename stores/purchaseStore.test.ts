import { buildEntitlement, buildProjects } from '@/tests/support/builders';
import { getProjectAccess, launchStores, relaunchStores } from '@/tests/support/launchStores';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const ID = 'project-1';

async function launch({ delayMs = 0, failure = null, entitlement } = {}) {
  const stores = await launchStores({ projects: buildProjects(2), entitlement });
  stores.services.billing.setDelay(delayMs);
  stores.services.billing.setFailure(failure);
  return stores;
}

/** The real app stores report a pass without a project. */
const reportPass = ({ entitlementStore }) =>
  entitlementStore.applyResponse(buildEntitlement('pass'));

describe('a purchase', () => {
  it('puts the pass on its project', async () => {
    const stores = await launch();
    expect(await stores.purchaseStore.buyPass(ID)).toBe('success');
    expect(getProjectAccess(stores, ID).isActiveProject).toBe(true);
  });

  it('of the subscription keeps an earlier pass', async () => {
    const stores = await launch({ entitlement: buildEntitlement('pass', { passProjectId: ID }) });
    await stores.purchaseStore.subscribeTrade();
    expect(getProjectAccess(stores, ID)).toMatchObject({ tier: 'trade', isActiveProject: true });
  });

  it('is made once for a double tap', async () => {
    const { purchaseStore, services } = await launch();
    const outcomes = await Promise.all([purchaseStore.buyPass(ID), purchaseStore.buyPass(ID)]);
    expect(outcomes).toEqual(['success', 'busy']);
    expect(services.billing.getState().purchaseCount).toBe(1);
  });

  it.each(['offline', 'cancelled', 'refused', 'pending'])(
    'grants nothing when %s',
    async (failure) => {
      const stores = await launch({ failure });
      expect(await stores.purchaseStore.buyPass(ID)).toBe(failure);
      expect(getProjectAccess(stores, ID).tier).toBe('free');
    },
  );

  it('of a pass that is already owned unlocks the project', async () => {
    const stores = await launch();
    stores.services.billing.setEntitlement({ hasPass: true });
    expect(await stores.purchaseStore.buyPass(ID)).toBe('alreadyOwned');
    expect(getProjectAccess(stores, ID).isActiveProject).toBe(true);
  });

  it('does not start when its project cannot be recorded', async () => {
    const { purchaseStore, services } = await launch();
    services.storage.setFailure('write', true);
    await expect(purchaseStore.buyPass(ID)).rejects.toThrow('write failure');
    expect(services.billing.getState().purchaseCount).toBe(0);
  });

  it('reports a cancellation even when the write after it fails', async () => {
    const { purchaseStore, services } = await launch({ failure: 'cancelled' });
    services.storage.setFailure('write', () => services.storage.writtenBatches.length > 0);
    expect(await purchaseStore.buyPass(ID)).toBe('cancelled');
  });
});

describe('a slow purchase', () => {
  async function startSlowPurchase(elapsedMs) {
    const stores = await launch({ delayMs: 20_000 });
    const outcome = stores.purchaseStore.buyPass(ID);
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return { ...stores, outcome };
  }

  it('is busy until the timeout', async () => {
    const { purchaseStore } = await startSlowPurchase(14_999);
    expect(purchaseStore.getState().busyAction).toBe('pass');
  });

  it('ends as offline after 15 s', async () => {
    const { purchaseStore, outcome } = await startSlowPurchase(15_000);
    expect(await outcome).toBe('offline');
    expect(purchaseStore.getState().busyAction).toBeNull();
  });

  it('is granted on its project after 20 s', async () => {
    expect(getProjectAccess(await startSlowPurchase(20_000), ID).isActiveProject).toBe(true);
  });

  it('is granted on its project after the app is killed', async () => {
    const { services } = await startSlowPurchase(5000);
    jest.clearAllTimers();
    services.billing.setDelay(0);
    services.billing.setEntitlement({ hasPass: true, passProjectId: null });
    const stores = await relaunchStores(services);
    await stores.entitlementStore.refresh();
    expect(getProjectAccess(stores, ID).isActiveProject).toBe(true);
  });
});

describe('a pass reported later', () => {
  it.each([
    ['pending', ID],
    ['offline', ID],
    ['cancelled', null],
    ['refused', null],
  ])('after the outcome %s goes to %s', async (failure, expectedId) => {
    const stores = await launch({ failure });
    await stores.purchaseStore.buyPass(ID);
    await reportPass(stores);
    expect(stores.entitlementStore.getState().entitlement.passProjectId).toBe(expectedId);
  });

  it.each(['cancelled', 'offline'])(
    'goes to the pending purchase when a second attempt is %s',
    async (failure) => {
      const stores = await launch({ failure: 'pending' });
      await stores.purchaseStore.buyPass(ID);
      stores.services.billing.setFailure(failure);
      await stores.purchaseStore.buyPass('project-2');
      await reportPass(stores);
      expect(getProjectAccess(stores, ID).isActiveProject).toBe(true);
    },
  );
});

describe('restore', () => {
  it('brings back an unassigned pass', async () => {
    const stores = await launch();
    stores.services.billing.setEntitlement({ hasPass: true });
    expect(await stores.purchaseStore.restore()).toBe('success');
    expect(getProjectAccess(stores, ID).canAssignPass).toBe(true);
  });

  it.each([
    [null, 'nothingToRestore'],
    ['offline', 'offline'],
  ])('with the failure %s ends as %s', async (failure, expectedOutcome) => {
    const { purchaseStore } = await launch({ failure });
    expect(await purchaseStore.restore()).toBe(expectedOutcome);
  });
});
