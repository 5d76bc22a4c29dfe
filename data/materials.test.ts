import { CATEGORIES } from '@/domain/types';

import costRates from './costRates.json';
import markets from './markets.json';
import materials from './materials.json';

const RURAL_FACTOR = 0.92;
const METRES_PER_FOOT = 0.3048;
const KILOGRAMS_PER_POUND = 0.45359237;
const FT2_PER_M2 = 1 / METRES_PER_FOOT ** 2;

/** Keyed by `unit:us.unit`. Any other pair counts the same items, so its factor is 1. */
const EXPECTED_CONVERSION_FACTORS = {
  'metre:linear foot': 1 / METRES_PER_FOOT,
  'm²:ft²': FT2_PER_M2,
  'm² of floor:ft² of floor': FT2_PER_M2,
  'm²:square': FT2_PER_M2 / 100,
  'm³:cubic yard': 1 / (3 * METRES_PER_FOOT) ** 3,
  'litre:gallon': 1 / 3.785411784,
  'kg:lb': 1 / KILOGRAMS_PER_POUND,
  '5 kg bag:lb': 5 / KILOGRAMS_PER_POUND,
  '20 kg bag:50 lb bag': 20 / KILOGRAMS_PER_POUND / 50,
  '25 kg bag:50 lb bag': 25 / KILOGRAMS_PER_POUND / 50,
  // Equal coverage: 10 tiles, 60 bricks or 10 blocks per m², 6.85 bricks or 1.125 blocks per ft².
  'tile:square': FT2_PER_M2 / 10 / 100,
  'brick:brick': (6.85 * FT2_PER_M2) / 60,
  'block:block': (1.125 * FT2_PER_M2) / 10,
};
const BOARD_CONVERSION_FACTOR = (2.4 * 1.2 * FT2_PER_M2) / (4 * 8);

test('matches the Material shape', () => {
  const label = expect.stringMatching(/^\S/);
  for (const material of materials) {
    expect(material).toEqual({
      id: expect.stringMatching(new RegExp(`^${material.category}\\.[a-z][A-Za-z]+$`)),
      category: expect.stringMatching(new RegExp(`^(${CATEGORIES.join('|')})$`)),
      name: label,
      unit: label,
      qtyPerM2: expect.any(Number),
      gbpUnitCost: expect.any(Number),
      us: { name: label, unit: label, conversionFactor: expect.any(Number) },
    });
  }
});

test('has unique ids', () => {
  expect(new Set(materials.map((material) => material.id)).size).toBe(materials.length);
});

test('has positive quantities and unit costs', () => {
  expect(materials.filter((row) => row.qtyPerM2 <= 0 || row.gbpUnitCost <= 0)).toEqual([]);
});

test('has no metric unit in US text', () => {
  for (const { us } of materials) {
    expect(`${us.name} ${us.unit}`).not.toMatch(/\b(mm|m|kg|metre|litre)\b/);
  }
});

test('has conversion factors that match the unit definitions', () => {
  for (const { unit, us } of materials) {
    const expectedFactor = us.name.endsWith('4 × 8 ft')
      ? BOARD_CONVERSION_FACTOR
      : (EXPECTED_CONVERSION_FACTORS[`${unit}:${us.unit}`] ?? 1);
    expect(us.conversionFactor / expectedFactor).toBeCloseTo(1, 4);
  }
});

describe.each(CATEGORIES)('%s', (category) => {
  const rows = materials.filter((material) => material.category === category);
  const guideGbpPerM2 = rows.reduce((sum, row) => sum + row.qtyPerM2 * row.gbpUnitCost, 0);
  const rate = costRates.find((row) => row.category === category && row.finish === 'standard');

  test('has 8 to 15 rows', () => {
    expect(rows.length).toBeGreaterThanOrEqual(8);
    expect(rows.length).toBeLessThanOrEqual(15);
  });

  test('totals 60% to 85% of the standard material rate', () => {
    const ratio = guideGbpPerM2 / (rate.gbpPerM2 * rate.materialShare);
    expect(ratio).toBeGreaterThanOrEqual(0.6);
    expect(ratio).toBeLessThanOrEqual(0.85);
  });

  // Whole-unit rounding has its largest relative effect on small sizes.
  test('stays within the rounded rural material value from 0.92 to 5 m² in every market', () => {
    const sizesM2 = Array.from({ length: 409 }, (_, index) => 0.92 + index / 100);
    const failingMarkets = markets.filter((market) =>
      sizesM2.some((sizeM2) => {
        const multiplier = sizeM2 * (market.pppFactor ?? market.fxFallback);
        const mid = Math.round(rate.gbpPerM2 * RURAL_FACTOR * multiplier);
        return guideGbpPerM2 * multiplier > Math.round(mid * rate.materialShare);
      }),
    );
    expect(failingMarkets.map((market) => market.countryCode)).toEqual([]);
  });
});
