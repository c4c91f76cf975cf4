import { getToxicityRank } from '../toxicity';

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

const getHazardLevel = toxicity => getToxicityRank(toxicity) ?? 0;

// A higher level restricts a product's use more. An unknown value is the lowest.
const RESTRICTION_LEVELS = new Map([
  ['toxicity', getHazardLevel],
  ['beeToxicity', getHazardLevel],
  ['restrictedUse', isRestricted => (isRestricted ? 1 : 0)],
  ['organic', isOrganic => (isOrganic ? 0 : 1)],
  ['maxApplicationCount', count => -(count ?? Number.MAX_SAFE_INTEGER)],
]);

/** Returns a positive number if the detail restricts use more, a negative one if less. */
const compareRestriction = ({ field, isNew, before, after }) => {
  const getLevel = RESTRICTION_LEVELS.get(field);
  return getLevel && !isNew ? getLevel(after) - getLevel(before) : 0;
};

/** Returns whether a slip in this detail could harm growers or their workers. */
export const needsLabelCheck = detail =>
  // A label with two schedules is rightly two products of one name.
  (detail.type === 'namesake' && detail.field !== 'tradeProducts') ||
  RELAXING_TRENDS.includes(detail.trend) ||
  (detail.field === 'rateText' && !detail.isNew) ||
  compareRestriction(detail) < 0;

/** Returns whether a use that the old value allowed may now be unsafe or illegal. */
export const addsRestriction = detail => compareRestriction(detail) > 0;

/** Returns whether a grower who knew the old interval could now wait too little. */
export const mayLengthenWait = ({ type, isNew, before, after }) =>
  type === 'interval' &&
  !isNew &&
  ((after.amount ?? 0) > (before.amount ?? 0) ||
    (before.amount !== null && after.amount === null) ||
    (after.note !== null && after.note !== before.note));
