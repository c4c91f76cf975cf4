import { useCallback, useEffect, useRef } from 'react';

/** Returns `createSignal`, whose latest signal aborts on `abort` or on unmount. */
export const useAbortSignal = () => {
  const controllerRef = useRef(null);
  const abort = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => abort, [abort]);

  const createSignal = () => {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  };

  return { abort, createSignal };
};
