// `indexBy` and `groupBy` use forEach, which is faster than for...of without a JIT.

/** Returns a Map from each item's key to the item. */
export const indexBy = (items, getKey) => {
  const itemsByKey = new Map();
  items.forEach(item => itemsByKey.set(getKey(item), item));
  return itemsByKey;
};

/** Returns a Map from each key to the items that have it, in their order. */
export const groupBy = (items, getKey) => {
  const itemsByKey = new Map();
  items.forEach(item => {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  });
  return itemsByKey;
};

export const uniqueBy = (items, getKey) => [...indexBy(items, getKey).values()];

/** Returns `items` without `item` if it is there, or else with it at the end. */
export const toggleItem = (items, item) =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];

export const sumValues = values =>
  values.reduce((sum, value) => sum + value, 0);
