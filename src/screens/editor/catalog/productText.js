/** Returns the names of the crops that the product's directions are for. */
export const formatProductCrops = (catalog, product) =>
  catalog
    .getProductCropIds(product)
    .map(cropId => catalog.getCrop(cropId).name)
    .join(', ');

export const formatProductIngredients = (catalog, product) =>
  catalog
    .getProductIngredients(product.id)
    .map(ingredient => ingredient.name)
    .join(' + ');
