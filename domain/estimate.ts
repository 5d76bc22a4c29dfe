import Big from 'big.js';

import { calculatePercentage, multiplyAmount, roundToWhole } from './money';
import { DATA_VERSION, findLocalRate, getCostRate, getMarket } from './referenceData';
import { convertToM2, UNITS_PER_M2 } from './size';
import type {
  AreaType,
  Category,
  CostSplit,
  EstimateInput,
  EstimateSnapshot,
  Finish,
} from './types';

export const FINISH_FACTORS: Record<Finish, number> = { basic: 0.8, standard: 1, premium: 1.35 };
export const AREA_FACTORS: Record<AreaType, number> = { rural: 0.92, town: 1, city: 1.15 };
export const RANGE_FACTORS = { low: 0.85, high: 1.2 };

const STRUCTURAL_CATEGORIES: readonly Category[] = ['extension', 'newBuild', 'loftConversion'];
const ALLOWANCE = { baseRate: 0.04, ratePerM2: 0.00005, maxRate: 0.12 };

export function isStructuralCategory(category: Category): boolean {
  return STRUCTURAL_CATEGORIES.includes(category);
}

export function getMarketFactor(countryCode: string): number {
  const market = getMarket(countryCode);
  return market.pppFactor ?? market.fxFallback;
}

/** Adjusts a rate for a standard finish in a town to the input's finish and area type. */
export function adjustRate(ratePerM2: Big, { finish, areaType }: EstimateInput): Big {
  return ratePerM2.times(FINISH_FACTORS[finish]).times(AREA_FACTORS[areaType]);
}

/** The local-currency rate for one m². It is the only figure that the price basis changes. */
export function calculateRatePerM2(input: EstimateInput): Big {
  const { priceBasis, countryCode, category, finish, unit } = input;
  if (priceBasis?.type === 'customRate') {
    return Big(priceBasis.ratePerUnit).times(UNITS_PER_M2[unit]);
  }
  if (priceBasis?.type === 'localPrices') {
    const localRate = findLocalRate(countryCode, category);
    if (!localRate) {
      throw new RangeError(
        `No local rate has countryCode "${countryCode}", category "${category}"`,
      );
    }
    return adjustRate(Big(localRate.typicalPerM2), input);
  }
  const { gbpPerM2 } = getCostRate(category, finish);
  return adjustRate(Big(gbpPerM2).times(getMarketFactor(countryCode)), input);
}

export function calculateCost(ratePerM2: Big, { size, unit }: EstimateInput): number {
  return roundToWhole(ratePerM2.times(size).div(UNITS_PER_M2[unit]));
}

/** The fraction of the midpoint that is allowances. */
export function calculateAllowanceRate({ category, size, unit }: EstimateInput): number {
  if (!isStructuralCategory(category)) return 0;
  const rate = Big(convertToM2(size, unit)).times(ALLOWANCE.ratePerM2).plus(ALLOWANCE.baseRate);
  return Math.min(rate.toNumber(), ALLOWANCE.maxRate);
}

export function splitMidpoint(
  mid: number,
  shares: { materialShare: number; prelimsShare: number },
): CostSplit {
  const material = multiplyAmount(mid, shares.materialShare);
  const prelims = multiplyAmount(mid, shares.prelimsShare);
  return { labour: mid - material - prelims, material, prelims };
}

export function calculateEstimate(input: EstimateInput): EstimateSnapshot {
  const market = getMarket(input.countryCode);
  const mid = calculateCost(calculateRatePerM2(input), input);
  return {
    low: multiplyAmount(mid, RANGE_FACTORS.low),
    mid,
    high: multiplyAmount(mid, RANGE_FACTORS.high),
    currency: market.currency,
    ...splitMidpoint(mid, getCostRate(input.category, input.finish)),
    allowances: multiplyAmount(mid, calculateAllowanceRate(input)),
    contingencyPct: isStructuralCategory(input.category) ? 15 : 10,
    sourceType: market.pppFactor === null ? 'fxFallback' : 'ppp',
    dataYear: market.dataYear,
    dataVersion: DATA_VERSION,
  };
}

/** The midpoint plus the contingency. */
export function calculateBudget(
  snapshot: Pick<EstimateSnapshot, 'mid' | 'contingencyPct'>,
): number {
  return snapshot.mid + calculateContingency(snapshot);
}

export function calculateContingency(
  snapshot: Pick<EstimateSnapshot, 'mid' | 'contingencyPct'>,
): number {
  return calculatePercentage(snapshot.mid, snapshot.contingencyPct);
}
