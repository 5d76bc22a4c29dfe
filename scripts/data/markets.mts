import path from 'node:path';

import * as v from 'valibot';

import type { MarketRecord } from '../../domain/referenceData.ts';
import {
  countryCodeCell,
  currencyCell,
  emptyCell,
  integerCell,
  listCell,
  positiveNumberCell,
  readCsv,
} from './readCsv.mts';

const marketSchema = v.object({
  countryCode: countryCodeCell,
  name: v.pipe(v.string(), v.nonEmpty()),
  currency: currencyCell,
  pppFactor: v.union([emptyCell, positiveNumberCell]),
  fxFallback: positiveNumberCell,
  units: v.picklist(['metric', 'imperial']),
  dataYear: integerCell,
});
const aliasSchema = v.object({
  countryCode: countryCodeCell,
  localNames: listCell,
  commonNames: listCell,
});
const currencySchema = v.object({ currency: currencyCell, digits: integerCell });
const adjustmentSchema = v.object({
  country: countryCodeCell,
  kind: v.picklist([
    'depreciation',
    'highInflation',
    'missingPpp',
    'multipleExchangeRates',
    'unit',
  ]),
});

export function buildMarkets(sourceDirectory: string): MarketRecord[] {
  const markets = readCsv(path.join(sourceDirectory, 'markets-reference.csv'), marketSchema);
  const aliases = readCsv(path.join(sourceDirectory, 'market-aliases.csv'), aliasSchema);
  const currencies = readCsv(path.join(sourceDirectory, 'currency-digits.csv'), currencySchema);
  const adjustments = readCsv(
    path.join(sourceDirectory, 'currency-adjustments.csv'),
    adjustmentSchema,
  );

  return markets
    .map(({ countryCode, name, currency, ...conversion }) => {
      const aliasRow = aliases.find((row) => row.countryCode === countryCode);
      if (!aliasRow) throw new Error(`market-aliases.csv has no countryCode "${countryCode}"`);
      const currencyRow = currencies.find((row) => row.currency === currency);
      if (!currencyRow) throw new Error(`currency-digits.csv has no currency "${currency}"`);

      return {
        countryCode,
        name,
        aliases: [...aliasRow.localNames, ...aliasRow.commonNames],
        currency,
        currencyDigits: currencyRow.digits,
        ...conversion,
        hasHighInflation: adjustments.some(
          (row) => row.country === countryCode && row.kind === 'highInflation',
        ),
      };
    })
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
}
