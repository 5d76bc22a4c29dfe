import {
  buildEntitlement,
  buildProfile,
  buildProject,
  buildProjectInput,
  buildProjects,
  encodeRecord,
} from '@/tests/support/builders';
import { createFakeServices } from '@/tests/support/fakeServices';
import { launchStores, listProjects, relaunchStores } from '@/tests/support/launchStores';

import { createStores } from './createStores';

jest.useFakeTimers();

const createTradeServices = () =>
  createFakeServices({ projects: buildProjects(3), entitlement: buildEntitlement('trade') });

describe('slow hydration', () => {
  function startSlowLaunch() {
    const services = createTradeServices();
    services.storage.setDelay('read', 1000);
    const stores = createStores(services);
    void stores.projectStore.addProject(buildProjectInput({ name: 'Early' }));
    void stores.entitlementStore.refresh();
    return services;
  }

  it('writes nothing until it ends', async () => {
    const { storage } = startSlowLaunch();
    await jest.advanceTimersByTimeAsync(3999);
    expect(storage.writtenBatches).toEqual([]);
  });

  it('keeps three saved projects and an early write', async () => {
    const services = startSlowLaunch();
    await jest.runAllTimersAsync();
    services.storage.setDelay('read', 0);
    const names = listProjects(await relaunchStores(services)).map((project) => project.name);
    expect(names).toEqual(['Project 1', 'Project 2', 'Project 3', 'Early']);
  });
});

describe('failed hydration', () => {
  async function launchWithReadFailure(services = createTradeServices()) {
    services.storage.setFailure('read', true);
    const stores = await relaunchStores(services);
    services.storage.setFailure('read', false);
    return stores;
  }

  it('is reported', async () => {
    const { hydrationStore } = await launchWithReadFailure();
    expect(hydrationStore.getState().status).toBe('failed');
  });

  it('refuses writes', async () => {
    const { projectStore } = await launchWithReadFailure();
    await expect(projectStore.addProject(buildProjectInput())).rejects.toMatchObject({
      code: 'notLoaded',
    });
  });

  it('loads the projects on a retry', async () => {
    const stores = await launchWithReadFailure();
    await stores.hydrationStore.hydrate();
    expect(listProjects(stores)).toEqual(buildProjects(3));
  });

  it('applies the response that the app store gave before the retry', async () => {
    const { services, entitlementStore, hydrationStore } =
      await launchWithReadFailure(createFakeServices());
    services.billing.setEntitlement({ hasPass: true });
    await entitlementStore.refresh();
    await hydrationStore.hydrate();
    await jest.runAllTimersAsync();
    expect(entitlementStore.getState().entitlement.tier).toBe('pass');
  });
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"da', 'corrupt'],
  ['no format version', JSON.stringify(buildProject({ id: 'bad' })), 'corrupt'],
  ['an invalid field', encodeRecord({ ...buildProject({ id: 'bad' }), size: '25' }), 'corrupt'],
  ['the id of another key', encodeRecord(buildProject({ name: 'Misplaced' })), 'corrupt'],
  ['a newer format', encodeRecord(buildProject({ id: 'bad' }), 2), 'newerFormat'],
])('a project record with %s', (_, text, reason) => {
  const launch = () =>
    launchStores({
      entries: { 'quoin/project/bad': text },
      projects: buildProjects(2),
      entitlement: buildEntitlement('trade'),
    });

  it('hides no other project', async () => {
    expect(listProjects(await launch())).toEqual(buildProjects(2));
  });

  it('is reported', async () => {
    const { projectStore } = await launch();
    expect(projectStore.getState().unreadableReasons).toEqual([reason]);
  });

  it('is left untouched', async () => {
    const { projectStore, services } = await launch();
    await projectStore.addProject(buildProjectInput());
    await projectStore.deleteProject('bad');
    expect(services.storage.entries.get('quoin/project/bad')).toBe(text);
  });
});

describe('an unreadable business profile', () => {
  const launch = (text) =>
    launchStores({
      entries: { 'quoin/business/profile': text },
      entitlement: buildEntitlement('trade'),
    });

  it('is copied before a save replaces it', async () => {
    const { businessStore, services } = await launch('{broken');
    await businessStore.saveDetails(buildProfile());
    const copyKey = `corrupt/${Date.now()}/quoin/business/profile`;
    expect(services.storage.entries.get(copyKey)).toBe('{broken');
  });

  it('is never replaced when its format is newer', async () => {
    const { businessStore } = await launch(encodeRecord({}, 2));
    await expect(businessStore.saveDetails(buildProfile())).rejects.toMatchObject({
      code: 'newerFormat',
    });
  });
});

describe('a corrupt entitlement cache', () => {
  it('is rebuilt by the next check', async () => {
    const stores = await launchStores({ entries: { 'quoin/entitlement/cache': '{broken' } });
    stores.services.billing.setEntitlement({ hasPass: true });
    await stores.entitlementStore.refresh();
    const { entitlementStore } = await relaunchStores(stores.services);
    expect(entitlementStore.getState().entitlement.tier).toBe('pass');
  });
});
