import categoryGuidesJson from '@/data/categories.json';
import costRatesJson from '@/data/costRates.json';
import localRatesJson from '@/data/localRates.json';
import marketsJson from '@/data/markets.json';
import materialsJson from '@/data/materials.json';
import scheduleTemplatesJson from '@/data/scheduleTemplates.json';
import versionJson from '@/data/version.json';

import type { Category, CostSplit, Finish, SizeUnit } from './types';

export interface MarketRecord {
  countryCode: string;
  name: string;
  aliases: string[];
  currency: string;
  /** Decimal places that an amount in `currency` can have. */
  currencyDigits: number;
  /** Local currency per 1 GBP, like `fxFallback`. */
  pppFactor: number | null;
  fxFallback: number;
  units: 'metric' | 'imperial';
  dataYear: number;
  hasHighInflation: boolean;
}

export interface CostRate {
  category: Category;
  finish: Finish;
  gbpPerM2: number;
  /** The three shares are fractions that sum to 1. */
  labourShare: number;
  materialShare: number;
  prelimsShare: number;
}

export interface LocalRate {
  countryCode: string;
  category: Category;
  currency: string;
  lowPerM2: number;
  typicalPerM2: number;
  highPerM2: number;
  sourceCount: number;
  dataYear: number;
}

/** British text, with the fields that read differently on a US project in `us`. */
export type WithUsWording<Text> = Text & { us?: Partial<Text> };

export interface CategoryText {
  sizeDescription: string;
  included: string[];
  excluded: string[];
}

export type CategoryGuide = WithUsWording<CategoryText> & {
  typicalSizes: Record<SizeUnit, Record<'small' | 'medium' | 'large', number>>;
};

export type ScheduleTemplateItem = WithUsWording<{ title: string; description: string }> & {
  /** Stored in quotes, so it never changes. */
  id: string;
  /** Integers that sum to 100 for each component across the template. */
  weights: CostSplit;
};

export interface Material {
  id: string;
  category: Category;
  name: string;
  unit: string;
  qtyPerM2: number;
  gbpUnitCost: number;
  us: { name: string; unit: string; /** US units in one metric unit. */ conversionFactor: number };
}

// JSON imports widen unions to `string`; the tests in data/ check these shapes.
export const MARKETS = marketsJson as MarketRecord[];
const COST_RATES = costRatesJson as CostRate[];
const LOCAL_RATES = localRatesJson as LocalRate[];
const MATERIALS = materialsJson as Material[];
export const CATEGORY_GUIDES: Record<Category, CategoryGuide> = categoryGuidesJson;
export const SCHEDULE_TEMPLATES: Record<Category, ScheduleTemplateItem[]> = scheduleTemplatesJson;
export const DATA_VERSION = versionJson.dataVersion;

const MARKETS_BY_CODE = new Map(MARKETS.map((market) => [market.countryCode, market]));

export function isSupportedCountry(countryCode: string): boolean {
  return MARKETS_BY_CODE.has(countryCode);
}

export function getMarket(countryCode: string): MarketRecord {
  const market = MARKETS_BY_CODE.get(countryCode);
  if (!market) throw new RangeError(`No market has countryCode "${countryCode}"`);
  return market;
}

export function getCostRate(category: Category, finish: Finish): CostRate {
  const rate = COST_RATES.find((row) => row.category === category && row.finish === finish);
  if (!rate) throw new RangeError(`No cost rate has category "${category}" and finish "${finish}"`);
  return rate;
}

export function findLocalRate(countryCode: string, category: Category): LocalRate | undefined {
  return LOCAL_RATES.find((row) => row.countryCode === countryCode && row.category === category);
}

export function getMaterials(category: Category): Material[] {
  return MATERIALS.filter((material) => material.category === category);
}

/** Trade terms follow the project's country, because its builders are the readers. */
export function applyMarketWording<Entry extends { us?: object }>(
  entry: Entry,
  countryCode: string,
): Entry {
  return countryCode === 'US' ? { ...entry, ...entry.us } : entry;
}

export function getCategoryText(category: Category, countryCode: string): CategoryText {
  return applyMarketWording(CATEGORY_GUIDES[category], countryCode);
}
