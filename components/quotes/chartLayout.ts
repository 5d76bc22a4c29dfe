/** The axis ends at these multiples of the midpoint, so a mistyped quote cannot flatten the rest. */
const AXIS_LIMITS = { min: 0.3, max: 2 };
const AXIS_PADDING = 0.06;

interface ChartInput {
  range: { low: number; mid: number; high: number };
  /** In ascending order. */
  amounts: number[];
  width: number;
  markerSize: number;
}

/** Places the range and the markers on one axis, stacking markers that would overlap in lanes. */
export function calculateChartLayout({ range, amounts, width, markerSize }: ChartInput) {
  const padding = range.mid * AXIS_PADDING;
  const start = Math.max(Math.min(range.low - padding, ...amounts), range.mid * AXIS_LIMITS.min);
  const end = Math.min(Math.max(range.high + padding, ...amounts), range.mid * AXIS_LIMITS.max);

  function getPosition(amount: number): number {
    const fraction = Math.min(1, Math.max(0, (amount - start) / (end - start)));
    return markerSize / 2 + fraction * (width - markerSize);
  }

  const lastPositionByLane: number[] = [];
  const markers = amounts.map((amount) => {
    const position = getPosition(amount);
    const freeLane = lastPositionByLane.findIndex((last) => position - last >= markerSize);
    const lane = freeLane === -1 ? lastPositionByLane.length : freeLane;
    lastPositionByLane[lane] = position;
    return { position, lane };
  });

  return {
    low: getPosition(range.low),
    mid: getPosition(range.mid),
    high: getPosition(range.high),
    markers,
    laneCount: Math.max(1, lastPositionByLane.length),
  };
}
