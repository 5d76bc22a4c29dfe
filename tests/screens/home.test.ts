import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntitlement, buildProject, buildQuote, encodeRecord } from '@/tests/support/builders';
import { createFakeServices } from '@/tests/support/fakeServices';
import { US_LOCALE } from '@/tests/support/locales';
import { renderApp, renderAppWithServices, restartApp } from '@/tests/support/renderApp';
import {
  getButton,
  getHeading,
  listTexts,
  queryHeading,
  type TextMatch,
} from '@/tests/support/screenQueries';
import {
  advanceTime,
  createEstimate,
  openLink,
  pressButton,
  pressControl,
  typeText,
} from '@/tests/support/userActions';

const NAMED_PROJECTS = [
  buildProject({ id: 'a', name: 'Job: barn', size: 40, updatedAt: '2026-03-03T09:00:00.000Z' }),
  buildProject({ id: 'b', name: 'Job: cottage', updatedAt: '2026-03-05T09:00:00.000Z' }),
  buildProject({ id: 'c', name: 'Job: annexe', updatedAt: '2026-03-04T09:00:00.000Z' }),
];

function renderTradeHome(projects = NAMED_PROJECTS) {
  return renderApp({ projects, entitlement: buildEntitlement('trade') });
}

async function chooseProjectAction(name: TextMatch) {
  await pressButton(/^Actions for/);
  await pressButton(name);
}

describe('project list', () => {
  it('shows an estimate again after a restart', async () => {
    const { services } = await renderApp();
    await createEstimate();

    await restartApp(services);

    expect(getButton(/^Kitchen,/)).toHaveTextContent(/🇬🇧 Kitchen · 15 m².*£18,750/);
  });

  it('searches by name', async () => {
    await renderTradeHome();

    await typeText('Search estimates', 'COTT');

    expect(listTexts(/^Job: /)).toEqual(['Job: cottage']);
  });

  it('searches by kind of work on a US device', async () => {
    await renderApp({
      projects: [...NAMED_PROJECTS, buildProject({ name: 'Job: galley', category: 'kitchen' })],
      locale: US_LOCALE,
    });

    await typeText('Search estimates', 'kitchen');

    expect(listTexts(/^Job: /)).toEqual(['Job: galley']);
  });

  it('starts with the latest change and sorts by name on request', async () => {
    await renderTradeHome();
    expect(listTexts(/^Job: /)).toEqual(['Job: cottage', 'Job: annexe', 'Job: barn']);

    await pressButton('Sort estimates');
    await pressControl('radio', 'Name, A to Z');

    expect(listTexts(/^Job: /)).toEqual(['Job: annexe', 'Job: barn', 'Job: cottage']);
  });

  it('renames a project', async () => {
    await renderApp({ projects: [buildProject()] });

    await chooseProjectAction('Rename');
    await typeText('Project name', 'Garden room');
    await pressButton('Save');

    expect(getButton(/^Garden room,.*£71,250/)).toBeOnTheScreen();
  });

  it('duplicates a project without its quotes', async () => {
    const app = await renderTradeHome([buildProject({ quotes: [buildQuote()] })]);

    await chooseProjectAction(/^Duplicate/);
    await pressButton('Save');

    expect(getButton(/^Rear extension \(copy\),/)).toBeOnTheScreen();
    expect(app.readSavedProjects().map(({ quotes }) => quotes.length)).toEqual([1, 0]);
  });

  it('opens Upgrade for a duplicate beyond the project limit', async () => {
    await renderApp({ projects: [buildProject()] });

    await chooseProjectAction(/^Duplicate/);

    expect(getHeading('Room for more estimates')).toBeOnTheScreen();
  });

  it('resumes the duplicate after an upgrade', async () => {
    const app = await renderApp({ projects: [buildProject()] });
    await chooseProjectAction(/^Duplicate/);

    await pressButton(/^Buy/);
    await pressButton('Save');

    expect(app.readSavedProjects().map(({ name }) => name)).toEqual([
      'Rear extension',
      'Rear extension (copy)',
    ]);
  });
});

describe('deleting a project', () => {
  it('confirms first, through the accessibility action', async () => {
    const app = await renderApp({ projects: [buildProject()] });

    await fireEvent(getButton(/^Rear extension,/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(app.readSavedProjects()).toHaveLength(1);

    await pressButton('Delete estimate');
    expect(getHeading('No estimates yet')).toBeOnTheScreen();
    expect(app.readSavedProjects()).toEqual([]);
  });

  it('deletes its quotes too, through the menu', async () => {
    const app = await renderTradeHome([buildProject({ quotes: [buildQuote()] })]);

    await chooseProjectAction('Delete');
    expect(screen.getByText(/Its quote will be deleted too/)).toBeOnTheScreen();

    await pressButton('Delete estimate');
    expect([...app.services.storage.entries.values()].join()).not.toContain('Builder A');
  });

  it('keeps the project when cancelled', async () => {
    await renderApp({ projects: [buildProject()] });

    await chooseProjectAction('Delete');
    await pressButton('Cancel');

    expect(getButton(/^Rear extension,/)).toBeOnTheScreen();
  });
});

describe('start-up faults', () => {
  it('offers a retry when storage cannot be read', async () => {
    const services = createFakeServices({ projects: [buildProject()] });
    services.storage.setFailure('read', true);
    await renderAppWithServices(services);
    expect(getHeading('Your estimates did not open')).toBeOnTheScreen();

    services.storage.setFailure('read', false);
    await pressButton('Try again');

    expect(getButton(/^Rear extension,/)).toBeOnTheScreen();
  });

  it('opens a deep link after slow hydration', async () => {
    const services = createFakeServices({ projects: [buildProject()] });
    services.storage.setDelay('read', 500);
    await renderAppWithServices(services, { url: '/project/project-1' });
    expect(queryHeading('Nothing here')).toBeNull();

    await advanceTime(5000);

    expect(getHeading('Rear extension')).toBeOnTheScreen();
  });

  it('reports unreadable records and lists the others', async () => {
    await renderApp({
      projects: [buildProject()],
      entries: { 'quoin/project/corrupt': '{"form', 'quoin/project/newer': encodeRecord({}, 2) },
    });

    expect(screen.getByText(/^One saved item could not be read/)).toBeOnTheScreen();
    expect(screen.getByText(/^One item was saved by a newer version/)).toBeOnTheScreen();
    expect(getButton(/^Rear extension,/)).toBeOnTheScreen();
  });
});

describe('error screens', () => {
  it.each(['/no-such-route', '/project/deleted', '/wizard/country?projectId=deleted'])(
    'leads from %s to Home',
    async (url) => {
      await renderApp({ url });
      expect(getHeading('Nothing here')).toBeOnTheScreen();

      await pressButton('Go to Home');

      expect(getHeading('No estimates yet')).toBeOnTheScreen();
    },
  );

  it('catches a render error and restarts on Home on retry', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    function ReportViewer(): never {
      throw new Error('Simulated render failure');
    }
    await renderApp({
      projects: [buildProject()],
      entitlement: buildEntitlement('trade'),
      components: { ReportViewer },
    });

    await openLink('/project/project-1/report');
    expect(getHeading('Something went wrong')).toBeOnTheScreen();

    await pressButton('Try again');
    expect(getButton(/^Rear extension,/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('opens the data sources and credits', async () => {
    await renderApp();

    await pressControl('tab', 'Settings');
    await pressButton('Data sources and credits');

    expect(listTexts(/World Bank/)).not.toEqual([]);
  });

  it('shows the trade plan and links to managing it', async () => {
    const { services } = await renderTradeHome([]);
    const openSettings = jest.spyOn(services.billing, 'openSubscriptionSettings');

    await pressControl('tab', 'Settings');
    await pressButton(/^Manage subscription/);

    expect(getButton(/^Trade plan, Paid until/)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
