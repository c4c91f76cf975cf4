import { useMemo, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { getCropMediaFiles } from '../domain/mediaFiles';
import { selectPublishedCatalog } from '../store/bundle';
import { selectCropDownloadStatus } from '../store/media';
import { useServices } from './useServices';

/**
 * Returns how much of a crop's media is on the device. `status` is "none" (the
 * crop has no media), "complete", "running", "paused", "failed" or "available".
 * It is "complete" only while every file is in the cache.
 */
export const useCropMedia = cropId => {
  const { mediaCache } = useServices();
  const catalog = useSelector(selectPublishedCatalog);
  const downloadStatus = useSelector(state =>
    selectCropDownloadStatus(state, cropId),
  );
  const files = useMemo(
    () => getCropMediaFiles(catalog, cropId),
    [catalog, cropId],
  );
  const cachedCount = useSyncExternalStore(
    mediaCache.subscribe,
    () => files.filter(mediaCache.hasFile).length,
  );
  const finishedStatus = files.length === 0 ? 'none' : 'complete';
  return {
    status:
      cachedCount === files.length
        ? finishedStatus
        : downloadStatus ?? 'available',
    cachedCount,
    fileCount: files.length,
    byteCount: files.reduce(
      (sum, file) => sum + mediaCache.getByteCount(file),
      0,
    ),
  };
};
