import * as fc from 'fast-check';

import { allocateByWeights, multiplyAmount, sumValues } from './money';

describe('multiplyAmount', () => {
  it('rounds an exact half up where float arithmetic falls below it', () => {
    expect(multiplyAmount(11_500, 1.005)).toBe(11_558);
  });
});

describe('allocateByWeights', () => {
  it('gives the remainder to the largest fractions', () => {
    expect(allocateByWeights(10, [14, 27, 59])).toEqual([1, 3, 6]);
  });

  it('breaks a tie in favour of the earlier item', () => {
    expect(allocateByWeights(1, [0, 50, 50])).toEqual([0, 1, 0]);
  });

  it('allocates exactly the total, even when products exceed 2^53', () => {
    const amount = fc.integer({ min: 1, max: 1e13 });
    fc.assert(
      fc.property(amount, fc.array(amount, { minLength: 1 }), (total, weights) => {
        expect(sumValues(allocateByWeights(total, weights))).toBe(total);
      }),
    );
  });
});
