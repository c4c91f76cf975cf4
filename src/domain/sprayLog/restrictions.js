import { memoizeWeakly } from '../../utils/memoize';
import { getIntervalHours, isIntervalCertain } from '../intervals';
import { sortBy } from '../sorting';
import { getHarvestWait, getReentryWait } from '../spray/waits';
import { INTERVAL_TYPES } from './records';

const MILLISECONDS_PER_HOUR = 3_600_000;

/** Returns the longer of two amounts, or null if neither is known. */
export const getLongerAmount = (first, second) =>
  first === null || second === null ? first ?? second : Math.max(first, second);

/** Returns the interval's number as recorded, before any revision. */
export const getEnteredAmount = ({ amount, labelAmount = null }) =>
  getLongerAmount(amount, labelAmount);

/**
 * Returns the `{ amount, unit, note }` in force for a recorded interval. The
 * label's number settles a note or an unknown, and the longest number applies.
 */
export const resolveInterval = interval => {
  const { labelAmount, note, revision, unit } = interval;
  const isFromLabel = labelAmount !== undefined;
  return {
    amount: getLongerAmount(
      getEnteredAmount(interval),
      revision?.amount ?? null,
    ),
    unit,
    note: isFromLabel ? null : revision?.note ?? note,
  };
};

/** A number from a revision does not settle an interval that was unknown. */
export const needsLabelAmount = interval =>
  interval.labelAmount === undefined &&
  (!isIntervalCertain(interval) || Boolean(interval.revision?.note));

// Intervals are elapsed time, so a daylight saving change never shortens one.
const addHours = (timestamp, hours) =>
  hours === null ? null : Date.parse(timestamp) + hours * MILLISECONDS_PER_HOUR;

/** Returns when `interval` ends after `record`, or null if it has no number. */
export const getIntervalEnd = (record, interval) =>
  addHours(record.endedAt, getIntervalHours(interval));

const toDirections = product => ({
  phiDays: resolveInterval(product.phi).amount,
  reiHours: resolveInterval(product.rei).amount,
});

const isLengthened = interval =>
  interval.revision !== undefined &&
  resolveInterval(interval).amount !== getEnteredAmount(interval);

const getRecordRestrictions = memoizeWeakly(record => {
  const directions = record.products.map(toDirections);
  const intervals = record.products.flatMap(product =>
    INTERVAL_TYPES.map(type => ({ record, product, type })),
  );
  const findIntervals = predicate =>
    intervals.filter(({ product, type }) => predicate(product[type]));
  return {
    entryAt: addHours(record.endedAt, getReentryWait(directions).hours),
    harvestAt: addHours(record.endedAt, getHarvestWait(directions).hours),
    unsettled: findIntervals(needsLabelAmount),
    lengthened: findIntervals(isLengthened),
  };
});

export const hasUnsettledInterval = record =>
  getRecordRestrictions(record).unsettled.length > 0;

const createRestriction = (endsAt, isCertain, now) => {
  const until = endsAt !== null && endsAt > now ? endsAt : null;
  if (!isCertain) {
    return { state: 'unknown', until };
  }
  return { state: until === null ? 'clear' : 'waiting', until };
};

/**
 * Returns the status at `now` of a block sprayed as in `records`.
 *
 * `entry` and `harvest` are `{ state, until }`. The state is "clear", "waiting"
 * or "unknown"; for "unknown", `until` is a lower bound or null. `unsettled`
 * lists the intervals that await the label's number and `lengthened` the running
 * ones that a catalog update extended, each as `{ record, product, type }`.
 */
export const getBlockStatus = (records, now) => {
  let entryAt = null;
  let harvestAt = null;
  const unsettled = [];
  const lengthened = [];
  for (const record of records) {
    const restrictions = getRecordRestrictions(record);
    entryAt = getLongerAmount(entryAt, restrictions.entryAt);
    harvestAt = getLongerAmount(harvestAt, restrictions.harvestAt);
    unsettled.push(...restrictions.unsettled);
    lengthened.push(...restrictions.lengthened);
  }
  const isReiCertain = unsettled.every(({ type }) => type !== 'rei');
  return {
    entry: createRestriction(entryAt, isReiCertain, now),
    harvest: createRestriction(harvestAt, unsettled.length === 0, now),
    unsettled,
    lengthened: lengthened.filter(
      ({ record, product, type }) =>
        getIntervalEnd(record, resolveInterval(product[type])) > now,
    ),
  };
};

const getUrgency = ({ entry, harvest }) =>
  [harvest, entry].filter(({ state }) => state !== 'clear').length;

/**
 * Returns `{ block, lastRecord, status }` for each block: first those that are
 * closed to entry, then those closed to harvest. Records are latest first.
 */
export const getBlockSummaries = (blocks, recordsByBlock, now) =>
  sortBy(
    blocks.map(block => {
      const records = recordsByBlock.get(block.id) ?? [];
      const status = getBlockStatus(records, now);
      return { block, lastRecord: records[0], status };
    }),
    summary => getUrgency(summary.status),
    'descending',
  );
