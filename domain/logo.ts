export const MAX_LOGO_BYTES = 5 * 1024 * 1024;
const LOGO_LONGEST_SIDE = 512;

export interface ImageSize {
  width: number;
  height: number;
}

/** A rectangle in whole pixels of the source image. */
export interface CropRegion extends ImageSize {
  originX: number;
  originY: number;
}

export function calculateLogoSize({ width, height }: ImageSize): ImageSize {
  const scale = LOGO_LONGEST_SIDE / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
