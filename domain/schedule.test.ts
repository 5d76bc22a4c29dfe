import * as fc from 'fast-check';

import { estimateInputArbitrary } from '@/tests/support/arbitraries';
import { buildProject } from '@/tests/support/builders';

import { sumValues } from './money';
import { buildProjectSchedule } from './schedule';
import { COST_COMPONENTS } from './types';

const KUWAIT_DECORATING = {
  countryCode: 'KW',
  category: 'decorating',
  size: 1,
  finish: 'basic',
  areaType: 'rural',
};

function checkEverySchedule(check) {
  fc.assert(
    fc.property(estimateInputArbitrary, (input) => {
      const project = buildProject(input);
      check(buildProjectSchedule(project), project.snapshot);
    }),
    { numRuns: 500, examples: [[KUWAIT_DECORATING]] },
  );
}

describe('buildProjectSchedule', () => {
  it('has columns that add up to the snapshot', () => {
    checkEverySchedule((items, snapshot) => {
      for (const component of COST_COMPONENTS) {
        expect(sumValues(items.map((item) => item[component]))).toBe(snapshot[component]);
      }
    });
  });

  it('has rows that add up to the midpoint', () => {
    checkEverySchedule((items, { mid }) => {
      expect(sumValues(items.map((item) => item.total))).toBe(mid);
    });
  });

  it('has only whole, non-negative amounts', () => {
    checkEverySchedule((items) => {
      const amounts = items.flatMap((item) => [item.labour, item.material, item.prelims]);
      expect(amounts.filter((amount) => !Number.isInteger(amount) || amount < 0)).toEqual([]);
    });
  });

  it('numbers the items from 1', () => {
    const items = buildProjectSchedule(buildProject());
    expect(items.map((item) => item.number)).toEqual(items.map((_, index) => index + 1));
  });

  it('weights each column separately', () => {
    const items = buildProjectSchedule(buildProject({ category: 'kitchen' }));
    const stripOut = items.find((item) => item.id === 'kitchen.stripOut');
    expect(stripOut).toMatchObject({ labour: 1031, material: 0 });
  });

  it('splits the saved snapshot, not a new estimate', () => {
    const project = buildProject({ snapshot: buildProject({ size: 10 }).snapshot });
    expect(sumValues(buildProjectSchedule(project).map((item) => item.total))).toBe(28_500);
  });

  it.each([
    ['GB', 'Strip-out and waste'],
    ['US', 'Demolition and disposal'],
  ])('uses the trade terms of %s', (countryCode, expectedTitle) => {
    const items = buildProjectSchedule(buildProject({ category: 'kitchen', countryCode }));
    expect(items[1].title).toBe(expectedTitle);
  });
});
