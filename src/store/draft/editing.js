import { applyHeldEdit, discardHeldEdit } from '../../domain/draft/conflicts';
import {
  EMPTY_DRAFT,
  getDraftChanges,
  replaceChanges,
} from '../../domain/draft/draft';
import { applyEditsToDraft } from '../../domain/draft/editDraft';
import { undoChanges, undoImport } from '../../domain/draft/undo';
import { selectPublishedBundle } from '../bundle/selectors';
import { selectDraft } from './selectors';
import { draftReplaced } from './slice';

/** Stores `transform(draft, published)` as the draft, in one action. */
export const updateDraft = transform => (dispatch, getState) => {
  const state = getState();
  const draft = transform(selectDraft(state), selectPublishedBundle(state));
  dispatch(draftReplaced(draft));
};

/** See `applyEditsToDraft` for the options `baseBundle` and `importName`. */
export const applyDraftEdits = (edits, options) =>
  updateDraft((draft, published) =>
    applyEditsToDraft(draft, published, edits, options),
  );

export const undoDraftChanges = rowChanges =>
  updateDraft((draft, published) => undoChanges(draft, published, rowChanges));

export const undoLastImport = () => updateDraft(undoImport);

export const keepHeldEdit = conflict =>
  updateDraft((draft, published) => applyHeldEdit(draft, published, conflict));

export const dropHeldEdit = conflict =>
  updateDraft(draft => discardHeldEdit(draft, conflict));

export const setReleaseNotes = releaseNotes =>
  updateDraft(draft => ({ ...draft, releaseNotes }));

export const discardDraft = () => draftReplaced(EMPTY_DRAFT);

/** Stores the draft as `selectDraft` has rebased it on a new bundle. */
export const storeRebasedDraft = () => (dispatch, getState) => {
  const { content } = getState().draft;
  if (content.baseId !== null) {
    dispatch(updateDraft(draft => draft));
  }
};

/** Reverses `dropHeldEdit`. */
export const reopenConflict = conflict =>
  updateDraft((draft, published) =>
    replaceChanges(draft, published, getDraftChanges(draft), [conflict]),
  );
