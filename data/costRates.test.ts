import { CATEGORIES, FINISHES } from '@/domain/types';

import costRates from './costRates.json';

test('has one row per category and finish', () => {
  const expectedKeys = CATEGORIES.flatMap((category) =>
    FINISHES.map((finish) => ({ category, finish })),
  );
  expect(costRates).toMatchObject(expectedKeys);
});

test.each([
  ['kitchen', 1250],
  ['bathroom', 1600],
  ['extension', 2850],
  ['newBuild', 2500],
  ['loftConversion', 1875],
  ['roofing', 165],
  ['flooring', 65],
  ['decorating', 38],
])('gives %s a gbpPerM2 of %i at every finish', (category, expectedRate) => {
  const rates = costRates.filter((rate) => rate.category === category);
  expect(rates.map((rate) => rate.gbpPerM2)).toEqual(FINISHES.map(() => expectedRate));
});

test('has shares that sum to 1', () => {
  for (const rate of costRates) {
    expect(rate.labourShare + rate.materialShare + rate.prelimsShare).toBeCloseTo(1, 10);
  }
});

test('has positive shares with at most two decimals', () => {
  const shares = costRates.flatMap((rate) => [
    rate.labourShare,
    rate.materialShare,
    rate.prelimsShare,
  ]);
  for (const share of shares) expect(String(share)).toMatch(/^0\.\d{1,2}$/);
});

test.each(CATEGORIES)('raises the materialShare of %s with the finish', (category) => {
  const [basic, standard, premium] = costRates.filter((rate) => rate.category === category);
  expect(basic.materialShare).toBeLessThan(standard.materialShare);
  expect(standard.materialShare).toBeLessThan(premium.materialShare);
});
