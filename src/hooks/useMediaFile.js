import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { useSelector } from 'react-redux';
import { IMAGE_SIZES } from '../domain/mediaFiles';
import { selectSyncStatus } from '../store/bundle';
import { selectIsOnline } from '../store/network';
import { useServices } from './useServices';

/** Holds `key => uri | null` for media that exists only in the editor's draft. */
export const DraftMediaContext = createContext(() => null);

/** Returns the local URI of the file, or null while it is not on the device. */
export const useMediaUri = (key, size) => {
  const { mediaCache } = useServices();
  const getDraftUri = useContext(DraftMediaContext);
  const cachedUri = useSyncExternalStore(mediaCache.subscribe, () =>
    key ? mediaCache.getUri({ key, size }) : null,
  );
  return (key && getDraftUri(key)) || cachedUri;
};

/**
 * Returns `{ uri, isLoading }` for an image, and downloads it on first view.
 * Until the requested size is there, `uri` is the other size, if cached.
 */
export const useImageFile = (key, size) => {
  const { mediaCache } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const isServerReachable = useSelector(
    state => selectSyncStatus(state) === 'current',
  );
  const [failedKey, setFailedKey] = useState(null);
  const uri = useMediaUri(key, size);
  const otherSize = IMAGE_SIZES.find(candidate => candidate !== size);
  const fallbackUri = useMediaUri(key, otherSize);
  const shouldDownload = Boolean(key) && !uri && isOnline;

  // A failed download is tried again after the next successful sync.
  useEffect(() => {
    if (shouldDownload) {
      setFailedKey(null);
      mediaCache.fetchFile({ key, size }).catch(() => setFailedKey(key));
    }
  }, [isServerReachable, key, mediaCache, shouldDownload, size]);

  return {
    uri: uri ?? fallbackUri,
    isLoading: shouldDownload && failedKey !== key,
  };
};
