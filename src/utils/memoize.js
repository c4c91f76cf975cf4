const cacheResults = (results, compute) => argument => {
  let result = results.get(argument);
  if (result === undefined) {
    result = compute(argument);
    results.set(argument, result);
  }
  return result;
};

/** Caches each defined result of `compute` by its one argument, which may be absent. */
export const memoize = compute => cacheResults(new Map(), compute);

/** Like `memoize`, for an object argument that may be garbage-collected. */
export const memoizeWeakly = compute => cacheResults(new WeakMap(), compute);
