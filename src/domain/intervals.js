const HOURS_PER_DAY = 24;

const createInterval = (amount, unit, note) => ({
  amount: amount ?? null,
  unit,
  note: note?.trim() || null,
});

/** Returns the pre-harvest interval as `{ amount, unit: 'days', note }`. */
export const getPhi = product =>
  createInterval(product.phiDays, 'days', product.phiNote);

/** Returns the restricted-entry interval as `{ amount, unit: 'hours', note }`. */
export const getRei = product =>
  createInterval(product.reiHours, 'hours', product.reiNote);

/** Returns the interval's number in hours, or null if it has no number. */
export const getIntervalHours = ({ amount, unit }) =>
  amount !== null && unit === 'days' ? amount * HOURS_PER_DAY : amount;

/** An interval that is unknown or has a note is never safe on its number alone. */
export const isIntervalCertain = ({ amount, note }) =>
  amount !== null && note === null;
