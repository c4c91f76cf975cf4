import { nanoid } from '@reduxjs/toolkit';
import { EMPTY_DRAFT } from '../../domain/draft/draft';
import { createDraftFromBundle } from '../../domain/draft/editDraft';
import { acceptSubmission } from '../../domain/draft/submission';
import { throwIfCanceled } from '../../services/api/client';
import {
  deleteServerDraft,
  fetchServerDraft,
  putServerDraft,
} from '../../services/api/serverDrafts';
import { downloadBundle } from '../../services/bundleDownload';
import { uploadMissingMedia } from '../../services/mediaUpload';
import { FORMAT_VERSIONS } from '../../services/storage/stateStorage';
import { selectPublishedBundle } from '../bundle';
import { updateDraft } from './editing';
import { requireLatestBundle } from './publishing';
import { selectDraft, selectDraftMediaKeys } from './selectors';
import { draftReplaced } from './slice';
import { checkSubmission, isSubmissionSkipped } from './submission';

export class DraftFormatError extends Error {
  constructor(formatVersion) {
    super(`Server draft has unknown format ${formatVersion}`);
    this.name = 'DraftFormatError';
  }
}

// An editor who has left the screen may have made edits that they never gave up.
const replaceDraft = (draft, signal) => dispatch => {
  throwIfCanceled(signal);
  dispatch(draftReplaced(draft));
};

const setServerCopy = serverCopy =>
  updateDraft(draft => ({ ...draft, serverCopy }));

/**
 * Saves the draft and its media on the server, over its earlier copy unless
 * `asNewCopy`. The server refuses with a 409 if that copy has changed since.
 */
export const saveServerDraft =
  (headers, { name, asNewCopy, onProgress }) =>
  async (dispatch, getState, services) => {
    if (asNewCopy || !selectDraft(getState()).serverCopy) {
      // The id is kept first, so that a retry after a lost reply makes no second copy.
      dispatch(setServerCopy({ id: nanoid(), name, revision: 0 }));
    }
    const { serverCopy, ...draft } = selectDraft(getState());
    const mediaKeys = [...selectDraftMediaKeys(getState())];
    onProgress({ step: 'checking', fraction: 0 });
    await uploadMissingMedia(services, headers, mediaKeys, { onProgress });
    onProgress({ step: 'draft', fraction: 1 });
    const revision = await putServerDraft(services, headers, serverCopy.id, {
      name,
      content: { formatVersion: FORMAT_VERSIONS.draft, draft },
      mediaKeys,
      baseRevision: serverCopy.revision,
    });
    // The draft may have been replaced during the upload.
    if (selectDraft(getState()).serverCopy === serverCopy) {
      dispatch(setServerCopy({ id: serverCopy.id, name, revision }));
    }
  };

/** Replaces the draft with the server's draft `id`. */
export const openServerDraft =
  (headers, id, { signal } = {}) =>
  async (dispatch, getState, services) => {
    const { content, name, revision } = await fetchServerDraft(
      services,
      headers,
      id,
    );
    if (content?.formatVersion !== FORMAT_VERSIONS.draft) {
      throw new DraftFormatError(content?.formatVersion);
    }
    // The draft may be based on a later bundle than this device has.
    await dispatch(requireLatestBundle());
    const serverCopy = { id, name, revision };
    const draft = { ...EMPTY_DRAFT, ...content.draft, serverCopy };
    const { submission } = draft;
    const isPublished =
      isSubmissionSkipped(submission, selectPublishedBundle(getState())) &&
      (await checkSubmission(services, submission));
    dispatch(
      replaceDraft(isPublished ? acceptSubmission(draft) : draft, signal),
    );
  };

/** Deletes the server's copy, unless it has been saved since `summary` was listed. */
export const removeServerDraft =
  (headers, summary) => async (dispatch, getState, services) => {
    await deleteServerDraft(services, headers, summary);
    if (selectDraft(getState()).serverCopy?.id === summary.id) {
      dispatch(setServerCopy(null));
    }
  };

/** Replaces the draft with the changes that lead back to the version of `manifest`. */
export const restoreVersion =
  (manifest, { signal } = {}) =>
  async (dispatch, getState, services) => {
    const bundle = await downloadBundle(services, manifest, { signal });
    await dispatch(requireLatestBundle());
    const published = selectPublishedBundle(getState());
    dispatch(replaceDraft(createDraftFromBundle(published, bundle), signal));
  };
