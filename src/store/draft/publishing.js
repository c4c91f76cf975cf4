import { getDraftChanges } from '../../domain/draft/draft';
import { getChangedMediaKeys } from '../../domain/draft/mediaKeys';
import {
  acceptSubmission,
  recordSubmission,
} from '../../domain/draft/submission';
import { isManifestNewer } from '../../domain/manifest';
import { fetchManifest } from '../../services/api/bundles';
import { ApiError, throwIfCanceled } from '../../services/api/client';
import { uploadBundle } from '../../services/api/editor';
import { deleteServerDraft } from '../../services/api/serverDrafts';
import { getFraction, uploadMissingMedia } from '../../services/mediaUpload';
import { selectManifest, syncBundle } from '../bundle';
import { flushStorage } from '../persistence';
import { updateDraft } from './editing';
import { selectDraft, selectDraftBundle } from './selectors';

/** Installs the server's latest bundle, or rejects with an `ApiError`. */
export const requireLatestBundle = () => async dispatch => {
  if (!['current', 'empty'].includes(await dispatch(syncBundle()))) {
    throw new ApiError('network');
  }
};

/**
 * Resolves with the server's version plus one, having installed any newer
 * bundle. A server restored from a backup can be behind this device.
 */
export const fetchNextVersion = () => async (dispatch, getState, services) => {
  const latest = await fetchManifest(services, getState().bundle);
  if (latest && isManifestNewer(latest.manifest, selectManifest(getState()))) {
    await dispatch(requireLatestBundle());
  }
  return (latest?.manifest.version ?? 0) + 1;
};

const createRequestBundle = (state, version) => ({
  ...selectDraftBundle(state),
  version,
  publishedAt: undefined,
  releaseNotes: selectDraft(state).releaseNotes.trim() || undefined,
});

const isRefusal = ({ status, body }) =>
  status >= 400 && status < 500 && Boolean(body?.code);

/** Resolves with false if a colleague's bundle has taken `version`. */
const submitDraft =
  (headers, version, onProgress) => async (dispatch, getState, services) => {
    const bundle = createRequestBundle(getState(), version);
    dispatch(updateDraft(draft => recordSubmission(draft, version)));
    // With full storage this write fails, and publishing is what saves the work.
    await dispatch(flushStorage('draft'));
    try {
      await uploadBundle(services, headers, bundle, {
        onProgress: (...byteCounts) =>
          onProgress({ step: 'bundle', fraction: getFraction(...byteCounts) }),
      });
    } catch (error) {
      if (error.body?.code !== 'already_published') {
        if (isRefusal(error)) {
          dispatch(updateDraft(draft => ({ ...draft, submission: null })));
        }
        if (error.body?.code === 'version_conflict') {
          return false;
        }
        throw error;
      }
    }
    dispatch(updateDraft(acceptSubmission));
    await dispatch(flushStorage('draft'));
    return true;
  };

/**
 * Publishes `reviewedBundle`, the draft bundle as the editor last saw it.
 * Resolves with the new version, or with null if another version arrived first
 * and the rebased draft needs a new review. On a rejection the draft is kept, and
 * a retry is safe. `signal` cancels up to the last request, which is atomic.
 */
export const publishDraft =
  (headers, { reviewedBundle, onProgress, signal }) =>
  async (dispatch, getState, services) => {
    const getDraft = () => selectDraft(getState());
    const isRebased = () => selectDraftBundle(getState()) !== reviewedBundle;

    onProgress({ step: 'checking', fraction: 0 });
    const version = await dispatch(fetchNextVersion());
    if (isRebased()) {
      return null;
    }
    const mediaKeys = getChangedMediaKeys(getDraftChanges(getDraft()));
    await uploadMissingMedia(services, headers, mediaKeys, {
      onProgress,
      signal,
    });
    throwIfCanceled(signal);
    if (isRebased()) {
      return null;
    }

    const { serverCopy } = getDraft();
    onProgress({ step: 'bundle', fraction: 0 });
    if (!(await dispatch(submitDraft(headers, version, onProgress)))) {
      await dispatch(requireLatestBundle());
      return null;
    }
    if (serverCopy) {
      // A copy that stays is harmless: opening it drops what is published.
      await deleteServerDraft(services, headers, serverCopy).catch(() => {});
    }
    await dispatch(syncBundle());
    return version;
  };
