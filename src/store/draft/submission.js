import {
  acceptSubmission,
  isSubmittedBundle,
} from '../../domain/draft/submission';
import { fetchBundleText } from '../../services/api/bundles';
import { flushStorage } from '../persistence';
import { draftReplaced } from './slice';

/** Returns whether the server published `submission`, whose reply never came. */
export const checkSubmission = async (services, submission) => {
  try {
    const { version } = submission;
    const text = await fetchBundleText(services, { version });
    return isSubmittedBundle(submission, JSON.parse(text));
  } catch (error) {
    if (error.status === 404) {
      return false;
    }
    throw error;
  }
};

/** Returns whether a rebase on `bundle` could not tell if `submission` succeeded. */
export const isSubmissionSkipped = (submission, bundle) =>
  submission !== null &&
  !submission.isAccepted &&
  bundle.version > submission.version;

/**
 * Runs before `nextBundle` is stored. If it is later than an unanswered publish
 * request, a colleague may have changed that request's values back, and taking
 * them for unpublished edits would revert the colleague.
 */
export const confirmSkippedSubmission =
  nextBundle => async (dispatch, getState, services) => {
    const { submission } = getState().draft.content;
    if (
      isSubmissionSkipped(submission, nextBundle) &&
      (await checkSubmission(services, submission))
    ) {
      dispatch(draftReplaced(acceptSubmission(getState().draft.content)));
      if (!(await dispatch(flushStorage('draft')))) {
        throw new Error('The accepted submission could not be stored');
      }
    }
  };
