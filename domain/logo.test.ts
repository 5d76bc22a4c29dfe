import { calculateLogoSize } from './logo';

describe('calculateLogoSize', () => {
  it.each([
    [1500, 300, 512, 102],
    [300, 1500, 102, 512],
    [100, 100, 512, 512],
    [5000, 1, 512, 1],
  ])('scales %d × %d to %d × %d', (width, height, expectedWidth, expectedHeight) => {
    expect(calculateLogoSize({ width, height })).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});
