import { selectStoredCrops } from './cropList';
import { selectHasUpdateRecord } from './whatChanged';

// These grow with the catalog and with use, so launch reads them second.
const LARGE_KEYS = ['bundle', 'draft', 'sprayLog'];

const listUnreadKeys = state =>
  Object.keys(state).filter(key => state[key]._persist?.rehydrated === false);

export const selectAreSmallValuesRead = state =>
  listUnreadKeys(state).every(key => LARGE_KEYS.includes(key));

export const selectAreAllValuesRead = state =>
  listUnreadKeys(state).length === 0;

/**
 * Selects whether the crop picker can be shown. It waits for the bundle if an
 * update is to be announced, because that card moves the crops down.
 */
export const selectIsPickerReady = state =>
  selectAreAllValuesRead(state) ||
  (selectAreSmallValuesRead(state) &&
    selectStoredCrops(state).length > 0 &&
    !selectHasUpdateRecord(state));

/** Wraps `storage` so that it reads a large value only after `readLargeValues()`. */
export const deferLargeReads = storage => {
  let readLargeValues;
  const largeReadsAllowed = new Promise(resolve => {
    readLargeValues = resolve;
  });
  const getItem = async key => {
    if (LARGE_KEYS.includes(key)) {
      await largeReadsAllowed;
    }
    return storage.getItem(key);
  };
  return { deferredStorage: { ...storage, getItem }, readLargeValues };
};
