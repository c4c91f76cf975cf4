import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { useDevice } from '../../../hooks/useServices';
import { removeUnusedDraftMedia } from '../../../services/draftMedia';
import { selectDraftMediaKeys } from '../../../store/draft';
import { flushStorage } from '../../../store/persistence';
import { useDraftMediaReload } from './DraftMediaProvider';

/**
 * Deletes the files that the draft no longer uses whenever the screen is focused.
 * For the stack's first screen only: an open form holds files that the draft lacks.
 */
export const useDraftMediaCleanup = () => {
  const store = useStore();
  const { fileSystem } = useDevice();
  const reloadKeys = useDraftMediaReload();

  useFocusEffect(
    useCallback(() => {
      const removeUnusedFiles = async () => {
        // Until the draft is stored, a restart brings back one that may need more files.
        if (await store.dispatch(flushStorage('draft'))) {
          await removeUnusedDraftMedia(
            fileSystem,
            selectDraftMediaKeys(store.getState()),
          );
        }
      };
      // A file that cannot be deleted now is tried again at the next focus.
      removeUnusedFiles().then(reloadKeys, reloadKeys);
    }, [fileSystem, reloadKeys, store]),
  );
};
