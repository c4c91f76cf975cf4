import {
  getNewRecordValues,
  getRecordValues,
} from '../../../../domain/sprayLog/recordForm';
import { selectPublishedCatalog } from '../../../../store/bundle';
import { selectLastCropId } from '../../../../store/preferences';
import {
  selectBlock,
  selectCropBlocks,
  selectRecord,
  selectRecords,
} from '../../../../store/sprayLog';

const findCropId = (state, { productId, pestIds, blockId }) => {
  const catalog = selectPublishedCatalog(state);
  const preferredCropIds = [
    catalog.getPest(pestIds[0])?.cropId,
    selectBlock(state, blockId)?.cropId,
    catalog.getCrop(selectLastCropId(state))?.id,
  ];
  const product = catalog.getProduct(productId);
  if (!product) {
    return (
      preferredCropIds.find(Boolean) ??
      catalog.getCrops()[0]?.id ??
      selectBlock(state, selectRecords(state)[0]?.blockId)?.cropId
    );
  }
  const cropIds = catalog.getProductPests(productId).map(pest => pest.cropId);
  return (
    product.cropId ??
    preferredCropIds.find(cropId => cropIds.includes(cropId)) ??
    cropIds[0]
  );
};

/**
 * Returns the form's `{ values, record?, block? }` for the route's params.
 * `values.cropId` is undefined if there is no crop to record a spray on.
 */
export const getInitialForm = (state, params = {}) => {
  const record = selectRecord(state, params.recordId);
  if (record) {
    const block = selectBlock(state, record.blockId);
    return { record, block, values: getRecordValues(record, block) };
  }
  const { productId, blockId, pestId, pestIds = [pestId] } = params;
  const cropId = findCropId(state, { productId, pestIds, blockId });
  const values = getNewRecordValues({
    catalog: selectPublishedCatalog(state),
    cropId,
    cropBlocks: selectCropBlocks(state, cropId),
    blockId,
    productId,
    pestIds,
    applicator: selectRecords(state)[0]?.applicator ?? '',
    now: Date.now(),
  });
  return { values };
};
