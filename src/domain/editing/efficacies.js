import { patchRow, putRow, removeRows } from './rowEdits';

export const findEfficacy = (catalog, pestId, ingredientId) =>
  catalog
    .findRows('efficacies', 'pestId', pestId)
    .find(efficacy => efficacy.ingredientId === ingredientId);

/** Sets the rating (null is unrated), which also lists the ingredient for the pest. */
export const setRating = (catalog, pestId, ingredientId, rating) => {
  const efficacy = findEfficacy(catalog, pestId, ingredientId);
  return efficacy
    ? patchRow('efficacies', efficacy, { rating })
    : [putRow('efficacies', { pestId, ingredientId, rating })];
};

/** Returns the pest's products that contain the ingredient and so keep it listed. */
export const getListingProducts = (catalog, pestId, ingredientId) =>
  catalog
    .getPestProducts(pestId)
    .filter(product =>
      catalog
        .getProductIngredients(product.id)
        .some(ingredient => ingredient.id === ingredientId),
    );

/** Gives no edit while `getListingProducts` has a product. */
export const removeIngredientFromPest = (catalog, pestId, ingredientId) =>
  getListingProducts(catalog, pestId, ingredientId).length > 0
    ? []
    : removeRows('efficacies', [findEfficacy(catalog, pestId, ingredientId)]);
