import Big from 'big.js';

import { adjustRate, calculateRatePerM2 } from './estimate';
import { getCostRate, getMaterials } from './referenceData';
import { convertToM2, getMarketUnit, UNITS_PER_M2 } from './size';
import type { EstimateInput } from './types';

export const PREVIEW_ROW_COUNT = 3;

export interface MaterialRow {
  id: string;
  name: string;
  unit: string;
  /** Per one m² or ft² of the project, in the project's own `unit`. */
  quantityPerSizeUnit: number;
  quantity: number;
  unitCost: number;
}

/** Local currency per baseline pound: the market factor, scaled by the price basis. */
function calculatePriceFactor(input: EstimateInput): number {
  const gbpPerM2 = Big(getCostRate(input.category, input.finish).gbpPerM2);
  // A custom rate holds no finish or area factor to divide out.
  const baselineRate =
    input.priceBasis?.type === 'customRate' ? gbpPerM2 : adjustRate(gbpPerM2, input);
  return calculateRatePerM2(input).div(baselineRate).toNumber();
}

export function buildMaterialGuide(input: EstimateInput): MaterialRow[] {
  const priceFactor = calculatePriceFactor(input);
  const hasUsUnits = getMarketUnit(input.countryCode) === 'ft2';

  return getMaterials(input.category).map((material) => {
    const { name, unit, conversionFactor } = hasUsUnits
      ? material.us
      : { ...material, conversionFactor: 1 };
    const quantityPerM2 = material.qtyPerM2 * conversionFactor;
    return {
      id: material.id,
      name,
      unit,
      quantityPerSizeUnit: quantityPerM2 / UNITS_PER_M2[input.unit],
      quantity: quantityPerM2 * convertToM2(input.size, input.unit),
      unitCost: (material.gbpUnitCost * priceFactor) / conversionFactor,
    };
  });
}
