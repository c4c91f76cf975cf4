import { useMemo, useSyncExternalStore } from 'react';
import { searchCatalog } from '../../../domain/search/search';
import { useCatalog } from '../../../hooks/useCatalog';
import { getSearchIndexer } from '../../../services/searchIndexer';

/** Returns `searchCatalog`'s result, and whether the index `isComplete`. */
export const useSearch = (query, currentCropId) => {
  const { subscribe, getSnapshot } = getSearchIndexer(useCatalog());
  const snapshot = useSyncExternalStore(subscribe, getSnapshot);
  return useMemo(
    () => ({
      ...searchCatalog(snapshot.index, query, currentCropId),
      isComplete: snapshot.isComplete,
    }),
    [currentCropId, query, snapshot],
  );
};
