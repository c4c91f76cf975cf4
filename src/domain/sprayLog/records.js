import { uniqueBy } from '../../utils/collections';
import { getPhi, getRei } from '../intervals';
import { foldText } from '../sorting';
import { hasUnknownGroup } from '../spray/rotation';

/**
 * @typedef {object} RecordedInterval
 * @property {number | null} amount The catalog's number when the spray was recorded.
 * @property {'days' | 'hours'} unit
 * @property {string | null} note
 * @property {number} [labelAmount] The number that the grower read on the label.
 * @property {{ amount: number | null, note: string | null }} [revision] The
 *   strictest values that a later catalog gave while the interval was running.
 *
 * @typedef {object} RecordedProduct
 * @property {string | null} productId Null for a product that the catalog lacks.
 * @property {string} name
 * @property {string | null} epaNumber
 * @property {string[]} ingredients
 * @property {{ scheme: string | null, code: string }[]} groups
 * @property {boolean} hasUnknownGroup
 * @property {('disease' | 'insect')[]} kinds The kinds of pest that it targets.
 * @property {number | null} maxApplicationCount
 * @property {string} rate
 * @property {RecordedInterval} phi
 * @property {RecordedInterval} rei
 *
 * @typedef {object} SprayRecord
 * @property {string} id
 * @property {string} blockId
 * @property {string} startedAt A UTC ISO 8601 timestamp, as are the next two.
 * @property {string} endedAt
 * @property {string} updatedAt
 * @property {RecordedProduct[]} products
 * @property {{ id: string, name: string, kind: string }[]} pests
 * @property {string} applicator
 * @property {string} notes
 */

export const INTERVAL_TYPES = ['rei', 'phi'];

/** Returns the form in which product and block names are compared. */
export const getNameKey = name => foldText(name).replace(/\s+/g, '');

/** Returns another of `blocks` with the given block's name and crop. */
export const findNamesake = (blocks, { id, name, cropId }) =>
  blocks.find(
    other =>
      other.id !== id &&
      other.cropId === cropId &&
      getNameKey(other.name) === getNameKey(name),
  );

/** Returns the record's own copy of a catalog product on `cropId`. */
export const copyProduct = (catalog, productId, cropId) => {
  const product = catalog.getProduct(productId);
  const ingredients = catalog.getProductIngredients(productId);
  const pests = catalog.getProductCropPests(productId, cropId);
  const kinds = [...new Set(pests.map(pest => pest.kind))];
  const groups = (kinds.length > 0 ? kinds : [undefined]).flatMap(kind =>
    catalog.getProductGroups(productId, kind),
  );
  return {
    productId,
    name: product.name,
    epaNumber: product.epaNumber ?? null,
    ingredients: ingredients.map(ingredient => ingredient.name),
    groups: uniqueBy(groups, group => group.key).map(({ scheme, code }) => ({
      scheme,
      code,
    })),
    hasUnknownGroup: hasUnknownGroup(ingredients),
    kinds,
    maxApplicationCount: product.maxApplicationCount ?? null,
    rate: product.rateText ?? '',
    phi: getPhi(product),
    rei: getRei(product),
  };
};

/** Returns a product that the catalog lacks, for the grower to fill in. */
export const createUnlistedProduct = () => ({
  productId: null,
  name: '',
  epaNumber: null,
  ingredients: [],
  groups: [],
  hasUnknownGroup: true,
  kinds: [],
  maxApplicationCount: null,
  rate: '',
  phi: getPhi({}),
  rei: getRei({}),
});

export const copyPest = ({ id, name, kind }) => ({ id, name, kind });
