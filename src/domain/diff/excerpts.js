const CONTEXT_WORD_COUNT = 3;
const MAX_WORD_COUNT = 40;

const splitWords = text => (text ? text.trim().split(/\s+/) : []);

const countCommonWords = (first, second) => {
  const index = first.findIndex(
    (word, wordIndex) => word !== second[wordIndex],
  );
  return index === -1 ? first.length : index;
};

const joinExcerpt = (words, start, trailingCount) => {
  const end = Math.min(words.length - trailingCount, start + MAX_WORD_COUNT);
  const text = words.slice(start, end).join(' ');
  return text
    ? `${start > 0 ? '…' : ''}${text}${end < words.length ? '…' : ''}`
    : null;
};

/** Returns `{ before, after }`, the parts of two long texts where they differ. */
export const getExcerpts = (beforeText, afterText) => {
  const before = splitWords(beforeText);
  const after = splitWords(afterText);
  const leadingCount = countCommonWords(before, after);
  const trailingCount = countCommonWords(
    before.slice(leadingCount).reverse(),
    after.slice(leadingCount).reverse(),
  );
  const bounds = [leadingCount, trailingCount].map(count =>
    Math.max(0, count - CONTEXT_WORD_COUNT),
  );
  return {
    before: joinExcerpt(before, ...bounds),
    after: joinExcerpt(after, ...bounds),
  };
};
