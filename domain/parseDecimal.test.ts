import * as fc from 'fast-check';

import numberInputs from '@/tests/fixtures/number-inputs.json';

import { parseDecimal } from './parseDecimal';
import { MARKETS } from './referenceData';

const LANGUAGE_TAGS = `en-GB en-US en-IN en-ZA de-DE de-CH de-AT fr-FR fr-CA fr-CH es-ES es-MX pt-BR
  pt-PT it-IT nl-NL pl-PL cs-CZ hu-HU sv-SE da-DK tr-TR ru-RU uk-UA id-ID vi-VN th-TH ja-JP zh-CN
  ko-KR hi-IN bn-BD mr-IN ne-NP ar-EG ar-AE ar-KW fa-IR he-IL`.split(/\s+/);

function getDecimalSeparator(languageTag) {
  return new Intl.NumberFormat(languageTag).format(1.5)[1];
}

function readFormattedValue(value, languageTag, options) {
  const text = new Intl.NumberFormat(languageTag, options).format(value);
  return { text, value: parseDecimal(text, getDecimalSeparator(languageTag)) };
}

const getCurrencyOptions = (currency) => ({
  style: 'currency',
  currency,
  minimumFractionDigits: 2,
});

describe('parseDecimal', () => {
  it.each(numberInputs)(
    'reads $text with separator $decimalSeparator as $expected',
    ({ text, decimalSeparator, expected }) => {
      expect(parseDecimal(text, decimalSeparator)).toBe(expected);
    },
  );

  it.each([
    ['Rs. 12,50,000/-', 1_250_000],
    ['500,- kr', 500],
    ['gbp 500', 500],
    ['20 %', 20],
    ['1 250 000 Ft', 1_250_000],
    ['K45,000', 45_000],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text, '.')).toBe(expected);
  });

  it.each([
    '15²',
    '①5',
    '12½',
    '12 ft',
    '45K',
    '45k€',
    '45k$',
    '1,2 M€',
    "12'6",
    '1,23,4',
    '10-12',
    '£',
    '.',
    'Infinity',
  ])('rejects %j', (text) => {
    expect(parseDecimal(text, '.')).toBeNull();
  });

  it('returns null or a finite, non-negative number for any text', () => {
    const numericText = fc.string({ unit: fc.constantFrom(..."0159.,٫ '£$R-e٥") });
    const anyText = fc.oneof(fc.string({ unit: 'binary' }), numericText);
    fc.assert(
      fc.property(anyText, fc.constantFrom('.', ',', '٫'), (text, separator) => {
        const value = parseDecimal(text, separator);
        expect(value === null || (Number.isFinite(value) && value >= 0)).toBe(true);
      }),
      { numRuns: 5000 },
    );
  });

  it.each(LANGUAGE_TAGS)('reads numbers as %s formats them', (languageTag) => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e14 }), (thousandths) => {
        const value = thousandths / 1000;
        expect(readFormattedValue(value, languageTag).value).toBe(value);
      }),
      { numRuns: 30 },
    );
  });

  it.each(['en-GB', 'en-US', 'de-DE', 'fr-FR', 'es-ES'])(
    'reads every currency as %s formats it',
    (languageTag) => {
      const results = MARKETS.map(({ currency }) =>
        readFormattedValue(1_234_567.5, languageTag, getCurrencyOptions(currency)),
      );
      expect(results.filter(({ value }) => value !== 1_234_567.5)).toEqual([]);
    },
  );

  it('reads the currency of each locale as that locale formats it', () => {
    const results = LANGUAGE_TAGS.flatMap((languageTag) =>
      MARKETS.filter(({ countryCode }) => languageTag.endsWith(countryCode)).map(({ currency }) =>
        readFormattedValue(1_234_567.5, languageTag, getCurrencyOptions(currency)),
      ),
    );
    expect(results.filter(({ value }) => value !== 1_234_567.5)).toEqual([]);
  });

  it('never misreads a currency in a foreign locale', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...LANGUAGE_TAGS),
        fc.constantFrom(...MARKETS),
        fc.integer({ min: 0, max: 1e12 }),
        (languageTag, { currency }, cents) => {
          const { value } = readFormattedValue(
            cents / 100,
            languageTag,
            getCurrencyOptions(currency),
          );
          expect([cents / 100, null]).toContain(value);
        },
      ),
      { numRuns: 1000 },
    );
  });

  // A pattern that is quadratic or worse would take minutes at this length.
  it.each([' ', '1', '1,', ',00', ',000', ' 1', "'", 'R', '$'])(
    'rejects 300,000 repetitions of %j',
    (fragment) => {
      expect(parseDecimal(`1${fragment.repeat(300_000)}x`, '.')).toBeNull();
    },
  );
});
