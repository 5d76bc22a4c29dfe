import { calculateChartLayout } from './chartLayout';

const RANGE = { low: 8500, mid: 10_000, high: 12_000 };
const WIDTH = 300;
const MARKER_SIZE = 28;

function calculateLayout(amounts: number[]) {
  return calculateChartLayout({ range: RANGE, amounts, width: WIDTH, markerSize: MARKER_SIZE });
}

describe('calculateChartLayout', () => {
  it('positions markers on the same axis as the range', () => {
    const { low, mid, high, markers } = calculateLayout([8500, 10_000, 12_000]);

    expect(markers.map(({ position }) => position)).toEqual([low, mid, high]);
    expect((mid - low) / (high - low)).toBeCloseTo(1500 / 3500);
  });

  it('keeps the markers of extreme amounts inside the width', () => {
    const { markers } = calculateLayout([1, 1e9]);

    expect(markers.map(({ position }) => position)).toEqual([
      MARKER_SIZE / 2,
      WIDTH - MARKER_SIZE / 2,
    ]);
  });

  it('keeps the range wider than a marker beside extreme amounts', () => {
    const { low, high } = calculateLayout([1, 1e9]);

    expect(high - low).toBeGreaterThan(MARKER_SIZE);
  });

  it('puts overlapping markers in separate lanes and reuses a free lane', () => {
    const { markers, laneCount } = calculateLayout([9000, 9000, 9010, 12_000]);

    expect(markers.map(({ lane }) => lane)).toEqual([0, 1, 2, 0]);
    expect(laneCount).toBe(3);
  });

  it('has one lane without markers', () => {
    expect(calculateLayout([])).toMatchObject({ markers: [], laneCount: 1 });
  });
});
