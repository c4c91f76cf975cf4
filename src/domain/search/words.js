import { foldText } from '../sorting';

// Digits are split from letters so that "80WDG" and "80 WDG" match each other.
const WORD_PATTERN = /[a-z]+|\d+/g;

const STOP_WORDS = new Set(
  (
    'a an and are as at be by can for from has have in is it may my of on or ' +
    'that the their these this to when which will with'
  ).split(' '),
);

const SUFFIX_PATTERN = /(?:osis|ies|ing|ish|ed|es|e|y|s)$/;
const DOUBLED_ENDING_PATTERN = /([a-z])\1$/;
const MIN_STEM_LENGTH = 3;
const IRREGULAR_STEMS = new Map([
  ['leaves', 'leaf'],
  ['larvae', 'larva'],
  ['fungi', 'fungus'],
]);

/**
 * Returns the lowercase, unaccented words of `text`. Stop words are dropped
 * unless there is nothing else, since "can" may be the start of "canker".
 */
export const splitWords = text => {
  const words = foldText(text).match(WORD_PATTERN) ?? [];
  const significantWords = words.filter(word => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
};

/** Returns each pair of neighboring words as one word: "fireblight". */
export const getCompounds = words =>
  words.slice(1).map((word, index) => words[index] + word);

/** Returns the form that "gum", "gums", "gummy" and "gummosis" share. */
export const getStem = word => {
  const stem = (IRREGULAR_STEMS.get(word) ?? word)
    .replace(SUFFIX_PATTERN, '')
    .replace(DOUBLED_ENDING_PATTERN, '$1');
  return stem.length >= MIN_STEM_LENGTH ? stem : word;
};

/** Returns every string that differs from `word` by one swap of neighbors. */
export const getTranspositions = word =>
  Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word[index + 1] +
      word[index] +
      word.slice(index + 2),
  );
