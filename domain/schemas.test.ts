import * as fc from 'fast-check';
import * as v from 'valibot';

import { estimateInputArbitrary } from '@/tests/support/arbitraries';
import { buildProject, buildQuote } from '@/tests/support/builders';

import { ProjectSchema } from './schemas';

const PROJECT = buildProject();

describe('ProjectSchema', () => {
  it('accepts any priced project unchanged', () => {
    fc.assert(
      fc.property(estimateInputArbitrary, (input) => {
        const project = buildProject(input);
        expect(v.parse(ProjectSchema, project)).toEqual(project);
      }),
    );
  });

  it.each([
    { id: 'a/b' },
    { name: ' ' },
    { countryCode: 'XX' },
    { size: 2001 },
    { markupPct: 20.3 },
    { markupPct: 100.5 },
    { priceBasis: { type: 'localPrices' } },
    { priceBasis: { type: 'customRate', ratePerUnit: 0 } },
    { updatedAt: '2026-03-02T09:00:00Z' },
    { updatedAt: '2026-03-02 09:00:00.000Z' },
    { updatedAt: '2026-02-31T09:00:00.000Z' },
    { updatedAt: '9999-12-31T23:59:59.999Z' },
  ])('rejects %j', (fields) => {
    expect(v.is(ProjectSchema, { ...PROJECT, ...fields })).toBe(false);
  });

  it.each([{ labour: 1 }, { low: 80_000 }, { high: 1 }])('rejects a snapshot with %j', (fields) => {
    const snapshot = { ...PROJECT.snapshot, ...fields };
    expect(v.is(ProjectSchema, { ...PROJECT, snapshot })).toBe(false);
  });

  it.each([
    { contractorLabel: '' },
    { amount: 0.99 },
    { receivedOn: '2026-02-29' },
    { receivedOn: '2026-03-01T00:00:00.000Z' },
    { excludedTaxPct: 101 },
  ])('rejects a quote with %j', (fields) => {
    expect(v.is(ProjectSchema, { ...PROJECT, quotes: [buildQuote(fields)] })).toBe(false);
  });

  it('accepts a leap day', () => {
    const quotes = [buildQuote({ receivedOn: '2024-02-29' })];
    expect(v.is(ProjectSchema, { ...PROJECT, quotes })).toBe(true);
  });

  it('rejects two quotes with one id', () => {
    expect(v.is(ProjectSchema, { ...PROJECT, quotes: [buildQuote(), buildQuote()] })).toBe(false);
  });
});
