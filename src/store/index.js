import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createStateStorage } from '../services/storage/stateStorage';
import { bundleReducer, syncReducer } from './bundle';
import draftReducer from './draft/slice';
import {
  PERSISTED_SESSION_FIELDS,
  editorSessionReducer,
} from './editorSession';
import {
  PERSISTED_FORM_BACKUP_FIELDS,
  formBackupsReducer,
} from './formBackups';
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

const createReducers = storage => ({
  // The sync stores a bundle before it becomes active, so redux-persist only reads it.
  bundle: createPersistedReducer('bundle', bundleReducer, {
    getItem: storage.getItem,
    setItem: async () => {},
  }),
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

/** Returns the store and its persistor, which starts reading stored state. */
export const createAppStore = services => {
  const stateStorage = createStateStorage(
    services.device.storage,
    (key, status) => store.dispatch(storageStatusChanged({ key, status })),
  );
  const extraArgument = { ...services, stateStorage };
  const store = configureStore({
    reducer: createReducers(stateStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole bundle on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListeners()),
  });
  extraArgument.persistor = persistStore(store);
  return { store, persistor: extraArgument.persistor };
};
