import MiniSearch from 'minisearch';
import { memoize } from '../../utils/memoize';
import { foldText } from '../sorting';
import { getNameKey } from '../sprayLog/records';
import { getListedGroups } from './listings';
import { getPestTexts } from './pestText';
import { getCompounds, getStem, splitWords } from './words';

/**
 * @typedef {object} SearchEntry
 * @property {string} id
 * @property {'pest' | 'ingredient' | 'product' | 'group'} type
 * @property {string} name
 * @property {string[]} cropIds Never empty.
 * @property {object} [pest]
 * @property {object} [ingredient]
 * @property {object} [product] The first row with this name.
 * @property {object} [group]
 * @property {object[]} [groups] An ingredient's groups.
 * @property {SearchEntry[]} [members] A group's ingredients.
 */

const mergeCropIds = (...lists) => [...new Set(lists.flat())];

const createMiniSearch = (fields, boost) =>
  new MiniSearch({
    fields,
    tokenize: splitWords,
    // A word is indexed whole for prefix matches, and by stem for inflections.
    processTerm: memoize(word => [...new Set([word, getStem(word)])]),
    // Queries are built from words that are already split and stemmed.
    searchOptions: {
      boost,
      tokenize: term => [term],
      processTerm: term => term,
    },
  });

export const getPestEntryId = pest => `pest:${pest.id}`;

const createPestEntry = pest => ({
  id: getPestEntryId(pest),
  type: 'pest',
  name: pest.name,
  cropIds: [pest.cropId],
  pest,
});

const createIngredientEntry = (catalog, ingredient) => {
  const pests = catalog.getIngredientPests(ingredient.id);
  return {
    id: `ingredient:${ingredient.id}`,
    type: 'ingredient',
    name: ingredient.name,
    cropIds: mergeCropIds(pests.map(pest => pest.cropId)),
    ingredient,
    groups: getListedGroups(catalog, ingredient, pests),
  };
};

const addGroupMember = (entries, group, member) => {
  const id = `group:${group.key}`;
  const entry = entries.get(id);
  entries.set(id, {
    id,
    type: 'group',
    name: group.label ?? group.code,
    cropIds: mergeCropIds(entry?.cropIds ?? [], member.cropIds),
    group,
    members: [...(entry?.members ?? []), member],
  });
};

const addProductRow = (entries, product, cropIds) => {
  const id = `product:${getNameKey(product.name)}`;
  const entry = entries.get(id);
  entries.set(id, {
    id,
    type: 'product',
    name: entry?.name ?? product.name,
    cropIds: mergeCropIds(entry?.cropIds ?? [], cropIds),
    product: entry?.product ?? product,
  });
};

function* collectEntries(catalog, entries) {
  const { pests, activeIngredients, tradeProducts } = catalog.bundle;
  for (const entry of pests.map(createPestEntry)) {
    entries.set(entry.id, entry);
  }
  for (const ingredient of activeIngredients) {
    const entry = createIngredientEntry(catalog, ingredient);
    if (entry.cropIds.length > 0) {
      entries.set(entry.id, entry);
      entry.groups.forEach(group => addGroupMember(entries, group, entry));
    }
    yield;
  }
  for (const product of tradeProducts) {
    const cropIds = catalog.getProductCropIds(product);
    if (cropIds.length > 0) {
      addProductRow(entries, product, cropIds);
    }
    yield;
  }
}

function* indexNames(index) {
  for (const entry of index.entries.values()) {
    index.names.add({
      id: entry.id,
      name: entry.name,
      scientificName: entry.pest?.scientificName,
      compounds: entry.pest && getCompounds(splitWords(entry.name)).join(' '),
    });
    if (entry.type === 'group') {
      index.groupEntries.push(entry);
    }
    yield;
  }
}

function* indexPestTexts(index) {
  for (const pest of index.catalog.bundle.pests) {
    const id = getPestEntryId(pest);
    const { symptoms, details } = getPestTexts(index.catalog, pest.id);
    index.texts.add({ id, name: pest.name, symptoms, details });
    index.foldedSymptoms.set(id, foldText(symptoms));
    yield;
  }
}

/**
 * Returns `{ index, steps }`. `index` starts empty and can be searched at any
 * time; each `steps.next()` adds at most one row to it, names before texts, so
 * that the caller decides how long to work without yielding.
 */
export const createSearchIndex = catalog => {
  const index = {
    catalog,
    entries: new Map(),
    groupEntries: [],
    foldedSymptoms: new Map(),
    names: createMiniSearch(['name', 'scientificName', 'compounds'], {
      name: 2,
    }),
    texts: createMiniSearch(['name', 'symptoms', 'details'], {
      name: 2,
      symptoms: 3,
    }),
  };
  function* runSteps() {
    yield* collectEntries(catalog, index.entries);
    yield* indexNames(index);
    yield* indexPestTexts(index);
  }
  return { index, steps: runSteps() };
};
