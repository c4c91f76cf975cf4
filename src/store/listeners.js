import { createListenerMiddleware } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { bundleInstalled } from './bundle';
import { storeRebasedDraft } from './draft';
import { refillOfflineCrops, removeUnusedMedia } from './media';
import { logEntriesSaved, reviseLog } from './sprayLog';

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

  // A launch also checks, in case the app was killed right after an update.
  startListening({
    predicate: ({ type, key }) =>
      type === bundleInstalled.type ||
      (type === REHYDRATE && ['bundle', 'sprayLog'].includes(key)),
    effect: (_, { dispatch }) => dispatch(reviseLog()),
  });

  startListening({
    actionCreator: logEntriesSaved,
    effect: ({ payload }, { dispatch }) => dispatch(reviseLog(payload.records)),
  });

  return middleware;
};
