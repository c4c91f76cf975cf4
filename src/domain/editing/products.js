import { createCatalog } from '../catalog';
import { applyEdits } from '../diff/edits';
import { splitProduct } from './productSplits';
import {
  getChangedValues,
  pickFields,
  putRow,
  removeRows,
  saveFields,
} from './rowEdits';

/** The fields that are the same on every crop. */
const IDENTITY_FIELDS = [
  'name',
  'toxicity',
  'beeToxicity',
  'organic',
  'restrictedUse',
  'epaNumber',
];

/** The label directions for one crop. */
const DIRECTION_FIELDS = [
  'rateText',
  'phiDays',
  'phiNote',
  'reiHours',
  'reiNote',
  'maxApplicationCount',
  'maxSeasonAmount',
];

const getId = row => row.id;

/**
 * Returns the product's form values. A product with no `cropId` is read as it
 * is on `preferredCropId`, or else on the first crop that it targets.
 */
export const readProduct = (catalog, id, preferredCropId) => {
  const product = catalog.getProduct(id);
  const pests = catalog.getProductPests(id);
  const cropId = product?.cropId ?? preferredCropId ?? pests[0]?.cropId ?? null;
  return {
    ...pickFields(product, [...IDENTITY_FIELDS, ...DIRECTION_FIELDS]),
    toxicity: product?.toxicity ?? 'unknown',
    organic: product?.organic ?? false,
    cropId,
    ingredientIds: catalog.getProductIngredients(id).map(getId),
    pestIds: pests.filter(pest => pest.cropId === cropId).map(getId),
  };
};

/** Returns values for the product on a second crop: its identity and no directions. */
export const copyProductToCrop = (catalog, id, cropId) => ({
  ...readProduct(catalog, id),
  ...pickFields(null, DIRECTION_FIELDS),
  cropId,
  pestIds: [],
});

/** Adds and removes the links that the editor did, and leaves all others. */
const saveLinks = (catalog, { table, field, productId, ids, initialIds }) => {
  const links = catalog.findRows(table, 'productId', productId);
  const linkedIds = links.map(link => link[field]);
  return [
    ...removeRows(
      table,
      links.filter(
        link => initialIds.includes(link[field]) && !ids.includes(link[field]),
      ),
    ),
    ...ids
      .filter(id => !initialIds.includes(id) && !linkedIds.includes(id))
      .map(id => putRow(table, { productId, [field]: id })),
  ];
};

const saveProductRows = (catalog, form) => {
  const { id, values, initialValues } = form;
  const row = catalog.getProduct(id);
  const isNew = !row;
  return [
    ...saveFields(
      'tradeProducts',
      {
        row,
        newRow: { id },
        fields: [...IDENTITY_FIELDS, ...DIRECTION_FIELDS, 'cropId'],
      },
      form,
    ),
    ...saveLinks(catalog, {
      table: 'productIngredients',
      field: 'ingredientId',
      productId: id,
      ids: values.ingredientIds,
      initialIds: isNew ? [] : initialValues.ingredientIds,
    }),
    ...saveLinks(catalog, {
      table: 'productTargets',
      field: 'pestId',
      productId: id,
      ids: values.pestIds.filter(
        pestId => catalog.getPest(pestId).cropId === values.cropId,
      ),
      initialIds: isNew ? [] : initialValues.pestIds,
    }),
  ];
};

/**
 * `form` is `{ id, values, initialValues }`, with values shaped as
 * `readProduct`'s. Changing the directions of a product with no `cropId` splits
 * it by crop first; the other crops keep what they had.
 */
export const saveProduct = (catalog, form) => {
  const product = catalog.getProduct(form.id);
  const { cropId } = form.values;
  const changedValues = getChangedValues(form.initialValues, form.values);
  const hasNewDirections = DIRECTION_FIELDS.some(
    field => field in changedValues,
  );
  if (!product || product.cropId || !cropId || !hasNewDirections) {
    return saveProductRows(catalog, form);
  }
  const { edits, id } = splitProduct(catalog, product, cropId);
  const splitCatalog = createCatalog(applyEdits(catalog.bundle, edits));
  return [...edits, ...saveProductRows(splitCatalog, { ...form, id })];
};
