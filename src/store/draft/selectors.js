import { createSelector } from '@reduxjs/toolkit';
import { createCatalog } from '../../domain/catalog';
import { batchChanges } from '../../domain/diff/changeBatches';
import { describeBatches } from '../../domain/diff/changeGroups';
import { getPublishBlockers } from '../../domain/draft/blockers';
import {
  buildDraftBundle,
  getDraftChanges,
  hasUnpublishedWork,
} from '../../domain/draft/draft';
import { getDraftMediaKeys } from '../../domain/draft/mediaKeys';
import { rebaseDraft } from '../../domain/draft/rebase';
import { selectPublishedBundle } from '../bundle/selectors';

/**
 * The draft over the active bundle. The stored draft can be older than that
 * bundle, because the two are not written in one transaction.
 */
export const selectDraft = createSelector(
  [state => state.draft.content, selectPublishedBundle],
  (draft, published) => rebaseDraft(draft, published),
  { devModeChecks: { identityFunctionCheck: 'never' } },
);

const selectChangesByTable = state => selectDraft(state).changesByTable;

export const selectDraftBundle = createSelector(
  [selectPublishedBundle, selectChangesByTable],
  buildDraftBundle,
);

export const selectDraftCatalog = createSelector(
  [selectDraftBundle],
  createCatalog,
);

const selectRowChanges = createSelector(
  [selectChangesByTable],
  changesByTable => getDraftChanges({ changesByTable }),
);

// The count is on every list, and must not wait for the descriptions.
const selectChangeBatches = createSelector(
  [selectRowChanges, selectPublishedBundle, selectDraftBundle],
  batchChanges,
);

export const selectChangeGroups = createSelector(
  [selectChangeBatches],
  describeBatches,
);

export const selectPublishBlockers = createSelector(
  [selectDraftBundle, selectRowChanges],
  getPublishBlockers,
);

export const selectDraftMediaKeys = createSelector(
  [selectDraft],
  getDraftMediaKeys,
);

export const selectDraftConflictCount = state =>
  selectDraft(state).conflicts.length;

export const selectDraftChangeCount = state =>
  selectChangeBatches(state).length + selectDraftConflictCount(state);

export const selectHasUnpublishedWork = state =>
  hasUnpublishedWork(selectDraft(state));
