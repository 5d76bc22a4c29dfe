import {
  buildEntitlement,
  buildProfile,
  buildProject,
  buildProjectInput,
  buildProjects,
  buildQuote,
  TIMESTAMP,
} from '@/tests/support/builders';
import { launchStores, listProjects, relaunchStores } from '@/tests/support/launchStores';

const NOW = '2026-06-01T12:00:00.000Z';
beforeEach(() => jest.useFakeTimers({ now: Date.parse(NOW) }));

const ID = 'project-1';
const QUOTED = buildProject({ markupPct: 20, clientName: 'Example Ltd', quotes: [buildQuote()] });

const launch = (state, projects = [QUOTED], options = {}) =>
  launchStores({ projects, entitlement: buildEntitlement(state), ...options });

const loadSavedProjects = async (services) => listProjects(await relaunchStores(services));

const TRADE_ACTIONS = Object.entries({
  setMarkup: (store) => store.setMarkup(ID, 30),
  setClientDetails: (store) => store.setClientDetails(ID, { clientName: 'B', siteAddress: '' }),
  saveQuote: (store) => store.saveQuote(ID, buildQuote({ id: 'quote-2' })),
  deleteQuote: (store) => store.deleteQuote(ID, 'quote-1'),
});
const UNLOCKED_ACTIONS = Object.entries({
  editProject: (store) => store.editProject(ID, buildProjectInput({ size: 30 })),
  renameProject: (store) => store.renameProject(ID, 'Renamed'),
  setPriceBasis: (store) => store.setPriceBasis(ID, { type: 'customRate', ratePerUnit: 2000 }),
  deleteProject: (store) => store.deleteProject(ID),
});
const CREATE_ACTIONS = Object.entries({
  addProject: (store) => store.addProject(buildProjectInput()),
  duplicateProject: (store) => store.duplicateProject(ID, 'Copy'),
});

describe('creating', () => {
  it('saves a priced project', async () => {
    const { projectStore, services } = await launchStores();
    const id = await projectStore.addProject(buildProjectInput());
    expect(await loadSavedProjects(services)).toEqual([
      buildProject({ id, createdAt: NOW, updatedAt: NOW }),
    ]);
  });

  it('trims the name', async () => {
    const stores = await launchStores();
    await stores.projectStore.addProject(buildProjectInput({ name: ' Loft ' }));
    expect(listProjects(stores)[0].name).toBe('Loft');
  });

  it('writes nothing for invalid input', async () => {
    const { projectStore, services } = await launchStores();
    await expect(projectStore.addProject(buildProjectInput({ size: 2001 }))).rejects.toThrow();
    expect(services.storage.entries.size).toBe(0);
  });

  it.each([
    ['trade', 15],
    ['lapsed', 0],
  ])('on %s starts with a markup of %d', async (state, expected) => {
    const stores = await launch(state, [], { profile: buildProfile({ defaultMarkupPct: 15 }) });
    await stores.projectStore.addProject(buildProjectInput());
    expect(listProjects(stores)[0].markupPct).toBe(expected);
  });

  it('duplicates without the client and the quotes', async () => {
    const stores = await launch('trade');
    const id = await stores.projectStore.duplicateProject(ID, 'Copy');
    expect(listProjects(stores)).toEqual([
      QUOTED,
      buildProject({ id, name: 'Copy', markupPct: 20, createdAt: NOW, updatedAt: NOW }),
    ]);
  });

  it('keeps the free limit for simultaneous saves', async () => {
    const stores = await launchStores();
    const save = () => stores.projectStore.addProject(buildProjectInput());
    await Promise.allSettled([save(), save()]);
    expect(listProjects(stores)).toHaveLength(1);
  });
});

describe('editing', () => {
  it('writes one small record among 200 projects', async () => {
    const { projectStore, services } = await launch('trade', buildProjects(200));
    await projectStore.saveQuote('project-7', buildQuote());
    const entries = services.storage.writtenBatches.flat();
    expect(entries.map(([key]) => key)).toEqual(['quoin/project/project-7']);
    expect(entries[0][1].length).toBeLessThan(1500);
  });

  it('keeps both of two simultaneous edits', async () => {
    const { projectStore, services } = await launch('trade');
    await Promise.all([projectStore.renameProject(ID, 'New'), projectStore.setMarkup(ID, 30)]);
    expect(await loadSavedProjects(services)).toMatchObject([{ name: 'New', markupPct: 30 }]);
  });

  it('snaps the markup', async () => {
    const stores = await launch('trade');
    await stores.projectStore.setMarkup(ID, 20.3);
    expect(listProjects(stores)[0].markupPct).toBe(20.5);
  });

  it('replaces the quote that has the same id', async () => {
    const stores = await launch('trade');
    await stores.projectStore.saveQuote(ID, buildQuote({ amount: 5 }));
    expect(listProjects(stores)[0].quotes).toEqual([buildQuote({ amount: 5 })]);
  });

  it('advances updatedAt for a quote edit', async () => {
    const stores = await launch('trade');
    await stores.projectStore.deleteQuote(ID, 'quote-1');
    expect(listProjects(stores)).toMatchObject([{ createdAt: TIMESTAMP, updatedAt: NOW }]);
  });

  it('takes only the client fields from a stale project', async () => {
    const stores = await launch('trade');
    await stores.projectStore.setClientDetails(ID, buildProject({ clientName: 'B' }));
    expect(listProjects(stores)).toEqual([{ ...QUOTED, clientName: 'B', updatedAt: NOW }]);
  });

  it('does not recreate a deleted project', async () => {
    const { projectStore } = await launch('trade');
    void projectStore.deleteProject(ID);
    await expect(projectStore.setMarkup(ID, 5)).rejects.toMatchObject({ code: 'notFound' });
  });

  it('refuses a record too large for Android to read back', async () => {
    const { projectStore } = await launch('trade');
    const quote = buildQuote({ includedItemIds: ['x'.repeat(2_000_000)] });
    await expect(projectStore.saveQuote(ID, quote)).rejects.toThrow(RangeError);
  });
});

describe('deleting', () => {
  it('removes the project and its quotes from storage', async () => {
    const { projectStore, services } = await launchStores({ projects: [QUOTED] });
    await projectStore.deleteProject(ID);
    expect(services.storage.entries.size).toBe(0);
  });
});

describe.each([
  ['free', 1],
  ['pass', 2],
  ['lapsed', 3],
])('on %s with %d projects', (state, projectCount) => {
  const projects = [QUOTED, ...buildProjects(projectCount).slice(1)];

  it.each(CREATE_ACTIONS)('refuses %s', async (_, runAction) => {
    const { projectStore } = await launch(state, projects);
    await expect(runAction(projectStore)).rejects.toMatchObject({ code: 'projectLimit' });
  });

  it.each(TRADE_ACTIONS)('refuses %s', async (_, runAction) => {
    const { projectStore } = await launch(state, projects);
    await expect(runAction(projectStore)).rejects.toMatchObject({ code: 'locked' });
  });

  it.each(UNLOCKED_ACTIONS)('allows %s', async (_, runAction) => {
    const { projectStore, services } = await launch(state, projects);
    await runAction(projectStore);
    expect(await loadSavedProjects(services)).not.toContainEqual(QUOTED);
  });
});

describe('a lock', () => {
  it('follows the clock without a refresh', async () => {
    const { projectStore } = await launch('trade');
    jest.setSystemTime(Date.parse('2026-06-08T12:00:00.000Z'));
    await expect(projectStore.setMarkup(ID, 5)).rejects.toMatchObject({ code: 'locked' });
  });
});

describe.each([...CREATE_ACTIONS, ...TRADE_ACTIONS, ...UNLOCKED_ACTIONS])(
  'a failed write in %s',
  (_, runAction) => {
    async function failAction() {
      const stores = await launch('trade');
      stores.services.storage.setFailure('write', true);
      await expect(runAction(stores.projectStore)).rejects.toThrow('write failure');
      stores.services.storage.setFailure('write', false);
      return stores;
    }

    it('leaves the state unchanged', async () => {
      expect(listProjects(await failAction())).toEqual([QUOTED]);
    });

    it('succeeds on a retry', async () => {
      const { projectStore, services } = await failAction();
      await runAction(projectStore);
      expect(await loadSavedProjects(services)).not.toEqual([QUOTED]);
    });
  },
);
