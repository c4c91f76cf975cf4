import { findEfficacy } from './efficacies';
import { patchRow } from './rowEdits';
import { findTarget } from './targets';

/** Returns a copy of `items` with one item moved. */
export const moveItem = (items, fromIndex, toIndex) => {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
};

/**
 * Moves one of `rows`, which are in display order. Existing `sortOrder` values
 * are reused and trailing rows without one stay without, to keep the diff small.
 */
const moveRow = (table, rows, fromIndex, toIndex) => {
  if (fromIndex === toIndex || !rows[fromIndex] || !rows[toIndex]) {
    return [];
  }
  const orderedCount = rows.filter(row =>
    Number.isInteger(row.sortOrder),
  ).length;
  let sortOrder = -Infinity;
  return moveItem(rows, fromIndex, toIndex)
    .slice(0, Math.max(orderedCount, fromIndex + 1, toIndex + 1))
    .flatMap((row, index) => {
      sortOrder = Math.max(sortOrder + 1, rows[index].sortOrder ?? 0);
      return patchRow(table, row, { sortOrder });
    });
};

export const moveCrop = (catalog, fromIndex, toIndex) =>
  moveRow('crops', catalog.getCrops(), fromIndex, toIndex);

export const movePest = (catalog, cropId, kind, fromIndex, toIndex) =>
  moveRow('pests', catalog.getPestsOfKind(cropId, kind), fromIndex, toIndex);

export const movePestProduct = (catalog, pestId, fromIndex, toIndex) =>
  moveRow(
    'productTargets',
    catalog
      .getPestProducts(pestId)
      .map(product => findTarget(catalog, product.id, pestId)),
    fromIndex,
    toIndex,
  );

/** An ingredient with no efficacy row gets an unrated one to hold its order. */
export const movePestIngredient = (catalog, pestId, fromIndex, toIndex) =>
  moveRow(
    'efficacies',
    catalog.getPestIngredients(pestId).map(
      ({ id }) =>
        findEfficacy(catalog, pestId, id) ?? {
          pestId,
          ingredientId: id,
          rating: null,
        },
    ),
    fromIndex,
    toIndex,
  );
