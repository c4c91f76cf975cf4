/* global atob */
import { inspectAudio } from '../domain/media/inspectAudio';
import { inspectJpeg } from '../domain/media/inspectJpeg';
import {
  validateAudio,
  validateFileSize,
  validateImage,
} from '../domain/validation/validateMedia';

const getDirectory = fileSystem =>
  `${fileSystem.documentDirectory}/draft-media`;

export const getDraftMediaPath = (fileSystem, key) =>
  `${getDirectory(fileSystem)}/${key}`;

const readBytes = async (fileSystem, filePath) => {
  const text = atob(await fileSystem.readBase64(filePath));
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
};

const INSPECTORS = {
  image: bytes => ({
    extension: 'jpg',
    error: validateImage(inspectJpeg(bytes)),
  }),
  audio: bytes => {
    const audio = inspectAudio(bytes);
    return { ...audio, error: validateAudio(audio) };
  },
};

/**
 * Checks the picked "image" or "audio" file by its content and copies it to the
 * documents directory. Returns `{ key, seconds }` or `{ error: { code } }`.
 */
export const storeDraftMedia = async (fileSystem, mediaType, filePath) => {
  const sizeError = validateFileSize(
    mediaType,
    await fileSystem.getFileSize(filePath),
  );
  if (sizeError) {
    return { error: sizeError };
  }
  const { error, extension, seconds } = INSPECTORS[mediaType](
    await readBytes(fileSystem, filePath),
  );
  if (error) {
    return { error };
  }
  const key = `${await fileSystem.hashFile(filePath)}.${extension}`;
  const targetPath = getDraftMediaPath(fileSystem, key);
  // An interrupted copy must not leave a partial file under a key.
  const temporaryPath = `${targetPath}.partial`;
  await fileSystem.makeDirectory(getDirectory(fileSystem));
  await fileSystem.copyFile(filePath, temporaryPath);
  await fileSystem.moveFile(temporaryPath, targetPath);
  return { key, seconds };
};

export const listDraftMediaKeys = async fileSystem => {
  await fileSystem.makeDirectory(getDirectory(fileSystem));
  const entries = await fileSystem.listFiles(getDirectory(fileSystem));
  return entries.map(entry => entry.name);
};

/** Deletes every file whose key is not in the Set `usedKeys`. */
export const removeUnusedDraftMedia = async (fileSystem, usedKeys) => {
  for (const key of await listDraftMediaKeys(fileSystem)) {
    if (!usedKeys.has(key)) {
      await fileSystem.deleteFile(getDraftMediaPath(fileSystem, key));
    }
  }
};
