import { isWellFormedCode, splitGroupCode } from '../groups';
import { getTextSortKey, sortBy } from '../sorting';
import { getRotationCode } from '../spray/rotation';

const GROUP_QUERY_PATTERN =
  /^(?:(?:group|grupo)\s*)?(frac|irac)?\s*(?:group|grupo|code)?\s*(.*)$/i;

// "4" also finds 4A and 4C, and "M" finds M1 and M4.
const matchesCode = (code, typedCode) =>
  code === typedCode ||
  getRotationCode(code) === typedCode ||
  code.replace(/\d+$/, '') === typedCode;

/**
 * Returns the entries of the groups that `query` names ("M4", "FRAC 11",
 * "7+11"), exact codes first, or none if `query` is not a group query.
 */
export const findGroupEntries = (groupEntries, query) => {
  const [, typedScheme, typedCodes] =
    GROUP_QUERY_PATTERN.exec(query.trim()) ?? [];
  const scheme = typedScheme?.toUpperCase();
  const codes = splitGroupCode(typedCodes);
  // A name such as "2,4-D" is no query for group 2.
  if (codes.length > 1 && !codes.every(isWellFormedCode)) {
    return [];
  }
  const schemeEntries = groupEntries.filter(
    ({ group }) => !scheme || group.scheme === scheme,
  );
  const matches =
    scheme && codes.length === 0
      ? schemeEntries
      : schemeEntries.filter(({ group }) =>
          codes.some(code => matchesCode(group.code, code)),
        );
  return sortBy(
    sortBy(matches, ({ group }) => getTextSortKey(group.code)),
    ({ group }) => (codes.includes(group.code) ? 0 : 1),
  );
};
