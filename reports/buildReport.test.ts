import * as fc from 'fast-check';

import { calculateClientTotals } from '@/domain/markup';
import { MARKETS } from '@/domain/referenceData';
import { buildProjectSchedule } from '@/domain/schedule';
import { CATEGORIES, FINISHES, type Project } from '@/domain/types';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import { buildProfile, buildProject, buildQuote, LOGO_BASE64 } from '@/tests/support/builders';

import { buildReport, type ReportKind, type ReportRequest } from './buildReport';

const KINDS: ReportKind[] = ['project', 'client', 'quoteRequest'];
const BUSINESS = { ...buildProfile(), logoBase64: LOGO_BASE64 };
const INTERNAL_WORDS = /\b(costs?|midpoint|range|markup|rates?|allowances|quoin)\b/i;
const { t } = createI18n('GB');
const formatters = createFormatters({ languageTag: 'en-GB', decimalSeparator: '.' });

function createReport(
  kind: ReportKind,
  fields: Partial<Project> = {},
  business: ReportRequest['business'] = BUSINESS,
) {
  const project = buildProject(fields);
  return buildReport({ kind, project, business, date: '2026-03-02', t, formatters });
}

/** The visible text. Entities stay encoded. */
function extractText({ html }: { html: string }): string {
  return html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' ').replace(/[ \n]+/g, ' ');
}

function extractTableAmounts(html: string): number[] {
  const cells = [...html.matchAll(/<td class="value"[^>]*>([^<]*)</g)];
  return cells.map((cell) => Number(cell[1]!.replace(/\D/g, '')));
}

function extractPoundAmounts(html: string): number[] {
  return (html.match(/£[\d,]+/g) ?? []).map((amount) => Number(amount.replace(/\D/g, '')));
}

describe.each(KINDS)('the %s report', (kind) => {
  test('prints user text as typed', () => {
    const text = 'A & B <Ltd>';
    const quotes = [buildQuote({ contractorLabel: text, scopeNotes: text })];
    const { html } = createReport(
      kind,
      { name: text, clientName: text, siteAddress: text, quotes },
      { ...BUSINESS, name: text, phone: text, email: text, address: text, terms: text },
    );
    expect(new Set(html.match(/A &.*?Ltd[^<]*/g))).toEqual(new Set(['A &amp; B &lt;Ltd&gt;']));
  });

  test('embeds the logo', () => {
    expect(createReport(kind).html).toContain(`src="data:image/png;base64,${LOGO_BASE64}"`);
  });

  test('has no script and references no external resource', () => {
    expect(createReport(kind).html).not.toMatch(/<script|https?:|url\(|href=|src="(?!data:)/);
  });

  test.each(CATEGORIES)('resolves every message for %s', (category) => {
    const report = createReport(kind, { category, countryCode: 'US', size: 300 }, null);
    expect(extractText(report)).not.toMatch(/\{\{|report\.\w|undefined|NaN/);
  });
});

test.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['GB', 595, 842],
  ['ID', 595, 842],
])('prints a project in %s on a page of %d × %d points', (countryCode, width, height) => {
  const { page, html } = createReport('project', { countryCode });
  expect(page).toMatchObject({ width, height });
  expect(html).toContain(`size: ${width}pt ${height}pt`);
});

test('names the file after the project, the kind and the date', () => {
  expect(KINDS.map((kind) => createReport(kind).fileName)).toEqual([
    'Rear extension - Project report (own copy) - 2026-03-02.pdf',
    'Rear extension - Estimate - 2026-03-02.pdf',
    'Rear extension - Request for quotes - 2026-03-02.pdf',
  ]);
});

describe('the project report', () => {
  const createText = (fields: Partial<Project> = {}) =>
    extractText(createReport('project', fields, null));

  test.each([
    'Midpoint £71,250 Low £60,563 High £85,500',
    'Of which allowances (4.1%) £2,939',
    'Total (midpoint) £32,062 £29,925 £9,263 £71,250',
    'Contingency (15%) £10,688 Total to set aside £81,938',
    'UK baseline guide',
    'Prices include 20% VAT.',
    t('threeQuotes'),
    t('notLive'),
  ])('states "%s"', (expectedText) => {
    expect(createText()).toContain(expectedText);
  });

  test('warns when the midpoint is outside the published local range', () => {
    expect(createText({ countryCode: 'US', category: 'roofing', size: 2000 })).toMatch(
      /Published local range: US\$.*The midpoint falls outside/,
    );
  });

  test('omits the markup and the quotes without a business', () => {
    expect(createText({ markupPct: 20, quotes: [buildQuote()] })).not.toMatch(/markup|Builder A/i);
  });
});

describe('the own copy', () => {
  const createText = (fields: Partial<Project> = {}) =>
    extractText(createReport('project', fields));

  test('starts with a notice that it is not for the client', () => {
    expect(createText()).toMatch(/^ Not for the client/);
  });

  test('shows the markup and the client total', () => {
    expect(createText({ markupPct: 20 })).toContain('Markup (20%) £16,388 Client total £98,326');
  });

  test('flags an outlier quote', () => {
    const quotes = [buildQuote({ amount: 92_625 })];
    expect(createText({ quotes })).toMatch(/More than 25% above.*£92,625 \+£21,375 \+30%/);
  });

  test('says when another quote is cheapest like for like', () => {
    const quotes = [
      buildQuote({ amount: 52_000, excludedTaxPct: 20 }),
      buildQuote({ id: 'quote-2', amount: 61_000 }),
    ];
    expect(createText({ quotes })).toMatch(/quote B is cheapest.*£61,000, against £62,400/);
  });

  test('lists a quote in another currency outside the comparison', () => {
    const quotes = [buildQuote({ currency: 'EUR' })];
    expect(createText({ quotes })).toMatch(/not in GBP Builder A ?: €70,000/);
  });
});

describe('the client report', () => {
  test('prints lines that add up to the printed client total', () => {
    const projectFields = fc.record({
      countryCode: fc.constantFrom(...MARKETS.map((market) => market.countryCode)),
      category: fc.constantFrom(...CATEGORIES),
      finish: fc.constantFrom(...FINISHES),
      size: fc.integer({ min: 10, max: 2000 }),
      markupPct: fc.integer({ min: 0, max: 200 }).map((stepCount) => stepCount / 2),
    });
    fc.assert(
      fc.property(projectFields, (fields) => {
        const { snapshot } = buildProject(fields);
        const amounts = extractTableAmounts(createReport('client', fields).html);
        const printedTotal = amounts.pop();
        expect(amounts.reduce((sum, amount) => sum + amount)).toBe(printedTotal);
        expect(printedTotal).toBe(calculateClientTotals(snapshot, fields.markupPct).clientTotal);
      }),
    );
  });

  test('holds no cost, midpoint, quote or markup figure', () => {
    const project = buildProject({ markupPct: 17.5, quotes: [buildQuote()] });
    const { contingency, cost, markupAmount } = calculateClientTotals(project.snapshot, 17.5);
    const internalAmounts: unknown[] = [
      ...Object.values(project.snapshot),
      ...buildProjectSchedule(project).map((item) => item.total),
      ...project.quotes.map((quote) => quote.amount),
      contingency,
      cost,
      markupAmount,
    ];
    const { html } = createReport('client', project);
    expect(extractPoundAmounts(html).filter((amount) => internalAmounts.includes(amount))).toEqual(
      [],
    );
    expect(html).not.toMatch(/17\.5|71,?250/);
  });

  test.each<Partial<Project>>([
    {},
    { countryCode: 'ID' },
    { countryCode: 'US', category: 'roofing', priceBasis: { type: 'localPrices' } },
    { priceBasis: { type: 'customRate', ratePerUnit: 2000 } },
  ])('names no internal figure anywhere in its source for %j', (fields) => {
    const { html } = createReport('client', { ...fields, markupPct: 20 });
    expect(html).not.toMatch(INTERNAL_WORDS);
    expect(html).not.toMatch(/quote/i);
  });

  test('shows the client, the site and the terms', () => {
    const report = createReport('client', { clientName: 'Client A', siteAddress: '2 Site Road' });
    expect(extractText(report)).toMatch(/Client A Site address 2 Site Road.*Valid for 30 days/);
  });

  test('has no letterhead when the business has no details', () => {
    const business = { ...BUSINESS, name: '', phone: '', email: '', address: '', logoBase64: null };
    expect(createReport('client', {}, business).html).not.toContain('<header');
  });
});

describe('the request for quotes', () => {
  test('is identical whatever the price, the markup and the quotes', () => {
    const { html } = createReport('quoteRequest', {
      priceBasis: { type: 'customRate', ratePerUnit: 1234 },
      markupPct: 20,
      quotes: [buildQuote()],
    });
    expect(html).toBe(createReport('quoteRequest').html);
  });

  test('holds no amount and names no internal figure', () => {
    const { html } = createReport('quoteRequest');
    expect(html).not.toContain('£');
    expect(html).not.toMatch(INTERNAL_WORDS);
  });

  test('lists every schedule item with its number', () => {
    const text = extractText(createReport('quoteRequest'));
    for (const { number, title } of buildProjectSchedule(buildProject())) {
      expect(text).toContain(`${number} ${title}`);
    }
  });
});
