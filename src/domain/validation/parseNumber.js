const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,500" and "1.500" are 1500 in one language and 1.5 in another. "1.125" is
// accepted, because that is how a stored number is displayed.
const POSSIBLE_THOUSANDS = /^[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/;

/**
 * Parses a typed number with a decimal point or comma. Returns `{ value }`,
 * which is null for blank text, or `{ error: { code } }`.
 */
export const parseNumber = text => {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { value: null };
  }
  if (POSSIBLE_THOUSANDS.test(trimmedText)) {
    return { error: { code: 'ambiguousNumber' } };
  }
  return DECIMAL_NUMBER.test(trimmedText)
    ? { value: Number(trimmedText.replace(',', '.')) }
    : { error: { code: 'notNumber' } };
};
