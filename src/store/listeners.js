import { createListenerMiddleware } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { bundleInstalled } from './bundle';
import { storeCropList } from './cropList';
import { storeRebasedDraft } from './draft';
import { refillOfflineCrops, removeUnusedMedia } from './media';
import { logEntriesSaved, reviseLog } from './sprayLog';
import { clearEmptyRecord } from './whatChanged';

// A launch also matches, in case the app was killed right after an update.
const matchUpdateOrRead =
  keys =>
  ({ type, key }) =>
    type === bundleInstalled.type || (type === REHYDRATE && keys.includes(key));

/** Returns the middleware that reacts to one slice's actions in another. */
export const createListeners = () => {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    actionCreator: bundleInstalled,
    effect: async (_, { dispatch }) => {
      await dispatch(removeUnusedMedia());
      await dispatch(refillOfflineCrops());
    },
  });

  startListening({
    actionCreator: bundleInstalled,
    effect: (_, { dispatch }) => dispatch(storeRebasedDraft()),
  });

  startListening({
    predicate: matchUpdateOrRead(['bundle', 'sprayLog']),
    effect: (_, { dispatch }) => dispatch(reviseLog()),
  });

  startListening({
    predicate: matchUpdateOrRead(['bundle']),
    effect: async (_, { dispatch }) => {
      dispatch(clearEmptyRecord());
      await dispatch(storeCropList());
    },
  });

  startListening({
    actionCreator: logEntriesSaved,
    effect: ({ payload }, { dispatch }) => dispatch(reviseLog(payload.records)),
  });

  return middleware;
};
