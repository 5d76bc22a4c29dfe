import { buildProject, buildProjectInput } from '@/tests/support/builders';

import {
  calculateLocalRange,
  getPriceSource,
  getTaxBasis,
  isOutsideLocalRange,
} from './priceSource';

const LOCAL_PRICES = { countryCode: 'US', priceBasis: { type: 'localPrices' } };
const CUSTOM_RATE = { priceBasis: { type: 'customRate', ratePerUnit: 2000 } };

describe('getPriceSource', () => {
  it.each([
    [{ countryCode: 'GB' }, 'baseline', 2025],
    [{ countryCode: 'AE' }, 'ppp', 2024],
    [{ countryCode: 'TW' }, 'fxFallback', 2027],
    [LOCAL_PRICES, 'localPrices', 2024],
    [CUSTOM_RATE, 'customRate', 2025],
  ])('labels %j as %s', (fields, type, year) => {
    expect(getPriceSource(buildProject(fields))).toEqual({ type, year });
  });
});

describe('getTaxBasis', () => {
  it.each([
    [{}, 'baseline'],
    [{ category: 'newBuild' }, 'baselineNewBuild'],
    [{ countryCode: 'DE' }, 'converted'],
    [{ countryCode: 'TW', category: 'newBuild' }, 'convertedNewBuild'],
    [LOCAL_PRICES, 'localPrices'],
    [CUSTOM_RATE, 'customRate'],
  ])('for %j is %s', (fields, expected) => {
    expect(getTaxBasis(buildProject(fields))).toBe(expected);
  });
});

describe('calculateLocalRange', () => {
  const calculateRange = (fields) => calculateLocalRange(buildProjectInput(fields));

  it('is null without a published row', () => {
    expect(calculateRange({ countryCode: 'KW' })).toBeNull();
  });

  it('scales the published band by size, finish and area type', () => {
    const fields = { countryCode: 'FR', category: 'roofing', size: 100 };
    expect(calculateRange({ ...fields, finish: 'basic', areaType: 'city' })).toEqual({
      low: 9660,
      high: 23_460,
      sourceCount: 2,
      dataYear: 2025,
    });
  });

  it('widens a narrow band to 0.85–1.20 of the typical rate', () => {
    expect(calculateRange({ countryCode: 'ZA', category: 'newBuild', size: 100 })).toMatchObject({
      low: 734_910,
      high: 1_037_520,
    });
  });
});

describe('isOutsideLocalRange', () => {
  it.each([
    [99, true],
    [100, false],
    [200, false],
    [201, true],
  ])('for %d against 100–200 is %s', (mid, expected) => {
    expect(isOutsideLocalRange(mid, { low: 100, high: 200 })).toBe(expected);
  });
});
