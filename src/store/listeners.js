import { createListenerMiddleware } from '@reduxjs/toolkit';
import { bundleInstalled } from './bundle';
import { storeRebasedDraft } from './draft';
import { refillOfflineCrops, removeUnusedMedia } from './media';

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

  return middleware;
};
