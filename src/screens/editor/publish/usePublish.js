import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { diffBundles } from '../../../domain/diff/rowChanges';
import {
  getIssueBlockers,
  getMediaBlockers,
} from '../../../domain/draft/blockers';
import { getDraftChanges } from '../../../domain/draft/draft';
import { useAbortSignal } from '../../../hooks/useAbortSignal';
import { useEditorRequest } from '../../../hooks/useEditorRequest';
import { MediaError } from '../../../services/mediaUpload';
import { selectPublishedBundle } from '../../../store/bundle';
import {
  selectDraft,
  selectDraftBundle,
  selectHasUnpublishedWork,
} from '../../../store/draft';
import {
  fetchNextVersion,
  publishDraft,
} from '../../../store/draft/publishing';
import { isCanceled } from '../session/formatRequestError';

/** Returns the server's version plus one, or the device's while that is unknown. */
const useNextVersion = published => {
  const dispatch = useDispatch();
  const [answer, setAnswer] = useState(null);
  useEffect(() => {
    dispatch(fetchNextVersion()).then(
      version => setAnswer({ published, version }),
      () => setAnswer(null),
    );
  }, [dispatch, published]);
  return answer?.published === published
    ? answer.version
    : published.version + 1;
};

/** Returns a blocker for each row that a failed request names. */
export const getRefusalBlockers = (error, bundle, draft) =>
  error instanceof MediaError
    ? getMediaBlockers(bundle, getDraftChanges(draft), error)
    : getIssueBlockers(bundle, error?.body?.issues ?? []);

/** Runs the Publish button's request, and holds its progress and outcome. */
export const usePublish = () => {
  const dispatch = useDispatch();
  const runEditorRequest = useEditorRequest();
  const published = useSelector(selectPublishedBundle);
  const draft = useSelector(selectDraft);
  const bundle = useSelector(selectDraftBundle);
  const hasWork = useSelector(selectHasUnpublishedWork);
  const nextVersion = useNextVersion(published);
  const { abort: cancel, createSignal } = useAbortSignal();
  const [progress, setProgress] = useState(null);
  const [attempt, setAttempt] = useState(null);

  const publish = async () => {
    const options = {
      reviewedBundle: bundle,
      onProgress: setProgress,
      signal: createSignal(),
    };
    const request = { bundle, version: nextVersion };
    setAttempt(null);
    try {
      const publishedVersion = await runEditorRequest(headers =>
        dispatch(publishDraft(headers, options)),
      );
      setAttempt({
        ...request,
        publishedVersion,
        isRebased: !publishedVersion,
      });
    } catch (failure) {
      setAttempt(isCanceled(failure) ? null : { ...request, error: failure });
    } finally {
      setProgress(null);
    }
  };

  // An error is about one state of the draft, and goes with the next edit.
  const error = attempt?.bundle === bundle ? attempt.error : undefined;
  const refusals = useMemo(
    () => getRefusalBlockers(error, bundle, draft),
    [error, bundle, draft],
  );

  // When only the reply was lost, the update that follows empties the draft.
  const isConfirmedByUpdate =
    !hasWork &&
    published.version === attempt?.version &&
    diffBundles(attempt.bundle, published).length === 0;

  return {
    cancel,
    dismissOutcome: () => setAttempt(null),
    error,
    isRebased: Boolean(attempt?.isRebased),
    nextVersion,
    progress,
    publish,
    publishedVersion:
      attempt?.publishedVersion ??
      (isConfirmedByUpdate ? attempt.version : null),
    refusals,
  };
};
