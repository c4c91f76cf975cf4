import { putRow, removeRows } from './rowEdits';

export const findTarget = (catalog, productId, pestId) =>
  catalog
    .findRows('productTargets', 'productId', productId)
    .find(target => target.pestId === pestId);

/** Returns the crops that the product's directions are for: one, if it has `cropId`. */
export const getProductCropIds = (catalog, product) =>
  product.cropId
    ? [product.cropId]
    : [
        ...new Set(
          catalog.getProductPests(product.id).map(pest => pest.cropId),
        ),
      ];

export const isProductOnCrop = (catalog, product, cropId) =>
  getProductCropIds(catalog, product).includes(cropId);

export const getCropProducts = (catalog, cropId) =>
  catalog.bundle.tradeProducts.filter(product =>
    isProductOnCrop(catalog, product, cropId),
  );

/** Gives no edit for another crop's product, whose directions must not carry over. */
export const addProductToPest = (catalog, productId, pestId) => {
  const { cropId } = catalog.getPest(pestId);
  return isProductOnCrop(catalog, catalog.getProduct(productId), cropId) &&
    !findTarget(catalog, productId, pestId)
    ? [putRow('productTargets', { productId, pestId })]
    : [];
};

export const removeProductFromPest = (catalog, productId, pestId) =>
  removeRows('productTargets', [findTarget(catalog, productId, pestId)]);
