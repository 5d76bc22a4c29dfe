import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import * as v from 'valibot';

import type { CostRate, LocalRate, MarketRecord } from '../../domain/referenceData.ts';

const versionSchema = v.object({
  dataVersion: v.pipe(v.number(), v.integer()),
  pricingChecksum: v.string(),
});

type Version = v.InferOutput<typeof versionSchema>;

/** Hashes the fields that an estimate snapshot depends on, independently of row order. */
export function computePricingChecksum(
  markets: MarketRecord[],
  costRates: CostRate[],
  localRates: LocalRate[],
): string {
  const marketFigures = markets.map((market) => [
    market.countryCode,
    market.currency,
    market.pppFactor,
    market.fxFallback,
    market.dataYear,
  ]);
  const lines = [...marketFigures, ...costRates, ...localRates].map((row) => JSON.stringify(row));
  return createHash('sha256').update(lines.sort().join('\n')).digest('hex');
}

/** Increments the `dataVersion` in `versionFilePath` when `pricingChecksum` differs. */
export function buildVersion(versionFilePath: string, pricingChecksum: string): Version {
  const previous = v.parse(versionSchema, JSON.parse(readFileSync(versionFilePath, 'utf8')));
  if (previous.pricingChecksum === pricingChecksum) return previous;
  return { dataVersion: previous.dataVersion + 1, pricingChecksum };
}
