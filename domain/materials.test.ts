import * as fc from 'fast-check';

import { estimateInputArbitrary } from '@/tests/support/arbitraries';
import { buildProjectInput } from '@/tests/support/builders';

import { calculateEstimate } from './estimate';
import { buildMaterialGuide } from './materials';
import { sumValues } from './money';
import { getMaterials } from './referenceData';
import { CATEGORIES } from './types';

const calculateTotal = (input) =>
  sumValues(buildMaterialGuide(input).map((row) => row.quantity * row.unitCost));

const findWorktop = (fields) =>
  buildMaterialGuide(buildProjectInput({ category: 'kitchen', size: 10, ...fields })).find(
    (row) => row.id === 'kitchen.worktop',
  );

describe('buildMaterialGuide', () => {
  it('scales the quantity by the size', () => {
    expect(findWorktop()).toMatchObject({
      unit: 'metre',
      quantityPerSizeUnit: 0.45,
      quantity: 4.5,
      unitCost: 95,
    });
  });

  it('converts the unit cost by the market factor', () => {
    expect(findWorktop({ countryCode: 'DE' }).unitCost).toBeCloseTo(99.61);
  });

  it('keeps the unit cost at another finish and area type', () => {
    expect(findWorktop({ finish: 'premium', areaType: 'city' }).unitCost).toBe(95);
  });

  it('scales the unit cost with the price basis', () => {
    expect(findWorktop({ priceBasis: { type: 'customRate', ratePerUnit: 2500 } }).unitCost).toBe(
      190,
    );
  });

  it('applies no finish or area factor to unit costs at a custom rate', () => {
    const priceBasis = { type: 'customRate', ratePerUnit: 2500 };
    expect(findWorktop({ priceBasis, finish: 'premium', areaType: 'city' }).unitCost).toBe(190);
  });

  it('uses US words and units in the US', () => {
    expect(findWorktop({ countryCode: 'US', size: 107.639 })).toMatchObject({
      name: 'Laminate or wood countertop',
      unit: 'linear foot',
      quantityPerSizeUnit: expect.closeTo(0.137, 3),
      quantity: expect.closeTo(14.76),
    });
  });

  it('converts 10 m² at $50 to 107.64 ft² at $4.645', () => {
    const material = getMaterials('flooring').find((row) => row.us.conversionFactor === 10.7639);
    const ratePerUnit = (65 * 50) / material.gbpUnitCost;
    const input = buildProjectInput({
      countryCode: 'US',
      category: 'flooring',
      size: 10 / material.qtyPerM2,
      unit: 'm2',
      priceBasis: { type: 'customRate', ratePerUnit },
    });
    expect(buildMaterialGuide(input).find((row) => row.id === material.id)).toMatchObject({
      quantity: expect.closeTo(107.64),
      unitCost: expect.closeTo(4.645, 3),
    });
  });

  it.each(CATEGORIES)('keeps the value of %s rows in US units', (category) => {
    const metricInput = buildProjectInput({ category, size: 100 });
    const usInput = buildProjectInput({ category, countryCode: 'US', size: 1076.39 });
    expect(calculateTotal(usInput)).toBeCloseTo(calculateTotal(metricInput) * 1.47682);
  });

  it('totals no more than the material value at standard finish', () => {
    fc.assert(
      fc.property(estimateInputArbitrary, (fields) => {
        const input = { ...fields, finish: 'standard' };
        expect(calculateTotal(input)).toBeLessThanOrEqual(calculateEstimate(input).material);
      }),
      { numRuns: 1000 },
    );
  });
});
