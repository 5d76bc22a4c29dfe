import { CATEGORIES, SIZE_UNITS } from '@/domain/types';

import categories from './categories.json';

const FT2_PER_M2 = 10.7639;

test('has one guide per category', () => {
  expect(Object.keys(categories)).toEqual(CATEGORIES);
});

describe.each(CATEGORIES)('%s', (category) => {
  const { us, typicalSizes, ...text } = categories[category];
  const variants = [text, { ...text, ...us }];

  test('matches the CategoryText shape with and without US overrides', () => {
    const phrases = expect.arrayOf(expect.stringMatching(/^[A-Z].*[^.]$/));
    for (const variant of variants) {
      expect(variant).toEqual({
        sizeDescription: expect.stringMatching(/^[A-Z][^.]+\.$/),
        included: phrases,
        excluded: phrases,
      });
    }
  });

  test('lists each phrase once across included and excluded', () => {
    for (const { included, excluded } of variants) {
      const phrases = [...included, ...excluded];
      expect(phrases).toEqual([...new Set(phrases)]);
    }
  });

  test.each(SIZE_UNITS)('has ascending typicalSizes in %s', (unit) => {
    expect(typicalSizes[unit].small).toBeLessThan(typicalSizes[unit].medium);
    expect(typicalSizes[unit].medium).toBeLessThan(typicalSizes[unit].large);
  });

  test('has ft2 sizes within 10% of the m2 sizes', () => {
    for (const [preset, sizeM2] of Object.entries(typicalSizes.m2)) {
      const ratio = typicalSizes.ft2[preset] / (sizeM2 * FT2_PER_M2);
      expect(Math.abs(ratio - 1)).toBeLessThan(0.1);
    }
  });
});
