const DIGIT_RUN_WIDTH = 10;
const NUMBER = /(?=\.?\d)(\d*)(\.\d+)?/g;
const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lowercases `text` and removes its accents. */
export const foldText = text =>
  (NON_ASCII.test(text)
    ? text.normalize('NFD').replace(COMBINING_MARKS, '')
    : text
  ).toLowerCase();

/**
 * Returns a string that `<` orders alphabetically, ignoring case and reading
 * digit runs as numbers (1A, 3A, 11, M4). Blank text gives null.
 * `localeCompare` is too slow on Android's Hermes to sort a table.
 */
export const getTextSortKey = text =>
  text
    ? foldText(text).replace(NUMBER, (_, integer, fraction = '') =>
        integer.padStart(DIGIT_RUN_WIDTH, '0').concat(fraction),
      )
    : null;

/**
 * Returns a copy of `items` ordered by `getSortKey`. Items with a null key are
 * last in both directions, and ties keep their order.
 */
export const sortBy = (items, getSortKey, direction = 'ascending') => {
  const sign = direction === 'ascending' ? 1 : -1;
  const keyedEntries = [];
  const unkeyedItems = [];
  for (const item of items) {
    const key = getSortKey(item) ?? null;
    if (key === null) {
      unkeyedItems.push(item);
    } else {
      keyedEntries.push({ item, key, index: keyedEntries.length });
    }
  }
  keyedEntries.sort((first, second) => {
    if (first.key === second.key) {
      return first.index - second.index;
    }
    return first.key < second.key ? -sign : sign;
  });
  return keyedEntries.map(entry => entry.item).concat(unkeyedItems);
};

export const sortByName = items =>
  sortBy(items, item => getTextSortKey(item.name));

/** Orders `items` by the editor's order, then by name. */
export const sortByEditorOrder = (
  items,
  getSortOrder = item => item.sortOrder,
) => sortBy(sortByName(items), getSortOrder);

/** Cycles a column through ascending, descending and the default order (null). */
export const getNextSort = (sort, columnId) => {
  if (sort?.columnId !== columnId) {
    return { columnId, direction: 'ascending' };
  }
  return sort.direction === 'ascending'
    ? { columnId, direction: 'descending' }
    : null;
};
