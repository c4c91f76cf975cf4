import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useDispatch } from 'react-redux';
import { DraftMediaContext } from '../../../hooks/useMediaFile';
import { useDevice } from '../../../hooks/useServices';
import {
  getDraftMediaPath,
  listDraftMediaKeys,
  removeUnusedDraftMedia,
} from '../../../services/draftMedia';
import { selectDraftMediaKeys } from '../../../store/draft';
import { selectFormBackupMediaKeys } from '../../../store/formBackups';
import { flushStorage } from '../../../store/persistence';

const removeUnusedFiles =
  () =>
  async (dispatch, getState, { device }) => {
    // Until both are stored, a restart brings back state that may need more files.
    if (
      (await dispatch(flushStorage('draft'))) &&
      (await dispatch(flushStorage('formBackups')))
    ) {
      await removeUnusedDraftMedia(
        device.fileSystem,
        new Set([
          ...selectDraftMediaKeys(getState()),
          ...selectFormBackupMediaKeys(getState()),
        ]),
      );
    }
  };

const ReloadContext = createContext(null);

/** Returns a function to call after draft media is stored. */
export const useDraftMediaReload = () => useContext(ReloadContext);

/** Lets every image and audio player inside it show the files picked for the draft. */
const DraftMediaProvider = ({ children }) => {
  const dispatch = useDispatch();
  const { fileSystem } = useDevice();
  const [keys, setKeys] = useState(null);

  // An unreadable directory shows placeholders and must not lock the editor out.
  const reloadKeys = useCallback(
    async () => setKeys(await listDraftMediaKeys(fileSystem).catch(() => [])),
    [fileSystem],
  );

  // Only on entering the editor can no open form or pending Redo hold a file.
  useEffect(() => {
    // A file that cannot be deleted now is tried again on the next entry.
    dispatch(removeUnusedFiles()).then(reloadKeys, reloadKeys);
  }, [dispatch, reloadKeys]);

  const getDraftUri = useCallback(
    key =>
      keys.includes(key)
        ? fileSystem.getFileUri(getDraftMediaPath(fileSystem, key))
        : null,
    [fileSystem, keys],
  );

  return (
    keys && (
      <ReloadContext value={reloadKeys}>
        <DraftMediaContext value={getDraftUri}>{children}</DraftMediaContext>
      </ReloadContext>
    )
  );
};

export default DraftMediaProvider;
