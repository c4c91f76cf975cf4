export const ELLIPSIS = '…';

const splitSentences = text =>
  (text ?? '')
    .split(/(?<=[.!?])\s+|\n/)
    .map(sentence => sentence.trim())
    .filter(Boolean);

const joinExcerpt = (sentences, isShown) =>
  sentences
    .map(sentence => (isShown(sentence) ? sentence : ELLIPSIS))
    .filter(
      (part, index, parts) =>
        part !== ELLIPSIS || parts[index - 1] !== ELLIPSIS,
    )
    .join(' ') || null;

/**
 * Returns `{ before, after }`: each text with "…" for the sentences that the
 * other has too. Texts that differ only in their order are returned whole.
 */
export const getExcerpts = (beforeText, afterText) => {
  const before = splitSentences(beforeText);
  const after = splitSentences(afterText);
  const isChanged = sentence =>
    before.includes(sentence) !== after.includes(sentence);
  const isShown = [...before, ...after].some(isChanged)
    ? isChanged
    : () => true;
  return {
    before: joinExcerpt(before, isShown),
    after: joinExcerpt(after, isShown),
  };
};

/** Removes the marks for the unchanged text before and after `excerpt`. */
export const trimExcerpt = excerpt => excerpt.replace(/^… | …$/g, '');
