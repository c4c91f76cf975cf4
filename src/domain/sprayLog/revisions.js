import { groupBy, indexBy } from '../../utils/collections';
import { memoize } from '../../utils/memoize';
import { getPhi, getRei } from '../intervals';
import { getNameKey } from './records';
import {
  getIntervalEnd,
  getLongerAmount,
  resolveInterval,
} from './restrictions';

/** Like `map`, but returns `items` itself if no item changed. */
const mapIfChanged = (items, transform) => {
  const results = items.map(transform);
  return results.every((item, index) => item === items[index])
    ? items
    : results;
};

const mapIntervals = (record, transform) => {
  const products = mapIfChanged(record.products, product => {
    const phi = transform(product, 'phi');
    const rei = transform(product, 'rei');
    return phi === product.phi && rei === product.rei
      ? product
      : { ...product, phi, rei };
  });
  return products === record.products ? record : { ...record, products };
};

/** Returns `interval` with whatever in `{ amount, note }` is longer or new. */
const addRevision = (interval, { amount, note }) => {
  const { revision = { amount: null, note: null } } = interval;
  const knownAmount = getLongerAmount(interval.amount, revision.amount);
  const isLonger = getLongerAmount(knownAmount, amount) !== knownAmount;
  const isNewNote = note !== null && note !== interval.note && !revision.note;
  if (!isLonger && !isNewNote) {
    return interval;
  }
  return {
    ...interval,
    revision: {
      amount: isLonger ? amount : revision.amount,
      note: isNewNote ? note : revision.note,
    },
  };
};

// A product's id changes when the editor splits it by crop or adds it again, so
// a missing id falls back to the crop's products of that name.
const createDirectionsFinder = catalog => {
  const getIndexes = memoize(cropId => {
    const products = catalog.getCropProducts(cropId);
    const productsByName = groupBy(products, item => getNameKey(item.name));
    return {
      byId: groupBy(products, item => item.id),
      findByName: memoize(name => productsByName.get(getNameKey(name))),
    };
  });
  return (cropId, { productId, name }) => {
    const { byId, findByName } = getIndexes(cropId);
    return byId.get(productId) ?? findByName(name) ?? [];
  };
};

/**
 * Returns the log's records with a revision on each interval that `catalog`
 * lengthens or adds a note to, if that interval would still run at `now`.
 * Returns the same array if there is none.
 */
export const reviseRecords = ({ blocks, records }, catalog, now) => {
  const blocksById = indexBy(blocks, block => block.id);
  const findDirections = createDirectionsFinder(catalog);
  return mapIfChanged(records, record =>
    mapIntervals(record, (product, type) => {
      const revised = findDirections(
        blocksById.get(record.blockId).cropId,
        product,
      )
        .map(type === 'phi' ? getPhi : getRei)
        .reduce(addRevision, product[type]);
      const isRunningRevision =
        revised !== product[type] &&
        getIntervalEnd(record, resolveInterval(revised)) > now;
      return isRunningRevision ? revised : product[type];
    }),
  );
};

/** Returns `record` with the revisions held by `otherVersion` of it. */
export const keepRevisions = (record, otherVersion) =>
  mapIntervals(record, (product, type) => {
    const revision = otherVersion.products.find(
      other =>
        other.productId === product.productId && other.name === product.name,
    )?.[type].revision;
    return revision ? addRevision(product[type], revision) : product[type];
  });
