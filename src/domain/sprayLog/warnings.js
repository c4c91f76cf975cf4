import moment from 'moment';
import { PEST_KINDS } from '../../constants/kinds';
import { uniqueBy } from '../../utils/collections';
import { SCHEME_BY_KIND, getGroupKey } from '../groups';
import { sortBy } from '../sorting';
import { findRepeatedGroups } from '../spray/rotation';
import { getNameKey } from './records';

const getUniqueGroups = groups =>
  uniqueBy(groups, ({ scheme, code }) => getGroupKey(scheme, code));

// Empty if neither the product nor the record tells what it was sprayed for.
const getUsedKinds = (record, product) => {
  const pestKinds = record.pests.map(pest => pest.kind);
  // A product sold for both kinds counts as the kind that it was sprayed for.
  const sprayedKinds = product.kinds.filter(kind => pestKinds.includes(kind));
  if (sprayedKinds.length > 0) {
    return sprayedKinds;
  }
  const listedKinds = PEST_KINDS.filter(
    kind =>
      product.kinds.includes(kind) ||
      product.groups.some(group => group.scheme === SCHEME_BY_KIND[kind]),
  );
  return listedKinds.length > 0 ? listedKinds : pestKinds;
};

const hasUnknownKind = record =>
  record.products.some(product => getUsedKinds(record, product).length === 0);

const getProductsOfKind = (record, kind) =>
  record.products.filter(product =>
    getUsedKinds(record, product).includes(kind),
  );

/**
 * Returns `{ groups, hasUnknownGroup, date }` for the latest of one block's
 * `records` against `kind`, or null. Records that start together are one spray.
 * A product of unknown kind sprayed since then adds an unknown group.
 */
export const findLastSpray = (records, kind) => {
  const sortedRecords = sortBy(records, item => item.startedAt, 'descending');
  const lastRecord =
    sortedRecords.find(record => getProductsOfKind(record, kind).length > 0) ??
    sortedRecords.find(hasUnknownKind);
  if (!lastRecord) {
    return null;
  }
  const date = lastRecord.startedAt;
  const recentRecords = records.filter(record => record.startedAt >= date);
  const products = recentRecords.flatMap(record =>
    getProductsOfKind(record, kind),
  );
  return {
    groups: getUniqueGroups(products.flatMap(product => product.groups)),
    hasUnknownGroup:
      products.some(product => product.hasUnknownGroup) ||
      recentRecords.some(hasUnknownKind),
    date,
  };
};

const getRotationWarnings = (record, otherRecords) => {
  const earlierRecords = otherRecords.filter(
    other => other.startedAt <= record.startedAt,
  );
  const warnings = PEST_KINDS.flatMap(kind => {
    const products = getProductsOfKind(record, kind);
    const lastSpray = products.length && findLastSpray(earlierRecords, kind);
    if (!lastSpray) {
      return [];
    }
    return products.map(product => ({
      code: 'repeatedGroup',
      productName: product.name,
      groups: findRepeatedGroups(product.groups, lastSpray.groups),
      date: lastSpray.date,
    }));
  });
  return uniqueBy(
    warnings.filter(warning => warning.groups.length > 0),
    warning => warning.productName,
  );
};

const getApplicationCountWarnings = (record, otherRecords) => {
  const yearStart = moment(record.startedAt).startOf('year');
  const from = yearStart.toISOString();
  const to = yearStart.clone().add(1, 'year').toISOString();
  const yearRecords = otherRecords.filter(
    other => other.startedAt >= from && other.startedAt < to,
  );
  const countApplications = nameKey =>
    yearRecords.filter(other =>
      other.products.some(product => getNameKey(product.name) === nameKey),
    ).length;
  const warnings = record.products
    .filter(product => product.maxApplicationCount !== null)
    .map(product => ({
      code: 'tooManyApplications',
      productName: product.name,
      applicationCount: countApplications(getNameKey(product.name)) + 1,
      maxApplicationCount: product.maxApplicationCount,
      year: yearStart.year(),
    }))
    .filter(warning => warning.applicationCount > warning.maxApplicationCount);
  return uniqueBy(warnings, warning => warning.productName);
};

/**
 * Returns the warnings for saving `record` among its block's `blockRecords`,
 * which may hold an earlier version of it. A warning never blocks the save.
 */
export const getRecordWarnings = (record, blockRecords) => {
  const otherRecords = blockRecords.filter(other => other.id !== record.id);
  return [
    ...getRotationWarnings(record, otherRecords),
    ...getApplicationCountWarnings(record, otherRecords),
  ];
};
