import { MARKETS } from './referenceData';

export interface TypedNumber {
  value: number;
  /** Digits typed after the decimal separator, trailing zeros included. */
  decimalCount: number;
}

// The zero of each script: Arabic, Persian, Devanagari, Bengali, Thai, Lao, Tibetan, Myanmar, Khmer.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0];
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

const CURRENCY_SYMBOL =
  '[a-z]{0,3}\\$|[¢-¥\\u058f\\u060b\\u09f3\\u0e3f\\u17db\\u20a0-\\u20c0円元원]';
const CURRENCY_ABBREVIATIONS = 'Rp|Rs|RM|R|kr|zł|Kč|lei|лв|руб|грн|din|[KTU]Sh|Fr|S/|Bs|Gs|TL|đ';
const CURRENCY_CODES = [...new Set(MARKETS.map((market) => market.currency))].join('|');
const CURRENCY = `(?:${CURRENCY_SYMBOL}|(?:${CURRENCY_CODES}|${CURRENCY_ABBREVIATIONS})\\.?)`;
const PREFIX = new RegExp(`^${CURRENCY}\\s*`, 'i');
// "500/-" and "500,-" mark a whole amount.
const SUFFIX = new RegExp(`(?:[/.,][-–])?\\s*(?:${CURRENCY}|%)?$`, 'i');

const GROUP_SEPARATOR = /[., ]/;
// Groups of three digits, or the Indian groups of two before a last group of three.
const GROUPED_INTEGER = /^[1-9]\d*(?:([., ])\d{3}(?:\1\d{3})*|([., ])(?:\d{2}\2)+\d{3})$/;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns ASCII digits without currency, with a space for each separator that only groups. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(PREFIX, '')
    .replace(SUFFIX, '')
    .replace(/[^ -~]/g, convertToAsciiDigit)
    .replace(/[\s'’٬]+/g, ' ');
}

/** Returns -1 when every separator groups thousands. */
function findDecimalIndex(text: string, deviceSeparator: string): number {
  const lastSeparator = text.match(/[.,٫]/g)?.pop();
  if (!lastSeparator) return -1;
  const index = text.lastIndexOf(lastSeparator);
  if (text.indexOf(lastSeparator) !== index) return -1;
  const isLoneGroupSeparator =
    lastSeparator !== deviceSeparator && /^[1-9]\d*[.,]\d{3}$/.test(text);
  return isLoneGroupSeparator ? -1 : index;
}

export function parseTypedNumber(text: string, decimalSeparator: string): TypedNumber | null {
  const normalized = normalizeText(text);
  const decimalIndex = findDecimalIndex(normalized, decimalSeparator);
  const integerText = decimalIndex < 0 ? normalized : normalized.slice(0, decimalIndex);
  const fractionText = decimalIndex < 0 ? '' : normalized.slice(decimalIndex + 1);
  const integerDigits = GROUPED_INTEGER.test(integerText)
    ? integerText.split(GROUP_SEPARATOR).join('')
    : integerText;
  if (!/^\d+$/.test(integerDigits + fractionText)) return null;

  const value = Number(`${integerDigits}.${fractionText}`);
  return Number.isFinite(value) ? { value, decimalCount: fractionText.length } : null;
}

/** Reads a non-negative number as people type or paste it. Returns `null` for anything else. */
export function parseDecimal(text: string, decimalSeparator: string): number | null {
  return parseTypedNumber(text, decimalSeparator)?.value ?? null;
}
