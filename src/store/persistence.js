import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE, persistReducer } from 'redux-persist';

const storageSlice = createSlice({
  name: 'storage',
  /** Storage key to "ok", "readFailed" or "writeFailed". */
  initialState: {},
  reducers: {
    storageStatusChanged: (state, { payload: { key, status } }) => {
      state[key] = status;
    },
  },
});

export const { storageStatusChanged } = storageSlice.actions;
export const storageReducer = storageSlice.reducer;

export const selectHasWriteFailure = state =>
  Object.values(state.storage).includes('writeFailed');
export const selectStorageStatus = (state, key) => state.storage[key] ?? 'ok';

/** Persists `reducer` under `key`. The engine does the serializing. */
export const createPersistedReducer = (key, reducer, storage, options) =>
  persistReducer(
    {
      key,
      keyPrefix: '',
      storage,
      serialize: false,
      deserialize: false,
      // The default timeout replaces a slowly read value with the initial state.
      timeout: 0,
      ...options,
    },
    reducer,
  );

/** Writes pending state now, and resolves with whether `key` is durably stored. */
export const flushStorage =
  key =>
  async (_, __, { persistor, stateStorage }) => {
    await persistor.flush();
    return (await stateStorage.flush(key)) === 'ok';
  };

/** Repeats the read or write that failed for `key`. */
export const retryStorage = key => async (dispatch, getState, services) => {
  if (selectStorageStatus(getState(), key) === 'readFailed') {
    const payload = await services.stateStorage.getItem(key);
    dispatch({ type: REHYDRATE, key, payload: payload ?? undefined });
  } else {
    await dispatch(flushStorage(key));
  }
};

/** Repeats every write that has failed, including one that was still running. */
export const retryFailedWrites = () => async (dispatch, getState, services) => {
  await services.persistor.flush();
  await Promise.all(
    Object.entries(getState().storage)
      .filter(([, status]) => status === 'writeFailed')
      .map(([key]) => dispatch(retryStorage(key))),
  );
};
