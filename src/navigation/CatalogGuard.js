import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_BUNDLE } from '../domain/bundleTables';
import { useCatalog } from '../hooks/useCatalog';
import { useToast } from '../hooks/useToast';

const findRemovedSubject = (catalog, { cropId, pestId, ingredientId } = {}) => {
  if (cropId && !catalog.getCrop(cropId)) {
    return 'crop';
  }
  if (pestId && !catalog.getPest(pestId)) {
    return 'pest';
  }
  if (ingredientId && !catalog.getIngredient(ingredientId)) {
    return 'ingredient';
  }
  return null;
};

/** Steps back, and says why, when an update removes what the route shows. */
const CatalogGuard = ({ route, navigation, children }) => {
  const { t } = useTranslation('reader');
  const showToast = useToast();
  const isFocused = useIsFocused();
  const catalog = useCatalog();
  const removedSubject = findRemovedSubject(catalog, route.params);
  // A stored bundle that could not be read removed nothing. The picker explains it.
  const hasBundle = catalog.bundle !== EMPTY_BUNDLE;

  useEffect(() => {
    if (removedSubject && isFocused) {
      if (hasBundle) {
        showToast({ message: t(`main.removed.${removedSubject}`) });
      }
      navigation.goBack();
    }
  }, [hasBundle, isFocused, navigation, removedSubject, showToast, t]);

  return removedSubject ? null : children;
};

export default CatalogGuard;
