import { calculateArea, calculateSlopeFactor, validateLength } from './measurement';

describe('validateLength', () => {
  it.each([
    ['12', '6', 12.5],
    ['14', '', 14],
    ['', '18', 1.5],
    ['3,5', ' ', 3.5],
  ])('reads "%s" and "%s" inches as %d', (major, inches, value) => {
    expect(validateLength({ major, inches }, '.')).toEqual({ value });
  });

  it.each([
    ['', '', 'empty'],
    ['abc', '6', 'notANumber'],
    ['12', 'abc', 'notANumber'],
    ['501', '', 'outOfRange'],
    ['12', '-6', 'outOfRange'],
  ])('rejects "%s" and "%s" inches as %s', (major, inches, code) => {
    expect(validateLength({ major, inches }, '.').error.code).toBe(code);
  });
});

describe('calculateArea', () => {
  it('gives 175 ft² for 12 ft 6 in × 14 ft', () => {
    const length = validateLength({ major: '12', inches: '6' }, '.').value;
    expect(calculateArea([{ length, width: 14 }])).toBe(175);
  });

  it('adds rooms and rounds to two decimals', () => {
    const rooms = [
      { length: 3.33, width: 3.33 },
      { length: 2, width: 4 },
    ];
    expect(calculateArea(rooms)).toBe(19.09);
  });

  it.each([
    [0, 'degrees', 100],
    [45, 'degrees', 141.42],
    [9, 'risePer12', 125],
  ])('turns a footprint of 100 at a pitch of %d %s into %d', (pitch, unit, expected) => {
    const slopeFactor = calculateSlopeFactor(pitch, unit);
    expect(calculateArea([{ length: 10, width: 10 }], slopeFactor)).toBe(expected);
  });
});
