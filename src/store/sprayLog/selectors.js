import { createSelector } from '@reduxjs/toolkit';
import { sortBy, sortByName } from '../../domain/sorting';
import { findLastSpray } from '../../domain/sprayLog/warnings';
import { groupBy, indexBy } from '../../utils/collections';

const NO_RECORDS = [];

export const selectSprayLog = state => state.sprayLog;

export const selectBlocks = createSelector(
  [state => state.sprayLog.blocks],
  blocks => sortByName(blocks),
);

const selectBlocksById = createSelector([selectBlocks], blocks =>
  indexBy(blocks, block => block.id),
);

export const selectBlock = (state, blockId) =>
  selectBlocksById(state).get(blockId);

export const selectCropBlocks = createSelector(
  [selectBlocks, (_, cropId) => cropId],
  (blocks, cropId) => blocks.filter(block => block.cropId === cropId),
);

/** Returns all records, the latest spray first. */
export const selectRecords = createSelector(
  [state => state.sprayLog.records],
  records =>
    sortBy([...records].reverse(), record => record.startedAt, 'descending'),
);

export const selectRecord = (state, recordId) =>
  state.sprayLog.records.find(record => record.id === recordId);

export const selectRecordsByBlock = createSelector([selectRecords], records =>
  groupBy(records, record => record.blockId),
);

export const selectBlockRecords = (state, blockId) =>
  selectRecordsByBlock(state).get(blockId) ?? NO_RECORDS;

/** Returns `{ groups, hasUnknownGroup, date }`, or null with no such spray. */
export const selectLastSpray = createSelector(
  [selectBlockRecords, (_, __, kind) => kind],
  findLastSpray,
);
