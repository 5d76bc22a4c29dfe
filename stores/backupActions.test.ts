import { serializeBackup } from '@/domain/backup';
import {
  buildBackup,
  buildEntitlement,
  buildProfile,
  buildProject,
  buildProjects,
  buildQuote,
  encodeRecord,
  LOGO_BASE64,
} from '@/tests/support/builders';
import { createPickedFile } from '@/tests/support/fakeServices';
import {
  importText,
  launchStores,
  listProjects,
  relaunchStores,
} from '@/tests/support/launchStores';

jest.useFakeTimers({ now: new Date(2026, 5, 1, 12) });

const LATER_TIMESTAMP = '2026-04-01T00:00:00.000Z';
const PROJECTS = [
  buildProject({ name: 'A & B <Ltd> 🏠', markupPct: 20, quotes: [buildQuote()] }),
  buildProject({ id: 'roof', countryCode: 'US', priceBasis: { type: 'localPrices' } }),
];
const SAVED_DATA = {
  projects: PROJECTS,
  profile: buildProfile({ logoFileName: 'logo-1.png' }),
  logos: { 'logo-1.png': LOGO_BASE64 },
};
const THREE_PROJECTS = buildBackup({ projects: buildProjects(3) });

const launch = (state, options) =>
  launchStores({ entitlement: buildEntitlement(state), ...options });

async function exportFile(state = 'trade') {
  const { backupActions, services } = await launch(state, SAVED_DATA);
  await backupActions.exportBackup();
  const [fileName, text] = services.backupFiles.share.mock.lastCall;
  return { fileName, text };
}

describe('export', () => {
  it.each(['free', 'lapsed'])('shares a dated file on %s', async (state) => {
    expect((await exportFile(state)).fileName).toBe('Quoin backup 2026-06-01.json');
  });

  it('holds no entitlement', async () => {
    const content = JSON.parse((await exportFile()).text);
    expect(Object.keys(content).join()).toBe('format,formatVersion,exportedAt,projects,business');
  });
});

describe('export, wipe and import', () => {
  async function restoreOnNewDevice() {
    const stores = await launch('trade');
    await importText(stores, (await exportFile()).text);
    return relaunchStores(stores.services);
  }

  it('gives identical projects and quotes', async () => {
    expect(listProjects(await restoreOnNewDevice())).toEqual(PROJECTS);
  });

  it('gives an identical profile and logo', async () => {
    const { businessStore } = await restoreOnNewDevice();
    expect(businessStore.getState().profile).toEqual(
      buildProfile({ logoFileName: expect.any(String) }),
    );
    expect(await businessStore.readLogo()).toBe(LOGO_BASE64);
  });
});

describe('picking a file', () => {
  it('returns null when cancelled', async () => {
    const { backupActions } = await launchStores();
    expect(await backupActions.pickBackup()).toBeNull();
  });

  it.each([
    ['notABackup', '{"name":"package"}'],
    ['truncated', serializeBackup(THREE_PROJECTS).slice(0, -200)],
    [
      'newerFormat',
      serializeBackup(THREE_PROJECTS).replace('"formatVersion":1', '"formatVersion":2'),
    ],
  ])('reports %s and changes nothing', async (errorCode, text) => {
    const { backupActions, services } = await launchStores();
    services.backupFiles.pick.mockResolvedValue(createPickedFile(text));
    expect(await backupActions.pickBackup()).toEqual({ errorCode });
    expect(services.storage.entries.size).toBe(0);
  });

  it('rejects a file over 50 MB without reading it', async () => {
    const { backupActions, services } = await launchStores();
    const readText = jest.fn();
    services.backupFiles.pick.mockResolvedValue({ byteCount: 50 * 1024 * 1024 + 1, readText });
    expect(await backupActions.pickBackup()).toEqual({ errorCode: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });
});

describe('import', () => {
  it.each(['free', 'pass', 'lapsed'])('refuses to pass the limit of %s', async (state) => {
    const stores = await launch(state);
    await expect(importText(stores, serializeBackup(THREE_PROJECTS))).rejects.toMatchObject({
      code: 'projectLimit',
    });
    expect(stores.services.storage.writtenBatches).toEqual([]);
  });

  it('adds a choice of projects within the limit', async () => {
    const stores = await launch('free');
    await stores.backupActions.importBackup(THREE_PROJECTS, new Set(['project-2']));
    expect(listProjects(stores)).toEqual([THREE_PROJECTS.projects[1]]);
  });

  it('updates a project when already over the limit', async () => {
    const stores = await launch('lapsed', SAVED_DATA);
    const newer = { ...PROJECTS[0], name: 'Newer', updatedAt: LATER_TIMESTAMP };
    await importText(stores, serializeBackup(buildBackup({ projects: [newer] })));
    expect(listProjects(stores)).toEqual([newer, PROJECTS[1]]);
  });

  it('writes nothing when the backup matches the device', async () => {
    const stores = await launch('trade', SAVED_DATA);
    await importText(stores, (await exportFile()).text);
    expect(stores.services.storage.writtenBatches).toEqual([]);
  });

  it('keeps the logo when a newer profile has none', async () => {
    const stores = await launch('trade', SAVED_DATA);
    const business = { ...buildProfile({ updatedAt: LATER_TIMESTAMP }), logoBase64: null };
    await importText(stores, serializeBackup(buildBackup({ business })));
    expect(await stores.businessStore.readLogo()).toBe(LOGO_BASE64);
  });

  it('completes on a retry after the logo failed to write', async () => {
    const stores = await launch('pass');
    const { text } = await exportFile();
    stores.services.logoFiles.write.mockRejectedValueOnce(new Error('Disk full'));
    await expect(importText(stores, text)).rejects.toThrow('Disk full');
    await importText(stores, text);
    expect(listProjects(stores)).toEqual(PROJECTS);
    expect(await stores.businessStore.readLogo()).toBe(LOGO_BASE64);
  });

  it('recovers a project whose record is corrupt', async () => {
    const stores = await launch('trade', { entries: { 'quoin/project/roof': '{broken' } });
    await importText(stores, (await exportFile()).text);
    expect(listProjects(stores)).toEqual(PROJECTS);
    expect(stores.projectStore.getState().unreadableReasons).toEqual([]);
  });

  it('does not replace a record of a newer format', async () => {
    const stores = await launch('trade', {
      entries: { 'quoin/project/roof': encodeRecord({}, 2) },
    });
    await expect(importText(stores, (await exportFile()).text)).rejects.toMatchObject({
      code: 'newerFormat',
    });
  });
});
