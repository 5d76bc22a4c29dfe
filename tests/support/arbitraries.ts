import * as fc from 'fast-check';

import { MARKETS } from '@/domain/referenceData';
import { SIZE_LIMITS } from '@/domain/size';
import { AREA_TYPES, CATEGORIES, FINISHES, SIZE_UNITS } from '@/domain/types';

/** Any valid input: every market, in either unit, with a size of up to two decimals. */
export const estimateInputArbitrary = fc.constantFrom(...SIZE_UNITS).chain((unit) =>
  fc.record(
    {
      countryCode: fc.constantFrom(...MARKETS.map((market) => market.countryCode)),
      areaType: fc.constantFrom(...AREA_TYPES),
      category: fc.constantFrom(...CATEGORIES),
      finish: fc.constantFrom(...FINISHES),
      unit: fc.constant(unit),
      size: fc
        .integer({ min: SIZE_LIMITS[unit].min * 100, max: SIZE_LIMITS[unit].max * 100 })
        .map((hundredths) => hundredths / 100),
    },
    { noNullPrototype: true },
  ),
);

export const markupArbitrary = fc.integer({ min: 0, max: 200 }).map((halves) => halves / 2);
