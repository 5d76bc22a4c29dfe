import { buildProject, buildProjectInput, buildQuote, TIMESTAMP } from '@/tests/support/builders';

import {
  applyPriceBasis,
  applyProjectInput,
  findNewerEstimate,
  getNextTimestamp,
  restorePriceBasis,
} from './project';
import { DATA_VERSION } from './referenceData';

const CURRENT = buildProject();
const OUTDATED = buildProject({
  snapshot: { ...buildProject({ size: 20 }).snapshot, dataVersion: DATA_VERSION - 1 },
});
const CUSTOM = buildProject({ priceBasis: { type: 'customRate', ratePerUnit: 2000 } });

const edit = (project, fields) => applyProjectInput(project, buildProjectInput(fields));

describe('restorePriceBasis', () => {
  const repriced = applyPriceBasis(OUTDATED, CUSTOM.priceBasis);

  it('restores the saved figures of older data', () => {
    expect(restorePriceBasis(repriced, OUTDATED)).toEqual(OUTDATED);
  });

  it('reprices when an input has changed since', () => {
    expect(restorePriceBasis(edit(repriced, { size: 10 }), OUTDATED).snapshot.mid).toBe(28_500);
  });
});

describe('applyProjectInput', () => {
  it('does not reprice for a new name', () => {
    expect(edit(OUTDATED, { name: 'Renamed' })).toEqual({ ...OUTDATED, name: 'Renamed' });
  });

  it.each([
    { countryCode: 'DE' },
    { areaType: 'city' },
    { category: 'newBuild' },
    { size: 30 },
    { unit: 'ft2' },
    { finish: 'basic' },
  ])('reprices for %j', (fields) => {
    expect(edit(OUTDATED, fields).snapshot).toEqual(buildProject(fields).snapshot);
  });

  it.each([{ countryCode: 'DE' }, { category: 'kitchen' }])(
    'resets the price basis for %j',
    (fields) => {
      expect(edit(CUSTOM, fields)).toEqual(buildProject(fields));
    },
  );

  it('keeps the price basis for a new size', () => {
    expect(edit(CUSTOM, { size: 30 }).snapshot.mid).toBe(60_000);
  });

  it('converts a custom rate with the unit', () => {
    expect(edit(CUSTOM, { size: 269.1, unit: 'ft2' }).snapshot.mid).toBe(50_000);
  });

  it('keeps quotes after a change of country and category', () => {
    const quotes = [buildQuote()];
    const edited = edit(buildProject({ quotes }), { countryCode: 'DE', category: 'kitchen' });
    expect(edited.quotes).toEqual(quotes);
  });

  it('takes only input fields from a stale project', () => {
    const project = buildProject({ markupPct: 20, quotes: [buildQuote()] });
    expect(applyProjectInput(project, OUTDATED)).toEqual(project);
  });
});

describe('applyPriceBasis', () => {
  it('returns to the default figures when the basis is removed', () => {
    expect(applyPriceBasis(CUSTOM, undefined)).toEqual(CURRENT);
  });
});

describe('findNewerEstimate', () => {
  it('offers the figure from newer data', () => {
    expect(findNewerEstimate(OUTDATED)).toEqual(CURRENT.snapshot);
  });

  it('offers nothing when newer data gives the same figure', () => {
    const snapshot = { ...CURRENT.snapshot, dataVersion: DATA_VERSION - 1 };
    expect(findNewerEstimate({ ...CURRENT, snapshot })).toBeNull();
  });

  it('offers the same number in another currency', () => {
    const snapshot = { ...CURRENT.snapshot, currency: 'EUR', dataVersion: DATA_VERSION - 1 };
    expect(findNewerEstimate({ ...CURRENT, snapshot }).currency).toBe('GBP');
  });

  it.each([DATA_VERSION, DATA_VERSION + 1])('offers nothing for data version %d', (dataVersion) => {
    const snapshot = { ...OUTDATED.snapshot, dataVersion };
    expect(findNewerEstimate({ ...CURRENT, snapshot })).toBeNull();
  });
});

describe('getNextTimestamp', () => {
  it('uses the current time', () => {
    const now = Date.parse(TIMESTAMP) + 1000;
    expect(getNextTimestamp(TIMESTAMP, now)).toBe('2026-03-02T09:00:01.000Z');
  });

  it('advances when the clock has gone back', () => {
    expect(getNextTimestamp(TIMESTAMP, 0)).toBe('2026-03-02T09:00:00.001Z');
  });
});
