import { measureRooms, type RoomText } from './rooms';

function buildRoom(length: string, width: string): RoomText {
  return { id: 'room', length: { major: length, inches: '' }, width: { major: width, inches: '' } };
}

describe('measureRooms', () => {
  it('adds up the rooms', () => {
    expect(measureRooms([buildRoom('4', '3'), buildRoom('2.5', '2')], null, '.')).toBe(17);
  });

  it('reads inches as a fraction of a foot', () => {
    const room = { ...buildRoom('', '14'), length: { major: '12', inches: '6' } };

    expect(measureRooms([room], null, '.')).toBe(175);
  });

  it('reads the decimal separator of the device', () => {
    expect(measureRooms([buildRoom('2,500', '2')], null, ',')).toBe(5);
  });

  it('skips a blank room', () => {
    expect(measureRooms([buildRoom('4', '3'), buildRoom(' ', '')], null, '.')).toBe(12);
  });

  it('returns null when every room is blank', () => {
    expect(measureRooms([buildRoom('', '')], null, '.')).toBeNull();
  });

  it.each(['', 'wide', '501'])('returns null while one room has the width "%s"', (width) => {
    expect(measureRooms([buildRoom('4', '3'), buildRoom('2', width)], null, '.')).toBeNull();
  });

  it.each([
    [{ text: '60', unit: 'degrees' }, 100],
    [{ text: '9', unit: 'risePer12' }, 62.5],
    [{ text: '', unit: 'degrees' }, null],
    [{ text: '71', unit: 'degrees' }, null],
  ] as const)('gives a footprint of 50 with the pitch %j the surface %s', (pitch, expectedArea) => {
    expect(measureRooms([buildRoom('10', '5')], pitch, '.')).toBe(expectedArea);
  });
});
