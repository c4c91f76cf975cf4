import { TABLE_NAMES } from '../bundleTables';
import { createCatalog } from '../catalog';
import { findRow } from '../diff/edits';
import { MAX_GALLERY_IMAGES } from '../validation/limits';
import { validateRow } from '../validation/validateRow';
import { getMediaField, getRowMediaKey } from './mediaKeys';

/**
 * @typedef {object} Blocker
 * @property {string} table
 * @property {object} row
 * @property {string} field
 * @property {{ code: string }} error
 */

const GALLERY_OVERFLOW = {
  field: 'images',
  error: { code: 'tooManyImages', max: MAX_GALLERY_IMAGES },
};

const getRowBlockers = (table, row) =>
  Object.entries(validateRow(table, row)).map(([field, error]) => ({
    table,
    row,
    ...(field === 'position' ? GALLERY_OVERFLOW : { field, error }),
  }));

const getMissingContentBlockers = catalog =>
  catalog.bundle.pests
    .filter(pest => !catalog.getPestContent(pest.id))
    .flatMap(pest => getRowBlockers('pestContents', { pestId: pest.id }));

const getWrongCropBlockers = catalog =>
  catalog.bundle.productTargets
    .filter(({ productId, pestId }) => {
      const { cropId } = catalog.getProduct(productId);
      return cropId && cropId !== catalog.getPest(pestId).cropId;
    })
    .map(row => ({
      table: 'productTargets',
      row,
      field: 'pestId',
      error: { code: 'wrongCrop' },
    }));

/**
 * Returns what the server would refuse in `bundle`, the result of `changes`.
 * The server has already accepted every row that they leave alone.
 *
 * @returns {Blocker[]}
 */
export const getPublishBlockers = (bundle, changes) => {
  const catalog = createCatalog(bundle);
  return [
    ...changes
      .filter(change => change.after)
      .flatMap(({ table, after }) => getRowBlockers(table, after)),
    ...getMissingContentBlockers(catalog),
    ...getWrongCropBlockers(catalog),
  ];
};

/** Returns a blocker for each of the server's `issues` that names a row of `bundle`. */
export const getIssueBlockers = (bundle, issues) =>
  issues.flatMap(({ table, rowKey, field, code, mediaKey }) => {
    const row = TABLE_NAMES.includes(table) && findRow(bundle, table, rowKey);
    return row
      ? [{ table, row, field, error: { code, mediaKey, isFromServer: true } }]
      : [];
  });

/** Returns a blocker for each of `changes` that uses the refused file `mediaKey`. */
export const getMediaBlockers = (bundle, changes, { mediaKey, code }) =>
  getIssueBlockers(
    bundle,
    changes
      .filter(({ table, after }) => getRowMediaKey(table, after) === mediaKey)
      .map(({ table, key }) => ({
        table,
        rowKey: key,
        field: getMediaField(table),
        code,
        mediaKey,
      })),
  );
