import { getRowKey } from '../../../src/domain/bundleTables';
import { readCrop, saveCrop } from '../../../src/domain/editing/crops';
import {
  deleteCrop,
  deleteGroup,
  deleteIngredient,
  deletePest,
  deleteProduct,
} from '../../../src/domain/editing/deletions';
import {
  removeIngredientFromPest,
  setRating,
} from '../../../src/domain/editing/efficacies';
import {
  readIngredient,
  saveIngredient,
} from '../../../src/domain/editing/ingredients';
import {
  readGroup,
  saveGroup,
  validateGroup,
} from '../../../src/domain/editing/modeGroups';
import { readPest, savePest } from '../../../src/domain/editing/pests';
import {
  copyProductToCrop,
  readProduct,
  saveProduct,
} from '../../../src/domain/editing/products';
import {
  moveCrop,
  movePest,
  movePestIngredient,
  movePestProduct,
} from '../../../src/domain/editing/reorder';
import {
  addProductToPest,
  removeProductFromPest,
} from '../../../src/domain/editing/targets';
import { createForm } from './helpers';

const pickIds = (rows, choose) =>
  rows.filter(() => choose([true, false])).map(row => row.id);

const saveAnyPest = ({ catalog, choose, createId }, id, cropId) => {
  const values = readPest(catalog, id);
  const newImage = {
    id: createId(),
    key: `${createId()}.jpg`,
    caption: null,
    credit: null,
  };
  const images = [newImage, ...values.images]
    .filter(() => choose([true, true, false]))
    .slice(0, 6);
  return savePest(
    catalog,
    createForm(id, values, {
      cropId,
      name: createId(),
      kind: choose(['insect', 'disease']),
      overview: createId(),
      images,
      thumbKey: choose([values.thumbKey, images[0]?.key ?? null]),
    }),
  );
};

const saveAnyProduct = ({ catalog, choose, createId }, id, values) =>
  saveProduct(
    catalog,
    createForm(id, values, {
      name: createId(),
      phiDays: choose([values.phiDays, null, 0, 14]),
      ingredientIds: pickIds(catalog.bundle.activeIngredients, choose),
      pestIds: pickIds(catalog.getCropPests(values.cropId), choose),
    }),
  );

const saveAnyGroup = ({ catalog, choose }, groupKey) => {
  const form = createForm(groupKey, readGroup(catalog, groupKey), {
    scheme: choose(['FRAC', 'IRAC']),
    code: choose(['3', '11', 'M4']),
    colorHex: '#123456',
  });
  const errors = validateGroup(catalog, groupKey, form.values);
  return Object.keys(errors).length === 0 ? saveGroup(catalog, form) : [];
};

const getGroupKey = group => getRowKey('modeGroups', group);

/**
 * Everything that the editor's screens can do, as `[tables, action]`. An action
 * takes `{ catalog, choose, createId }` and one row of each of `tables`.
 */
export const EDITOR_ACTIONS = [
  [
    [],
    ({ catalog, createId }) =>
      saveCrop(
        catalog,
        createForm(createId(), readCrop(catalog), { name: 'Fig' }),
      ),
  ],
  [
    ['crops'],
    (context, crop) => saveAnyPest(context, context.createId(), crop.id),
  ],
  [['pests'], (context, pest) => saveAnyPest(context, pest.id, pest.cropId)],
  [
    ['pests'],
    ({ catalog, createId }, pest) =>
      saveIngredient(
        catalog,
        createForm(createId(), readIngredient(catalog), {
          name: 'Copper',
          groupCode: '3+11',
          ratings: [{ pestId: pest.id, rating: 1 }],
        }),
      ),
  ],
  [
    ['crops'],
    (context, crop) =>
      saveAnyProduct(
        context,
        context.createId(),
        readProduct(context.catalog, undefined, crop.id),
      ),
  ],
  [
    ['tradeProducts'],
    (context, { id }) =>
      saveAnyProduct(context, id, readProduct(context.catalog, id)),
  ],
  [
    ['tradeProducts', 'crops'],
    (context, product, crop) =>
      saveAnyProduct(
        context,
        context.createId(),
        copyProductToCrop(context.catalog, product.id, crop.id),
      ),
  ],
  [[], context => saveAnyGroup(context)],
  [
    ['modeGroups'],
    (context, group) => saveAnyGroup(context, getGroupKey(group)),
  ],
  [
    ['pests', 'activeIngredients'],
    ({ catalog, choose }, pest, ingredient) =>
      setRating(catalog, pest.id, ingredient.id, choose([null, 0, 4])),
  ],
  [
    ['efficacies'],
    ({ catalog }, row) =>
      removeIngredientFromPest(catalog, row.pestId, row.ingredientId),
  ],
  [
    ['tradeProducts', 'pests'],
    ({ catalog }, product, pest) =>
      addProductToPest(catalog, product.id, pest.id),
  ],
  [
    ['productTargets'],
    ({ catalog }, row) =>
      removeProductFromPest(catalog, row.productId, row.pestId),
  ],
  [[], ({ catalog }) => moveCrop(catalog, 1, 0)],
  [
    ['pests'],
    ({ catalog }, pest) => movePest(catalog, pest.cropId, pest.kind, 0, 1),
  ],
  [
    ['pests'],
    ({ catalog }, pest) => movePestIngredient(catalog, pest.id, 1, 0),
  ],
  [['pests'], ({ catalog }, pest) => movePestProduct(catalog, pest.id, 0, 1)],
  [['crops'], ({ catalog }, { id }) => deleteCrop(catalog, id)],
  [['pests'], ({ catalog }, { id }) => deletePest(catalog, id)],
  [['tradeProducts'], ({ catalog }, { id }) => deleteProduct(catalog, id)],
  [
    ['activeIngredients'],
    ({ catalog }, { id }) => deleteIngredient(catalog, id),
  ],
  [
    ['modeGroups'],
    ({ catalog }, group) => deleteGroup(catalog, getGroupKey(group)),
  ],
];
