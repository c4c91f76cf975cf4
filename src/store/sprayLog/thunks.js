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

/** Stores each running interval that the published catalog lengthens. */
export const reviseLog = () => (dispatch, getState) => {
  const log = selectSprayLog(getState());
  const catalog = selectPublishedCatalog(getState());
  const records = reviseRecords(log, catalog, Date.now());
  if (records !== log.records) {
    dispatch(logEntriesSaved({ records }));
  }
};
