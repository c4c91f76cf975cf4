import { mergeLogs } from '../../domain/sprayLog/backup';
import { reviseRecords } from '../../domain/sprayLog/revisions';
import { selectPublishedCatalog } from '../bundle/selectors';
import { flushStorage } from '../persistence';
import { selectSprayLog } from './selectors';
import { logEntriesSaved } from './slice';

export const STORAGE_KEY = 'sprayLog';

/** Saves `{ blocks?, records? }`, and resolves with whether they are durably stored. */
export const saveLogEntries = entries => dispatch => {
  dispatch(logEntriesSaved(entries));
  return dispatch(flushStorage(STORAGE_KEY));
};

/** Merges in a backup or deleted entries. Resolves with `{ counts, isStored }`. */
export const mergeIntoLog = otherLog => async (dispatch, getState) => {
  const { log, counts } = mergeLogs(selectSprayLog(getState()), otherLog);
  return { counts, isStored: await dispatch(saveLogEntries(log)) };
};

/**
 * Stores each running interval that the published catalog lengthens, among
 * `savedRecords` if given and otherwise in the whole log.
 */
export const reviseLog = savedRecords => (dispatch, getState) => {
  const { blocks, records } = selectSprayLog(getState());
  const log = { blocks, records: savedRecords ?? records };
  const catalog = selectPublishedCatalog(getState());
  const revisedRecords = reviseRecords(log, catalog, Date.now());
  if (revisedRecords !== log.records) {
    dispatch(logEntriesSaved({ records: revisedRecords }));
  }
};
