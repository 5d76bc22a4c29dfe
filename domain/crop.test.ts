import * as fc from 'fast-check';

import { CROP_CORNERS, dragCrop, getShapeCrop } from './crop';

const IMAGE = { width: 1000, height: 600 };
const CROP = { originX: 200, originY: 100, width: 400, height: 300 };

describe('getShapeCrop', () => {
  it.each([
    ['whole', { originX: 0, originY: 0, width: 1000, height: 600 }],
    ['square', { originX: 200, originY: 0, width: 600, height: 600 }],
    ['wide', { originX: 0, originY: 133, width: 1000, height: 333 }],
  ] as const)('returns the largest centred %s region', (shape, expectedCrop) => {
    expect(getShapeCrop(IMAGE, shape)).toEqual(expectedCrop);
  });

  it('returns at least one pixel', () => {
    expect(getShapeCrop({ width: 1, height: 1 }, 'wide')).toMatchObject({ width: 1, height: 1 });
  });
});

describe('dragCrop', () => {
  it.each([
    ['topLeft', { originX: 210, originY: 120, width: 390, height: 280 }],
    ['topRight', { originX: 200, originY: 120, width: 410, height: 280 }],
    ['bottomLeft', { originX: 210, originY: 100, width: 390, height: 320 }],
    ['bottomRight', { originX: 200, originY: 100, width: 410, height: 320 }],
    ['area', { originX: 210, originY: 120, width: 400, height: 300 }],
  ] as const)('moves only the edges of the %s handle', (handle, expectedCrop) => {
    expect(dragCrop(IMAGE, CROP, handle, { x: 10, y: 20 })).toEqual(expectedCrop);
  });

  it('stops the area at the image edge without resizing it', () => {
    const crop = dragCrop(IMAGE, CROP, 'area', { x: 5000, y: -5000 });

    expect(crop).toEqual({ ...CROP, originX: 600, originY: 0 });
  });

  it('stops a corner at a tenth of each side of the image', () => {
    const crop = dragCrop(IMAGE, CROP, 'topLeft', { x: 5000, y: 5000 });

    expect(crop).toEqual({ originX: 500, originY: 340, width: 100, height: 60 });
  });

  it('returns whole pixels inside the image for any drag', () => {
    const distance = fc.double({ min: -5000, max: 5000, noNaN: true });
    const handles = fc.constantFrom(...CROP_CORNERS, 'area' as const);

    fc.assert(
      fc.property(handles, fc.record({ x: distance, y: distance }), (handle, delta) => {
        const crop = dragCrop(IMAGE, CROP, handle, delta);

        expect(Object.values(crop).every((value) => Number.isInteger(value) && value >= 0)).toBe(
          true,
        );
        expect(crop.originX + crop.width).toBeLessThanOrEqual(IMAGE.width);
        expect(crop.originY + crop.height).toBeLessThanOrEqual(IMAGE.height);
      }),
    );
  });
});
