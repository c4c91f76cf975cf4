import pLimit from 'p-limit';
import { getCropMediaFiles } from '../../domain/mediaFiles';
import { selectManifest, selectPublishedCatalog } from '../bundle';
import { selectIsOnline } from '../network';
import {
  offlineCropAdded,
  offlineCropRemoved,
  selectOfflineCropIds,
} from '../preferences';
import { cropDownloadStatusChanged } from './slice';

const CONCURRENT_DOWNLOAD_COUNT = 3;

/** Downloads the crop's missing media, replacing a download already running. */
export const downloadCropMedia =
  cropId =>
  async (dispatch, getState, { cropDownloadControllers, mediaCache }) => {
    const controller = new AbortController();
    const { signal } = controller;
    cropDownloadControllers.get(cropId)?.abort();
    cropDownloadControllers.set(cropId, controller);
    dispatch(offlineCropAdded(cropId));
    dispatch(cropDownloadStatusChanged({ cropId, status: 'running' }));

    const limit = pLimit(CONCURRENT_DOWNLOAD_COUNT);
    const results = await Promise.allSettled(
      getCropMediaFiles(selectPublishedCatalog(getState()), cropId).map(file =>
        limit(() => mediaCache.fetchFile(file, { signal })),
      ),
    );
    if (!signal.aborted) {
      const hasFailure = results.some(result => result.status === 'rejected');
      const status = hasFailure ? 'failed' : null;
      dispatch(cropDownloadStatusChanged({ cropId, status }));
    }
  };

/** Stops the crop's download. Files that have arrived stay, for a resume. */
export const cancelCropDownload = cropId => (dispatch, _, services) => {
  services.cropDownloadControllers.get(cropId)?.abort();
  dispatch(offlineCropRemoved(cropId));
  dispatch(cropDownloadStatusChanged({ cropId, status: 'paused' }));
};

const getMediaFiles = (state, cropIds) =>
  cropIds.flatMap(id => getCropMediaFiles(selectPublishedCatalog(state), id));

/** Deletes the crop's media, except files that another downloaded crop uses. */
export const removeCropMedia =
  cropId =>
  async (dispatch, getState, { mediaCache }) => {
    dispatch(cancelCropDownload(cropId));
    dispatch(cropDownloadStatusChanged({ cropId, status: null }));
    const state = getState();
    const retainedKeys = new Set(
      getMediaFiles(state, selectOfflineCropIds(state)).map(file => file.key),
    );
    await mediaCache.removeFiles(
      getMediaFiles(state, [cropId]).filter(
        ({ key }) => !retainedKeys.has(key),
      ),
    );
  };

/** Deletes cached files that the active bundle no longer uses. */
export const removeUnusedMedia =
  () =>
  async (_, getState, { mediaCache }) => {
    const state = getState();
    const cropIds = selectPublishedCatalog(state)
      .getCrops()
      .map(crop => crop.id);
    await mediaCache.removeAllExcept(getMediaFiles(state, cropIds));
  };

/** Downloads what an update added to a downloaded crop, or a purge removed. */
export const refillOfflineCrops =
  () =>
  async (dispatch, getState, { mediaCache }) => {
    await mediaCache.reconcile();
    const state = getState();
    if (!selectIsOnline(state) || !selectManifest(state)) {
      return;
    }
    const incompleteCropIds = selectOfflineCropIds(state).filter(
      cropId => !getMediaFiles(state, [cropId]).every(mediaCache.hasFile),
    );
    await Promise.all(
      incompleteCropIds.map(cropId => dispatch(downloadCropMedia(cropId))),
    );
  };
