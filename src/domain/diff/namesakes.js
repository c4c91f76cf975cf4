import { groupBy } from '../../utils/collections';
import { memoizeWeakly } from '../../utils/memoize';
import { foldText } from '../sorting';

const getNameIndex = memoizeWeakly(rows =>
  groupBy(rows, row => foldText(row.name)),
);

/** Whether growers could take two rows of one name for each other, by table. */
const OVERLAP_CHECKS = {
  crops: () => true,
  pests: (pest, other) => pest.cropId === other.cropId,
  activeIngredients: ({ groupScheme }, other) =>
    !groupScheme || !other.groupScheme || groupScheme === other.groupScheme,
  tradeProducts: (product, other, catalog) =>
    catalog
      .getProductPests(product.id)
      .some(pest => catalog.getProductPests(other.id).includes(pest)),
};

const getSameNameRows = (catalog, table, row) =>
  (getNameIndex(catalog.bundle[table]).get(foldText(row.name)) ?? []).filter(
    other => other.id !== row.id,
  );

/** Returns whether the crop of `product` has another row of its name. */
export const hasSecondSchedule = (catalog, product) =>
  getSameNameRows(catalog, 'tradeProducts', product).some(
    other => other.cropId === product.cropId,
  );

/** Returns another row of `table` that `row` seems to duplicate, or undefined. */
export const findNamesake = (catalog, table, row) =>
  OVERLAP_CHECKS[table] &&
  getSameNameRows(catalog, table, row).find(other =>
    OVERLAP_CHECKS[table](row, other, catalog),
  );
