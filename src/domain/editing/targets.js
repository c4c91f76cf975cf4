import { uniqueBy } from '../../utils/collections';
import { foldText, sortByName } from '../sorting';
import { putRow, removeRows } from './rowEdits';

export const findTarget = (catalog, productId, pestId) =>
  catalog
    .findRows('productTargets', 'productId', productId)
    .find(target => target.pestId === pestId);

export const isProductOnCrop = (catalog, product, cropId) =>
  catalog.getProductCropIds(product).includes(cropId);

/**
 * Returns what can be added to the pest, or without `pestId` to the crop: the
 * crop's unlisted products, then one row for each name that only other crops have.
 */
export const getAddableProducts = (catalog, cropId, pestId) => {
  const getNameKey = product => foldText(product.name);
  const cropProducts = catalog.getCropProducts(cropId);
  const cropNameKeys = new Set(cropProducts.map(getNameKey));
  const otherProducts = catalog.bundle.tradeProducts.filter(
    product => !cropNameKeys.has(getNameKey(product)),
  );
  return [
    ...sortByName(
      cropProducts.filter(
        ({ id }) => pestId && !findTarget(catalog, id, pestId),
      ),
    ),
    ...sortByName(uniqueBy(otherProducts, getNameKey)),
  ];
};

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
