import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildEntitlement,
  buildProfile,
  buildProject,
  buildProjectWithMidpoint,
} from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { getButton, getField, getGroup, getReportHtml } from '@/tests/support/screenQueries';
import { advanceTime, pressButton, pressControl, typeText } from '@/tests/support/userActions';

function renderTradeScreen(route: 'markup' | 'report', markupPct = 10) {
  return renderApp({
    projects: [buildProjectWithMidpoint(10_000, { markupPct })],
    profile: buildProfile(),
    entitlement: buildEntitlement('trade'),
    url: `/project/project-1/${route}`,
  });
}

describe('markup', () => {
  async function submitMarkup(text: string) {
    await typeText('Markup', text);
    await fireEvent(getField('Markup'), 'blur');
    await advanceTime(0);
  }

  it('snaps 20.3 to 20.5 in the field, the slider and storage', async () => {
    const app = await renderTradeScreen('markup');

    await submitMarkup('20.3');

    expect(getField('Markup')).toHaveDisplayValue('20.5');
    expect(getField('Markup slider')).toHaveAccessibilityValue({ text: '20.5%' });
    expect(app.readSavedProjects()).toMatchObject([{ markupPct: 20.5 }]);
  });

  it('follows the slider while dragging and saves only on release', async () => {
    const app = await renderTradeScreen('markup', 10);

    await fireEvent(getField('Markup slider'), 'valueChange', 25);
    expect(getField('Markup')).toHaveDisplayValue('25');
    expect(getGroup('Margin')).toHaveTextContent(/20%/);
    expect(app.readSavedProjects()).toMatchObject([{ markupPct: 10 }]);

    await fireEvent(getField('Markup slider'), 'slidingComplete', 25);
    expect(app.readSavedProjects()).toMatchObject([{ markupPct: 25 }]);
  });

  it('keeps the saved value when the typed one is out of range', async () => {
    const app = await renderTradeScreen('markup', 10);

    await submitMarkup('101');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 100.');
    expect(screen.getByText('With 10% markup and contingency')).toBeOnTheScreen();
    expect(app.readSavedProjects()).toMatchObject([{ markupPct: 10 }]);
  });

  it('saves a typed value when the screen is left without a blur', async () => {
    const app = await renderTradeScreen('markup');

    await typeText('Markup', '30');
    await pressButton('Back');

    expect(app.readSavedProjects()).toMatchObject([{ markupPct: 30 }]);
  });

  it('reports a failed write and saves on retry', async () => {
    const app = await renderTradeScreen('markup');
    app.services.storage.setFailure('write', true);
    await submitMarkup('30');

    app.services.storage.setFailure('write', false);
    await pressButton('Try again');

    expect(app.readSavedProjects()).toMatchObject([{ markupPct: 30 }]);
  });
});

describe('report kinds', () => {
  it('gives a pass owner the project report and no client report', async () => {
    await renderApp({
      projects: [buildProject()],
      entitlement: buildEntitlement('pass', { passProjectId: 'project-1' }),
      url: '/project/project-1/report',
    });

    expect(screen.getByRole('radio', { name: 'Project report' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Client report' })).toBeNull();
    expect(getReportHtml()).toContain('£71,250');
  });

  it('opens on the client report for trade, which hides the markup', async () => {
    await renderTradeScreen('report', 20);

    expect(screen.getByRole('radio', { name: 'Client report' })).toBeChecked();
    expect(getReportHtml()).toContain('£13,800');
    expect(getReportHtml()).not.toMatch(/£10,000|markup/i);
  });

  it('switches to the own copy, marked as not for the client', async () => {
    await renderTradeScreen('report', 20);

    await pressControl('radio', 'Your copy');

    expect(getReportHtml()).toContain('Not for the client');
    expect(getReportHtml()).toContain('Markup (20%)');
  });

  it('switches to the request for quotes, which has no figures', async () => {
    await renderTradeScreen('report');

    await pressControl('radio', 'Quote request');

    expect(getReportHtml()).toContain('Request for quotes');
    expect(getReportHtml()).not.toMatch(/£\d/);
  });

  it('prints the client details as typed', async () => {
    await renderTradeScreen('report');

    await pressButton('Client details');
    await typeText('Client name', 'A & B <Ltd>');
    await pressButton('Save');

    expect(getReportHtml()).toContain('A &amp; B &lt;Ltd&gt;');
  });
});

describe('sharing the PDF', () => {
  it('offers a retry when generation fails', async () => {
    const { pdfExporter } = (await renderTradeScreen('report')).services;
    pdfExporter.createPdf.mockRejectedValueOnce(new Error('Simulated print failure'));

    await pressButton('Share PDF');
    expect(screen.getByText('The PDF could not be created.')).toBeOnTheScreen();

    await pressButton('Try again');
    expect(pdfExporter.sharePdf).toHaveBeenCalledTimes(1);
  });

  it('offers a retry when generation stalls', async () => {
    const { pdfExporter } = (await renderTradeScreen('report')).services;
    pdfExporter.createPdf.mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Share PDF');
    expect(getButton('Share PDF')).toBeBusy();
    await advanceTime(30_000);

    await pressButton('Try again');
    expect(pdfExporter.sharePdf).toHaveBeenCalledTimes(1);
  });
});

describe('report warnings', () => {
  const url = '/project/project-1/report';

  it('says when a client report has no markup', async () => {
    await renderApp({ url, projects: [buildProject()], entitlement: buildEntitlement('trade') });

    expect(screen.getByText(/No markup is set/)).toBeOnTheScreen();
  });

  it('warns a former subscriber that the project report shows costs', async () => {
    const entitlement = buildEntitlement('lapsed', { hasPass: true, passProjectId: 'project-1' });
    await renderApp({ url, projects: [buildProject({ markupPct: 20 })], entitlement });

    expect(screen.getByText(/Not for the client/)).toBeOnTheScreen();
  });
});
