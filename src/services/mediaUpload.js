import { fetchMissingMediaKeys, uploadMedia } from './api/editor';
import { getDraftMediaPath } from './draftMedia';

/** Thrown for a file that neither the server nor this device has, or that is refused. */
export class MediaError extends Error {
  constructor(mediaKey, code, cause) {
    super(`Media ${mediaKey} was not uploaded: code=${code}`, { cause });
    this.name = 'MediaError';
    this.mediaKey = mediaKey;
    this.code = code;
  }
}

const REFUSAL_STATUSES = [409, 413, 422];

const uploadFile = async (services, headers, key, options) => {
  const { fileSystem } = services.device;
  const filePath = getDraftMediaPath(fileSystem, key);
  await fileSystem.getFileSize(filePath).catch(cause => {
    throw new MediaError(key, 'missing_media', cause);
  });
  try {
    await uploadMedia(services, headers, key, filePath, options);
  } catch (error) {
    const code = error.body?.issues?.[0]?.code ?? error.body?.code;
    throw REFUSAL_STATUSES.includes(error.status)
      ? new MediaError(key, code, error)
      : error;
  }
};

export const getFraction = (sentBytes, totalBytes) =>
  totalBytes > 0 ? sentBytes / totalBytes : 0;

/**
 * Uploads those of `keys` that the server lacks, one request each, so that a
 * retry resumes. `onProgress` gets `{ step: 'media', index, count, fraction }`.
 */
export const uploadMissingMedia = async (
  services,
  headers,
  keys,
  { onProgress, signal },
) => {
  const missingKeys = await fetchMissingMediaKeys(services, headers, [...keys]);
  const count = missingKeys.length;
  for (const [index, key] of missingKeys.entries()) {
    const reportProgress = (...byteCounts) =>
      onProgress({
        step: 'media',
        index,
        count,
        fraction: (index + getFraction(...byteCounts)) / count,
      });
    reportProgress(0, 0);
    await uploadFile(services, headers, key, {
      signal,
      onProgress: reportProgress,
    });
  }
};
