import { sortBy, sortByName } from '../sorting';
import { findGroupEntries } from './groupSearch';
import { findUnknownWords, matchNames, matchTexts } from './matching';
import { getPestEntryId } from './searchIndex';
import { getStem, splitWords } from './words';

const MAX_WORD_COUNT = 8;
// A description with fewer full matches than this also gets partial ones.
const MIN_CANDIDATE_COUNT = 5;
const MAX_PARTIAL_COUNT = 10;

const toResults = entries => entries.map(entry => ({ entry }));

const omitResults = (results, shownResults) => {
  const shownEntries = new Set(shownResults.map(result => result.entry));
  return results.filter(result => !shownEntries.has(result.entry));
};

const moveCropFirst = (results, cropId) =>
  sortBy(results, ({ entry }) => (entry.cropIds.includes(cropId) ? 0 : 1));

const matchAll = (index, query) => {
  const names = matchNames(index, query);
  const texts = omitResults(matchTexts(index, query), names);
  return { names, texts, count: names.length + texts.length };
};

const searchWords = (index, words, cropId) => {
  const query = { words, fuzzyWords: [], combineWith: 'AND', cropId };
  const exact = matchAll(index, query);
  const fuzzyWords = exact.count === 0 ? findUnknownWords(index, words) : [];
  const isFuzzy = fuzzyWords.length > 0;
  const full = isFuzzy ? matchAll(index, { ...query, fuzzyWords }) : exact;
  const sections = [
    { id: isFuzzy ? 'similarNames' : 'names', results: full.names },
    { id: 'texts', results: full.texts },
  ];
  const needsPartialMatches =
    words.length > 1 &&
    full.names.length === 0 &&
    full.texts.length < MIN_CANDIDATE_COUNT;
  if (needsPartialMatches) {
    const { names, texts } = matchAll(index, { ...query, combineWith: 'OR' });
    const results = [names, texts].flatMap(matches =>
      omitResults(matches, full.texts).slice(0, MAX_PARTIAL_COUNT),
    );
    sections.push({ id: 'partial', results });
  }
  return sections.map(({ id, results }) => ({
    id,
    results: moveCropFirst(results, cropId),
  }));
};

const listGroups = (groupEntries, cropId) => {
  const members = new Set(groupEntries.flatMap(entry => entry.members));
  return [
    { id: 'groups', results: moveCropFirst(toResults(groupEntries), cropId) },
    {
      id: 'groupMembers',
      results: moveCropFirst(toResults(sortByName([...members])), cropId),
    },
  ];
};

const listCropPests = (index, cropId) => {
  const entries = index.catalog
    .getCropPests(cropId)
    .map(pest => index.entries.get(getPestEntryId(pest)));
  return [{ id: 'names', results: toResults(entries.filter(Boolean)) }];
};

/**
 * Returns the crop that `words` name, if any, and the remaining words. Of several,
 * it is the one with most of the words, and then `currentCropId`.
 */
const extractCrop = (catalog, words, currentCropId) => {
  const stems = words.map(getStem);
  const matches = catalog.getCrops().flatMap(crop => {
    const cropStems = splitWords(crop.name).map(getStem);
    const otherWords = words.filter(word => !cropStems.includes(getStem(word)));
    // The last word identifies a crop: "grape" in "Bunch grape".
    return stems.includes(cropStems.at(-1)) ? [{ crop, otherWords }] : [];
  });
  const [bestMatch] = sortBy(
    sortBy(matches, ({ crop }) => (crop.id === currentCropId ? 0 : 1)),
    match => match.otherWords.length,
  );
  return bestMatch ?? { crop: null, otherWords: words };
};

const findSections = (index, query, { crop, otherWords }, cropId) => {
  const groupEntries = findGroupEntries(index.groupEntries, query);
  if (groupEntries.length > 0) {
    return listGroups(groupEntries, cropId);
  }
  if (otherWords.length > 0) {
    return searchWords(index, otherWords, cropId);
  }
  return crop ? listCropPests(index, crop.id) : [];
};

/**
 * Searches `index` and returns `{ cropId, sections }`. `cropId` is the crop
 * that `query` names, or else `currentCropId`; it is first in every section.
 * A section is `{ id, results }` and is never empty. A result is `{ entry }`,
 * with the matched `terms` if it was found in a pest's text.
 */
export const searchCatalog = (index, query, currentCropId) => {
  const words = splitWords(query).slice(0, MAX_WORD_COUNT);
  const parsedQuery = extractCrop(index.catalog, words, currentCropId);
  const cropId = parsedQuery.crop?.id ?? currentCropId;
  const sections = findSections(index, query, parsedQuery, cropId);
  return {
    cropId,
    sections: sections.filter(section => section.results.length > 0),
  };
};
