import axios from 'axios';
import { memoizeWeakly } from '../../../src/utils/memoize';

const getObjectUrl = memoizeWeakly(blob => URL.createObjectURL(blob));

const sendRequest = config =>
  axios.request({ validateStatus: null, ...config });

const formatHex = buffer =>
  Array.from(new Uint8Array(buffer), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/**
 * A file system over `blobs`, a Map from path to Blob, for the preview and the
 * Jest tests. `onChange(filePath, blob)` may persist it; no blob is a deletion.
 */
export const createFileSystem = ({ blobs, onChange }) => {
  const getBlob = filePath => {
    if (!blobs.has(filePath)) {
      throw new Error(`File does not exist: ${filePath}`);
    }
    return blobs.get(filePath);
  };

  const setBlob = async (filePath, blob) => {
    await onChange?.(filePath, blob);
    blobs.set(filePath, blob);
  };

  const deleteFile = async filePath => {
    blobs.delete(filePath);
    await onChange?.(filePath, undefined);
  };

  const copyFile = async (sourcePath, targetPath) =>
    setBlob(targetPath, getBlob(sourcePath));

  const createForm = parts => {
    const form = new FormData();
    for (const { name, text, filePath, fileName, type } of parts) {
      if (filePath) {
        form.append(name, new Blob([getBlob(filePath)], { type }), fileName);
      } else {
        form.append(name, text);
      }
    }
    return form;
  };

  return {
    cacheDirectory: '/cache',
    documentDirectory: '/documents',
    copyFile,
    deleteFile,
    getFileSize: async filePath => getBlob(filePath).size,
    getFileUri: filePath =>
      blobs.has(filePath) ? getObjectUrl(blobs.get(filePath)) : 'blob:missing',
    hashFile: async filePath => {
      const bytes = await getBlob(filePath).arrayBuffer();
      return formatHex(await crypto.subtle.digest('SHA-256', bytes));
    },
    listFiles: async directory =>
      [...blobs]
        .filter(([filePath]) => filePath.startsWith(`${directory}/`))
        .map(([filePath, { size }]) => ({
          name: filePath.slice(directory.length + 1),
          size,
        })),
    // Directories exist only as path prefixes.
    makeDirectory: async () => {},
    moveFile: async (sourcePath, targetPath) => {
      await copyFile(sourcePath, targetPath);
      await deleteFile(sourcePath);
    },
    readBase64: async filePath => {
      const bytes = new Uint8Array(await getBlob(filePath).arrayBuffer());
      return btoa(
        Array.from(bytes, byte => String.fromCharCode(byte)).join(''),
      );
    },
    readText: async filePath => getBlob(filePath).text(),
    writeBase64: (filePath, base64) => {
      const bytes = Uint8Array.from(atob(base64), text => text.charCodeAt(0));
      return setBlob(filePath, new Blob([bytes]));
    },
    writeText: (filePath, text) => setBlob(filePath, new Blob([text])),

    download: async ({ filePath, headers, body, onProgress, ...config }) => {
      const response = await sendRequest({
        ...config,
        // A browser does not let a script set this header.
        headers: { ...headers, 'Accept-Encoding': undefined },
        data: body,
        responseType: 'arraybuffer',
        onDownloadProgress: ({ loaded, total }) => onProgress(loaded, total),
      });
      await setBlob(filePath, new Blob([response.data]));
      return {
        status: response.status,
        contentLength: Number(response.headers['content-length']),
        contentType: response.headers['content-type'],
      };
    },

    upload: async ({ parts, filePath, onProgress, ...config }) => {
      const { status, data: text } = await sendRequest({
        ...config,
        data: parts ? createForm(parts) : getBlob(filePath),
        responseType: 'text',
        onUploadProgress: ({ loaded, total }) => onProgress(loaded, total),
      });
      return { status, text };
    },
  };
};
