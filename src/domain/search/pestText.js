import { foldText } from '../sorting';
import { getStem } from './words';

const DETAIL_FIELDS = [
  'about',
  'chemicalControl',
  'resistance',
  'biologicalControl',
  'culturalControl',
];
const SENTENCE_END_PATTERN = /([.!?]) +(?=[A-Z])/g;
const WORD_SEPARATOR_PATTERN = /([A-Za-z\u00c0-\u024f]+|\d+)/;
const MAX_LEADING_WORD_COUNT = 5;

const joinTexts = texts => texts.filter(Boolean).join('\n');

/** Returns a pest's searchable text: what it looks like, and everything else. */
export const getPestTexts = (catalog, pestId) => {
  const content = catalog.getPestContent(pestId) ?? {};
  const captions = catalog.getPestImages(pestId).map(image => image.caption);
  return {
    symptoms: joinTexts([content.overview, ...captions]),
    details: joinTexts(DETAIL_FIELDS.map(field => content[field])),
  };
};

const splitSegments = (sentence, stems) =>
  sentence
    .trim()
    .split(WORD_SEPARATOR_PATTERN)
    .filter(Boolean)
    .map(text => {
      const word = foldText(text);
      const isMatch =
        stems.some(stem => word.startsWith(stem)) &&
        stems.includes(getStem(word));
      return { text, isMatch };
    });

const countMatchedStems = segments =>
  new Set(
    segments
      .filter(segment => segment.isMatch)
      .map(segment => getStem(foldText(segment.text))),
  ).size;

const findBestSentence = (text, stems) => {
  let best = { segments: [], matchCount: 0 };
  const sentences = text.replace(SENTENCE_END_PATTERN, '$1\n').split('\n');
  for (const sentence of sentences) {
    if (best.matchCount === stems.length) {
      break;
    }
    const foldedSentence = foldText(sentence);
    const upperBound = stems.filter(stem => foldedSentence.includes(stem));
    if (upperBound.length > best.matchCount) {
      const segments = splitSegments(sentence, stems);
      const matchCount = countMatchedStems(segments);
      best = matchCount > best.matchCount ? { segments, matchCount } : best;
    }
  }
  return best.segments;
};

const mergeSegments = segments =>
  segments.reduce((merged, segment) => {
    const last = merged[merged.length - 1];
    return last?.isMatch === segment.isMatch
      ? [...merged.slice(0, -1), { ...last, text: last.text + segment.text }]
      : [...merged, segment];
  }, []);

/**
 * Returns the sentence of a pest's text that has the most of `terms`, as
 * `{ text, isMatch }` segments that start shortly before the first match.
 */
export const getExcerpt = (catalog, pestId, terms) => {
  const { symptoms, details } = getPestTexts(catalog, pestId);
  const stems = [...new Set(terms.map(getStem))];
  const segments = findBestSentence(joinTexts([symptoms, details]), stems);
  // Words and separators alternate, so each word is two segments.
  const startIndex =
    segments.findIndex(segment => segment.isMatch) - 2 * MAX_LEADING_WORD_COUNT;
  return mergeSegments(
    startIndex > 0
      ? [{ text: '…', isMatch: false }, ...segments.slice(startIndex)]
      : segments,
  );
};
