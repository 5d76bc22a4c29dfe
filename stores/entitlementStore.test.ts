import { buildEntitlement, buildProjects } from '@/tests/support/builders';
import { getProjectAccess, launchStores, relaunchStores } from '@/tests/support/launchStores';

jest.useFakeTimers();

const launchWithPass = () =>
  launchStores({
    projects: buildProjects(2),
    entitlement: buildEntitlement('pass', { passProjectId: 'project-1' }),
  });

describe('the pass', () => {
  it('unlocks only the project that it moved to', async () => {
    const stores = await launchWithPass();
    await stores.entitlementStore.assignPass('project-2');
    expect(getProjectAccess(stores, 'project-1').canViewDetails).toBe(false);
    expect(getProjectAccess(stores, 'project-2').canViewDetails).toBe(true);
  });

  it('stays moved after a restart and a check', async () => {
    const { entitlementStore, services } = await launchWithPass();
    await entitlementStore.assignPass('project-2');
    const stores = await relaunchStores(services);
    await stores.entitlementStore.refresh();
    expect(getProjectAccess(stores, 'project-2').isActiveProject).toBe(true);
  });

  it('does not move when the write fails', async () => {
    const stores = await launchWithPass();
    stores.services.storage.setFailure('write', true);
    await expect(stores.entitlementStore.assignPass('project-2')).rejects.toThrow('write failure');
    expect(getProjectAccess(stores, 'project-1').isActiveProject).toBe(true);
  });

  it('does not move to an unknown project', async () => {
    const { entitlementStore } = await launchWithPass();
    await expect(entitlementStore.assignPass('other')).rejects.toMatchObject({ code: 'notFound' });
  });

  it('cannot be assigned without owning it', async () => {
    const { entitlementStore } = await launchStores({ projects: buildProjects(1) });
    await expect(entitlementStore.assignPass('project-1')).rejects.toMatchObject({
      code: 'locked',
    });
  });

  it('stays owned and assignable after its project is deleted', async () => {
    const { projectStore, services } = await launchWithPass();
    await projectStore.deleteProject('project-1');
    expect(getProjectAccess(await relaunchStores(services), 'project-2')).toMatchObject({
      tier: 'pass',
      canViewDetails: false,
      canAssignPass: true,
    });
  });
});

describe('refresh', () => {
  it('removes a refunded pass', async () => {
    const stores = await launchWithPass();
    stores.services.billing.setEntitlement({ hasPass: false });
    await stores.entitlementStore.refresh();
    expect(getProjectAccess(stores, 'project-1')).toMatchObject({
      canViewDetails: false,
      needsConfirmation: false,
    });
  });

  it('leaves the cache alone when the check fails', async () => {
    const { entitlementStore, services } = await launchWithPass();
    const { entitlement } = entitlementStore.getState();
    services.billing.setFailure('offline');
    await entitlementStore.refresh();
    expect(entitlementStore.getState().entitlement).toBe(entitlement);
    expect(services.storage.writtenBatches).toEqual([]);
  });

  it('discards a response that a purchase has overtaken', async () => {
    const { entitlementStore, services } = await launchStores();
    services.billing.setDelay(1000);
    void entitlementStore.refresh();
    await entitlementStore.applyResponse(buildEntitlement('trade'));
    await jest.runAllTimersAsync();
    expect(entitlementStore.getState().entitlement.tier).toBe('trade');
  });
});

describe('a response that cannot be written', () => {
  async function applyUnsavedResponse() {
    const stores = await launchStores();
    stores.services.storage.setFailure('write', true);
    await stores.entitlementStore.applyResponse(buildEntitlement('trade'));
    stores.services.storage.setFailure('write', false);
    return stores;
  }

  it('is granted and reported', async () => {
    const { entitlementStore } = await applyUnsavedResponse();
    expect(entitlementStore.getState()).toMatchObject({
      entitlement: { tier: 'trade' },
      hasUnsavedResponse: true,
    });
  });

  it('is written by a retry', async () => {
    const { entitlementStore, services } = await applyUnsavedResponse();
    await entitlementStore.saveCache();
    expect(entitlementStore.getState().hasUnsavedResponse).toBe(false);
    expect(getProjectAccess(await relaunchStores(services)).tier).toBe('trade');
  });
});
