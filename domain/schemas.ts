import dayjs from 'dayjs';
import * as v from 'valibot';

import { MARKUP_STEP } from './markup';
import { findLocalRate, isSupportedCountry } from './referenceData';
import { SIZE_LIMITS } from './size';
import {
  AREA_TYPES,
  CATEGORIES,
  FINISHES,
  SIZE_UNITS,
  TIERS,
  type BusinessProfile,
  type Entitlement,
  type Project,
} from './types';
import { MARKUP_RULE, TAX_RULE, TEXT_RULES, validateText, type TextRule } from './validation';

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

function createTextSchema(rule: TextRule) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((text) => !validateText(text, rule).error),
  );
}

function createRangeSchema({ min, max }: { min: number; max: number }) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

const IdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const CurrencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
const WholeNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const MarkupSchema = v.pipe(createRangeSchema(MARKUP_RULE), v.multipleOf(MARKUP_STEP));

/** Only the form that `toISOString` writes, so that timestamps compare correctly as text. */
export const TimestampSchema = v.pipe(
  v.string(),
  // Before the year 9999, so that the next timestamp also has a four-digit year.
  v.regex(/^(?!9999)\d{4}-/),
  v.check((timestamp) => new Date(timestamp).toJSON() === timestamp),
);

const CalendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  // Only a day after the 28th can be missing from its month.
  v.check((date) => date.slice(-2) <= '28' || dayjs(date).format(CALENDAR_DATE_FORMAT) === date),
);

const SnapshotSchema = v.pipe(
  v.object({
    low: WholeNumberSchema,
    mid: v.pipe(WholeNumberSchema, v.minValue(1)),
    high: WholeNumberSchema,
    currency: CurrencySchema,
    labour: WholeNumberSchema,
    material: WholeNumberSchema,
    prelims: WholeNumberSchema,
    allowances: WholeNumberSchema,
    contingencyPct: createRangeSchema({ min: 0, max: 100 }),
    sourceType: v.picklist(['ppp', 'fxFallback']),
    dataYear: WholeNumberSchema,
    dataVersion: WholeNumberSchema,
  }),
  v.check(({ labour, material, prelims, mid }) => labour + material + prelims === mid),
  v.check(({ low, mid, high, allowances }) => low <= mid && mid <= high && allowances <= mid),
);

const QuoteSchema = v.object({
  id: IdSchema,
  contractorLabel: createTextSchema(TEXT_RULES.contractorLabel),
  amount: createRangeSchema({ min: 1, max: Number.MAX_SAFE_INTEGER }),
  currency: CurrencySchema,
  receivedOn: CalendarDateSchema,
  scopeNotes: createTextSchema(TEXT_RULES.scopeNotes),
  category: v.picklist(CATEGORIES),
  includedItemIds: v.array(v.string()),
  excludedTaxPct: v.nullable(createRangeSchema(TAX_RULE)),
});

const PriceBasisSchema = v.variant('type', [
  v.object({ type: v.literal('localPrices') }),
  v.object({
    type: v.literal('customRate'),
    ratePerUnit: v.pipe(v.number(), v.finite(), v.gtValue(0)),
  }),
]);

export function hasUniqueIds(records: { id: string }[]): boolean {
  return new Set(records.map((record) => record.id)).size === records.length;
}

export const ProjectSchema: v.GenericSchema<Project> = v.pipe(
  v.object({
    id: IdSchema,
    name: createTextSchema(TEXT_RULES.projectName),
    countryCode: v.pipe(v.string(), v.check(isSupportedCountry)),
    areaType: v.picklist(AREA_TYPES),
    category: v.picklist(CATEGORIES),
    size: v.number(),
    unit: v.picklist(SIZE_UNITS),
    finish: v.picklist(FINISHES),
    priceBasis: v.optional(PriceBasisSchema),
    markupPct: MarkupSchema,
    clientName: createTextSchema(TEXT_RULES.clientName),
    siteAddress: createTextSchema(TEXT_RULES.address),
    snapshot: SnapshotSchema,
    quotes: v.array(QuoteSchema),
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
  }),
  v.check(({ quotes }) => hasUniqueIds(quotes)),
  v.check(({ size, unit }) => size >= SIZE_LIMITS[unit].min && size <= SIZE_LIMITS[unit].max),
  v.check(
    ({ priceBasis, countryCode, category }) =>
      priceBasis?.type !== 'localPrices' || findLocalRate(countryCode, category) !== undefined,
  ),
);

export const BUSINESS_DETAILS_ENTRIES = {
  name: createTextSchema(TEXT_RULES.businessName),
  phone: createTextSchema(TEXT_RULES.phone),
  email: createTextSchema(TEXT_RULES.email),
  address: createTextSchema(TEXT_RULES.address),
  terms: createTextSchema(TEXT_RULES.terms),
  defaultMarkupPct: MarkupSchema,
};

export const BusinessProfileSchema: v.GenericSchema<BusinessProfile> = v.object({
  ...BUSINESS_DETAILS_ENTRIES,
  logoFileName: v.nullable(v.pipe(v.string(), v.regex(/^[\w-]+\.png$/))),
  updatedAt: v.nullable(TimestampSchema),
});

export const EntitlementSchema: v.GenericSchema<Entitlement> = v.object({
  tier: v.picklist(TIERS),
  hasPass: v.boolean(),
  hadTradeSubscription: v.boolean(),
  passProjectId: v.nullable(v.string()),
  tradeExpiresAt: v.nullable(TimestampSchema),
  lastVerifiedAt: v.nullable(TimestampSchema),
});
