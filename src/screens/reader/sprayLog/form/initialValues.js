import { nanoid } from '@reduxjs/toolkit';
import {
  NEW_BLOCK_ID,
  getNewRecordValues,
  getRecordValues,
} from '../../../../domain/sprayLog/recordForm';
import { selectPublishedCatalog } from '../../../../store/bundle';
import { selectInterruptedSprays } from '../../../../store/formBackups';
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

const getNewValues = (state, params) => {
  const { productId, blockId, pestId, pestIds = [pestId] } = params;
  const cropId = findCropId(state, { productId, pestIds, blockId });
  return getNewRecordValues({
    catalog: selectPublishedCatalog(state),
    cropId,
    cropBlocks: selectCropBlocks(state, cropId),
    blockId,
    productId,
    pestIds,
    applicator: selectRecords(state)[0]?.applicator ?? '',
    now: Date.now(),
  });
};

// The chosen block may have been deleted since the input was stored.
const getRecoveredValues = (state, { inputs }) =>
  inputs.blockId === null || selectBlock(state, inputs.blockId)
    ? inputs
    : { ...inputs, blockId: NEW_BLOCK_ID };

/**
 * Returns `{ recordId, record?, block?, initialValues, recoveredValues? }` for
 * the route's params. `recoveredValues` is the input of a form that was open when
 * the app was killed. `cropId` is undefined if there is no crop to record on.
 */
export const getInitialForm = (state, params = {}) => {
  const recordId = params.recordId ?? nanoid();
  const record = selectRecord(state, recordId);
  const block = selectBlock(state, record?.blockId);
  const backup = selectInterruptedSprays(state).find(
    ({ id }) => id === recordId,
  );
  return {
    recordId,
    record,
    block,
    initialValues: record
      ? getRecordValues(record, block)
      : getNewValues(state, params),
    recoveredValues: backup && getRecoveredValues(state, backup),
  };
};
