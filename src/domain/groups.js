export const SCHEME_BY_KIND = { disease: 'FRAC', insect: 'IRAC' };

/** Returns the key of a mode-of-action group. Codes collide across schemes. */
export const getGroupKey = (scheme, code) => `${scheme ?? ''}:${code}`;

const normalizeSingleCode = code =>
  code
    .toUpperCase()
    .replace(/\s+/g, '')
    .replace(/^([A-Z]*)0+(?=\d)/, '$1');

/** Splits `groupCode` into normalized codes: "7, m03" gives ["7", "M3"]. */
export const splitGroupCode = groupCode => [
  ...new Set(
    (groupCode ?? '')
      .split(/[+,/;]/)
      .map(normalizeSingleCode)
      .filter(Boolean),
  ),
];

/** Returns the stored form of a typed group code ("7+M3"), or null if blank. */
export const normalizeGroupCode = text =>
  splitGroupCode(text).join('+') || null;
