import { groupBy } from '../utils/collections';
import { memoize } from '../utils/memoize';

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

const padNumber = (_, integer, fraction = '') =>
  integer.padStart(DIGIT_RUN_WIDTH, '0') + fraction;

/**
 * Returns a string that `<` orders alphabetically, ignoring case and reading
 * digit runs as numbers (1A, 3A, 11, M4). Blank text gives null.
 * `localeCompare` is too slow on Android's Hermes to sort a table.
 */
export const getTextSortKey = memoize(text =>
  text ? foldText(text).replace(NUMBER, padNumber) : null,
);

const compareNumbers = (first, second) => first - second;

/**
 * Returns a copy of `items` ordered by `getSortKey`, which gives strings or
 * numbers. Items with a null key are last in both directions, and ties keep
 * their order.
 */
export const sortBy = (items, getSortKey, direction = 'ascending') => {
  // Sorting only the distinct keys saves most comparisons, since values repeat.
  const itemsByKey = groupBy(items, item => getSortKey(item) ?? null);
  const unkeyedItems = itemsByKey.get(null) ?? [];
  itemsByKey.delete(null);
  const keys = [...itemsByKey.keys()];
  keys.sort(typeof keys[0] === 'string' ? undefined : compareNumbers);
  if (direction === 'descending') {
    keys.reverse();
  }
  // Without a JIT, flatMap or for...of takes as long as the sort itself.
  const sortedItems = [];
  const appendItem = item => sortedItems.push(item);
  keys.forEach(key => itemsByKey.get(key).forEach(appendItem));
  return sortedItems.concat(unkeyedItems);
};

export const sortByName = items =>
  sortBy(items, item => getTextSortKey(item.name));

/** Orders `items` by the editor's order, then by name. */
export const sortByEditorOrder = (
  items,
  { getSortOrder = item => item.sortOrder, getName = item => item.name } = {},
) => {
  const itemsByName = sortBy(items, item => getTextSortKey(getName(item)));
  const hasEditorOrder = items.some(
    item => typeof getSortOrder(item) === 'number',
  );
  return hasEditorOrder ? sortBy(itemsByName, getSortOrder) : itemsByName;
};

/** Cycles a column through ascending, descending and the default order (null). */
export const getNextSort = (sort, columnId) => {
  if (sort?.columnId !== columnId) {
    return { columnId, direction: 'ascending' };
  }
  return sort.direction === 'ascending'
    ? { columnId, direction: 'descending' }
    : null;
};
