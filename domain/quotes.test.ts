import { buildProjectWithMidpoint, buildQuote } from '@/tests/support/builders';

import { addExcludedTax, compareQuotes } from './quotes';
import { buildProjectSchedule } from './schedule';

const PROJECT = buildProjectWithMidpoint(55_000);

function compare(...quoteFields) {
  const quotes = quoteFields.map((fields, index) =>
    buildQuote({ id: `quote-${index}`, ...fields }),
  );
  return compareQuotes({ ...PROJECT, quotes });
}

describe('compareQuotes', () => {
  it('names no cheapest quote while one needs review', () => {
    const comparison = compare(
      { amount: 52_000, excludedTaxPct: 20 },
      { amount: 61_000, category: 'kitchen' },
    );
    expect(comparison.cheapestChange).toBeNull();
  });

  it('sorts and marks by amount', () => {
    const { rows } = compare({ amount: 60_000 }, { amount: 9000 }, { amount: 52_000 });
    expect(rows.map(({ marker, quote }) => [marker, quote.amount])).toEqual([
      ['A', 9000],
      ['B', 52_000],
      ['C', 60_000],
    ]);
  });

  it('marks a 27th quote with its number', () => {
    expect(compare(...Array(27).fill({})).rows[26].marker).toBe('27');
  });

  it.each([
    [60_500, 5500, 0.1],
    [44_000, -11_000, -0.2],
  ])('gives %d a difference of %d', (amount, difference, differenceRate) => {
    expect(compare({ amount }).rows[0]).toMatchObject({ difference, differenceRate });
  });

  it('keeps the pence of a difference exact', () => {
    expect(compare({ amount: 55_000.1 }).rows[0].difference).toBe(0.1);
  });

  it.each([
    [68_750, false],
    [68_750.01, true],
    [68_751, true],
    [41_250, false],
    [41_249, true],
  ])('gives %d against 55,000 the flag %s', (amount, expected) => {
    expect(compare({ amount }).rows[0].isOutlier).toBe(expected);
  });

  it('flags the amount as entered, without its excluded tax', () => {
    expect(compare({ amount: 60_000, excludedTaxPct: 20 }).rows[0].isOutlier).toBe(false);
  });

  it('lists a quote in another currency outside the comparison', () => {
    expect(compare({ currency: 'EUR' })).toMatchObject({
      rows: [],
      otherCurrencyQuotes: [{ currency: 'EUR' }],
      cheapestChange: null,
    });
  });

  it('marks the items of a quote for another category as needing review', () => {
    expect(compare({ category: 'kitchen' }).rows[0]).toMatchObject({
      needsReview: true,
      missingItems: [],
    });
  });
});

describe('like for like', () => {
  it('finds that £52,000 plus 20% is more than £61,000 inclusive', () => {
    const { cheapestChange } = compare({ amount: 61_000 }, { amount: 52_000, excludedTaxPct: 20 });
    expect(cheapestChange).toMatchObject({
      asEntered: { marker: 'A', likeForLikeAmount: 62_400 },
      likeForLike: { marker: 'B', likeForLikeAmount: 61_000 },
    });
  });

  it('adds the untaxed schedule value of missing items', () => {
    const [missingItem, ...includedItems] = buildProjectSchedule(PROJECT);
    const includedItemIds = includedItems.map((item) => item.id);
    expect(compare({ amount: 52_000, excludedTaxPct: 20, includedItemIds }).rows[0]).toMatchObject({
      missingItems: [missingItem],
      likeForLikeAmount: 62_400 + missingItem.total,
    });
  });

  it.each([
    ['stays cheapest', 63_000],
    ['ties', 62_400],
  ])('reports no change when the lowest amount %s', (_, amount) => {
    expect(compare({ amount }, { amount: 52_000, excludedTaxPct: 20 }).cheapestChange).toBeNull();
  });

  it('adds tax without float error', () => {
    expect(addExcludedTax(50_000, 10)).toBe(55_000);
  });
});
