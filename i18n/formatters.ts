import dayjs from 'dayjs';

const UNIT_SYMBOLS = { m2: 'm²', ft2: 'ft²' };
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

type AreaUnit = keyof typeof UNIT_SYMBOLS;

export function getUnitSymbol(unit: AreaUnit): string {
  return UNIT_SYMBOLS[unit];
}

export function getFlagEmoji(countryCode: string): string {
  return String.fromCodePoint(
    ...[...countryCode].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

/** Hermes has no `signDisplay`. A value that displays as zero gets no sign. */
export function formatSigned(value: number, formatMagnitude: (magnitude: number) => string) {
  const sign = value < 0 ? '−' : '+';
  const magnitude = formatMagnitude(Math.abs(value));
  return magnitude === formatMagnitude(0) ? magnitude : sign + magnitude;
}

/** Decimal places that show about three significant digits of a small value. */
function countSignificantDecimals(value: number): number {
  return value === 0 ? 0 : Math.min(5, Math.max(0, 2 - Math.floor(Math.log10(value))));
}

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\u200f]/;

/** Isolates a right-to-left value, which would otherwise reorder the English text around it. */
function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

export function createFormatters(locale: { languageTag: string; decimalSeparator: string }) {
  const numberFormats = new Map<string, Intl.NumberFormat>();
  let dateFormat: Intl.DateTimeFormat | undefined;

  /** Constructing a format is slow on Hermes, so each one is kept. */
  function applyNumberFormat(value: number, options: Intl.NumberFormatOptions): string {
    const key = JSON.stringify(options);
    const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale.languageTag, options);
    numberFormats.set(key, format);
    return isolateDirection(format.format(value));
  }

  function formatCurrency(amount: number, currency: string, minDecimals: number, maxDecimals = 0) {
    return applyNumberFormat(amount, {
      style: 'currency',
      currency,
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: Math.max(minDecimals, maxDecimals),
    });
  }

  function formatNumber(value: number, maxDecimals = 2): string {
    return applyNumberFormat(value, { maximumFractionDigits: maxDecimals });
  }

  return {
    formatNumber,

    /** Whole currency units, as every estimated amount is shown. */
    formatMoney: (amount: number, currency: string) => formatCurrency(amount, currency, 0),

    /** An amount that the user typed, with its decimals if it has any. */
    formatExactMoney: (amount: number, currency: string) =>
      Number.isInteger(amount)
        ? formatCurrency(amount, currency, 0)
        : formatCurrency(amount, currency, 2, 3),

    /** A rate or unit cost, with decimals when it is small. */
    formatUnitCost: (amount: number, currency: string) =>
      amount >= 100 || Number.isInteger(amount)
        ? formatCurrency(amount, currency, 0)
        : formatCurrency(amount, currency, 2, amount < 0.1 ? 3 : 2),

    formatQuantity: (value: number) => formatNumber(value, countSignificantDecimals(value)),

    /** `rate` is a fraction: 0.041 gives "4.1%". */
    formatPercent: (rate: number, maxDecimals = 1) =>
      applyNumberFormat(rate, { style: 'percent', maximumFractionDigits: maxDecimals }),

    formatSize: (size: number, unit: AreaUnit, maxDecimals?: number) =>
      `${formatNumber(size, maxDecimals)}\u00a0${UNIT_SYMBOLS[unit]}`,

    /** Text for a number field, which the parser reads back as the same value. */
    formatFieldValue: (value: number) => String(value).replace('.', locale.decimalSeparator),

    /** Accepts a timestamp, or a calendar date, which dayjs reads as local and never shifts. */
    formatDate(date: string): string {
      dateFormat ??= new Intl.DateTimeFormat(locale.languageTag, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
        timeZone: 'UTC',
      });
      // A format keeps the time zone that it was created in, so the local day is passed as UTC.
      const localDate = dayjs(date);
      const timestamp = Date.UTC(localDate.year(), localDate.month(), localDate.date());
      return isolateDirection(dateFormat.format(timestamp));
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
