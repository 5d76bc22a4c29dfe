import { act, screen } from '@testing-library/react-native';

import { getMaterials } from '@/domain/referenceData';
import {
  buildEntitlement,
  buildProfile,
  buildProject,
  buildProjects,
} from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import {
  getButton,
  getField,
  getGroup,
  getHeading,
  queryButton,
} from '@/tests/support/screenQueries';
import {
  enterQuote,
  openLink,
  pressButton,
  pressControl,
  returnFromBackground,
} from '@/tests/support/userActions';

const DAY_MS = 24 * 60 * 60 * 1000;
const PASS_FIELDS = { hasPass: true, passProjectId: 'project-1' };

const ENTITLEMENT_BUILDERS = {
  free: () => buildEntitlement('free'),
  pass: () => buildEntitlement('pass', PASS_FIELDS),
  trade: () => buildEntitlement('trade'),
  lapsed: () => buildEntitlement('lapsed'),
  'lapsed with a pass': () => buildEntitlement('lapsed', PASS_FIELDS),
};

/** For each detail route, text that only its unlocked content has. */
const DETAIL_CONTENT = {
  schedule: 'Total (midpoint)',
  contingency: 'Total to set aside',
  materials: getMaterials('extension')[3].name,
  report: 'Share PDF',
};

function renderPlan(state: keyof typeof ENTITLEMENT_BUILDERS, projectCount: number, url?: string) {
  const entitlement = ENTITLEMENT_BUILDERS[state]();
  return renderApp({ entitlement, projects: buildProjects(projectCount), url });
}

describe('saved projects allowed', () => {
  it.each([
    ['free', 1, '/upgrade'],
    ['pass', 1, '/wizard/country'],
    ['pass', 2, '/upgrade'],
    ['trade', 3, '/wizard/country'],
    ['lapsed', 1, '/upgrade'],
    ['lapsed with a pass', 1, '/wizard/country'],
  ] as const)('%s, %d saved: a link to the wizard opens %s', async (state, count, pathname) => {
    const app = await renderPlan(state, count, '/wizard/country');

    expect(app.getPathname()).toBe(pathname);
  });
});

describe('schedule, contingency, full materials and PDF', () => {
  async function listUnlockedRoutes(projectId: string) {
    const routes = [];
    for (const [route, text] of Object.entries(DETAIL_CONTENT)) {
      await openLink(`/project/${projectId}/${route}`);
      if (screen.queryByText(text)) routes.push(route);
      await pressButton('Back');
    }
    return routes;
  }

  it.each([
    ['pass', 'project-1'],
    ['trade', 'project-2'],
    ['lapsed with a pass', 'project-1'],
  ] as const)('%s: links open them for %s', async (state, projectId) => {
    await renderPlan(state, 2);

    expect(await listUnlockedRoutes(projectId)).toEqual(Object.keys(DETAIL_CONTENT));
  });

  it.each([
    ['free', 'project-1'],
    ['pass', 'project-2'],
    ['lapsed', 'project-1'],
    ['lapsed with a pass', 'project-2'],
  ] as const)('%s: links keep them locked for %s', async (state, projectId) => {
    await renderPlan(state, 2);

    expect(await listUnlockedRoutes(projectId)).toEqual([]);
  });

  it('offers the plans when a link launches the app on a locked route', async () => {
    await renderPlan('free', 1, '/project/project-1/schedule');
    expect(getHeading('Included with the pass and Trade')).toBeOnTheScreen();

    await pressButton('See plans');

    expect(getHeading('Plan it in full')).toBeOnTheScreen();
  });

  it('shows the contingency, its reason and the total to set aside', async () => {
    await renderPlan('pass', 1, '/project/project-1');

    await pressButton('Contingency, £10,688 · 15%');

    expect(getHeading('Why 15%?')).toBeOnTheScreen();
    expect(getGroup('Total to set aside')).toHaveTextContent(/£81,938/);
  });
});

describe('markup, quotes and business settings', () => {
  it.each(['free', 'pass'] as const)('%s: links keep them locked', async (state) => {
    await renderPlan(state, 1);

    for (const url of ['/project/project-1/markup', '/project/project-1/quotes', '/business']) {
      await openLink(url);
      expect(getHeading('Included with Trade')).toBeOnTheScreen();
    }
  });

  function renderLapsedApp(url: string) {
    return renderApp({
      projects: [buildProject({ markupPct: 20 })],
      profile: buildProfile(),
      entitlement: buildEntitlement('lapsed'),
      url,
    });
  }

  it('lapsed: the markup is read-only, under a banner', async () => {
    await renderLapsedApp('/project/project-1/markup');

    expect(screen.getByText('Your Trade subscription has ended')).toBeOnTheScreen();
    expect(getField('Markup')).toHaveDisplayValue('20');
    expect(getField('Markup')).toHaveProp('readOnly', true);
    expect(screen.queryByLabelText('Markup slider')).toBeNull();
  });

  it('lapsed: the business details are read-only', async () => {
    await renderLapsedApp('/business');

    expect(getField('Business name')).toHaveDisplayValue('Example Building Ltd');
    expect(getField('Business name')).toHaveProp('readOnly', true);
    expect(queryButton(/^(Save|Choose logo)$/)).toBeNull();
  });

  it('lapsed: renewing returns to the same screen, editable', async () => {
    await renderLapsedApp('/project/project-1/quotes');

    await pressButton('Renew Trade');
    await pressButton(/^Subscribe/);

    expect(getButton('Add quote')).toBeOnTheScreen();
  });

  it('refuses a quote whose sheet was open when the subscription lapsed', async () => {
    const app = await renderPlan('trade', 1, '/project/project-1/quotes');
    await enterQuote('Builder A', '70000');

    await act(() => app.services.billing.lapseSubscription());
    await pressButton('Save quote');

    expect(screen.getByText('Your plan does not include that change.')).toBeOnTheScreen();
    expect(app.readSavedProjects()[0].quotes).toEqual([]);
  });
});

describe('the project pass', () => {
  it('is assigned from a locked tile, which then opens', async () => {
    const app = await renderApp({
      projects: buildProjects(1),
      entitlement: buildEntitlement('pass'),
      url: '/project/project-1',
    });

    await pressButton(/^Schedule,.*Locked$/);
    await pressButton('Use your pass on this project');

    expect(app.getPathname()).toBe('/project/project-1/schedule');
    expect(screen.getByText(DETAIL_CONTENT.schedule)).toBeOnTheScreen();
  });

  it('moves after a confirmation, and Home marks the active project', async () => {
    await renderPlan('pass', 2, '/project/project-2');

    await pressButton('Use your pass on this project');
    expect(screen.getByText(/“Project 1” goes back to the free view/)).toBeOnTheScreen();
    await pressButton('Use your pass on this project');
    await pressButton('Back');

    expect(getButton(/Active project/)).toHaveAccessibleName(/^Project 2,/);
  });

  it('stays owned when its project is deleted', async () => {
    await renderPlan('pass', 1);

    await pressButton(/^Actions for/);
    await pressButton('Delete');
    await pressButton('Delete estimate');
    await pressControl('tab', 'Settings');

    expect(getButton(/^Project pass, Not in use/)).toBeOnTheScreen();
  });
});

describe('return from background', () => {
  it('keeps a pass offline within seven days', async () => {
    const { services } = await renderPlan('pass', 1, '/project/project-1/schedule');
    services.billing.setFailure('offline');

    await returnFromBackground(6 * DAY_MS);

    expect(screen.getByText(DETAIL_CONTENT.schedule)).toBeOnTheScreen();
  });

  it('asks to confirm a pass after seven days offline', async () => {
    const { services } = await renderPlan('pass', 1, '/project/project-1/schedule');
    services.billing.setFailure('offline');

    await returnFromBackground(8 * DAY_MS);

    expect(screen.queryByText(DETAIL_CONTENT.schedule)).toBeNull();
    expect(getButton('Connect to confirm your purchase')).toBeOnTheScreen();
  });

  it('shows that the subscription ended meanwhile', async () => {
    await renderPlan('trade', 1);

    await returnFromBackground(31 * DAY_MS);

    expect(screen.getByText('Your Trade subscription has ended')).toBeOnTheScreen();
  });
});
