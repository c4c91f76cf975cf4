/** Caches every result of `compute` by its one argument, which may be absent. */
export const memoize = compute => {
  const results = new Map();
  return argument => {
    if (!results.has(argument)) {
      results.set(argument, compute(argument));
    }
    return results.get(argument);
  };
};

/** Like `memoize`, for an object argument that may be garbage-collected. */
export const memoizeWeakly = compute => {
  const results = new WeakMap();
  return argument => {
    if (!results.has(argument)) {
      results.set(argument, compute(argument));
    }
    return results.get(argument);
  };
};
