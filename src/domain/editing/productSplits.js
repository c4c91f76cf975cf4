import { createCatalog } from '../catalog';
import { applyEdits, findRow } from '../diff/edits';
import { putRow, removeRows } from './rowEdits';

const getCopyId = (productId, cropId) => `${productId}.${cropId}`;

/** Returns the id of the product that `product` was split from, or its own. */
export const getOriginId = ({ id, cropId }) =>
  cropId && id.endsWith(getCopyId('', cropId))
    ? id.slice(0, -cropId.length - 1)
    : id;

const copyToCrop = (catalog, product, cropId) => {
  const productId = getCopyId(product.id, cropId);
  const getLinks = table => catalog.findRows(table, 'productId', product.id);
  const copyLinks = (table, links) =>
    links.map(link => putRow(table, { ...link, productId }));
  const targets = getLinks('productTargets').filter(
    ({ pestId }) => catalog.getPest(pestId).cropId === cropId,
  );
  return [
    putRow('tradeProducts', { ...product, id: productId, cropId }),
    ...copyLinks('productIngredients', getLinks('productIngredients')),
    ...copyLinks('productTargets', targets),
    ...removeRows('productTargets', targets),
  ];
};

const getSplitEdits = (catalog, product, [ownCropId, ...otherCropIds]) => [
  putRow('tradeProducts', { ...product, cropId: ownCropId }),
  ...otherCropIds.flatMap(cropId => copyToCrop(catalog, product, cropId)),
];

/**
 * Returns the `edits` that give `product`, a row with no `cropId`, one row for
 * each crop, and the `id` of the row for `cropId`. No id depends on which crop is
 * edited, so two editors' splits merge row by row.
 */
export const splitProduct = (catalog, product, cropId) => {
  const cropIds = [
    ...new Set([...catalog.getProductCropIds(product), cropId]),
  ].sort();
  return {
    edits: getSplitEdits(catalog, product, cropIds),
    id: cropId === cropIds[0] ? product.id : getCopyId(product.id, cropId),
  };
};

/**
 * Returns `{ bundle, originIds }`: `beforeBundle` with the splits of `afterBundle`
 * and nothing else changed, and the Set of the ids of the products that were split.
 */
export const applySplits = (beforeBundle, afterBundle) => {
  const catalog = createCatalog(beforeBundle);
  const findAfter = id => findRow(afterBundle, 'tradeProducts', id);
  const origins = beforeBundle.tradeProducts.filter(
    ({ id, cropId }) => !cropId && findAfter(id)?.cropId,
  );
  const edits = origins.flatMap(product =>
    getSplitEdits(catalog, product, [
      findAfter(product.id).cropId,
      ...catalog
        .getProductCropIds(product)
        .filter(cropId => findAfter(getCopyId(product.id, cropId))),
    ]),
  );
  return {
    bundle: applyEdits(beforeBundle, edits),
    originIds: new Set(origins.map(({ id }) => id)),
  };
};
