import {
  getIntervalHours,
  getPhi,
  getRei,
  isIntervalCertain,
} from '../intervals';

/**
 * @typedef {object} Wait
 * @property {number | null} hours The longest stated number, counted from the
 *   end of the application, or null if no interval has a number.
 * @property {boolean} isCertain False if an interval is unknown or has a note;
 *   `hours` is then only a lower bound.
 */

/** @returns {Wait} */
const getLongestWait = intervals => {
  const knownHours = intervals
    .map(getIntervalHours)
    .filter(hours => hours !== null);
  return {
    hours: knownHours.length > 0 ? Math.max(...knownHours) : null,
    isCertain: intervals.length > 0 && intervals.every(isIntervalCertain),
  };
};

/** Returns the wait before re-entry after a tank mix of `products`. */
export const getReentryWait = products => getLongestWait(products.map(getRei));

/** Returns the wait before harvest: the longest PHI or REI of `products`. */
export const getHarvestWait = products =>
  getLongestWait([...products.map(getPhi), ...products.map(getRei)]);

/**
 * Returns the interval to show as one product's wait before harvest: its PHI,
 * with the REI's number in place of a shorter one. An unknown PHI stays unknown.
 */
export const getHarvestInterval = product => {
  const phi = getPhi(product);
  return phi.amount !== null &&
    getHarvestWait([product]).hours > getIntervalHours(phi)
    ? { ...getRei(product), note: phi.note }
    : phi;
};
