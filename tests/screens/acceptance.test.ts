import { act, screen, within } from '@testing-library/react-native';

import { sumValues } from '@/domain/money';
import { SCHEDULE_TEMPLATES } from '@/domain/referenceData';
import {
  buildEntitlement,
  buildProfile,
  buildProject,
  buildProjects,
  buildProjectWithMidpoint,
  buildQuote,
  LOGO_BASE64,
} from '@/tests/support/builders';
import { createFakeServices } from '@/tests/support/fakeServices';
import { renderApp, renderAppWithServices } from '@/tests/support/renderApp';
import {
  getButton,
  getGroup,
  getHeading,
  getReportHtml,
  listTexts,
  queryButton,
} from '@/tests/support/screenQueries';
import {
  createEstimate,
  enterQuote,
  goToSizeStep,
  pressButton,
  pressContinue,
  pressNewEstimate,
  typeText,
} from '@/tests/support/userActions';

describe('acceptance 1: fresh install', () => {
  it('shows the empty state and a New estimate button', async () => {
    await renderApp();

    expect(getHeading('No estimates yet')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'New estimate' })[0]).toBeEnabled();
  });
});

describe('acceptance 2: free save', () => {
  it('saves one UK town standard kitchen of 15 m², ranging from 0.85 to 1.2 of mid', async () => {
    const app = await renderApp();

    await createEstimate({ category: 'Kitchen', size: '15' });

    expect(app.readSavedProjects()).toMatchObject([
      { countryCode: 'GB', areaType: 'town', category: 'kitchen', size: 15, finish: 'standard' },
    ]);
    expect(screen.getByRole('img', { name: /^Planning range/ })).toHaveAccessibleName(
      'Planning range from £15,938 to £22,500, with a midpoint of £18,750',
    );
  });
});

describe('acceptance 3: free limit', () => {
  it('opens Upgrade for a second estimate and keeps the first', async () => {
    const app = await renderApp({ projects: [buildProject()] });

    await pressNewEstimate();
    expect(app.getPathname()).toBe('/upgrade');

    await pressButton('Close');
    expect(getButton(/^Rear extension,/)).toBeOnTheScreen();
  });
});

describe('acceptance 4: US units', () => {
  it('asks for the size in ft² and lists materials in US units', async () => {
    await renderApp();

    await goToSizeStep({ country: 'United States', category: 'Kitchen' });
    await typeText('Size in ft²', '150');
    await pressContinue();
    await pressButton('Save estimate');
    await pressButton('Preview the material guide');

    const row = within(getGroup('Laminate or wood countertop'));
    expect(row.getByText('Unit: linear foot')).toBeOnTheScreen();
    expect(row.getByText('Per ft²')).toBeOnTheScreen();
    expect(row.getByText('20.6')).toBeOnTheScreen();
  });
});

describe('acceptance 5: currency fallback', () => {
  it('labels the result of a country without purchasing-power data', async () => {
    await renderApp();

    await createEstimate({ country: 'Taiwan' });

    expect(screen.getByText('Currency fallback rate')).toBeOnTheScreen();
  });
});

describe('acceptance 6: pass reconciliation', () => {
  async function openSchedule() {
    await renderApp({
      projects: [buildProject()],
      entitlement: buildEntitlement('pass', { passProjectId: 'project-1' }),
      url: '/project/project-1',
    });
    await pressButton(/^Schedule,/);
  }

  it('adds the labour, materials and preliminaries of all items up to the midpoint', async () => {
    await openSchedule();

    // Each item shows its total and then its three components.
    const componentAmounts = SCHEDULE_TEMPLATES.extension
      .flatMap(({ title }) => within(getGroup(title)).getAllByText(/^£/).slice(1))
      .map((element) => Number(element.children.join('').replace(/\D/g, '')));

    expect(sumValues(componentAmounts)).toBe(71_250);
    expect(getGroup('Total (midpoint)')).toHaveTextContent(/£71,250/);
  });

  it('numbers the items in order', async () => {
    await openSchedule();

    const expectedNumbers = SCHEDULE_TEMPLATES.extension.map((_, index) => String(index + 1));
    expect(listTexts(/^\d+$/)).toEqual(expectedNumbers);
  });
});

describe('acceptance 7: allowance scaling', () => {
  it.each([
    [20, '4.1%'],
    [60, '4.3%'],
    [2000, '12%'],
  ])('gives an extension of %d m² allowances of %s', async (size, percent) => {
    await renderApp({ projects: [buildProject({ size })], url: '/project/project-1' });

    expect(screen.getByText(`${percent} of the midpoint, already included`)).toBeOnTheScreen();
  });
});

describe('acceptance 8: trade markup', () => {
  it('shows a client total of 13,800 for 20% on 10,000 with contingency of 1,500', async () => {
    await renderApp({
      projects: [buildProjectWithMidpoint(10_000)],
      entitlement: buildEntitlement('trade'),
      url: '/project/project-1/markup',
    });

    await typeText('Markup', '20');

    expect(screen.getByText('£10,000 midpoint + £1,500 contingency')).toBeOnTheScreen();
    expect(getGroup('With 20% markup and contingency')).toHaveTextContent(/Client total£13,800/);
  });
});

describe('acceptance 9: quote comparison', () => {
  it('asks for a third quote and flags only the one 30% above the midpoint', async () => {
    await renderApp({
      projects: [buildProjectWithMidpoint(10_000)],
      entitlement: buildEntitlement('trade'),
      url: '/project/project-1/quotes',
    });

    await enterQuote('Builder A', '9500');
    await pressButton('Save quote');
    await enterQuote('Builder B', '13000');
    await pressButton('Save quote');

    expect(screen.getByText(/three written quotes. You need one more/)).toBeOnTheScreen();
    expect(getGroup('Builder B')).toHaveTextContent(/\+30%.*More than 25% above the midpoint/);
    expect(getGroup('Builder A')).not.toHaveTextContent(/More than 25%/);
  });
});

describe('acceptance 10: offline', () => {
  function renderOfflineApp(url?: string) {
    const services = createFakeServices();
    services.billing.setFailure('offline');
    return renderAppWithServices(services, { url });
  }

  it('creates an estimate', async () => {
    const app = await renderOfflineApp();

    await createEstimate();

    expect(getGroup('Planning midpoint')).toHaveTextContent(/£18,750/);
    expect(app.readSavedProjects()).toHaveLength(1);
  });

  it('answers Restore with the connection message', async () => {
    await renderOfflineApp('/upgrade');

    await pressButton('Restore purchases');

    expect(screen.getByText('Purchases need a connection.')).toBeOnTheScreen();
  });
});

describe('acceptance 11: logo in PDF', () => {
  it('shows the logo in the preview and shares that report', async () => {
    const { services } = await renderApp({
      projects: [buildProject()],
      profile: buildProfile({ logoFileName: 'logo.png' }),
      logos: { 'logo.png': LOGO_BASE64 },
      entitlement: buildEntitlement('trade'),
      url: '/project/project-1',
    });

    await pressButton(/^PDF report,/);
    await pressButton('Share PDF');

    expect(getReportHtml()).toContain(`data:image/png;base64,${LOGO_BASE64}`);
    expect(services.pdfExporter.createPdf.mock.lastCall?.[0].html).toBe(getReportHtml());
    expect(services.pdfExporter.sharePdf).toHaveBeenCalledWith(expect.stringMatching(/\.pdf$/));
  });
});

describe('acceptance 12: lapsed subscription', () => {
  it('keeps every project visible and locks quote editing', async () => {
    const { services } = await renderApp({
      projects: [...buildProjects(2), buildProject({ id: 'quoted', quotes: [buildQuote()] })],
      entitlement: buildEntitlement('trade'),
    });

    await act(() => services.billing.lapseSubscription());
    expect(screen.getAllByRole('button', { name: /^Actions for/ })).toHaveLength(3);

    await pressButton(/^Rear extension,/);
    await pressButton('Quotes, 1 quote');
    expect(getGroup('Builder A')).toHaveTextContent(/£70,000/);
    expect(queryButton(/Builder A/)).toBeNull();
    expect(queryButton('Add quote')).toBeNull();
  });
});
