import { AUDIO_SIZE, getMediaFileName } from '../domain/mediaFiles';
import { TEMPORARY_SUFFIX, downloadFile } from './api/files';

const getRoute = ({ key, size }) =>
  size === AUDIO_SIZE ? `/media/${key}` : `/media/${key}?size=${size}`;

/**
 * The one cache of images and audio. A file is `{ key, size }`. The directory
 * is the record of what is downloaded, because the system may purge it.
 */
export const createMediaCache = services => {
  const { fileSystem } = services.device;
  const directory = `${fileSystem.cacheDirectory}/media`;
  const pendingDownloads = new Map();
  const listeners = new Set();
  let downloadedMedia = new Map();
  let lastScan = null;

  const getPath = fileName => `${directory}/${fileName}`;
  const notifyListeners = () => listeners.forEach(listener => listener());

  const subscribe = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  const hasFile = file => downloadedMedia.has(getMediaFileName(file));

  const getByteCount = file => downloadedMedia.get(getMediaFileName(file)) ?? 0;

  const getUri = file =>
    hasFile(file)
      ? fileSystem.getFileUri(getPath(getMediaFileName(file)))
      : null;

  const scanDirectory = async isFirstScan => {
    await fileSystem.makeDirectory(directory);
    const entries = await fileSystem.listFiles(directory);
    const isTemporary = entry => entry.name.endsWith(TEMPORARY_SUFFIX);
    downloadedMedia = new Map(
      entries
        .filter(entry => !isTemporary(entry))
        .map(entry => [entry.name, entry.size]),
    );
    notifyListeners();
    if (isFirstScan) {
      for (const entry of entries.filter(isTemporary)) {
        await fileSystem.deleteFile(getPath(entry.name));
      }
    }
  };

  /** Rereads the directory. An unreadable directory counts as an empty cache. */
  const reconcile = () => {
    lastScan = scanDirectory(lastScan === null).catch(() => {
      downloadedMedia = new Map();
      notifyListeners();
    });
    return lastScan;
  };

  const storeFile = async (file, options) => {
    const fileName = getMediaFileName(file);
    try {
      const byteCount = await downloadFile(services, {
        route: getRoute(file),
        filePath: getPath(fileName),
        ...options,
      });
      // A scan in progress may have listed the directory before this file.
      await lastScan;
      downloadedMedia.set(fileName, byteCount);
      notifyListeners();
    } finally {
      pendingDownloads.delete(fileName);
    }
  };

  /** Downloads `file` unless it is cached. Callers share a running download. */
  const fetchFile = async (file, options = {}) => {
    await (lastScan ?? reconcile());
    const fileName = getMediaFileName(file);
    while (pendingDownloads.has(fileName)) {
      // Another caller may cancel its download, and this one must then retry.
      await pendingDownloads.get(fileName).catch(() => {});
    }
    if (!hasFile(file)) {
      pendingDownloads.set(fileName, storeFile(file, options));
      await pendingDownloads.get(fileName);
    }
  };

  const removeByName = async fileNames => {
    for (const fileName of fileNames) {
      await fileSystem.deleteFile(getPath(fileName));
      downloadedMedia.delete(fileName);
    }
    notifyListeners();
  };

  const removeFiles = files => removeByName(files.map(getMediaFileName));

  const removeAllExcept = files => {
    const retainedNames = new Set(files.map(getMediaFileName));
    return removeByName(
      [...downloadedMedia.keys()].filter(name => !retainedNames.has(name)),
    );
  };

  return {
    fetchFile,
    getByteCount,
    getUri,
    hasFile,
    reconcile,
    removeAllExcept,
    removeFiles,
    subscribe,
  };
};
