import { MAX_TEXT_LENGTH } from '../validation/limits';
import { parseNumber } from '../validation/parseNumber';
import { copyPest, copyProduct } from './records';
import { getDefaultTimes } from './sprayTimes';

/** The form's `blockId` while the grower names a block that does not exist yet. */
export const NEW_BLOCK_ID = 'new';

export const RECORD_RULES = {
  name: { type: 'text', required: true, maxLength: 60 },
  labelAmount: { type: 'number', minimum: 0, maximum: 999 },
  text: { type: 'text', maxLength: MAX_TEXT_LENGTH },
};

/** Returns the form's entry for a recorded product, with its typed inputs. */
export const createProductEntry = product => ({
  product,
  name: product.name,
  epaNumber: product.epaNumber ?? '',
  rate: product.rate,
  phi: String(product.phi.labelAmount ?? ''),
  rei: String(product.rei.labelAmount ?? ''),
});

const withLabelAmount = (interval, input) => ({
  ...interval,
  labelAmount: parseNumber(input).value ?? undefined,
});

const toRecordedProduct = ({ product, name, epaNumber, rate, phi, rei }) => ({
  ...product,
  name: name.trim(),
  epaNumber: epaNumber.trim() || null,
  rate: rate.trim(),
  phi: withLabelAmount(product.phi, phi),
  rei: withLabelAmount(product.rei, rei),
});

export const getRecordValues = (record, block) => ({
  cropId: block.cropId,
  blockId: block.id,
  blockName: '',
  times: { startedAt: record.startedAt, endedAt: record.endedAt },
  entries: record.products.map(createProductEntry),
  pests: record.pests,
  applicator: record.applicator,
  notes: record.notes,
});

// With several blocks none is preselected: a wrong guess would leave the sprayed
// block showing as clear.
export const getInitialBlockId = (cropBlocks, blockId) => {
  if (cropBlocks.some(block => block.id === blockId)) {
    return blockId;
  }
  if (cropBlocks.length > 1) {
    return null;
  }
  return cropBlocks[0]?.id ?? NEW_BLOCK_ID;
};

/** Returns the form's values for a new spray on `cropId`. */
export const getNewRecordValues = ({
  catalog,
  cropId,
  cropBlocks,
  blockId,
  productId,
  pestIds,
  applicator,
  now,
}) => ({
  cropId,
  blockId: getInitialBlockId(cropBlocks, blockId),
  blockName: '',
  times: getDefaultTimes(now),
  entries: catalog.getProduct(productId)
    ? [createProductEntry(copyProduct(catalog, productId, cropId))]
    : [],
  pests: catalog
    .getCropPests(cropId)
    .filter(pest => pestIds.includes(pest.id))
    .map(copyPest),
  applicator,
  notes: '',
});

/** Returns what the form's `values` say was sprayed, when and by whom. */
export const toRecordFields = values => ({
  ...values.times,
  products: values.entries.map(toRecordedProduct),
  pests: values.pests,
  applicator: values.applicator.trim(),
  notes: values.notes.trim(),
});
