import { getPhi, getRei } from '../intervals';
import { getChangedFields, getFieldValue } from './rowChanges';
import { getIntervalTrend } from './safety';

/**
 * One line of a change's description.
 *
 * @typedef {object} Detail
 * @property {'field'|'interval'|'links'|'count'|'namesake'|'omission'} type
 * @property {string} field
 * @property {*} [before] The old value, for `field` and `interval`.
 * @property {*} [after] The new value, for `field` and `interval`.
 * @property {boolean} [isNew] The row is new, so there is no old value.
 * @property {?string} [trend] For `interval`; see `getIntervalTrend`.
 * @property {string[]} [names] For `links`, the rows that are linked.
 * @property {number} [count] For `count`.
 */

const INTERVALS = [
  { field: 'phi', rowFields: ['phiDays', 'phiNote'], getInterval: getPhi },
  { field: 'rei', rowFields: ['reiHours', 'reiNote'], getInterval: getRei },
];

// Keys, and fields that another detail already describes.
const HIDDEN_FIELDS = [
  'id',
  'pestId',
  'productId',
  'ingredientId',
  'audioSeconds',
  ...INTERVALS.flatMap(interval => interval.rowFields),
];

const getIntervalDetails = (before, after, fields) =>
  INTERVALS.filter(({ rowFields }) =>
    rowFields.some(field => fields.includes(field)),
  ).map(({ field, getInterval }) => ({
    type: 'interval',
    field,
    isNew: !before,
    before: getInterval(before ?? {}),
    after: getInterval(after),
    trend: before && getIntervalTrend(getInterval(before), getInterval(after)),
  }));

/**
 * Returns the details for `fields` of a row, by default those that differ. A
 * null `before` describes a new row. `getCropName` resolves a `cropId`.
 */
export const getFieldDetails = (
  before,
  after,
  getCropName,
  fields = getChangedFields(before, after),
) => {
  const getValue = (row, field) =>
    field === 'cropId' ? getCropName(row?.cropId) : getFieldValue(row, field);
  return [
    ...getIntervalDetails(before, after, fields),
    ...fields
      .filter(field => !HIDDEN_FIELDS.includes(field))
      .map(field => ({
        type: 'field',
        field,
        isNew: !before,
        before: getValue(before, field),
        after: getValue(after, field),
      })),
  ];
};
