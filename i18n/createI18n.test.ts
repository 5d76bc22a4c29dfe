import { createI18n } from './createI18n';

describe('createI18n', () => {
  it.each([
    ['US', 'Labor'],
    ['GB', 'Labour'],
    ['DE', 'Labour'],
    [null, 'Labour'],
  ])('gives the region %s the spelling "%s"', (regionCode, expectedText) => {
    expect(createI18n(regionCode).t('costComponents.labour')).toBe(expectedText);
  });

  it('falls back to British English for a message without a US override', () => {
    expect(createI18n('US').t('categories.kitchen')).toBe('Kitchen');
  });

  it('replaces a whole list with its US override', () => {
    const benefits = createI18n('US').t('upgrade.pass.benefits', { returnObjects: true });

    expect(benefits).toContain('Labor, materials and contingency');
    expect(benefits).not.toContain('Labour, materials and contingency');
  });

  it.each([
    [0, /^There are no estimates yet/],
    [1, /Save your estimate,/],
    [2, /Save your 2 estimates,/],
  ])('selects the plural form for the count %d without Intl.PluralRules', (count, pattern) => {
    expect(createI18n('GB').t('backup.export.message', { count })).toMatch(pattern);
  });

  it.each(['A & B <Ltd>', '{{name}} $t(appName)'])('interpolates "%s" unchanged', (name) => {
    expect(createI18n('GB').t('home.actionsFor', { name })).toBe(`Actions for ${name}`);
  });
});
