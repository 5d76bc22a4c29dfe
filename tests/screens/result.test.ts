import { screen } from '@testing-library/react-native';

import type { Project } from '@/domain/types';
import {
  buildEntitlement,
  buildProject,
  buildProjectWithMidpoint,
  buildQuote,
  TIMESTAMP,
} from '@/tests/support/builders';
import type { FakeServicesOptions } from '@/tests/support/fakeServices';
import { US_LOCALE } from '@/tests/support/locales';
import { renderApp } from '@/tests/support/renderApp';
import {
  getField,
  getGroup,
  getHeading,
  listTexts,
  queryButton,
} from '@/tests/support/screenQueries';
import {
  chooseCountry,
  choosePickerValue,
  pressButton,
  pressContinue,
  pressControl,
  typeText,
} from '@/tests/support/userActions';

const RESULT_URL = '/project/project-1';

function renderResult(fields: Partial<Project> = {}, options: FakeServicesOptions = {}) {
  return renderApp({ projects: [buildProject(fields)], url: RESULT_URL, ...options });
}

function renderUsRoof() {
  return renderResult(
    { countryCode: 'US', category: 'roofing', size: 2000 },
    { locale: US_LOCALE },
  );
}

describe('estimate result', () => {
  it('states its source, tax basis and limits', async () => {
    await renderResult();

    expect(screen.getByText('UK baseline guide')).toBeOnTheScreen();
    expect(screen.getByText(/^Prices include 20% VAT/)).toBeOnTheScreen();
    expect(screen.getByText(/at least three detailed written quotes/)).toBeOnTheScreen();
    expect(screen.getByText(/not a live index or supplier feed/)).toBeOnTheScreen();
  });

  it('calls a conversion rough where no local prices are published', async () => {
    await renderResult({ countryCode: 'JP' });

    expect(screen.getByText(/^Purchasing-power adjusted .*\(\d{4} data\)$/)).toBeOnTheScreen();
    expect(screen.getByText('A rough conversion')).toBeOnTheScreen();
  });

  it('keeps a figure from older data until "Update to" is pressed', async () => {
    const snapshot = { ...buildProjectWithMidpoint(60_000).snapshot, dataVersion: 0 };
    await renderResult({ snapshot });
    expect(getGroup('Planning midpoint')).toHaveTextContent(/£60,000/);

    await pressButton('Update to £71,250');

    expect(getGroup('Planning midpoint')).toHaveTextContent(/£71,250/);
    expect(queryButton(/^Update to/)).toBeNull();
  });

  it('previews three materials and a lock bar on the free plan', async () => {
    await renderResult();

    await pressButton('Preview the material guide');

    expect(listTexts(/^Unit: /)).toHaveLength(3);
    expect(screen.getByText(/^\d+ more materials$/)).toBeOnTheScreen();
  });
});

describe('Edit inputs', () => {
  it('prefills every step', async () => {
    const fields = { countryCode: 'FR', areaType: 'city', finish: 'basic', size: 32.5 } as const;
    const app = await renderResult(fields);

    await pressButton('Edit inputs');
    await pressContinue(4);
    await pressButton('Save changes');

    expect(app.readSavedProjects()).toEqual([
      { ...buildProject(fields), updatedAt: expect.not.stringContaining(TIMESTAMP) },
    ]);
  });

  it('reprices the result, with only Home beneath it', async () => {
    const app = await renderResult();

    await pressButton('Edit inputs');
    await pressContinue();
    await choosePickerValue('Area type', 'rural');
    await pressContinue(3);
    await pressButton('Save changes');
    expect(getGroup('Planning midpoint')).toHaveTextContent(/£65,550/);

    await pressButton('Back');
    expect(app.getPathname()).toBe('/');
  });

  it('converts the size when the country changes unit', async () => {
    await renderResult({ size: 25 });

    await pressButton('Edit inputs');
    await chooseCountry('United States');
    await pressContinue(3);

    expect(getField('Size in ft²')).toHaveDisplayValue('269.1');
  });

  it('warns what a new country and a new category do to saved quotes', async () => {
    await renderResult({ quotes: [buildQuote()] }, { entitlement: buildEntitlement('trade') });
    await pressButton('Edit inputs');

    await chooseCountry('France');
    expect(screen.getByText(/kept but left out of the comparison/)).toBeOnTheScreen();

    await pressContinue(2);
    await pressControl('radio', 'Kitchen');
    expect(screen.getByText(/included items will need review/)).toBeOnTheScreen();
  });

  it('resets the price basis, with notice, when the category changes', async () => {
    await renderResult({ priceBasis: { type: 'customRate', ratePerUnit: 2000 } });
    await pressButton('Edit inputs');
    await pressContinue(2);

    await pressControl('radio', 'Kitchen');
    expect(screen.getByText(/price basis will go back/)).toBeOnTheScreen();

    await pressContinue(2);
    await pressButton('Save changes');
    expect(screen.getByText(/price basis is back to the default/)).toBeOnTheScreen();
    expect(getGroup('Planning midpoint')).toHaveTextContent(/£31,250/);
  });
});

describe('price basis', () => {
  it('shows the published local range when the estimate is outside it', async () => {
    await renderUsRoof();

    expect(screen.getByText('This estimate is above local prices')).toBeOnTheScreen();
    expect(getGroup('Published local range for this job')).toHaveTextContent(
      /\$9,476 – \$14,047.*4 sources · 2025/,
    );
  });

  it('reprices with local prices in one tap', async () => {
    await renderUsRoof();

    await pressButton('Use local prices');

    expect(getGroup('Planning midpoint')).toHaveTextContent(/\$11,706/);
    expect(screen.getByText('Published local prices (2025 data)')).toBeOnTheScreen();
  });

  it('undoes the change', async () => {
    await renderUsRoof();
    await pressButton('Use local prices');

    await pressButton('Undo');

    expect(getGroup('Planning midpoint')).toHaveTextContent(/\$45,276/);
  });

  it('prices with an own rate and no finish factor', async () => {
    await renderResult({ size: 25, finish: 'premium' });

    await pressButton('Change rate');
    await pressControl('radio', /^Your own rate/);
    await typeText('Your rate per m²', '2,000');
    await pressButton('Save');

    expect(getGroup('Planning midpoint')).toHaveTextContent(/£50,000/);
    expect(screen.getByText('Your own rate')).toBeOnTheScreen();
  });
});

describe('How it’s worked out', () => {
  it('shows each factor and the three finishes', async () => {
    await renderResult();

    await pressButton('How it’s worked out');

    expect(getGroup('UK baseline per m²')).toHaveTextContent(/£2,850/);
    expect(getGroup('Size')).toHaveTextContent(/× 25 m²/);
    expect(getGroup('Basic')).toHaveTextContent(/£57,000/);
    expect(getGroup('Premium')).toHaveTextContent(/£96,188/);
  });

  it('shows nothing that the free plan locks', async () => {
    await renderApp({ projects: [buildProject()], url: `${RESULT_URL}/working` });

    expect(getHeading('How it’s worked out')).toBeOnTheScreen();
    expect(listTexts(/labour|materials|prelim|contingency|£10,688/i)).toEqual([]);
  });
});

describe('on a US device', () => {
  it('names the categories in American English', async () => {
    await renderApp({ locale: US_LOCALE, url: '/wizard/country' });

    await pressContinue(2);

    expect(screen.getByRole('radio', { name: 'Attic conversion' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Painting' })).toBeOnTheScreen();
  });

  it('spells the schedule in American English', async () => {
    await renderResult(
      { countryCode: 'US', size: 300 },
      { locale: US_LOCALE, entitlement: buildEntitlement('trade') },
    );

    await pressButton(/^Schedule,/);

    expect(listTexts(/^Labor$/)).not.toEqual([]);
    expect(listTexts(/labour/i)).toEqual([]);
  });
});

describe('client details', () => {
  it('stay readable after the subscription ends', async () => {
    await renderApp({
      url: '/project/project-1',
      projects: [buildProject({ siteAddress: '1 Example Street' })],
      entitlement: buildEntitlement('lapsed'),
    });

    expect(screen.getByText('1 Example Street')).toBeOnTheScreen();
  });
});
