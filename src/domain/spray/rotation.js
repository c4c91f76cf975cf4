import { getGroupKey, isWellFormedCode, splitGroupCode } from '../groups';

// Multi-site, biological and unclassified groups need no rotation.
const EXEMPT_CODE_PATTERNS = { FRAC: /^B?M\d*$/, IRAC: /^UN[A-Z]?$/ };
const UNCLASSIFIED_CODE = 'NC';

export const isRotationExempt = ({ scheme, code }) =>
  code === UNCLASSIFIED_CODE ||
  (EXEMPT_CODE_PATTERNS[scheme]?.test(code) ?? false);

/**
 * Returns the part of a normalized `code` that rotation compares: the number
 * of "4A", and the whole of a code that begins with a letter.
 */
export const getRotationCode = code => /^\d+/.exec(code)?.[0] ?? code;

const getRotationKey = ({ scheme, code }) =>
  getGroupKey(scheme, getRotationCode(code));

/**
 * Returns the members of `groups` that repeat one of `previousGroups`. Both
 * hold `{ scheme, code }` with one normalized code each.
 */
export const findRepeatedGroups = (groups, previousGroups) => {
  const previousKeys = previousGroups.map(getRotationKey);
  return groups.filter(
    group =>
      previousKeys.includes(getRotationKey(group)) && !isRotationExempt(group),
  );
};

const hasKnownGroup = ({ groupCode }) => {
  const codes = splitGroupCode(groupCode);
  return codes.length > 0 && codes.every(isWellFormedCode);
};

/**
 * Returns whether a product with these `ingredients` has a group that is not
 * known. Such a product cannot be called a rotation, even with no repeat.
 */
export const hasUnknownGroup = ingredients =>
  ingredients.length === 0 || !ingredients.every(hasKnownGroup);
