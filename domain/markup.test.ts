import * as fc from 'fast-check';

import { estimateInputArbitrary, markupArbitrary } from '@/tests/support/arbitraries';
import { buildProject, buildProjectWithMidpoint } from '@/tests/support/builders';

import { buildClientSchedule, calculateClientTotals, snapMarkup } from './markup';
import { sumValues } from './money';

const SNAPSHOT = { mid: 10_000, contingencyPct: 15 };

describe('snapMarkup', () => {
  it.each([
    [20.3, 20.5],
    [20.2, 20],
    [20.25, 20.5],
    [99.9, 100],
  ])('snaps %d to %d', (markupPct, expected) => {
    expect(snapMarkup(markupPct)).toBe(expected);
  });
});

describe('calculateClientTotals', () => {
  it('marks up the midpoint plus the contingency', () => {
    expect(calculateClientTotals(SNAPSHOT, 20)).toEqual({
      contingency: 1500,
      cost: 11_500,
      markupAmount: 2300,
      clientTotal: 13_800,
      marginRate: 1 / 6,
    });
  });

  it('rounds an exact half up', () => {
    expect(calculateClientTotals(SNAPSHOT, 0.5).clientTotal).toBe(11_558);
  });
});

describe('buildClientSchedule', () => {
  it('has lines and a contingency that add up to the client total', () => {
    fc.assert(
      fc.property(estimateInputArbitrary, markupArbitrary, (input, markupPct) => {
        const project = buildProject({ ...input, markupPct });
        const { lines, contingency } = buildClientSchedule(project);
        expect(sumValues(lines.map((line) => line.amount)) + contingency).toBe(
          calculateClientTotals(project.snapshot, markupPct).clientTotal,
        );
      }),
      { numRuns: 500 },
    );
  });

  it('marks up the contingency', () => {
    const schedule = buildClientSchedule(buildProjectWithMidpoint(10_000, { markupPct: 20 }));
    expect(schedule).toMatchObject({ contingency: 1800, clientTotal: 13_800 });
  });

  it('carries no cost figure in a line', () => {
    const [line] = buildClientSchedule(buildProject({ markupPct: 20 })).lines;
    expect(Object.keys(line)).toEqual(['number', 'title', 'description', 'amount']);
  });
});
