// Usage: node scripts/buildData.mts [dataDirectory]
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { buildMarkets } from './data/markets.mts';
import { buildCostRates, buildLocalRates } from './data/rates.mts';
import { buildVersion, computePricingChecksum } from './data/version.mts';

const dataDirectory = process.argv[2] ?? path.join(import.meta.dirname, '../data');
const sourceDirectory = path.join(dataDirectory, 'sources');

async function writeJson(fileName: string, value: unknown): Promise<void> {
  const options = { ...(await resolveConfig(import.meta.filename)), parser: 'json' };
  const text = await format(JSON.stringify(value, null, 2), options);
  writeFileSync(path.join(dataDirectory, fileName), text);
}

// Every source is validated before the first write, so an invalid row changes no file.
const markets = buildMarkets(sourceDirectory);
const costRates = buildCostRates(sourceDirectory);
const localRates = buildLocalRates(sourceDirectory);
const version = buildVersion(
  path.join(dataDirectory, 'version.json'),
  computePricingChecksum(markets, costRates, localRates),
);

await writeJson('markets.json', markets);
await writeJson('costRates.json', costRates);
await writeJson('localRates.json', localRates);
await writeJson('version.json', version);

console.log(
  `Built ${markets.length} markets, ${costRates.length} cost rates and ` +
    `${localRates.length} local rates at dataVersion ${version.dataVersion}.`,
);
