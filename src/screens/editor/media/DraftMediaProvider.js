import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { DraftMediaContext } from '../../../hooks/useMediaFile';
import { useDevice } from '../../../hooks/useServices';
import {
  getDraftMediaPath,
  listDraftMediaKeys,
} from '../../../services/draftMedia';

const ReloadContext = createContext(null);

/** Returns a function to call after draft media is stored or removed. */
export const useDraftMediaReload = () => useContext(ReloadContext);

/** Lets every image and audio player inside it show the files picked for the draft. */
const DraftMediaProvider = ({ children }) => {
  const { fileSystem } = useDevice();
  const [keys, setKeys] = useState(null);

  // An unreadable directory shows placeholders and must not lock the editor out.
  const reloadKeys = useCallback(
    async () => setKeys(await listDraftMediaKeys(fileSystem).catch(() => [])),
    [fileSystem],
  );

  useEffect(() => {
    reloadKeys();
  }, [reloadKeys]);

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
