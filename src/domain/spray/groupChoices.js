import { uniqueBy } from '../../utils/collections';
import { getTextSortKey, sortBy } from '../sorting';

/**
 * Returns the groups that a grower may have used last against `kinds` on
 * `cropId`, in code order: those of the crop's products, and `recordedGroups`,
 * which the catalog may no longer list.
 */
export const getGroupChoices = (catalog, cropId, kinds, recordedGroups) => {
  const listedGroups = kinds.flatMap(kind => {
    const ingredients = catalog
      .getPestsOfKind(cropId, kind)
      .flatMap(pest => catalog.getPestIngredients(pest.id));
    return [...new Set(ingredients)].flatMap(ingredient =>
      catalog.getIngredientGroups(ingredient, kind),
    );
  });
  return sortBy(
    uniqueBy([...recordedGroups, ...listedGroups], group => group.key),
    group => getTextSortKey(group.key),
  );
};
