import { createSearchIndex } from '../domain/search/searchIndex';
import { memoizeWeakly } from '../utils/memoize';

// Half a frame, so that a tap or a keystroke never waits long for a slice.
const SLICE_DURATION_MS = 8;
const NOTIFY_INTERVAL_MS = 250;

const createSearchIndexer = catalog => {
  const { index, steps } = createSearchIndex(catalog);
  const listeners = new Set();
  let snapshot = { index, isComplete: false };
  let notifiedAt = 0;
  let timer = null;

  const runSlice = () => {
    const deadline = Date.now() + SLICE_DURATION_MS;
    let isComplete;
    do {
      isComplete = steps.next().done;
    } while (!isComplete && Date.now() < deadline);
    timer = isComplete ? null : setTimeout(runSlice, 0);
    if (isComplete || Date.now() - notifiedAt >= NOTIFY_INTERVAL_MS) {
      notifiedAt = Date.now();
      snapshot = { index, isComplete };
      listeners.forEach(listener => listener());
    }
  };

  const subscribe = listener => {
    listeners.add(listener);
    if (!snapshot.isComplete && timer === null) {
      timer = setTimeout(runSlice, 0);
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        clearTimeout(timer);
        timer = null;
      }
    };
  };

  return { subscribe, getSnapshot: () => snapshot };
};

/**
 * Returns the external store of `catalog`'s search index, whose snapshot is
 * `{ index, isComplete }`. The index grows in slices while it has a subscriber,
 * and is kept for as long as `catalog` is.
 */
export const getSearchIndexer = memoizeWeakly(createSearchIndexer);
