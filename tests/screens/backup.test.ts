import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/domain/backup';
import {
  buildBackup,
  buildEntitlement,
  buildProfile,
  buildProject,
  buildProjects,
  buildQuote,
  LOGO_BASE64,
} from '@/tests/support/builders';
import {
  createFakeServices,
  createPickedFile,
  type FakeServices,
  type FakeServicesOptions,
} from '@/tests/support/fakeServices';
import { renderApp, restartApp } from '@/tests/support/renderApp';
import { getGroup } from '@/tests/support/screenQueries';
import { advanceTime, pressButton, pressControl } from '@/tests/support/userActions';

const BACKUP_TEXT = serializeBackup(buildBackup({ projects: buildProjects(2) }));

function renderBackup(options: FakeServicesOptions = {}) {
  return renderApp({ url: '/backup', ...options });
}

async function chooseFile({ backupFiles }: FakeServices, file = createPickedFile(BACKUP_TEXT)) {
  backupFiles.pick.mockResolvedValueOnce(file);
  await pressButton('Choose backup file');
}

/** An export or import starts only after its busy state has been painted. */
async function pressAndWaitForPaint(name: string) {
  await pressButton(name);
  await advanceTime(34);
}

describe('export', () => {
  it('exports the projects and says so when the logo is unreadable', async () => {
    const profile = buildProfile({ logoFileName: 'logo.png' });
    const { services } = await renderBackup({ projects: [buildProject()], profile });
    services.logoFiles.read.mockRejectedValue(new Error('Read failed'));

    await pressAndWaitForPaint('Export backup');

    expect(JSON.parse(services.backupFiles.share.mock.lastCall[1]).projects).toHaveLength(1);
    expect(screen.getByText(/logo could not be read/)).toBeOnTheScreen();
  });

  it('shares a file that restores the projects, quotes and logo on another phone', async () => {
    const projects = [buildProject({ quotes: [buildQuote()] })];
    const source = await renderBackup({
      projects,
      profile: buildProfile({ logoFileName: 'logo.png' }),
      logos: { 'logo.png': LOGO_BASE64 },
    });
    await pressAndWaitForPaint('Export backup');
    const [, text] = source.services.backupFiles.share.mock.lastCall!;

    const target = await restartApp(createFakeServices(), { url: '/backup' });
    await chooseFile(target.services, createPickedFile(text));
    await pressAndWaitForPaint('Import');

    expect(target.readSavedProjects()).toEqual(projects);
    expect([...target.services.logoFiles.files.values()]).toEqual([LOGO_BASE64]);
  });

  it('offers a retry when sharing fails', async () => {
    const { backupFiles } = (await renderBackup()).services;
    backupFiles.share.mockRejectedValueOnce(new Error('Simulated share failure'));

    await pressAndWaitForPaint('Export backup');
    expect(screen.getByText('The backup could not be created.')).toBeOnTheScreen();

    await pressAndWaitForPaint('Try again');
    expect(backupFiles.share).toHaveBeenCalledTimes(2);
  });
});

describe('import', () => {
  it('previews what it will add, and changes nothing when cancelled', async () => {
    const app = await renderBackup({
      projects: buildProjects(1),
      entitlement: buildEntitlement('trade'),
    });

    await chooseFile(app.services);
    expect(getGroup('Estimates to add')).toHaveTextContent(/1$/);
    expect(getGroup('Already up to date')).toHaveTextContent(/1$/);

    await pressButton('Cancel');
    expect(app.readSavedProjects()).toEqual(buildProjects(1));
  });

  it('lets a free user choose the one project that fits', async () => {
    const app = await renderBackup();
    await chooseFile(app.services);

    await pressControl('checkbox', /^Project 2,/);
    expect(screen.getByRole('checkbox', { name: /^Project 1,/ })).toBeDisabled();
    await pressAndWaitForPaint('Import');

    expect(app.readSavedProjects()).toMatchObject([{ name: 'Project 2' }]);
  });

  it('adds every project after an upgrade from the preview', async () => {
    const app = await renderBackup();
    await chooseFile(app.services);

    await pressButton('Upgrade');
    await pressButton(/^Subscribe/);
    await pressAndWaitForPaint('Import');

    expect(app.readSavedProjects()).toEqual(buildProjects(2));
  });

  it.each([
    ['wrong', createPickedFile('name,amount'), /is not a Quoin backup/],
    ['truncated', createPickedFile(BACKUP_TEXT.slice(0, 200)), /is cut short/],
    [
      'newer',
      createPickedFile(BACKUP_TEXT.replace('"formatVersion":1', '"formatVersion":2')),
      /from a newer version/,
    ],
    ['51 MB', { ...createPickedFile(BACKUP_TEXT), byteCount: 51 * 1024 ** 2 }, /is over 50 MB/],
  ])('names the fault of a %s file and changes nothing', async (_, file, message) => {
    const app = await renderBackup();

    await chooseFile(app.services, file);

    expect(screen.getByText(message)).toHaveTextContent(/Nothing was changed\.$/);
    expect(app.readSavedProjects()).toEqual([]);
  });
});
