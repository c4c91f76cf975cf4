import { indexBy } from '../../utils/collections';
import { findRow, getRowId } from '../diff/edits';
import { areRowsEqual, isEffective } from '../diff/rowChanges';
import { getDraftChanges } from './draft';

/**
 * Records a publish request before it is sent. If its reply is lost, the record
 * tells the editor's own published changes from the edits made since.
 */
export const recordSubmission = (draft, version) => ({
  ...draft,
  submission: {
    version,
    changes: getDraftChanges(draft),
    releaseNotes: draft.releaseNotes,
    isAccepted: false,
  },
});

export const acceptSubmission = draft => ({
  ...draft,
  submission: draft.submission && { ...draft.submission, isAccepted: true },
});

/** Returns whether `bundle` is the version that `submission` asked for. */
export const isSubmittedBundle = (submission, bundle) =>
  bundle.version === submission.version &&
  submission.changes.every(({ table, key, after }) =>
    areRowsEqual(after, findRow(bundle, table, key)),
  );

/** Returns the changes that lead from the submitted rows to the draft's rows. */
export const getChangesSinceSubmission = draft => {
  const changesById = indexBy(getDraftChanges(draft), getRowId);
  for (const submitted of draft.submission.changes) {
    const change = changesById.get(getRowId(submitted));
    changesById.set(getRowId(submitted), {
      ...submitted,
      before: submitted.after,
      after: change ? change.after : submitted.before,
    });
  }
  return [...changesById.values()].filter(isEffective);
};
