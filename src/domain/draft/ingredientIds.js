import { uniqueBy } from '../../utils/collections';
import { getRowKey } from '../bundleTables';
import { createCatalog } from '../catalog';
import { findRow, getRowId } from '../diff/edits';
import { findNamesake } from '../diff/namesakes';

const TABLE = 'activeIngredients';

const getPublishedIds = (changes, published) => {
  const catalog = createCatalog(published);
  const ownChanges = changes.filter(({ table }) => table === TABLE);
  const changedKeys = new Set(ownChanges.map(({ key }) => key));
  return new Map(
    ownChanges
      .filter(({ key, before }) => !before && !findRow(published, TABLE, key))
      .map(({ key, after }) => [key, findNamesake(catalog, TABLE, after)?.id])
      .filter(([, id]) => id && !changedKeys.has(id)),
  );
};

/**
 * Gives each ingredient that `changes` add the id of its namesake in `published`,
 * so that an ingredient that two editors added merges into one.
 */
export const adoptIngredientIds = (changes, published) => {
  const publishedIds = getPublishedIds(changes, published);
  const adoptId = change => {
    const { table, after } = change;
    const field = table === TABLE ? 'id' : 'ingredientId';
    if (!publishedIds.has(after?.[field])) {
      return change;
    }
    const row = { ...after, [field]: publishedIds.get(after[field]) };
    return { ...change, key: getRowKey(table, row), after: row };
  };
  return uniqueBy(changes.map(adoptId), getRowId);
};
