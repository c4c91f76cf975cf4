import { createCatalog } from '../catalog';
import { findRow } from './edits';

/** Returns lookups over two bundles, in which a removed row is still found. */
export const createComparison = (beforeBundle, afterBundle) => {
  const findLatestRow = (table, key) =>
    findRow(afterBundle, table, key) ?? findRow(beforeBundle, table, key);
  const getName = (table, key) => findLatestRow(table, key)?.name ?? null;
  return {
    before: createCatalog(beforeBundle),
    after: createCatalog(afterBundle),
    findLatestRow,
    getName,
    getCropName: cropId => getName('crops', cropId),
    isRemoved: (table, key) => !findRow(afterBundle, table, key),
  };
};
