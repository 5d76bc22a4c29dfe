import { CATEGORIES } from '@/domain/types';

import localRates from './localRates.json';
import markets from './markets.json';

function findMarket(countryCode) {
  return markets.find((market) => market.countryCode === countryCode);
}

function getCountryCodes(predicate) {
  return markets
    .filter(predicate)
    .map((market) => market.countryCode)
    .sort();
}

describe('markets.json', () => {
  test('has 175 distinct country codes', () => {
    expect(markets).toHaveLength(175);
    expect(new Set(markets.map((market) => market.countryCode)).size).toBe(175);
  });

  test('matches the MarketRecord shape', () => {
    for (const market of markets) {
      expect(market).toEqual({
        countryCode: expect.stringMatching(/^[A-Z]{2}$/),
        name: expect.stringMatching(/^\S/),
        aliases: expect.any(Array),
        currency: expect.stringMatching(/^[A-Z]{3}$/),
        currencyDigits: expect.any(Number),
        pppFactor: market.pppFactor === null ? null : expect.any(Number),
        fxFallback: expect.any(Number),
        units: expect.stringMatching(/^(metric|imperial)$/),
        dataYear: expect.any(Number),
        hasHighInflation: expect.any(Boolean),
      });
    }
  });

  test('is sorted by English name', () => {
    const names = markets.map((market) => market.name);
    expect(names).toEqual([...names].sort(new Intl.Collator('en').compare));
  });

  test('keeps the country code NA for Namibia', () => {
    expect(findMarket('NA')).toMatchObject({ name: 'Namibia', currency: 'NAD' });
  });

  test('gives the UK a factor of exactly 1', () => {
    expect(findMarket('GB')).toMatchObject({ currency: 'GBP', pppFactor: 1, fxFallback: 1 });
  });

  test('uses imperial units for the US only', () => {
    expect(getCountryCodes((market) => market.units === 'imperial')).toEqual(['US']);
  });

  test('has a null pppFactor for the six fallback markets only', () => {
    const countryCodes = getCountryCodes((market) => market.pppFactor === null);
    expect(countryCodes).toEqual(['AI', 'MS', 'TW', 'VE', 'VG', 'YE']);
  });

  // A PPP in a superseded or foreign currency is usually wrong by orders of magnitude.
  test('keeps each pppFactor between 0.1 and 1.6 times fxFallback', () => {
    const outliers = getCountryCodes(({ pppFactor, fxFallback }) => {
      const priceLevel = (pppFactor ?? fxFallback) / fxFallback;
      return !(priceLevel > 0.1 && priceLevel < 1.6);
    });
    expect(outliers).toEqual([]);
  });

  test.each([
    ['JP', 0],
    ['GB', 2],
    ['KW', 3],
  ])('gives %s a currencyDigits of %i', (countryCode, expectedDigits) => {
    expect(findMarket(countryCode).currencyDigits).toBe(expectedDigits);
  });

  test('sets hasHighInflation for inflation but not for depreciation alone', () => {
    expect(findMarket('TR').hasHighInflation).toBe(true);
    expect(findMarket('IQ').hasHighInflation).toBe(false);
  });

  test.each([
    ['UK', 'GB'],
    ['England', 'GB'],
    ['USA', 'US'],
    ['UAE', 'AE'],
    ['Deutschland', 'DE'],
    ['Turkey', 'TR'],
    ['Holland', 'NL'],
    ['Ivory Coast', 'CI'],
    ['Saint Lucia', 'LC'],
    ['日本', 'JP'],
  ])('lists the alias %s under %s', (alias, countryCode) => {
    expect(findMarket(countryCode).aliases).toContain(alias);
  });

  test('has no duplicate name or alias', () => {
    const names = markets.flatMap((market) => [market.name, ...market.aliases]);
    expect(names).toEqual([...new Set(names)]);
  });
});

describe('localRates.json', () => {
  test('has at most one row per country and category', () => {
    const keys = localRates.map((rate) => `${rate.countryCode}.${rate.category}`);
    expect(keys).toEqual([...new Set(keys)]);
  });

  test('references known categories', () => {
    expect(localRates.filter((rate) => !CATEGORIES.includes(rate.category))).toEqual([]);
  });

  test('uses the currency of its market', () => {
    for (const rate of localRates)
      expect(rate.currency).toBe(findMarket(rate.countryCode).currency);
  });

  test('orders lowPerM2, typicalPerM2 and highPerM2', () => {
    for (const rate of localRates) {
      expect(rate.lowPerM2).toBeLessThanOrEqual(rate.typicalPerM2);
      expect(rate.typicalPerM2).toBeLessThanOrEqual(rate.highPerM2);
    }
  });

  test('has at least two sources per row', () => {
    expect(localRates.filter((rate) => rate.sourceCount < 2)).toEqual([]);
  });
});
