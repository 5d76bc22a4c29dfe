import { MARKETS } from './referenceData';

export interface TypedNumber {
  value: number;
  /** Digits typed after the decimal separator, trailing zeros included. */
  decimalCount: number;
}

// The zero of each script: Arabic, Persian, Devanagari, Bengali, Thai, Lao, Tibetan, Myanmar, Khmer.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0];
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// NFKC would turn a superscript or a circled number into a digit: "15²" is not 152.
const NON_DIGIT_NUMERALS = /[²³¹\u2070-\u2089\u2460-\u24ff]/;

const CURRENCY_SIGN = '[$¢-¥\\u058f\\u060b\\u09f3\\u0e3f\\u17db\\u20a0-\\u20c0円元원]';
// A list, because other letters before a sign are multipliers: "45k€" is not 45.
const SIGN_PREFIXES = 'AU|BZ|CA|CN|EC|FJ|GH|HK|JP|MOP|MX|NT|NZ|RD|SG|TT|US|[ACJNRST]';
// A sign with an optional country, as in "US$", "CN¥" and "$US".
const CURRENCY_SYMBOL = `(?:${SIGN_PREFIXES})?${CURRENCY_SIGN}(?: ?[A-Z]{2})?`;
// Two abbreviated Arabic words, as in "د.إ.", or the rial.
const ARABIC_ABBREVIATION = '[\\u0621-\\u064a]\\.[\\u0621-\\u064a]|ر[يی]ال';
const CURRENCY_ABBREVIATIONS =
  'Rp|Rs|RM|R|kr|zł|Kč|lei|Lekë|лв|руб|грн|ден|сом|din|[KTU]Sh|Fr|F ?CFA|S/|B/|Bs\\.S|Bs|Gs|TL|đ|' +
  'Kz|Br|Nu|Ar|Rf|MTn|Db|Le|soʻm|नेरू|රු';
const CURRENCY_CODES = [...new Set(MARKETS.map((market) => market.currency))].join('|');
const CURRENCY_WORD = `${CURRENCY_CODES}|${CURRENCY_ABBREVIATIONS}|${ARABIC_ABBREVIATION}`;
const CURRENCY = `(?:${CURRENCY_SYMBOL}|(?:${CURRENCY_WORD})\\.?)`;
// The lookahead stops "R" from matching the start of a longer abbreviation.
const PREFIX = new RegExp(`^${CURRENCY} ?(?=[\\d.,٫])`, 'i');
// "500/-" and "500,-" mark a whole amount.
const SUFFIX = new RegExp(`(?:[/.,][-–])? ?(?:${CURRENCY}|%)?$`, 'i');
// In lower case or on the other side, these are units or multipliers: "12 ft", "45K".
const CASE_SENSITIVE_CURRENCY = /^(?:[DEKLPQ]|MK|SR|VT) ?(?=\d)| ?(?:Ft|KM|FC|L)$/;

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
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[^ -~]/g, convertToAsciiDigit)
    .replace(PREFIX, '')
    .replace(SUFFIX, '')
    .replace(CASE_SENSITIVE_CURRENCY, '')
    .replace(/[ '’٬]+/g, ' ');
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
  if (NON_DIGIT_NUMERALS.test(text)) return null;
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
