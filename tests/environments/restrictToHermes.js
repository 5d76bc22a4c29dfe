// Node has these APIs and Hermes does not. Without this, a test would pass where a phone crashes.

const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
];

function assertSupportedOptions({ signDisplay, notation, currencyDisplay } = {}) {
  if (signDisplay !== undefined || notation === 'compact' || currencyDisplay === 'narrowSymbol') {
    const options = JSON.stringify({ signDisplay, notation, currencyDisplay });
    throw new RangeError(`Hermes does not support the Intl.NumberFormat options ${options}`);
  }
}

for (const name of MISSING_INTL_CONSTRUCTORS) {
  delete Intl[name];
}
delete Array.prototype.toSorted;
delete Intl.NumberFormat.prototype.formatToParts;

Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
  construct(NumberFormat, [locales, options]) {
    assertSupportedOptions(options);
    return new NumberFormat(locales, options);
  },
  apply: (_NumberFormat, _this, parameters) => new Intl.NumberFormat(...parameters),
});
