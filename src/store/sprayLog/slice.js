import { createAction } from '@reduxjs/toolkit';
import { indexBy } from '../../utils/collections';

const INITIAL_STATE = { blocks: [], records: [] };

/** Adds or replaces `{ blocks?, records? }` by id, as one change. */
export const logEntriesSaved = createAction('sprayLog/entriesSaved');
export const recordDeleted = createAction('sprayLog/recordDeleted');
export const blockDeleted = createAction('sprayLog/blockDeleted');

const upsertRows = (rows, savedRows = []) =>
  savedRows.length === 0
    ? rows
    : [...indexBy(rows.concat(savedRows), row => row.id).values()];

// Not `createSlice`: Immer would walk and freeze thousands of records on a save.
const reduceSprayLog = (state = INITIAL_STATE, { type, payload }) => {
  switch (type) {
    case logEntriesSaved.type:
      return {
        ...state,
        blocks: upsertRows(state.blocks, payload.blocks),
        records: upsertRows(state.records, payload.records),
      };
    case recordDeleted.type:
      return {
        ...state,
        records: state.records.filter(record => record.id !== payload),
      };
    case blockDeleted.type:
      return {
        ...state,
        blocks: state.blocks.filter(block => block.id !== payload),
        records: state.records.filter(record => record.blockId !== payload),
      };
    default:
      return state;
  }
};

export default reduceSprayLog;
