export class TimeoutError extends Error {}

/** Rejects with a `TimeoutError` after `timeoutMs`. It does not cancel `promise`. */
export function runWithTimeout<Result>(promise: Promise<Result>, timeoutMs: number) {
  return new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`No result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
