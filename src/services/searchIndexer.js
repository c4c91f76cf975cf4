import { createSearchIndex } from '../domain/search/searchIndex';
import { memoizeWeakly } from '../utils/memoize';
import { runInSlices } from '../utils/slices';

const NOTIFY_INTERVAL_MS = 250;

const createSearchIndexer = catalog => {
  const { index, steps } = createSearchIndex(catalog);
  const listeners = new Set();
  let snapshot = { index, isComplete: false };
  let notifiedAt = 0;
  let stopIndexing;

  const publishProgress = isComplete => {
    if (isComplete || Date.now() - notifiedAt >= NOTIFY_INTERVAL_MS) {
      notifiedAt = Date.now();
      snapshot = { index, isComplete };
      listeners.forEach(listener => listener());
    }
  };

  const subscribe = listener => {
    listeners.add(listener);
    if (listeners.size === 1 && !snapshot.isComplete) {
      stopIndexing = runInSlices(steps, publishProgress);
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        stopIndexing();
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
