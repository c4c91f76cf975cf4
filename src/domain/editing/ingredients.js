import { findNamesake } from '../diff/namesakes';
import { SCHEME_BY_KIND, normalizeGroupCode } from '../groups';
import { sortByName } from '../sorting';
import { setRating } from './efficacies';
import { pickFields, saveFields } from './rowEdits';

const INGREDIENT_FIELDS = ['name', 'groupScheme', 'groupCode', 'fieldEIQ'];

export const readIngredient = (catalog, id) => ({
  ...pickFields(catalog.getIngredient(id), INGREDIENT_FIELDS),
  ratings: sortByName(catalog.getIngredientPests(id)).map(pest => ({
    pestId: pest.id,
    rating: catalog.getRating(pest.id, id),
  })),
});

/** Returns blank values, which list the ingredient for `pestId` if that is given. */
export const readNewIngredient = (catalog, pestId) => ({
  ...pickFields(null, INGREDIENT_FIELDS),
  groupScheme: SCHEME_BY_KIND[catalog.getPest(pestId)?.kind] ?? null,
  ratings: pestId ? [{ pestId, rating: null }] : [],
});

/** Returns `{ [field]: { code } }` for the rules that depend on other rows. */
export const validateIngredient = (catalog, id, values) => {
  const { name, groupScheme, groupCode } = values;
  const row = catalog.getIngredient(id);
  // Codes collide across schemes, so a newly typed one needs its scheme.
  const needsScheme =
    groupCode &&
    !groupScheme &&
    groupCode !== normalizeGroupCode(row?.groupCode);
  const isDuplicate =
    name &&
    name !== row?.name &&
    findNamesake(catalog, 'activeIngredients', { ...values, id });
  return {
    ...(isDuplicate && { name: { code: 'duplicateIngredient' } }),
    ...(needsScheme && { groupScheme: { code: 'schemeRequired' } }),
  };
};

/** `form` is `{ id, values, initialValues }`, with values shaped as `readIngredient`'s. */
export const saveIngredient = (catalog, form) => {
  const { id, values, initialValues } = form;
  const row = catalog.getIngredient(id);
  const isChanged = ({ pestId, rating }) =>
    !row ||
    rating !==
      initialValues.ratings.find(item => item.pestId === pestId)?.rating;
  return [
    ...saveFields(
      'activeIngredients',
      { row, newRow: { id }, fields: INGREDIENT_FIELDS },
      form,
    ),
    ...values.ratings
      .filter(isChanged)
      .flatMap(({ pestId, rating }) => setRating(catalog, pestId, id, rating)),
  ];
};
