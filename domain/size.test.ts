import { convertSize, getMarketUnit, isAtypicalSize } from './size';

describe('getMarketUnit', () => {
  it.each([
    ['US', 'ft2'],
    ['GB', 'm2'],
  ])('gives %s the unit %s', (countryCode, expectedUnit) => {
    expect(getMarketUnit(countryCode)).toBe(expectedUnit);
  });
});

describe('convertSize', () => {
  it.each([
    [25, 'm2', 'ft2', 269.1],
    [269.1, 'ft2', 'm2', 25],
    [12.34, 'm2', 'm2', 12.34],
  ])('converts %d %s to %s', (size, fromUnit, toUnit, expected) => {
    expect(convertSize(size, fromUnit, toUnit)).toBe(expected);
  });

  it.each([
    [2000, 'm2', 'ft2', 21_527.8],
    [10, 'ft2', 'm2', 0.93],
  ])('does not clamp %d %s to the limits of %s', (size, fromUnit, toUnit, expected) => {
    expect(convertSize(size, fromUnit, toUnit)).toBe(expected);
  });
});

describe('isAtypicalSize', () => {
  it.each([
    [3.9, 'm2', true],
    [4, 'm2', false],
    [48, 'm2', false],
    [49, 'm2', true],
    [140, 'ft2', false],
  ])('for a kitchen of %d %s is %s', (size, unit, expected) => {
    expect(isAtypicalSize('kitchen', size, unit)).toBe(expected);
  });
});
