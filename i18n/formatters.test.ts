/** @jest-environment ./tests/environments/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { parseDecimal } from '@/domain/parseDecimal';

import { createFormatters, formatSigned, getFlagEmoji } from './formatters';

const BRITISH_LOCALE = { languageTag: 'en-GB', decimalSeparator: '.' };
const british = createFormatters(BRITISH_LOCALE);
const german = createFormatters({ languageTag: 'de-DE', decimalSeparator: ',' });

describe('money', () => {
  it.each([
    ['formatMoney', 71_250, '£71,250'],
    ['formatExactMoney', 45_000, '£45,000'],
    ['formatExactMoney', 45_000.5, '£45,000.50'],
    ['formatUnitCost', 220.4, '£220'],
    ['formatUnitCost', 95, '£95'],
    ['formatUnitCost', 4.6451, '£4.65'],
    ['formatUnitCost', 0.045, '£0.045'],
  ])('%s shows %d as %s', (method, amount, expected) => {
    expect(british[method](amount, 'GBP')).toBe(expected);
  });

  it('follows the device locale and the given currency', () => {
    expect(german.formatMoney(71_250, 'GBP')).toBe('71.250\u00a0£');
  });

  it('keeps the three decimals of a dinar amount', () => {
    expect(british.formatExactMoney(12.125, 'KWD')).toBe('KWD\u00a012.125');
  });
});

describe('numbers', () => {
  it.each([
    [1234.5, '1,235'],
    [14.764, '14.8'],
    [0.013716, '0.0137'],
    [0, '0'],
  ])('shows the quantity %d as %s', (value, expected) => {
    expect(british.formatQuantity(value)).toBe(expected);
  });

  it('shows a fraction as a percentage', () => {
    expect(british.formatPercent(0.041)).toBe('4.1%');
  });

  it('joins a size to its unit', () => {
    expect(german.formatSize(1269.1, 'ft2')).toBe('1.269,1\u00a0ft²');
  });

  it.each([
    [0.3, '+30%'],
    [-0.3, '−30%'],
    [0, '0%'],
    [-0.0001, '0%'],
  ])('signs %d as %s', (rate, expected) => {
    expect(formatSigned(rate, british.formatPercent)).toBe(expected);
  });

  it.each(['.', ',', '٫'])('writes field text that reads back with separator %s', (separator) => {
    const { formatFieldValue } = createFormatters({
      ...BRITISH_LOCALE,
      decimalSeparator: separator,
    });
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e14 }), (thousandths) => {
        const value = thousandths / 1000;
        expect(parseDecimal(formatFieldValue(value), separator)).toBe(value);
      }),
    );
  });
});

describe('formatDate', () => {
  it.each(['America/Los_Angeles', 'Pacific/Auckland'])('keeps a calendar date in %s', (zone) => {
    globalThis.setTimeZone(zone);
    expect(british.formatDate('2026-03-01')).toBe('1 Mar 2026');
  });

  it.each([
    ['America/Los_Angeles', '28 Feb 2026'],
    ['Pacific/Auckland', '1 Mar 2026'],
  ])('shows a timestamp in %s as %s', (zone, expected) => {
    globalThis.setTimeZone(zone);
    expect(british.formatDate('2026-03-01T02:00:00.000Z')).toBe(expected);
  });
});

describe('getFlagEmoji', () => {
  it('maps a country code to its flag', () => {
    expect(getFlagEmoji('GB')).toBe('🇬🇧');
  });
});

test('isolates a right-to-left amount from the English text around it', () => {
  const { formatMoney } = createFormatters({ languageTag: 'he-IL', decimalSeparator: '.' });
  expect(formatMoney(500, 'ILS')).toMatch(/^\u200e\u2068.*500.*\u2069$/);
});
