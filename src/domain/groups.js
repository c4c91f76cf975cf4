export const SCHEME_BY_KIND = { disease: 'FRAC', insect: 'IRAC' };

/** Returns the key of a mode-of-action group. Codes collide across schemes. */
export const getGroupKey = (scheme, code) => `${scheme ?? ''}:${code}`;

// "7 11" is two codes, but "3 A" and "M 3" are one each.
const SPACE_BETWEEN_NUMBERS = /(\d)\s+(?=\d)/g;
const WELL_FORMED_CODE = /^(\d\d?[A-Z]?|[A-Z]{1,2}\d\d?|B?M|NC|P|U|UN[A-Z]?)$/;

/** Tells a normalized code such as "4A" or "UN" from text such as "?" or "UNKNOWN". */
export const isWellFormedCode = code => WELL_FORMED_CODE.test(code);

const normalizeSingleCode = code =>
  code
    .toUpperCase()
    .replace(/\s+/g, '')
    .replace(/^([A-Z]*)0+(?=\d)/, '$1');

/** Splits `groupCode` into normalized codes: "7, m03" gives ["7", "M3"]. */
export const splitGroupCode = groupCode => [
  ...new Set(
    (groupCode ?? '')
      .replace(SPACE_BETWEEN_NUMBERS, '$1+')
      .split(/[+,/;&]/)
      .map(normalizeSingleCode)
      .filter(Boolean),
  ),
];

/** Returns the stored form of a typed group code ("7+M3"), or null if blank. */
export const normalizeGroupCode = text =>
  splitGroupCode(text).join('+') || null;
