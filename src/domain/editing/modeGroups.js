import { getRowKey } from '../bundleTables';
import {
  SCHEME_BY_KIND,
  getGroupKey,
  normalizeGroupCode,
  splitGroupCode,
} from '../groups';
import {
  getChangedValues,
  patchRow,
  pickFields,
  putRow,
  removeRows,
} from './rowEdits';

const GROUP_FIELDS = ['scheme', 'code', 'label', 'colorHex'];

export const findGroup = (catalog, groupKey) =>
  catalog.bundle.modeGroups.find(
    group => getRowKey('modeGroups', group) === groupKey,
  );

const findGroupByCode = (catalog, scheme, code) =>
  catalog.bundle.modeGroups.find(
    group =>
      getGroupKey(group.scheme, normalizeGroupCode(group.code)) ===
      getGroupKey(scheme, code),
  );

// As in the reader's tables, a row with no scheme serves either scheme.
const resolveGroup = (catalog, scheme, code) =>
  findGroupByCode(catalog, scheme, code) ??
  findGroupByCode(catalog, null, code);

const getIngredientSchemes = (catalog, ingredient) =>
  ingredient.groupScheme
    ? [ingredient.groupScheme]
    : [
        null,
        ...catalog
          .getIngredientPests(ingredient.id)
          .map(pest => SCHEME_BY_KIND[pest.kind]),
      ];

export const getGroupIngredients = (catalog, group) => {
  const code = normalizeGroupCode(group.code);
  return catalog.bundle.activeIngredients.filter(
    ingredient =>
      splitGroupCode(ingredient.groupCode).includes(code) &&
      getIngredientSchemes(catalog, ingredient).some(
        scheme => resolveGroup(catalog, scheme, code) === group,
      ),
  );
};

export const readGroup = (catalog, groupKey) =>
  pickFields(findGroup(catalog, groupKey), GROUP_FIELDS);

/** Returns `{ [field]: { code } }` for the rules that depend on other rows. */
export const validateGroup = (catalog, groupKey, { scheme, code }) => {
  const group = findGroup(catalog, groupKey);
  const sameKeyGroup = findGroupByCode(catalog, scheme, code);
  if (sameKeyGroup && sameKeyGroup !== group) {
    return { code: { code: 'duplicateGroup' } };
  }
  // An ingredient has one scheme for all of its codes, so it cannot follow.
  const isSchemeLocked =
    group?.scheme &&
    group.scheme !== scheme &&
    getGroupIngredients(catalog, group).length > 0;
  return isSchemeLocked ? { scheme: { code: 'schemeInUse' } } : {};
};

const renameIngredientCodes = (catalog, group, newCode) => {
  const oldCode = normalizeGroupCode(group.code);
  return getGroupIngredients(catalog, group).flatMap(ingredient =>
    patchRow('activeIngredients', ingredient, {
      groupCode: normalizeGroupCode(
        splitGroupCode(ingredient.groupCode)
          .map(code => (code === oldCode ? newCode : code))
          .join('+'),
      ),
    }),
  );
};

/**
 * `form` is `{ id, values, initialValues }`, where `id` is the group's key and
 * the values pass `validateGroup`. A new code is written to its ingredients too.
 */
export const saveGroup = (catalog, { id, values, initialValues }) => {
  const group = findGroup(catalog, id);
  if (!group) {
    return [putRow('modeGroups', values)];
  }
  const changedValues = getChangedValues(initialValues, values);
  const row = { ...group, ...changedValues };
  if (getRowKey('modeGroups', row) === id) {
    return patchRow('modeGroups', group, changedValues);
  }
  return [
    ...removeRows('modeGroups', [group]),
    putRow('modeGroups', row),
    ...(changedValues.code
      ? renameIngredientCodes(catalog, group, row.code)
      : []),
  ];
};
