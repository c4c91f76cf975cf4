import { sortByName } from '../../../domain/sorting';
import { formatGroups } from '../../../i18n/format';

/** Returns every ingredient as an option of an `OptionSheet`. */
export const getIngredientOptions = catalog =>
  sortByName(catalog.bundle.activeIngredients).map(ingredient => ({
    value: ingredient.id,
    label: ingredient.name,
    detail: formatGroups(catalog.getIngredientGroups(ingredient)),
  }));
