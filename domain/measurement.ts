import { sumValues } from './money';
import { roundSize } from './size';
import { validateNumber, type FieldResult, type NumberRule } from './validation';

export type PitchUnit = 'degrees' | 'risePer12';

/** A length as typed: metres in `major`, or feet in `major` and inches in `inches`. */
export interface LengthText {
  major: string;
  inches: string;
}

export const PITCH_RULES: Record<PitchUnit, NumberRule> = {
  degrees: { min: 0, max: 70, maxDecimals: 1 },
  risePer12: { min: 0, max: 30, maxDecimals: 1 },
};

const INCHES_PER_FOOT = 12;
const LENGTH_RULE: NumberRule = { min: 0, max: 500, maxDecimals: 3 };
const INCHES_RULE: NumberRule = { min: 0, max: 6000, maxDecimals: 2 };

/** Returns metres, or feet with the inches as a fraction. Either part may be blank, not both. */
export function validateLength(text: LengthText, decimalSeparator: string): FieldResult<number> {
  if (text.inches.trim() === '') return validateNumber(text.major, decimalSeparator, LENGTH_RULE);
  const feet = validateNumber(text.major.trim() || '0', decimalSeparator, LENGTH_RULE);
  if (feet.error) return feet;
  const inches = validateNumber(text.inches, decimalSeparator, INCHES_RULE);
  return inches.error ? inches : { value: feet.value + inches.value / INCHES_PER_FOOT };
}

/** The sloping surface of a roof over one unit of its footprint. */
export function calculateSlopeFactor(pitch: number, unit: PitchUnit): number {
  return unit === 'degrees'
    ? 1 / Math.cos((pitch * Math.PI) / 180)
    : Math.hypot(1, pitch / INCHES_PER_FOOT);
}

export function calculateArea(
  rectangles: readonly { length: number; width: number }[],
  slopeFactor = 1,
): number {
  return roundSize(sumValues(rectangles.map(({ length, width }) => length * width)) * slopeFactor);
}
