import { buildEntitlement, buildProfile, LOGO_BASE64 } from '@/tests/support/builders';
import { launchStores, relaunchStores } from '@/tests/support/launchStores';

const PROFILE = buildProfile({ logoFileName: 'logo-old.png' });
const OLD_LOGO = 'b2xk';

const launch = (state = 'trade') =>
  launchStores({
    entitlement: buildEntitlement(state),
    profile: PROFILE,
    logos: { 'logo-old.png': OLD_LOGO },
  });

describe('details', () => {
  it('survive a restart, trimmed and snapped', async () => {
    const stores = await launch();
    await stores.businessStore.saveDetails({ ...PROFILE, name: ' New ', defaultMarkupPct: 20.3 });
    const { businessStore } = await relaunchStores(stores.services);
    expect(businessStore.getState().profile).toMatchObject({ name: 'New', defaultMarkupPct: 20.5 });
  });

  it('do not undo a new logo when they come from a stale profile', async () => {
    const { businessStore } = await launch();
    await businessStore.setLogo(LOGO_BASE64);
    await businessStore.saveDetails(PROFILE);
    expect(await businessStore.readLogo()).toBe(LOGO_BASE64);
  });
});

describe('the logo', () => {
  it('replaces the previous file', async () => {
    const { businessStore, services } = await launch();
    await businessStore.setLogo(LOGO_BASE64);
    const { logoFileName } = businessStore.getState().profile;
    expect([...services.logoFiles.files]).toEqual([[logoFileName, LOGO_BASE64]]);
  });

  it('is removed with its file', async () => {
    const { businessStore, services } = await launch();
    await businessStore.removeLogo();
    expect(businessStore.getState().profile.logoFileName).toBeNull();
    expect(services.logoFiles.files.size).toBe(0);
  });

  it('stays when the new file cannot be written', async () => {
    const { businessStore, services } = await launch();
    services.logoFiles.write.mockRejectedValue(new Error('Disk full'));
    await expect(businessStore.setLogo(LOGO_BASE64)).rejects.toThrow('Disk full');
    expect(await businessStore.readLogo()).toBe(OLD_LOGO);
  });

  it('stays as the only file when the profile cannot be written', async () => {
    const { businessStore, services } = await launch();
    services.storage.setFailure('write', true);
    await expect(businessStore.setLogo(LOGO_BASE64)).rejects.toThrow('write failure');
    expect([...services.logoFiles.files]).toEqual([['logo-old.png', OLD_LOGO]]);
  });

  it('is saved even when the previous file cannot be removed', async () => {
    const { businessStore, services } = await launch();
    services.logoFiles.remove.mockRejectedValue(new Error('File in use'));
    await businessStore.setLogo(LOGO_BASE64);
    expect(await businessStore.readLogo()).toBe(LOGO_BASE64);
  });

  it('stays readable after a lapse', async () => {
    const { businessStore } = await launch('lapsed');
    expect(await businessStore.readLogo()).toBe(OLD_LOGO);
  });
});

describe.each(['free', 'pass', 'lapsed'])('on %s', (state) => {
  it.each([
    ['saveDetails', PROFILE],
    ['setLogo', LOGO_BASE64],
    ['removeLogo', undefined],
  ])('refuses %s', async (action, argument) => {
    const { businessStore } = await launch(state);
    await expect(businessStore[action](argument)).rejects.toMatchObject({ code: 'locked' });
  });
});
