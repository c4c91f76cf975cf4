import { getIntervalHours, getPhi, getRei } from '../intervals';
import {
  findRepeatedGroups,
  hasUnknownGroup,
  isRotationExempt,
} from './rotation';

/**
 * @typedef {object} Criteria
 * @property {number} daysUntilHarvest Zero means today.
 * @property {number | null} hoursUntilReentry Null means no limit.
 * @property {boolean} isOrganicOnly
 * @property {boolean} isInBloom
 * @property {{ scheme: string, code: string }[]} previousGroups
 * @property {boolean} hasUnknownPreviousGroup
 */

export const SAME_DAY_REI_LIMIT_HOURS = 12;

const createExclusion = (code, values) => ({
  code,
  isExclusion: true,
  ...values,
});

const createCaution = (code, values) => ({
  code,
  isExclusion: false,
  ...values,
});

const checkCertainty = (interval, unknownCode, noteCode) => {
  if (interval.note !== null) {
    return createCaution(noteCode, { interval });
  }
  return interval.amount === null ? createCaution(unknownCode) : null;
};

const checkPhi = ({ product }, { daysUntilHarvest }) => {
  const interval = getPhi(product);
  return interval.amount !== null && interval.amount > daysUntilHarvest
    ? createExclusion('phiTooLong', { interval })
    : checkCertainty(interval, 'phiUnknown', 'phiNote');
};

// Pickers must enter to harvest, so the REI is limited by the harvest as well.
const checkRei = ({ product }, { daysUntilHarvest, hoursUntilReentry }) => {
  const interval = getRei(product);
  const hoursUntilHarvest = Math.max(
    getIntervalHours({ amount: daysUntilHarvest, unit: 'days' }),
    SAME_DAY_REI_LIMIT_HOURS,
  );
  const exceeds = limitHours =>
    interval.amount !== null &&
    limitHours !== null &&
    interval.amount > limitHours;
  if (exceeds(hoursUntilReentry)) {
    return createExclusion('reiTooLong', { interval });
  }
  if (exceeds(hoursUntilHarvest)) {
    return createExclusion('reiPastHarvest', { interval });
  }
  return checkCertainty(interval, 'reiUnknown', 'reiNote');
};

const checkRotation = ({ groups, ingredients }, criteria) => {
  const { previousGroups, hasUnknownPreviousGroup } = criteria;
  if (previousGroups.length === 0 && !hasUnknownPreviousGroup) {
    return null;
  }
  const repeatedGroups = findRepeatedGroups(groups, previousGroups);
  if (repeatedGroups.length > 0) {
    return createExclusion('groupRepeated', { groups: repeatedGroups });
  }
  if (hasUnknownGroup(ingredients)) {
    return createCaution('groupUnknown');
  }
  return hasUnknownPreviousGroup && !groups.every(isRotationExempt)
    ? createCaution('previousGroupUnknown')
    : null;
};

const checkBloom = ({ product }, { isInBloom }) => {
  if (!isInBloom) {
    return null;
  }
  switch (product.beeToxicity) {
    case 'low':
      return null;
    case 'moderate':
      return createCaution('beeToxicityModerate');
    case 'high':
      return createExclusion('beeToxicityHigh');
    default:
      return createCaution('beeToxicityUnknown');
  }
};

const checkOrganic = ({ product }, { isOrganicOnly }) =>
  isOrganicOnly && !product.organic ? createExclusion('notOrganic') : null;

const checkEfficacy = ({ coveredPestCount }) =>
  coveredPestCount === 0 ? createExclusion('notEffective') : null;

const CHECKS = [
  checkPhi,
  checkRei,
  checkRotation,
  checkBloom,
  checkOrganic,
  checkEfficacy,
];

/**
 * Returns `{ code, isExclusion, ...values }` for each criterion that
 * `candidate` fails (an exclusion) or cannot be shown to meet (a caution).
 *
 * @param {Criteria} criteria
 */
export const findReasons = (candidate, criteria) =>
  CHECKS.map(check => check(candidate, criteria)).filter(Boolean);
