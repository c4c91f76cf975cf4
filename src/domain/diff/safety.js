/**
 * Returns how a PHI or REI differs, or null if it does not. The first match
 * wins, so a change that relaxes the label is never reported as a milder one.
 *
 * @returns {?('shortened'|'blanked'|'noteRemoved'|'lengthened'|'noteAdded'|'noteChanged'|'filledIn')}
 */
export const getIntervalTrend = (before, after) => {
  const hasBothAmounts = before.amount !== null && after.amount !== null;
  const trends = {
    shortened: hasBothAmounts && after.amount < before.amount,
    blanked: before.amount !== null && after.amount === null,
    noteRemoved: before.note !== null && after.note === null,
    noteChanged: before.note !== null && after.note !== before.note,
    lengthened: hasBothAmounts && after.amount > before.amount,
    noteAdded: before.note === null && after.note !== null,
    filledIn: before.amount === null && after.amount !== null,
  };
  return Object.keys(trends).find(trend => trends[trend]) ?? null;
};

const RELAXING_TRENDS = ['shortened', 'blanked', 'noteRemoved', 'noteChanged'];

/** Returns whether a slip in this detail could harm growers or their workers. */
export const needsLabelCheck = ({ type, field, trend, isNew }) =>
  // A label with two schedules is rightly two products of one name.
  (type === 'namesake' && field !== 'tradeProducts') ||
  RELAXING_TRENDS.includes(trend) ||
  (field === 'rateText' && !isNew);

/** Returns whether a grower who knew the old interval could now wait too little. */
export const mayLengthenWait = ({ type, isNew, before, after }) =>
  type === 'interval' &&
  !isNew &&
  ((after.amount ?? 0) > (before.amount ?? 0) ||
    (before.amount !== null && after.amount === null) ||
    (after.note !== null && after.note !== before.note));
