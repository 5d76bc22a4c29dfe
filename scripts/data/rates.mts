import path from 'node:path';

import * as v from 'valibot';

import type { CostRate, LocalRate } from '../../domain/referenceData.ts';
import { CATEGORIES, FINISHES } from '../../domain/types.ts';
import {
  countryCodeCell,
  currencyCell,
  integerCell,
  positiveNumberCell,
  readCsv,
} from './readCsv.mts';

const costRateSchema = v.pipe(
  v.object({
    category: v.picklist(CATEGORIES),
    finish: v.picklist(FINISHES),
    gbpPerM2: positiveNumberCell,
    labourPct: integerCell,
    materialPct: integerCell,
    prelimsPct: integerCell,
  }),
  v.check(
    (row) => row.labourPct + row.materialPct + row.prelimsPct === 100,
    'labourPct, materialPct and prelimsPct must sum to 100',
  ),
);

const localRateSchema = v.object({
  countryCode: countryCodeCell,
  category: v.picklist(CATEGORIES),
  currency: currencyCell,
  lowPerM2: positiveNumberCell,
  typicalPerM2: positiveNumberCell,
  highPerM2: positiveNumberCell,
  sourceCount: integerCell,
  dataYear: integerCell,
});

export function buildCostRates(sourceDirectory: string): CostRate[] {
  return readCsv(path.join(sourceDirectory, 'cost-rates.csv'), costRateSchema).map(
    ({ labourPct, materialPct, prelimsPct, ...rate }) => ({
      ...rate,
      labourShare: labourPct / 100,
      materialShare: materialPct / 100,
      prelimsShare: prelimsPct / 100,
    }),
  );
}

export function buildLocalRates(sourceDirectory: string): LocalRate[] {
  return readCsv(path.join(sourceDirectory, 'local-rates.csv'), localRateSchema);
}
