import { sortBy } from '../sorting';
import { getStem, getTranspositions } from './words';

const MIN_NAME_PREFIX_LENGTH = 2;
const MIN_TEXT_WORD_LENGTH = 3;
const MIN_TEXT_PREFIX_LENGTH = 4;
const MIN_ONE_TYPO_LENGTH = 4;
const MIN_TWO_TYPOS_LENGTH = 7;
const PHRASE_BOOST = 2;
const MAX_TEXT_MATCH_COUNT = 100;

const combineAny = queries => ({ combineWith: 'OR', queries });

const createExactQuery = (word, isPrefix) =>
  combineAny([
    { queries: [word], prefix: isPrefix },
    ...(getStem(word) === word ? [] : [getStem(word)]),
  ]);

// MiniSearch counts a swap of two letters as two edits, so swaps are listed.
const createFuzzyQuery = (word, isPrefix, editDistance) =>
  combineAny([
    createExactQuery(word, isPrefix),
    { queries: [word], fuzzy: editDistance },
    ...getTranspositions(word),
  ]);

/** Returns the members of `words` that occur nowhere, and so may be typos. */
export const findUnknownWords = (index, words) =>
  words.filter(
    word =>
      word.length >= MIN_ONE_TYPO_LENGTH &&
      index.names.search(word).length === 0 &&
      index.texts.search(word).length === 0,
  );

/**
 * @typedef {object} WordQuery
 * @property {string[]} words
 * @property {string[]} fuzzyWords The members of `words` that may be typos.
 * @property {'AND' | 'OR'} combineWith
 * @property {string} [cropId] The crop that is ranked first.
 */

/**
 * Returns `{ entry }` for each name that matches, best first.
 *
 * @param {WordQuery} query
 */
export const matchNames = (index, query) => {
  const { words, fuzzyWords, combineWith } = query;
  const compound = words.join('');
  const isPrefix =
    combineWith === 'AND' && compound.length >= MIN_NAME_PREFIX_LENGTH;
  const createQuery = word =>
    fuzzyWords.includes(word)
      ? createFuzzyQuery(
          word,
          isPrefix,
          word.length < MIN_TWO_TYPOS_LENGTH ? 1 : 2,
        )
      : createExactQuery(word, isPrefix);
  const queryTree = combineAny([
    { combineWith, queries: words.map(createQuery) },
    // "top guard" finds Topguard.
    ...(words.length > 1 ? [createExactQuery(compound, isPrefix)] : []),
  ]);
  return index.names
    .search(queryTree)
    .map(hit => ({ entry: index.entries.get(hit.id) }));
};

// A word too short to complete would hide every match while it is being typed.
const isUnfinished = (index, word) =>
  word.length < MIN_TEXT_PREFIX_LENGTH &&
  !/\d/.test(word) &&
  (word.length < MIN_TEXT_WORD_LENGTH || index.texts.search(word).length === 0);

/**
 * Returns `{ entry, terms }` for the pests whose text matches, best first. The
 * list is capped, but never omits a pest of `cropId`.
 *
 * @param {WordQuery} query
 */
export const matchTexts = (index, query) => {
  const { words, fuzzyWords, combineWith, cropId } = query;
  const lastWord = words[words.length - 1];
  const createQuery = word => {
    const isPrefix = word === lastWord && word.length >= MIN_TEXT_PREFIX_LENGTH;
    return fuzzyWords.includes(word)
      ? createFuzzyQuery(word, isPrefix, 1)
      : createExactQuery(word, isPrefix);
  };
  const textWords = isUnfinished(index, lastWord) ? words.slice(0, -1) : words;
  const hits = index.texts
    .search({ combineWith, queries: textWords.map(createQuery) })
    .filter(
      (hit, rank) =>
        rank < MAX_TEXT_MATCH_COUNT ||
        index.entries.get(hit.id).pest.cropId === cropId,
    );
  const phrase = [...words.slice(0, -1), getStem(lastWord)].join(' ');
  const getScore = ({ id, score }) =>
    words.length > 1 && index.foldedSymptoms.get(id).includes(phrase)
      ? score * PHRASE_BOOST
      : score;
  return sortBy(hits, getScore, 'descending').map(hit => ({
    entry: index.entries.get(hit.id),
    terms: hit.terms,
  }));
};
