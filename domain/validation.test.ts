import * as fc from 'fast-check';

import { estimateInputArbitrary } from '@/tests/support/arbitraries';
import { buildProject, buildProjectInput } from '@/tests/support/builders';

import { calculateEstimate } from './estimate';
import {
  getCustomRateRule,
  getQuoteAmountRule,
  getSizeRule,
  TEXT_RULES,
  validateNumber,
  validateText,
} from './validation';

describe('size', () => {
  it.each([
    ['1', 'm2', 1],
    ['2,000', 'm2', 2000],
    ['10', 'ft2', 10],
    ['21500', 'ft2', 21_500],
  ])('accepts %s %s', (text, unit, value) => {
    expect(validateNumber(text, '.', getSizeRule(unit))).toEqual({ value });
  });

  it.each([
    [' ', 'm2', { code: 'empty' }],
    ['abc', 'm2', { code: 'notANumber' }],
    ['0', 'm2', { code: 'outOfRange', min: 1, max: 2000 }],
    ['0.5', 'm2', { code: 'outOfRange', min: 1, max: 2000 }],
    ['-5', 'm2', { code: 'outOfRange', min: 1, max: 2000 }],
    ['2001', 'm2', { code: 'outOfRange', min: 1, max: 2000 }],
    ['21527.8', 'ft2', { code: 'outOfRange', min: 10, max: 21_500 }],
    ['1.250', 'm2', { code: 'tooManyDecimals', maxDecimals: 2 }],
  ])('rejects %j %s with %j', (text, unit, error) => {
    expect(validateNumber(text, '.', getSizeRule(unit))).toEqual({ error });
  });
});

describe('quote amount', () => {
  const validateAmount = (text, fields) =>
    validateNumber(text, '.', getQuoteAmountRule(buildProject(fields)));

  it('does not read "52.000" as £52 on an English device', () => {
    expect(validateAmount('52.000')).toEqual({
      error: { code: 'tooManyDecimals', maxDecimals: 2 },
    });
  });

  it('accepts Rp 1.250.000.000 on an Indonesian new build', () => {
    const fields = { countryCode: 'ID', category: 'newBuild', size: 90 };
    expect(validateAmount('Rp 1.250.000.000', fields)).toEqual({ value: 1_250_000_000 });
  });

  it('accepts zero cents in a currency without decimals', () => {
    expect(validateAmount('1500.00', { countryCode: 'ID' })).toEqual({ value: 1500 });
  });

  it('accepts three decimals in Kuwaiti dinars', () => {
    expect(validateAmount('1500.125', { countryCode: 'KW' })).toEqual({ value: 1500.125 });
  });

  it.each(['GB', 'US', 'DE'])('is limited to 1e9 for the largest project in %s', (countryCode) => {
    const largest = { size: 2000, unit: 'm2', finish: 'premium', areaType: 'city' };
    const rule = getQuoteAmountRule(buildProject({ countryCode, ...largest }));
    expect(rule).toMatchObject({ min: 1, max: 1e9 });
  });

  it('is limited to ten times the high figure where that is larger', () => {
    const project = buildProject({ countryCode: 'ID' });
    expect(getQuoteAmountRule(project).max).toBe(project.snapshot.high * 10);
  });
});

describe('custom rate', () => {
  it('ranges from about a hundredth to a hundred times the guide rate', () => {
    expect(getCustomRateRule(buildProjectInput())).toEqual({
      min: 30,
      max: 300_000,
      maxDecimals: 2,
    });
  });

  it.each(['min', 'max'])('gives a positive, exact midpoint at its %s', (limit) => {
    fc.assert(
      fc.property(estimateInputArbitrary, (input) => {
        const priceBasis = { type: 'customRate', ratePerUnit: getCustomRateRule(input)[limit] };
        const { mid } = calculateEstimate({ ...input, priceBasis });
        expect(mid >= 1 && Number.isSafeInteger(mid)).toBe(true);
      }),
    );
  });
});

describe('validateText', () => {
  it('trims', () => {
    expect(validateText('  Loft \n', TEXT_RULES.projectName)).toEqual({ value: 'Loft' });
  });

  it('rejects a blank required text', () => {
    expect(validateText('  ', TEXT_RULES.projectName)).toEqual({ error: { code: 'empty' } });
  });

  it('accepts a blank optional text', () => {
    expect(validateText('  ', TEXT_RULES.businessName)).toEqual({ value: '' });
  });

  it('rejects a name of 61 characters', () => {
    expect(validateText('a'.repeat(61), TEXT_RULES.projectName)).toEqual({
      error: { code: 'tooLong', maxLength: 60, length: 61 },
    });
  });

  it('counts an emoji as one character', () => {
    const value = '🏠'.repeat(60);
    expect(validateText(value, TEXT_RULES.projectName)).toEqual({ value });
  });
});
