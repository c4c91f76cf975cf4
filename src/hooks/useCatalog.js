import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import { selectPublishedCatalog } from '../store/bundle';

/** Holds the draft's catalog while an editor previews it as a grower. */
export const PreviewCatalogContext = createContext(null);

export const useIsPreview = () => useContext(PreviewCatalogContext) !== null;

/** Returns the catalog that the reader's screens show. */
export const useCatalog = () => {
  const publishedCatalog = useSelector(selectPublishedCatalog);
  return useContext(PreviewCatalogContext) ?? publishedCatalog;
};
