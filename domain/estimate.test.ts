import * as fc from 'fast-check';

import costRates from '@/data/costRates.json';
import markets from '@/data/markets.json';
import { estimateInputArbitrary } from '@/tests/support/arbitraries';
import { buildProjectInput } from '@/tests/support/builders';

import {
  calculateAllowanceRate,
  calculateContingency,
  calculateEstimate,
  splitMidpoint,
} from './estimate';
import { CATEGORIES, FINISHES } from './types';

const estimate = (fields) => calculateEstimate(buildProjectInput(fields));

/** Multiplies decimals as exact fractions and rounds half up, without the code under test. */
function multiplyExactly(factors, divisor = 1) {
  const toFraction = (value) => {
    const [integer, decimals = ''] = String(value).split('.');
    return [BigInt(integer + decimals), 10n ** BigInt(decimals.length)];
  };
  const [numerator, denominator] = factors
    .map(toFraction)
    .reduce(
      (left, right) => [left[0] * right[0], left[1] * right[1]],
      toFraction(divisor).reverse(),
    );
  return Number((2n * numerator + denominator) / (2n * denominator));
}

function calculateExpectedFigures({ countryCode, category, finish, areaType, size, unit }) {
  const market = markets.find((row) => row.countryCode === countryCode);
  const rate = costRates.find((row) => row.category === category && row.finish === finish);
  const mid = multiplyExactly(
    [
      rate.gbpPerM2,
      size,
      { basic: 0.8, standard: 1, premium: 1.35 }[finish],
      { rural: 0.92, town: 1, city: 1.15 }[areaType],
      market.pppFactor ?? market.fxFallback,
    ],
    unit === 'ft2' ? 10.7639 : 1,
  );
  const material = multiplyExactly([mid, rate.materialShare]);
  const prelims = multiplyExactly([mid, rate.prelimsShare]);
  return {
    mid,
    low: multiplyExactly([mid, 0.85]),
    high: multiplyExactly([mid, 1.2]),
    labour: mid - material - prelims,
    material,
    prelims,
    currency: market.currency,
    dataYear: market.dataYear,
  };
}

describe('calculateEstimate', () => {
  it('prices a 25 m² UK town standard extension', () => {
    expect(estimate()).toMatchObject({
      low: 60_563,
      mid: 71_250,
      high: 85_500,
      allowances: 2939,
      currency: 'GBP',
    });
  });

  it.each([
    [{ finish: 'premium' }, 96_188],
    [{ finish: 'basic' }, 57_000],
    [{ areaType: 'rural' }, 65_550],
    [{ areaType: 'city' }, 81_938],
  ])('applies the factor of %j once', (fields, expectedMid) => {
    expect(estimate(fields).mid).toBe(expectedMid);
  });

  it('divides square feet by 10.7639', () => {
    expect(estimate({ size: 1076.39, unit: 'ft2' }).mid).toBe(285_000);
  });

  it.each([
    ['DE', 'ppp'],
    ['TW', 'fxFallback'],
  ])('labels %s with the source type %s', (countryCode, sourceType) => {
    expect(estimate({ countryCode }).sourceType).toBe(sourceType);
  });

  it('follows the formula for every market, category and finish at the smallest size', () => {
    const inputs = markets.flatMap(({ countryCode }) =>
      CATEGORIES.flatMap((category) =>
        FINISHES.map((finish) => ({ countryCode, category, finish })),
      ),
    );
    for (const fields of inputs) {
      const input = buildProjectInput({ ...fields, areaType: 'rural', size: 1, unit: 'm2' });
      expect(calculateEstimate(input)).toMatchObject(calculateExpectedFigures(input));
    }
  });

  it('follows the formula for any input', () => {
    fc.assert(
      fc.property(estimateInputArbitrary, (input) => {
        expect(calculateEstimate(input)).toMatchObject(calculateExpectedFigures(input));
      }),
      { numRuns: 2000 },
    );
  });

  it('throws for an unknown country', () => {
    expect(() => estimate({ countryCode: 'XX', unit: 'm2' })).toThrow('countryCode "XX"');
  });
});

describe('allowances', () => {
  it.each([
    [20, 0.041],
    [60, 0.043],
    [1599, 0.11995],
    [1600, 0.12],
    [2000, 0.12],
  ])('at %d m² are %d of the midpoint', (size, expectedRate) => {
    expect(calculateAllowanceRate(buildProjectInput({ size }))).toBe(expectedRate);
  });

  it('apply to extensions, new builds and loft conversions only', () => {
    const categories = CATEGORIES.filter((category) => estimate({ category }).allowances > 0);
    expect(categories).toEqual(['extension', 'newBuild', 'loftConversion']);
  });

  it('follow the size in m² in any market and unit', () => {
    fc.assert(
      fc.property(estimateInputArbitrary, (input) => {
        const { mid, allowances } = calculateEstimate({ ...input, category: 'newBuild' });
        const sizeM2 = input.unit === 'ft2' ? input.size / 10.7639 : input.size;
        const expected = mid * Math.min(0.12, 0.04 + 0.00005 * sizeM2);
        expect(Math.abs(allowances - expected)).toBeLessThan(0.501);
      }),
    );
  });
});

describe('splitMidpoint', () => {
  it('gives the rounding remainder to labour', () => {
    expect(splitMidpoint(10_010, { materialShare: 0.4, prelimsShare: 0.15 })).toEqual({
      labour: 4504,
      material: 4004,
      prelims: 1502,
    });
  });
});

describe('contingency', () => {
  it.each([
    [15, ['extension', 'newBuild', 'loftConversion']],
    [10, ['kitchen', 'bathroom', 'roofing', 'flooring', 'decorating']],
  ])('is %d percent for %j', (contingencyPct, expectedCategories) => {
    expect(
      CATEGORIES.filter((category) => estimate({ category }).contingencyPct === contingencyPct),
    ).toEqual(expectedCategories);
  });

  it('rounds half up', () => {
    expect(calculateContingency(estimate())).toBe(10_688);
  });
});

describe('price basis', () => {
  const usRoof = { countryCode: 'US', category: 'roofing', size: 2000 };

  it('converts by purchasing power by default', () => {
    expect(estimate(usRoof).mid).toBe(45_276);
  });

  it('uses the typical local rate', () => {
    expect(estimate({ ...usRoof, priceBasis: { type: 'localPrices' } }).mid).toBe(11_706);
  });

  it('applies finish and area factors to the local rate', () => {
    const fields = { finish: 'premium', areaType: 'city', priceBasis: { type: 'localPrices' } };
    expect(estimate({ ...usRoof, ...fields }).mid).toBe(18_173);
  });

  it('applies no factor to a custom rate', () => {
    const priceBasis = { type: 'customRate', ratePerUnit: 6.5 };
    const snapshot = estimate({ ...usRoof, finish: 'premium', areaType: 'city', priceBasis });
    expect(snapshot).toMatchObject({ low: 11_050, mid: 13_000, high: 15_600 });
  });

  it('derives every figure from the rate alone', () => {
    expect(estimate({ priceBasis: { type: 'customRate', ratePerUnit: 2850 } })).toEqual(estimate());
  });

  it('throws for local prices where none are published', () => {
    expect(() => estimate({ priceBasis: { type: 'localPrices' } })).toThrow('No local rate');
  });
});
