import { calculateRatePerM2 } from './estimate';
import { MARKUP_LIMITS } from './markup';
import { parseTypedNumber } from './parseDecimal';
import { getQuoteAmountLimits } from './quotes';
import { getMarket, MARKETS } from './referenceData';
import { SIZE_DECIMALS, SIZE_LIMITS, UNITS_PER_M2 } from './size';
import type { EstimateInput, Project, Quote, SizeUnit } from './types';

export type FieldError =
  | { code: 'empty' | 'notANumber' }
  | { code: 'tooManyDecimals'; maxDecimals: number }
  | { code: 'outOfRange'; min: number; max: number }
  | { code: 'tooLong'; maxLength: number; length: number };

export type FieldResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: FieldError };

export interface NumberRule {
  min: number;
  max: number;
  maxDecimals: number;
}

export interface TextRule {
  maxLength: number;
  isRequired?: boolean;
}

export const TEXT_RULES = {
  projectName: { maxLength: 60, isRequired: true },
  clientName: { maxLength: 80 },
  address: { maxLength: 200 },
  contractorLabel: { maxLength: 60, isRequired: true },
  scopeNotes: { maxLength: 1000 },
  businessName: { maxLength: 80 },
  phone: { maxLength: 40 },
  email: { maxLength: 120 },
  terms: { maxLength: 2000 },
} satisfies Record<string, TextRule>;

export const MARKUP_RULE: NumberRule = { ...MARKUP_LIMITS, maxDecimals: 2 };
export const TAX_RULE: NumberRule = { min: 0, max: 100, maxDecimals: 3 };

export function getSizeRule(unit: SizeUnit): NumberRule {
  return { ...SIZE_LIMITS[unit], maxDecimals: SIZE_DECIMALS };
}

/** `savedQuote` keeps its own currency, and its amount stays valid if the estimate has shrunk. */
export function getQuoteAmountRule({ snapshot }: Project, savedQuote?: Quote): NumberRule {
  const { min, max } = getQuoteAmountLimits(snapshot.high);
  const currency = savedQuote?.currency ?? snapshot.currency;
  return {
    min,
    max: Math.max(max, savedQuote?.amount ?? 0),
    maxDecimals: MARKETS.find((market) => market.currency === currency)?.currencyDigits ?? 2,
  };
}

/** Accepts about a hundredth to a hundred times the guide rate, which catches a mistyped total. */
export function getCustomRateRule(input: EstimateInput): NumberRule {
  const guideRate = calculateRatePerM2({ ...input, priceBasis: undefined }).div(
    UNITS_PER_M2[input.unit],
  );
  return {
    min: Math.max(guideRate.div(100).prec(1).toNumber(), 1 / SIZE_LIMITS[input.unit].min),
    max: guideRate.times(100).prec(1).toNumber(),
    maxDecimals: Math.max(2, getMarket(input.countryCode).currencyDigits),
  };
}

/** Counts code points, so an emoji is one character and not two. */
function countCharacters(text: string): number {
  return [...text].length;
}

export function validateText(text: string, rule: TextRule): FieldResult<string> {
  const value = text.trim();
  const length = countCharacters(value);
  if (rule.isRequired && length === 0) return { error: { code: 'empty' } };
  if (length > rule.maxLength) {
    return { error: { code: 'tooLong', maxLength: rule.maxLength, length } };
  }
  return { value };
}

export function validateNumber(
  text: string,
  decimalSeparator: string,
  { min, max, maxDecimals }: NumberRule,
): FieldResult<number> {
  if (text.trim() === '') return { error: { code: 'empty' } };
  // The parser reads no sign, and a negative number deserves the range message.
  const unsignedText = text.replace(/^\s*[-−]/, '');
  const typed = parseTypedNumber(unsignedText, decimalSeparator);
  if (!typed) return { error: { code: 'notANumber' } };
  // "1500.00" is a whole amount, but "52.000" is probably thousands in another convention.
  const hasZeroCents = typed.decimalCount <= 2 && Number.isInteger(typed.value);
  if (typed.decimalCount > maxDecimals && !hasZeroCents) {
    return { error: { code: 'tooManyDecimals', maxDecimals } };
  }
  if (unsignedText !== text || typed.value < min || typed.value > max) {
    return { error: { code: 'outOfRange', min, max } };
  }
  return { value: typed.value };
}
