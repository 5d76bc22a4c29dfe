test.each(['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat'])(
  'tests run without Intl.%s',
  (name) => {
    expect(name in Intl).toBe(false);
  },
);

test('tests run without Array.prototype.toSorted', () => {
  expect('toSorted' in []).toBe(false);
});

test('tests run without Intl.NumberFormat.prototype.formatToParts', () => {
  expect('formatToParts' in new Intl.NumberFormat('en')).toBe(false);
});

test.each<Intl.NumberFormatOptions>([
  { signDisplay: 'always' },
  { notation: 'compact' },
  { currencyDisplay: 'narrowSymbol' },
])('Intl.NumberFormat rejects %j', (options) => {
  expect(() => new Intl.NumberFormat('en', options)).toThrow('Hermes does not support');
});
