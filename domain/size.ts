import Big from 'big.js';

import { CATEGORY_GUIDES, getMarket } from './referenceData';
import type { Category, SizeUnit } from './types';

export const UNITS_PER_M2: Record<SizeUnit, number> = { m2: 1, ft2: 10.7639 };
export const SIZE_LIMITS: Record<SizeUnit, { min: number; max: number }> = {
  m2: { min: 1, max: 2000 },
  ft2: { min: 10, max: 21_500 },
};
export const SIZE_DECIMALS = 2;

export function getMarketUnit(countryCode: string): SizeUnit {
  return getMarket(countryCode).units === 'imperial' ? 'ft2' : 'm2';
}

export function convertToM2(size: number, unit: SizeUnit): number {
  return size / UNITS_PER_M2[unit];
}

export function roundSize(size: number): number {
  return Big(size).round(SIZE_DECIMALS).toNumber();
}

/** Converts and rounds to the precision that the size field accepts. It never clamps. */
export function convertSize(size: number, fromUnit: SizeUnit, toUnit: SizeUnit): number {
  return roundSize(convertToM2(size, fromUnit) * UNITS_PER_M2[toUnit]);
}

/** A rate per unit of area is least reliable below half a small job or above twice a large one. */
export function isAtypicalSize(category: Category, size: number, unit: SizeUnit): boolean {
  const { small, large } = CATEGORY_GUIDES[category].typicalSizes[unit];
  return size < small / 2 || size > large * 2;
}
