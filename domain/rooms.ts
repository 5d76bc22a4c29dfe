import {
  calculateArea,
  calculateSlopeFactor,
  PITCH_RULES,
  validateLength,
  type LengthText,
  type PitchUnit,
} from './measurement';
import { validateNumber } from './validation';

export interface RoomText {
  id: string;
  length: LengthText;
  width: LengthText;
}

export function isBlankLength({ major, inches }: LengthText): boolean {
  return (major + inches).trim() === '';
}

/**
 * The total area of the rooms, or with `pitch` the roof surface over them. Blank rooms are skipped.
 * Returns `null` while anything else is incomplete or invalid.
 */
export function measureRooms(
  rooms: readonly RoomText[],
  pitch: { text: string; unit: PitchUnit } | null,
  decimalSeparator: string,
): number | null {
  const rectangles = [];
  for (const room of rooms) {
    if (isBlankLength(room.length) && isBlankLength(room.width)) continue;
    const length = validateLength(room.length, decimalSeparator).value;
    const width = validateLength(room.width, decimalSeparator).value;
    if (length === undefined || width === undefined) return null;
    rectangles.push({ length, width });
  }
  if (rectangles.length === 0) return null;
  if (!pitch) return calculateArea(rectangles);

  const { value } = validateNumber(pitch.text, decimalSeparator, PITCH_RULES[pitch.unit]);
  if (value === undefined) return null;
  return calculateArea(rectangles, calculateSlopeFactor(value, pitch.unit));
}
