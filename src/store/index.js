import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createStateStorage } from '../services/storage/stateStorage';
import { bundleReducer, syncReducer } from './bundle';
import { cropListReducer } from './cropList';
import draftReducer from './draft/slice';
import {
  PERSISTED_SESSION_FIELDS,
  editorSessionReducer,
} from './editorSession';
import {
  PERSISTED_FORM_BACKUP_FIELDS,
  formBackupsReducer,
} from './formBackups';
import { deferLargeReads } from './launch';
import { createListeners } from './listeners';
import { mediaDownloadsReducer } from './media';
import { networkReducer } from './network';
import {
  createPersistedReducer,
  storageReducer,
  storageStatusChanged,
} from './persistence';
import { preferencesReducer } from './preferences';
import sprayLogReducer from './sprayLog/slice';
import { whatChangedReducer } from './whatChanged';

// For a value that a thunk stores itself, so that redux-persist only reads it.
const makeReadOnly = storage => ({ ...storage, setItem: async () => {} });

const createReducers = storage => ({
  bundle: createPersistedReducer(
    'bundle',
    bundleReducer,
    makeReadOnly(storage),
  ),
  cropList: createPersistedReducer(
    'cropList',
    cropListReducer,
    makeReadOnly(storage),
  ),
  draft: createPersistedReducer('draft', draftReducer, storage),
  editorSession: createPersistedReducer(
    'editorSession',
    editorSessionReducer,
    storage,
    { whitelist: PERSISTED_SESSION_FIELDS },
  ),
  formBackups: createPersistedReducer(
    'formBackups',
    formBackupsReducer,
    storage,
    { whitelist: PERSISTED_FORM_BACKUP_FIELDS },
  ),
  mediaDownloads: mediaDownloadsReducer,
  network: networkReducer,
  preferences: createPersistedReducer(
    'preferences',
    preferencesReducer,
    storage,
  ),
  sprayLog: createPersistedReducer('sprayLog', sprayLogReducer, storage),
  storage: storageReducer,
  sync: syncReducer,
  whatChanged: createPersistedReducer(
    'whatChanged',
    whatChangedReducer,
    storage,
  ),
});

/**
 * Returns the store and its persistor, which starts reading the small stored
 * values. `readLargeValues()` lets it read the rest.
 */
export const createAppStore = services => {
  const stateStorage = createStateStorage(
    services.device.storage,
    (key, status) => store.dispatch(storageStatusChanged({ key, status })),
  );
  const { deferredStorage, readLargeValues } = deferLargeReads(stateStorage);
  const extraArgument = { ...services, stateStorage };
  const store = configureStore({
    reducer: createReducers(deferredStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole bundle on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListeners()),
  });
  const rehydration = new Promise(resolve => {
    extraArgument.persistor = persistStore(store, null, resolve);
  });
  // A sync compares with the stored bundle, so none may start before it is read.
  services.runSyncInOrder(() => rehydration);
  return { store, persistor: extraArgument.persistor, readLargeValues };
};
