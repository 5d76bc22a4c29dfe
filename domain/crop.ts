import type { CropRegion, ImageSize } from './logo';

export const CROP_SHAPES = ['whole', 'square', 'wide'] as const;
export const CROP_CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;
export type CropShape = (typeof CROP_SHAPES)[number];
export type CropHandle = (typeof CROP_CORNERS)[number] | 'area';

const ASPECT_RATIOS = { square: 1, wide: 3 };
const MIN_SIDE_FRACTION = 0.1;

function clampAndRound(value: number, min: number, max: number): number {
  return Math.round(Math.min(max, Math.max(min, value)));
}

/** The largest centred region of `shape`. */
export function getShapeCrop(image: ImageSize, shape: CropShape): CropRegion {
  const ratio = shape === 'whole' ? image.width / image.height : ASPECT_RATIOS[shape];
  const width = clampAndRound(image.height * ratio, 1, image.width);
  const height = clampAndRound(width / ratio, 1, image.height);
  return {
    originX: Math.floor((image.width - width) / 2),
    originY: Math.floor((image.height - height) / 2),
    width,
    height,
  };
}

interface Span {
  start: number;
  length: number;
}

function dragSpan(
  { start, length }: Span,
  edge: 'start' | 'end' | 'both',
  delta: number,
  limit: number,
): Span {
  const minLength = Math.min(length, Math.ceil(limit * MIN_SIDE_FRACTION));
  if (edge === 'both') return { start: clampAndRound(start + delta, 0, limit - length), length };
  if (edge === 'end')
    return { start, length: clampAndRound(length + delta, minLength, limit - start) };
  const nextStart = clampAndRound(start + delta, 0, start + length - minLength);
  return { start: nextStart, length: start + length - nextStart };
}

const HANDLE_EDGES = {
  topLeft: { x: 'start', y: 'start' },
  topRight: { x: 'end', y: 'start' },
  bottomLeft: { x: 'start', y: 'end' },
  bottomRight: { x: 'end', y: 'end' },
  area: { x: 'both', y: 'both' },
} as const;

/** Drags `handle` by `delta` image pixels, keeping the region inside the image. */
export function dragCrop(
  image: ImageSize,
  crop: CropRegion,
  handle: CropHandle,
  delta: { x: number; y: number },
): CropRegion {
  const edges = HANDLE_EDGES[handle];
  const x = dragSpan({ start: crop.originX, length: crop.width }, edges.x, delta.x, image.width);
  const y = dragSpan({ start: crop.originY, length: crop.height }, edges.y, delta.y, image.height);
  return { originX: x.start, originY: y.start, width: x.length, height: y.length };
}
