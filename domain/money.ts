import Big, { type BigSource } from 'big.js';

/** Rounds half up in decimal arithmetic, so 11,557.5 never becomes 11,557 through float error. */
export function roundToWhole(value: BigSource): number {
  return Big(value).round(0, Big.roundHalfUp).toNumber();
}

export function multiplyAmount(amount: number, factor: BigSource): number {
  return roundToWhole(Big(amount).times(factor));
}

export function calculatePercentage(amount: number, percent: number): number {
  return multiplyAmount(amount, Big(percent).div(100));
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Splits the integer `total` by integer `weights` with the largest remainder method. */
export function allocateByWeights(total: number, weights: readonly number[]): number[] {
  const weightSum = BigInt(sumValues(weights));
  // `total × weight` exceeds 2^53 when both are amounts in a currency such as the rupiah.
  const parts = weights.map((weight) => {
    const product = BigInt(total) * BigInt(weight);
    return { value: Number(product / weightSum), remainder: Number(product % weightSum) };
  });
  const unallocated = total - sumValues(parts.map((part) => part.value));
  const partsByRemainder = [...parts].sort((first, second) => second.remainder - first.remainder);
  for (const part of partsByRemainder.slice(0, unallocated)) part.value += 1;
  return parts.map((part) => part.value);
}
