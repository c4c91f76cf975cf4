import { applyChanges } from '../diff/rowChanges';
import {
  getBundleId,
  getDraftChanges,
  getDraftContext,
  replaceChanges,
} from './draft';
import { adoptIngredientIds } from './ingredientIds';
import { mergeChanges } from './merge';
import { getChangesSinceSubmission, isSubmittedBundle } from './submission';
import { pruneImports } from './undo';

const settleSubmission = (draft, published) => {
  const { submission, releaseNotes } = draft;
  if (!submission || published.version < submission.version) {
    return { draft, changes: getDraftChanges(draft) };
  }
  if (!submission.isAccepted && !isSubmittedBundle(submission, published)) {
    return {
      draft: { ...draft, submission: null },
      changes: getDraftChanges(draft),
    };
  }
  return {
    draft: {
      ...draft,
      imports: [],
      releaseNotes:
        releaseNotes === submission.releaseNotes ? '' : releaseNotes,
      serverCopy: null,
      submission: null,
    },
    changes: getChangesSinceSubmission(draft),
  };
};

/**
 * Returns `draft` as changes over `published`: a change that is published is
 * dropped, changes to different fields merge, and the rest become conflicts.
 * It needs nothing but the draft, so it gives the same result after a restart.
 */
export const rebaseDraft = (draft, published) => {
  if (draft.baseId === getBundleId(published)) {
    return draft;
  }
  const settled = settleSubmission(draft, published);
  const ownChanges = adoptIngredientIds(settled.changes, published);
  const { changes, conflicts } = mergeChanges(
    ownChanges,
    applyChanges(getDraftContext(draft), ownChanges),
    published,
  );
  return pruneImports(
    replaceChanges(settled.draft, published, changes, conflicts),
  );
};
