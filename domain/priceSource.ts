import Big from 'big.js';

import { adjustRate, calculateCost, RANGE_FACTORS } from './estimate';
import { findLocalRate } from './referenceData';
import type { EstimateInput, Project } from './types';

export type PriceSourceType = 'baseline' | 'ppp' | 'fxFallback' | 'localPrices' | 'customRate';

export interface LocalRange {
  low: number;
  high: number;
  sourceCount: number;
  dataYear: number;
}

/** What a project's figures rest on, and the year of that data. */
export function getPriceSource(project: Project): { type: PriceSourceType; year: number } {
  const { priceBasis, countryCode, category, snapshot } = project;
  const localRate = priceBasis?.type === 'localPrices' && findLocalRate(countryCode, category);
  const defaultType = countryCode === 'GB' ? 'baseline' : snapshot.sourceType;
  return {
    type: priceBasis?.type ?? defaultType,
    year: localRate ? localRate.dataYear : snapshot.dataYear,
  };
}

/** The published local range for the input's size, finish and area type, where there is one. */
export function calculateLocalRange(input: EstimateInput): LocalRange | null {
  const localRate = findLocalRate(input.countryCode, input.category);
  if (!localRate) return null;

  const calculateLocalCost = (ratePerM2: Big) => calculateCost(adjustRate(ratePerM2, input), input);
  const typicalRate = Big(localRate.typicalPerM2);
  // Sources that publish a single figure make a row falsely narrow.
  const widenedLow = calculateLocalCost(typicalRate.times(RANGE_FACTORS.low));
  const widenedHigh = calculateLocalCost(typicalRate.times(RANGE_FACTORS.high));
  return {
    low: Math.min(calculateLocalCost(Big(localRate.lowPerM2)), widenedLow),
    high: Math.max(calculateLocalCost(Big(localRate.highPerM2)), widenedHigh),
    sourceCount: localRate.sourceCount,
    dataYear: localRate.dataYear,
  };
}

export function isOutsideLocalRange(mid: number, range: LocalRange): boolean {
  return mid < range.low || mid > range.high;
}

/** Which statement about tax is true of a project's figures. */
export function getTaxBasis(project: Project) {
  const { type } = getPriceSource(project);
  if (type === 'localPrices' || type === 'customRate') return type;
  const origin = type === 'baseline' ? 'baseline' : 'converted';
  return project.category === 'newBuild' ? (`${origin}NewBuild` as const) : origin;
}
