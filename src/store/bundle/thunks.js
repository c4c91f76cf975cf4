import { isManifestNewer } from '../../domain/manifest';
import { fetchManifest } from '../../services/api/bundles';
import { downloadBundle } from '../../services/bundleDownload';
import { confirmSkippedSubmission } from '../draft/submission';
import { selectIsOnline } from '../network';
import { recordUpdate } from '../whatChanged';
import { bundleInstalled, syncStatusChanged } from './slice';

const installLatestBundle = () => async (dispatch, getState, services) => {
  const current = getState().bundle;
  const latest = await fetchManifest(services, current);
  if (!latest) {
    return current.manifest ? 'failed' : 'empty';
  }
  if (isManifestNewer(latest.manifest, current.manifest)) {
    dispatch(syncStatusChanged('downloading'));
    const content = await downloadBundle(services, latest.manifest);
    await dispatch(confirmSkippedSubmission(content));
    await dispatch(recordUpdate(content));
    const nextState = { ...latest, content };
    await services.stateStorage.replaceItem('bundle', nextState);
    dispatch(bundleInstalled(nextState));
  }
  return 'current';
};

/**
 * Checks for a newer bundle and installs it, after any sync already running.
 * Never rejects: it resolves with "current", "empty", "offline" or "failed".
 */
export const syncBundle = () => (dispatch, getState, services) =>
  services.runSyncInOrder(async () => {
    dispatch(syncStatusChanged('checking'));
    const status = await dispatch(installLatestBundle()).catch(() =>
      selectIsOnline(getState()) ? 'failed' : 'offline',
    );
    dispatch(syncStatusChanged(status));
    return status;
  });
