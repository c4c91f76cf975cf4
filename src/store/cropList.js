import { summarizeCrops } from '../domain/cropSummaries';
import { selectManifest, selectPublishedCatalog } from './bundle/selectors';

const NO_CROP_LIST = { checksum: null, crops: [] };

/**
 * The crop picker's rows as they were stored before this launch. They stand in
 * for the bundle with that `checksum` only until it has been read.
 */
export const cropListReducer = (state = NO_CROP_LIST) => state;

export const selectStoredCrops = state => state.cropList.crops;

/** Stores the active bundle's crops for the next launch, unless they are stored. */
export const storeCropList =
  () =>
  async (_, getState, { stateStorage }) => {
    const state = getState();
    const checksum = selectManifest(state)?.checksum ?? null;
    if (checksum !== state.cropList.checksum) {
      const crops = summarizeCrops(selectPublishedCatalog(state));
      // A failure loses nothing: the next launch writes the list again.
      await stateStorage
        .replaceItem('cropList', { checksum, crops })
        .catch(() => {});
    }
  };
